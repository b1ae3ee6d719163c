ALTER TABLE "vacations" ADD COLUMN "sold_days" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "vacations" ADD COLUMN "request_status" text;--> statement-breakpoint
ALTER TABLE "vacations" ADD COLUMN "reviewer_name" text;--> statement-breakpoint
ALTER TABLE "vacations" ADD COLUMN "comment" text;--> statement-breakpoint
CREATE INDEX "vacations_pending" ON "vacations" USING btree ("company_id") WHERE request_status = 'pending';--> statement-breakpoint
CREATE TABLE "vacation_openings" (
	"employee_id" uuid PRIMARY KEY NOT NULL,
	"date" date NOT NULL,
	"days" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "vacation_openings" ADD CONSTRAINT "vacation_openings_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "settled_days_deducted" ON "settled_days" USING btree ("employee_id","date") WHERE payroll_absence_min > 0;
