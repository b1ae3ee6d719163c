CREATE TABLE "plan_rewrites" (
	"employee_id" uuid NOT NULL,
	"date" date NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "plan_rewrites_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"before" jsonb NOT NULL,
	"after" jsonb NOT NULL,
	"route" text NOT NULL,
	"reason" text,
	"author_name" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "plan_rewrites_employee_id_date_position_pk" PRIMARY KEY("employee_id","date","position")
);--> statement-breakpoint
ALTER TABLE "plan_rewrites" ADD CONSTRAINT "plan_rewrites_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON plan_rewrites
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();--> statement-breakpoint
-- Without their reasons, which were not written for an inspector to read.
INSERT INTO plan_rewrites (employee_id, date, before, after, route, author_name, at)
SELECT employee_id, from_date,
  jsonb_build_object('duty', changes #> '{times,from}', 'hasShift', true, 'onCall', null),
  jsonb_build_object('duty', changes #> '{times,to}', 'hasShift', true, 'onCall', null),
  CASE action WHEN 'removed' THEN 'restore' ELSE 'day' END, author_name, at
FROM change_log JOIN companies ON companies.id = company_id
WHERE subject = 'plan' AND from_date < (at AT TIME ZONE timezone)::date
  AND changes #> '{times,from}' <> changes #> '{times,to}'
ORDER BY position;
