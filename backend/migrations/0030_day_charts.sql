CREATE INDEX "settled_days_charted" ON "settled_days" USING btree ("company_id","date","provisional","absent","mark_count","expected_min","bank_min","excused_min","late_min","payroll_overtime_min");
