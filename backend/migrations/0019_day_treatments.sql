CREATE TABLE "day_treatments" (
	"step_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"date" date NOT NULL,
	"kind" text NOT NULL,
	"version" text NOT NULL,
	"problems" text[] NOT NULL,
	"request_ids" uuid[] NOT NULL,
	"moved_punch" jsonb,
	"account_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"undone_at" timestamp (3) with time zone,
	CONSTRAINT "day_treatments_step_id_employee_id_date_pk" PRIMARY KEY("step_id","employee_id","date")
);
--> statement-breakpoint
ALTER TABLE "day_treatments" ADD CONSTRAINT "day_treatments_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "day_treatments_by_day" ON "day_treatments" USING btree ("employee_id","date");
