ALTER TABLE "employees" ADD "arrived_on" date;
--> statement-breakpoint
ALTER TABLE "employees" ADD "joined_on" date GENERATED ALWAYS AS (greatest(hired_on, arrived_on)) STORED NOT NULL;
--> statement-breakpoint
UPDATE employees SET arrived_on = transfers.date FROM transfers WHERE to_employee_id = employees.id;
--> statement-breakpoint
-- An undone transfer left an employment with this registration, ending on the eve of its first day.
UPDATE employees SET arrived_on = terminated_on + 1 WHERE registration = 'X-' || left(id::text, 8);
