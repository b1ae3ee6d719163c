ALTER TABLE "settled_days" ADD COLUMN "fingerprint" text;
--> statement-breakpoint
DROP INDEX "settled_days_deducted";
--> statement-breakpoint
CREATE INDEX "settled_days_deducted" ON "settled_days" USING btree ("employee_id","date") WHERE payroll_absence_min > 0 or loses_rest;
