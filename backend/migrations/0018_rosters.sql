CREATE TABLE "plan_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"team_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"date" date NOT NULL,
	"author_id" uuid NOT NULL,
	"asker_id" uuid,
	"asker_name" text NOT NULL,
	"colleague_id" uuid,
	"edits" jsonb NOT NULL,
	"gap" text,
	"places" integer,
	"comment" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "roster_cells" (
	"team_id" uuid NOT NULL,
	"date" date NOT NULL,
	"employee_id" uuid NOT NULL,
	"plan" jsonb NOT NULL,
	"base" jsonb NOT NULL,
	"pinned" boolean NOT NULL,
	"author_name" text NOT NULL,
	CONSTRAINT "roster_cells_team_id_date_employee_id_pk" PRIMARY KEY("team_id","date","employee_id")
);
--> statement-breakpoint
CREATE TABLE "rosters" (
	"team_id" uuid NOT NULL,
	"month" text NOT NULL,
	"company_id" uuid NOT NULL,
	"settings" jsonb NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"published_at" timestamp (3) with time zone,
	"solving_until" timestamp (3) with time zone,
	"progress" real DEFAULT 0 NOT NULL,
	"outcome" text,
	CONSTRAINT "rosters_team_id_month_pk" PRIMARY KEY("team_id","month")
);
--> statement-breakpoint
ALTER TABLE "plan_requests" ADD CONSTRAINT "plan_requests_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_requests" ADD CONSTRAINT "plan_requests_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_requests" ADD CONSTRAINT "plan_requests_author_id_accounts_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_requests" ADD CONSTRAINT "plan_requests_asker_id_employees_id_fk" FOREIGN KEY ("asker_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_requests" ADD CONSTRAINT "plan_requests_colleague_id_employees_id_fk" FOREIGN KEY ("colleague_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roster_cells" ADD CONSTRAINT "roster_cells_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roster_cells" ADD CONSTRAINT "roster_cells_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rosters" ADD CONSTRAINT "rosters_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rosters" ADD CONSTRAINT "rosters_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "plan_requests_by_date" ON "plan_requests" USING btree ("company_id","date");--> statement-breakpoint
CREATE INDEX "plan_requests_by_asker" ON "plan_requests" USING btree ("asker_id");--> statement-breakpoint
CREATE INDEX "plan_requests_by_colleague" ON "plan_requests" USING btree ("colleague_id");--> statement-breakpoint
CREATE INDEX "rosters_by_company" ON "rosters" USING btree ("company_id");--> statement-breakpoint
ALTER TABLE "plan_changes" ADD COLUMN "extra" jsonb, ADD COLUMN "replaced" jsonb;
