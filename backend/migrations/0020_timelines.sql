CREATE TABLE "dated_changes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "dated_changes_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"record_id" uuid NOT NULL,
	"effective_from" date NOT NULL,
	"parts" jsonb NOT NULL,
	"author_name" text
);
--> statement-breakpoint
ALTER TABLE "dated_changes" ADD CONSTRAINT "dated_changes_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "dated_changes_by_record" ON "dated_changes" USING btree ("record_id");--> statement-breakpoint
--> statement-breakpoint
-- Each stored version becomes a change that holds the parts in which it differs from the one before.
WITH versions AS (
  SELECT company_id, 'employee' AS subject, employee_id AS record_id, effective_from,
    jsonb_build_object('teamId', team_id, 'shiftId', shift_id, 'agreementId', agreement_id, 'regime', regime) AS parts
  FROM assignments JOIN employees ON employees.id = employee_id
  UNION ALL
  SELECT company_id, 'parameters', company_id, effective_from, value FROM parameter_versions
  UNION ALL
  SELECT company_id, 'agreement', agreement_id, effective_from, value
  FROM agreement_versions JOIN agreements ON agreements.id = agreement_id
  UNION ALL
  -- A weekly shift has a part for each weekday, and one for each time of those that it works.
  SELECT company_id, 'shift', shift_id, effective_from, (value - 'weekDays' - 'weekdayTimes') || coalesce((
    SELECT jsonb_object_agg(part.name || '.' || weekday, part.content)
    FROM generate_series(0, 6) weekday
    CROSS JOIN LATERAL (SELECT value -> 'weekDays' @> to_jsonb(weekday) AS works, coalesce(
      (SELECT own FROM jsonb_array_elements(version.value -> 'weekdayTimes') times(own)
        WHERE own -> 'weekday' = to_jsonb(weekday)), value) AS times) day
    CROSS JOIN LATERAL (
      SELECT 'works', to_jsonb(works)
      UNION ALL
      SELECT mark, times -> mark FROM unnest(ARRAY['start', 'breakStart', 'breakEnd', 'end']) mark WHERE works
    ) part(name, content)
    WHERE value -> 'cycle' = 'null'), '{}')
  FROM shift_versions version JOIN shifts ON shifts.id = shift_id
), paired AS (
  SELECT *, lag(parts) OVER (PARTITION BY record_id ORDER BY effective_from) AS previous FROM versions
)
INSERT INTO dated_changes (company_id, subject, record_id, effective_from, parts)
SELECT company_id, subject, record_id, effective_from, jsonb_object_agg(key, value)
FROM paired, jsonb_each(parts)
WHERE previous IS NOT NULL AND previous -> key IS DISTINCT FROM value
GROUP BY company_id, subject, record_id, effective_from
ORDER BY effective_from;
--> statement-breakpoint
-- Where a correction or an annulment decided someone's first tracked day, that day is written down,
-- so that their figures stay as they are.
UPDATE employees SET tracked_from = coalesce(
    (SELECT min(date) FROM settled_days WHERE employee_id = employees.id AND strpos(marks::text, counted.punch_id::text) > 0),
    counted.date)
FROM (
  SELECT person.id, first.id AS punch_id, (first.at AT TIME ZONE timezone)::date AS date
  FROM employees person JOIN companies ON companies.id = person.company_id
  CROSS JOIN LATERAL (
    SELECT * FROM (
      SELECT id, at, source, row_number() OVER (ORDER BY at) AS place FROM punches
      WHERE employee_id = person.id AND at >= (person.hired_on - 1)::timestamp AT TIME ZONE timezone
        AND NOT (source = 'terminal' AND at < received_at - interval '1 year')
        AND NOT (source = 'app' AND 'clock_drift' = ANY(events)
          AND NOT EXISTS (SELECT FROM drift_acceptances WHERE punch_id = punches.id))
    ) candidate
    WHERE NOT EXISTS (SELECT FROM annulments WHERE punch_id = candidate.id)
    ORDER BY at LIMIT 1
  ) first
  WHERE person.tracked_from IS NULL AND (first.source = 'manual' OR first.place > 1)
) counted
WHERE counted.id = employees.id;
--> statement-breakpoint
-- Someone whose every punch is annulled has days to settle.
INSERT INTO stale_marks (company_id, employee_id, from_date)
SELECT company_id, employee_id, min(at)::date - 1 FROM punches
GROUP BY company_id, employee_id
HAVING bool_and(id IN (SELECT punch_id FROM annulments));
