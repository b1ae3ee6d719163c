CREATE TABLE "agreement_versions" (
	"agreement_id" uuid NOT NULL,
	"effective_from" date NOT NULL,
	"value" jsonb NOT NULL,
	CONSTRAINT "agreement_versions_agreement_id_effective_from_pk" PRIMARY KEY("agreement_id","effective_from")
);
--> statement-breakpoint
CREATE TABLE "agreements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"folded_name" text GENERATED ALWAYS AS (lower(translate(name, 'ÁÀÂÃÄÉÈÊËÍÌÎÏÓÒÔÕÖÚÙÛÜÇÑáàâãäéèêëíìîïóòôõöúùûüçñ', 'aaaaaeeeeiiiiooooouuuucnaaaaaeeeeiiiiooooouuuucn'))) STORED NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "agreements_name" UNIQUE("company_id","folded_name")
);
--> statement-breakpoint
CREATE TABLE "punch_moves" (
	"punch_id" uuid NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "punch_moves_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"employee_id" uuid NOT NULL,
	"workday" date NOT NULL,
	"reason" text NOT NULL,
	"account_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "punch_moves_employee_id_workday_position_pk" PRIMARY KEY("employee_id","workday","position")
);
--> statement-breakpoint
ALTER TABLE "agreement_versions" ADD CONSTRAINT "agreement_versions_agreement_id_agreements_id_fk" FOREIGN KEY ("agreement_id") REFERENCES "public"."agreements"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agreements" ADD CONSTRAINT "agreements_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "punch_moves" ADD CONSTRAINT "punch_moves_punch_id_punches_id_fk" FOREIGN KEY ("punch_id") REFERENCES "public"."punches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON punch_moves
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
ALTER TABLE "assignments"
  ADD "agreement_id" uuid CONSTRAINT "assignments_agreement_id_agreements_id_fk" REFERENCES "agreements",
  ADD "regime" text DEFAULT 'standard' NOT NULL;
--> statement-breakpoint
CREATE INDEX "assignments_by_agreement" ON "assignments" USING btree ("agreement_id");
--> statement-breakpoint
ALTER TABLE "employees" ADD "birth_date" date, ADD "sex" text;
--> statement-breakpoint
ALTER TABLE "plan_changes"
  ADD "daily_min" integer, ADD "works_holiday" boolean DEFAULT false NOT NULL, ADD "on_call" jsonb;
--> statement-breakpoint
UPDATE shift_versions SET value = value || '{"dailyMin": null}';
--> statement-breakpoint
UPDATE parameter_versions SET value = value || '{
  "overtime": [
    {"days": ["work", "free"], "per": "day", "afterMin": 0, "percent": 50, "to": "bank"},
    {"days": ["rest", "holiday"], "per": "day", "afterMin": 0, "percent": 100, "to": "bank"}],
  "nightStart": "22:00", "nightEnd": "05:00", "nightReduced": true, "nightRunsOn": "mostly",
  "bankExpiryDays": null, "bankCycleStart": null, "bankFactor": 1, "bankCapMin": null,
  "bankTakesAbsences": true, "bankTakesLateness": true,
  "minBreakMin": 60, "maxBreakMin": 120, "pausesAddUp": false, "paidPauseMin": 0,
  "holidaySplitsAtMidnight": false, "restLostBy": "absence_or_lateness", "maxSundaysInARow": 3}';
--> statement-breakpoint
UPDATE parameter_versions SET value = value || '{"restLostBy": "absence"}' WHERE company_id IN (
  SELECT company_id FROM payroll_settings WHERE value @> '{"latenessLosesRest": false}');
--> statement-breakpoint
UPDATE payroll_settings SET value = value - 'latenessLosesRest';
--> statement-breakpoint
-- Open days, and every checkpoint, are worked out again for whoever has no cursor.
TRUNCATE settlement_cursors, bank_checkpoints;
--> statement-breakpoint
ALTER TABLE settled_days DISABLE TRIGGER USER;
--> statement-breakpoint
DELETE FROM settled_days WHERE NOT EXISTS (SELECT FROM period_members m
  WHERE m.employee_id = settled_days.employee_id AND date BETWEEN m.first_day AND m.last_day);
--> statement-breakpoint
DROP INDEX "settled_days_by_date";
--> statement-breakpoint
ALTER TABLE "settled_days"
  ADD "unexcused_min" integer, ADD "missing_rest_min" integer, ADD "on_call_min" integer,
  ADD "payroll_overtime_min" integer, ADD "payroll_night_min" integer,
  ADD "payroll_night_counted_min" integer, ADD "inverted" boolean,
  ADD "offsets_rest_credit" boolean, ADD "loses_rest" boolean, ADD "overtime" jsonb;
--> statement-breakpoint
-- Closed days keep their figures. Each row becomes what the reader of its seal makes of that day.
UPDATE settled_days SET unexcused_min = 0, missing_rest_min = 0, on_call_min = 0, inverted = false,
  offsets_rest_credit = true,
  payroll_overtime_min = payroll_overtime_50_min + payroll_overtime_100_min,
  payroll_night_min = night_min,
  payroll_night_counted_min = night_min + worked_min - (explanation ->> 'clockMin')::int,
  loses_rest = payroll_absence_min > 0 OR (payroll_deficit_min > 0 AND company_id NOT IN (
    SELECT company_id FROM parameter_versions WHERE value ->> 'restLostBy' = 'absence')),
  explanation = (explanation::jsonb || '{"agreementId": null}' || jsonb_strip_nulls(jsonb_build_object(
    'night', CASE WHEN night_min > 0 THEN
      '{"nightStart": "22:00", "nightEnd": "05:00", "nightReduced": true, "ranOn": false}'::jsonb END,
    'deductedBecause',
      CASE WHEN payroll_deficit_min + payroll_absence_min > unpaid_min THEN 'bank_off' END)))::json,
  overtime = (
    SELECT coalesce(jsonb_agg(jsonb_build_object('minutes', minutes, 'nightMin', 0, 'day', day,
      'percent', overtime_class, 'to', destination, 'bankMin', credit, 'factor', 1,
      'band', jsonb_build_object('days', ARRAY[day], 'per', 'day', 'afterMin', 0, 'inherited', true),
      'paidBecause', cause) ORDER BY destination), '[]')
    FROM (VALUES ('bank', bank_min, bank_min, NULL),
        ('payroll', payroll_overtime_50_min + payroll_overtime_100_min, 0,
          CASE WHEN explanation ->> 'bankLimitMin' IS NULL THEN 'bank_off' ELSE 'long_day' END)
      ) part(destination, minutes, credit, cause),
      (SELECT CASE WHEN kind IN ('work', 'holiday') THEN kind ELSE 'rest' END AS day) worked_on
    WHERE minutes > 0);
--> statement-breakpoint
ALTER TABLE settled_days ENABLE TRIGGER USER;
--> statement-breakpoint
ALTER TABLE "settled_days"
  DROP "overtime_class", DROP "payroll_overtime_50_min", DROP "payroll_overtime_100_min",
  ALTER "unexcused_min" SET NOT NULL, ALTER "missing_rest_min" SET NOT NULL,
  ALTER "on_call_min" SET NOT NULL, ALTER "payroll_overtime_min" SET NOT NULL,
  ALTER "payroll_night_min" SET NOT NULL, ALTER "payroll_night_counted_min" SET NOT NULL,
  ALTER "inverted" SET NOT NULL, ALTER "offsets_rest_credit" SET NOT NULL,
  ALTER "loses_rest" SET NOT NULL, ALTER "overtime" SET NOT NULL;
--> statement-breakpoint
CREATE INDEX "settled_days_by_date" ON "settled_days" USING btree ("company_id","date","employee_id","provisional","incomplete","absent","mark_count","warning_count","expected_min","worked_min","balance_min","overtime_min","bank_min","night_min","absence_min","excused_min","bank_leave_min","late_min","missing_break_min","missing_rest_min","on_call_min","payroll_overtime_min","payroll_night_min","payroll_night_counted_min","payroll_deficit_min","payroll_absence_min","kind");
--> statement-breakpoint
CREATE INDEX "settled_days_with_overtime" ON "settled_days" USING btree ("company_id","date") WHERE overtime <> '[]';
--> statement-breakpoint
ALTER TABLE "bank_entries" ADD "offsets_rest_credit" boolean DEFAULT true NOT NULL,
  ALTER "minutes_100" TYPE jsonb USING CASE WHEN minutes < 0 AND origin <> 'payout' THEN '[]'
    ELSE jsonb_path_query_array(jsonb_build_array(
      jsonb_build_object('minutes', abs(minutes_100), 'percent', 100, 'factor', 1, 'restDay', true),
      jsonb_build_object('minutes', abs(minutes - minutes_100), 'percent', 50, 'factor', 1, 'restDay', false)
    ), '$[*] ? (@.minutes > 0)') END;
--> statement-breakpoint
ALTER TABLE "bank_entries" RENAME "minutes_100" TO "rates";
--> statement-breakpoint
ALTER TABLE "bank_entries" ALTER "offsets_rest_credit" DROP DEFAULT;
