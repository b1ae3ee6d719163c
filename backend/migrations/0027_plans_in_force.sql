ALTER TABLE "plan_changes" ADD "roster_team_id" uuid;
--> statement-breakpoint
CREATE VIEW plans_in_force AS SELECT * FROM plan_changes plan
  WHERE roster_team_id IS NULL
    OR (SELECT shift_id FROM assignments WHERE employee_id = plan.employee_id
        AND plan.date BETWEEN effective_from AND effective_to)
      = (SELECT shift_id FROM assignments WHERE employee_id = plan.employee_id
        AND effective_from <= plan.date AND team_id = roster_team_id ORDER BY effective_from DESC LIMIT 1);
