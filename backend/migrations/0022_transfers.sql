CREATE TABLE "transfers" (
	"to_employee_id" uuid PRIMARY KEY NOT NULL,
	"from_employee_id" uuid NOT NULL,
	"date" date NOT NULL,
	"author_id" uuid NOT NULL,
	"author_name" text NOT NULL,
	"author_cpf" text NOT NULL,
	CONSTRAINT "transfers_from" UNIQUE("from_employee_id")
);
--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_to_employee_id_employees_id_fk" FOREIGN KEY ("to_employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_from_employee_id_employees_id_fk" FOREIGN KEY ("from_employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
