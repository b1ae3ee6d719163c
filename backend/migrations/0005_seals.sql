CREATE TABLE "seals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL CONSTRAINT "seals_company_id_companies_id_fk" REFERENCES "companies",
	"employee_id" uuid NOT NULL CONSTRAINT "seals_employee_id_employees_id_fk" REFERENCES "employees",
	"month" text NOT NULL,
	"version" integer NOT NULL,
	"hash" text NOT NULL,
	"summary" text NOT NULL,
	"days" text NOT NULL
);
--> statement-breakpoint
CREATE INDEX "seals_by_company" ON "seals" USING btree ("company_id","id");
--> statement-breakpoint
CREATE TABLE "voided_seals" (
	"seal_id" uuid PRIMARY KEY NOT NULL CONSTRAINT "voided_seals_seal_id_seals_id_fk" REFERENCES "seals",
	"voided_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
-- A person can be closed while their team is not, so nothing hangs from the team's row.
ALTER TABLE "closed_period_punches" DROP CONSTRAINT "closed_period_punches_period_id_periods_id_fk";
--> statement-breakpoint
ALTER TABLE "period_members"
  DROP CONSTRAINT "period_members_period_id_periods_id_fk",
  ADD "seal_id" uuid,
  ADD "company_id" uuid CONSTRAINT "period_members_company_id_companies_id_fk" REFERENCES "companies",
  ADD "team_id" uuid CONSTRAINT "period_members_team_id_teams_id_fk" REFERENCES "teams",
  ADD "month" text,
  ADD "closed_at" timestamp (3) with time zone,
  ADD "closed_by_name" text;
--> statement-breakpoint
UPDATE period_members SET seal_id = gen_random_uuid(), company_id = p.company_id,
  team_id = p.team_id, month = p.month, closed_at = p.closed_at, closed_by_name = p.closed_by_name
FROM periods p WHERE p.id = period_id;
--> statement-breakpoint
-- Months that are already closed become seals of version 1, and keep the hashes that were signed.
INSERT INTO seals (id, company_id, employee_id, month, version, hash, summary, days)
SELECT m.seal_id, m.company_id, m.employee_id, m.month, 1,
  encode(sha256(convert_to(written.summary || chr(10) || own.days, 'UTF8')), 'hex'),
  written.summary, own.days
FROM period_members m
JOIN companies c ON c.id = m.company_id
JOIN employees e ON e.id = m.employee_id
JOIN teams t ON t.id = m.team_id
LEFT JOIN positions job ON job.id = e.position_id
LEFT JOIN payroll_settings settings ON settings.company_id = m.company_id
CROSS JOIN LATERAL (
  SELECT coalesce(jsonb_agg(jsonb_build_object('date', date, 'kind', kind, 'shiftId', shift_id,
      'times', times, 'breakMode', break_mode, 'planChanged', plan_changed,
      'holidayName', holiday_name, 'marks', marks, 'endsAt', ends_at, 'provisional', provisional,
      'incomplete', incomplete, 'absent', absent, 'plannedMin', planned_min,
      'excusedMin', excused_min, 'expectedMin', expected_min, 'workedMin', worked_min,
      'nightMin', night_min, 'balanceMin', balance_min, 'overtimeMin', overtime_min,
      'deficitMin', deficit_min, 'absenceMin', absence_min, 'unpaidMin', unpaid_min,
      'bankLeaveMin', bank_leave_min, 'missingBreakMin', missing_break_min, 'lateMin', late_min,
      'latePunchId', late_punch_id, 'bankMin', bank_min, 'bankExpiresOn', bank_expires_on,
      'overtimeClass', overtime_class, 'payrollOvertime50Min', payroll_overtime_50_min,
      'payrollOvertime100Min', payroll_overtime_100_min, 'payrollDeficitMin', payroll_deficit_min,
      'payrollAbsenceMin', payroll_absence_min, 'warnings', warnings, 'explanation', explanation,
      'losesRest', payroll_absence_min > 0 OR (payroll_deficit_min > 0
        AND coalesce((settings.value ->> 'latenessLosesRest')::boolean, true)))
      ORDER BY date), '[]')::text AS days,
    jsonb_strip_nulls(jsonb_build_object('overtime50', sum(payroll_overtime_50_min),
      'overtime100', sum(payroll_overtime_100_min), 'night', sum(night_min),
      'lateness', sum(payroll_deficit_min), 'missingBreak', sum(missing_break_min))) AS totals,
    coalesce(sum(night_min + worked_min - (explanation ->> 'clockMin')::int)
      FILTER (WHERE night_min > 0), 0) AS reduced_night
  FROM settled_days WHERE employee_id = e.id AND date BETWEEN m.first_day AND m.last_day) own
CROSS JOIN LATERAL (
  SELECT coalesce(jsonb_agg(date ORDER BY date)
      FILTER (WHERE payroll_absence_min > 0 AND date >= m.first_day), '[]') AS absences,
    coalesce(jsonb_agg(DISTINCT sunday ORDER BY sunday) FILTER (
      WHERE sunday BETWEEN m.first_day AND least(e.terminated_on, m.last_day)
        AND (payroll_absence_min > 0 OR (payroll_deficit_min > 0
          AND coalesce((settings.value ->> 'latenessLosesRest')::boolean, true)))), '[]') AS rests,
    coalesce(bool_or(date < m.first_day AND sunday >= m.first_day AND kind <> 'untracked'
      AND NOT EXISTS (SELECT FROM period_members earlier WHERE earlier.employee_id = e.id
        AND date BETWEEN earlier.first_day AND earlier.last_day)), false) AS first_rest_open
  FROM settled_days, LATERAL (SELECT date + 7 - extract(isodow FROM date)::int AS sunday) week
  WHERE employee_id = e.id AND date BETWEEN m.first_day - 6 AND m.last_day) deducted
CROSS JOIN LATERAL (
  SELECT coalesce(jsonb_agg(jsonb_build_object('date', date, 'origin', origin, 'minutes', minutes)
      ORDER BY date, position), '[]') AS entries,
    coalesce(sum(minutes_100 - minutes) FILTER (WHERE origin = 'payout'), 0) AS paid_50,
    coalesce(sum(-minutes_100) FILTER (WHERE origin = 'payout'), 0) AS paid_100
  FROM bank_entries WHERE employee_id = e.id AND date BETWEEN m.first_day AND m.last_day) posted
CROSS JOIN LATERAL (
  SELECT jsonb_build_object(
    'employer', jsonb_build_object('name', c.name, 'cnpj', c.cnpj, 'address', c.address),
    'person', jsonb_build_object('id', e.id, 'name', e.name, 'cpf', e.cpf,
      'registration', e.registration, 'hiredOn', e.hired_on, 'position', job.title, 'teamName', t.name),
    'month', m.month, 'from', m.first_day, 'to', m.last_day,
    'closedAt', (extract(epoch FROM m.closed_at) * 1000)::bigint, 'closedByName', m.closed_by_name,
    'bankOpeningMin', m.bank_opening_min, 'bankEntries', posted.entries, 'bank', m.bank,
    'pay', jsonb_build_object(
      'totals', own.totals || jsonb_build_object('absenceDays', jsonb_array_length(absences),
        'lostRest', jsonb_array_length(rests), 'bankPayout50', paid_50, 'bankPayout100', paid_100),
      'inReducedHours', jsonb_build_object('night', reduced_night),
      'dates', jsonb_build_object('absenceDays', absences, 'lostRest', rests),
      'firstRestOpen', first_rest_open))::text AS summary) written;
--> statement-breakpoint
ALTER TABLE "period_members"
  DROP "bank", DROP "bank_opening_min",
  ALTER "seal_id" SET NOT NULL, ALTER "company_id" SET NOT NULL, ALTER "team_id" SET NOT NULL,
  ALTER "month" SET NOT NULL, ALTER "closed_at" SET NOT NULL, ALTER "closed_by_name" SET NOT NULL,
  ADD CONSTRAINT "period_members_seal" UNIQUE ("seal_id"),
  ADD CONSTRAINT "period_members_seal_id_seals_id_fk" FOREIGN KEY ("seal_id") REFERENCES "seals";
--> statement-breakpoint
CREATE INDEX "period_members_by_month" ON "period_members" USING btree ("company_id","month");
--> statement-breakpoint
ALTER TABLE "signatures"
  DROP CONSTRAINT "signatures_member", DROP CONSTRAINT "signatures_once",
  ADD "seal_id" uuid CONSTRAINT "signatures_seal_id_seals_id_fk" REFERENCES "seals",
  ADD "method" text, ADD "recorded_by_name" text, ADD "scan_file_id" uuid;
--> statement-breakpoint
UPDATE signatures s SET seal_id = m.seal_id, method = 'app'
FROM period_members m WHERE (m.period_id, m.employee_id) = (s.period_id, s.employee_id);
--> statement-breakpoint
ALTER TABLE "signatures"
  ALTER "seal_id" SET NOT NULL, ALTER "method" SET NOT NULL,
  ADD CONSTRAINT "signatures_once" UNIQUE ("seal_id");
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON seals
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON voided_seals
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON signatures
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER never_rewritten BEFORE UPDATE OF period_id, employee_id, seal_id, company_id, team_id,
    month, first_day, last_day, closed_at, closed_by_name, mirror_hash ON period_members
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
-- Reports add up a closed month's rows in settled_days, so they must stay copies of its seal. Such a
-- month has a row for every date, which leaves no room to insert one.
CREATE FUNCTION keep_sealed_days() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM old_days WHERE EXISTS (SELECT FROM period_members m
    WHERE m.employee_id = old_days.employee_id AND old_days.date BETWEEN m.first_day AND m.last_day OFFSET 0))
  THEN
    RAISE EXCEPTION 'a sealed day cannot change' USING ERRCODE = 'insufficient_privilege';
  END IF;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER sealed_not_updated AFTER UPDATE ON settled_days REFERENCING OLD TABLE AS old_days
  FOR EACH STATEMENT EXECUTE FUNCTION keep_sealed_days();
--> statement-breakpoint
CREATE TRIGGER sealed_not_deleted AFTER DELETE ON settled_days REFERENCING OLD TABLE AS old_days
  FOR EACH STATEMENT EXECUTE FUNCTION keep_sealed_days();
--> statement-breakpoint
CREATE TRIGGER sealed_not_truncated BEFORE TRUNCATE ON settled_days
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
