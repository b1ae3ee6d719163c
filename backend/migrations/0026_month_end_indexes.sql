DROP INDEX "punches_in_doubt";--> statement-breakpoint
CREATE INDEX "punches_in_doubt" ON "punches" USING btree ("company_id","employee_id","at") WHERE 'offline' = any(events) or 'clock_drift' = any(events) or 'mocked_position' = any(events) or 'off_site' = any(events);--> statement-breakpoint
CREATE INDEX "settled_days_in_doubt" ON "settled_days" USING btree ("company_id","date","incomplete","inverted","absent") WHERE incomplete or inverted or absent;--> statement-breakpoint
CREATE INDEX "seals_by_employee" ON "seals" USING btree ("employee_id");
