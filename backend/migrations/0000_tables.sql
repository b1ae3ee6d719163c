CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"email_proven_at" timestamp (3) with time zone,
	"password_hash" text NOT NULL,
	"language" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "accounts_email" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "admin_invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"cpf" text NOT NULL,
	"invited_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "admin_invites_email" UNIQUE("company_id","email")
);
--> statement-breakpoint
CREATE TABLE "attempt_counts" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"role" text NOT NULL,
	"cpf" text NOT NULL,
	"employee_id" uuid,
	"ends_at" timestamp (3) with time zone,
	"chosen_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "memberships_employee" UNIQUE("employee_id"),
	CONSTRAINT "memberships_account" UNIQUE("account_id","company_id")
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"hash" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_time_codes_subject" UNIQUE("subject_id","kind")
);
--> statement-breakpoint
CREATE TABLE "second_factors" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"salt" text NOT NULL,
	"confirmed_at" timestamp (3) with time zone,
	"last_step" integer DEFAULT 0 NOT NULL,
	"recovery_hashes" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid,
	"terminal_id" uuid,
	"company_id" uuid,
	"sign_in_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"signed_in_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"device" text,
	"generation" integer DEFAULT 0 NOT NULL,
	"rotated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "holidays" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"date" date NOT NULL,
	"name" text NOT NULL,
	"folded_name" text GENERATED ALWAYS AS (lower(translate(name, 'ÁÀÂÃÄÉÈÊËÍÌÎÏÓÒÔÕÖÚÙÛÜÇÑáàâãäéèêëíìîïóòôõöúùûüçñ', 'aaaaaeeeeiiiiooooouuuucnaaaaaeeeeiiiiooooouuuucn'))) STORED NOT NULL,
	"scope" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plan_changes" (
	"employee_id" uuid NOT NULL,
	"date" date NOT NULL,
	"times" jsonb,
	"reason" text NOT NULL,
	"swap_id" uuid,
	CONSTRAINT "plan_changes_employee_id_date_pk" PRIMARY KEY("employee_id","date")
);
--> statement-breakpoint
CREATE TABLE "vacations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"starts_on" date NOT NULL,
	"ends_on" date NOT NULL,
	"status" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "change_log" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "change_log_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"account_id" uuid,
	"author_name" text NOT NULL,
	"subject" text NOT NULL,
	"action" text NOT NULL,
	"subject_id" uuid,
	"subject_name" text,
	"employee_id" uuid,
	"from_date" date,
	"to_date" date,
	"changes" jsonb,
	"reason" text,
	"own_hours" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"cnpj" text NOT NULL,
	"code" text NOT NULL,
	"timezone" text NOT NULL,
	"address" text NOT NULL,
	"closing_day" integer,
	"kept_months" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"retention_months" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "companies_cnpj" UNIQUE("cnpj"),
	CONSTRAINT "companies_code" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "parameter_versions" (
	"company_id" uuid NOT NULL,
	"effective_from" date NOT NULL,
	"value" jsonb NOT NULL,
	CONSTRAINT "parameter_versions_company_id_effective_from_pk" PRIMARY KEY("company_id","effective_from")
);
--> statement-breakpoint
CREATE TABLE "export_progress" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"percent" integer NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "export_progress_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"account_id" uuid,
	"purpose" text NOT NULL,
	"content_type" text NOT NULL,
	"storage_key" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bank_checkpoints" (
	"employee_id" uuid NOT NULL,
	"date" date NOT NULL,
	"position" json NOT NULL,
	"summary" json NOT NULL,
	CONSTRAINT "bank_checkpoints_employee_id_date_pk" PRIMARY KEY("employee_id","date")
);
--> statement-breakpoint
CREATE TABLE "bank_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "bank_entries_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"date" date NOT NULL,
	"origin" text NOT NULL,
	"minutes" integer NOT NULL,
	"minutes_100" integer NOT NULL,
	"expires_on" date,
	"reason" text NOT NULL,
	"author_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "settled_days" (
	"company_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"date" date NOT NULL,
	"planned_min" integer NOT NULL,
	"excused_min" integer NOT NULL,
	"expected_min" integer NOT NULL,
	"worked_min" integer NOT NULL,
	"night_min" integer NOT NULL,
	"balance_min" integer NOT NULL,
	"overtime_min" integer NOT NULL,
	"deficit_min" integer NOT NULL,
	"absence_min" integer NOT NULL,
	"unpaid_min" integer NOT NULL,
	"bank_leave_min" integer NOT NULL,
	"missing_break_min" integer NOT NULL,
	"late_min" integer NOT NULL,
	"bank_min" integer NOT NULL,
	"payroll_overtime_50_min" integer NOT NULL,
	"payroll_overtime_100_min" integer NOT NULL,
	"payroll_deficit_min" integer NOT NULL,
	"payroll_absence_min" integer NOT NULL,
	"overtime_class" integer NOT NULL,
	"mark_count" integer GENERATED ALWAYS AS (json_array_length(marks)) STORED NOT NULL,
	"warning_count" integer GENERATED ALWAYS AS (jsonb_array_length(warnings)) STORED NOT NULL,
	"ends_at" bigint NOT NULL,
	"provisional" boolean NOT NULL,
	"incomplete" boolean NOT NULL,
	"absent" boolean NOT NULL,
	"plan_changed" boolean NOT NULL,
	"bank_expires_on" date,
	"late_punch_id" uuid,
	"shift_id" uuid,
	"kind" text NOT NULL,
	"break_mode" text NOT NULL,
	"holiday_name" text,
	"warnings" jsonb NOT NULL,
	"times" jsonb,
	"marks" json NOT NULL,
	"explanation" json NOT NULL,
	CONSTRAINT "settled_days_employee_id_date_pk" PRIMARY KEY("employee_id","date")
);
--> statement-breakpoint
CREATE TABLE "settlement_cursors" (
	"employee_id" uuid PRIMARY KEY NOT NULL,
	"open_from" date,
	"due_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "annulments" (
	"punch_id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"reason" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "closed_period_punches" (
	"punch_id" uuid PRIMARY KEY NOT NULL,
	"period_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "drift_acceptances" (
	"punch_id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_heads" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"nsr" integer DEFAULT 0 NOT NULL,
	"sequence" integer DEFAULT 0 NOT NULL,
	"hash" text DEFAULT '' NOT NULL,
	"fiscal_hash" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_records" (
	"company_id" uuid NOT NULL,
	"nsr" integer NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	"author_cpf" text NOT NULL,
	"content" jsonb NOT NULL,
	CONSTRAINT "ledger_records_company_id_nsr_pk" PRIMARY KEY("company_id","nsr")
);
--> statement-breakpoint
CREATE TABLE "punch_evidence" (
	"punch_id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" double precision,
	"address" text,
	"site" jsonb,
	"distance_m" integer,
	"photo_file_id" uuid
);
--> statement-breakpoint
CREATE TABLE "punches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"nsr" integer,
	"at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"source" text NOT NULL,
	"method" text NOT NULL,
	"account_id" uuid,
	"terminal_id" uuid,
	"nsr_counter" integer,
	"events" text[] NOT NULL,
	"reason" text,
	"request_id" uuid,
	"hash" text NOT NULL,
	"fiscal_record" text,
	"fiscal_hash" text,
	CONSTRAINT "punches_sequence" UNIQUE("company_id","sequence"),
	CONSTRAINT "punches_nsr" UNIQUE("company_id","nsr")
);
--> statement-breakpoint
CREATE TABLE "payroll_codes" (
	"employee_id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"code" text NOT NULL,
	CONSTRAINT "payroll_codes_code" UNIQUE("company_id","code")
);
--> statement-breakpoint
CREATE TABLE "payroll_layouts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"folded_name" text GENERATED ALWAYS AS (lower(translate(name, 'ÁÀÂÃÄÉÈÊËÍÌÎÏÓÒÔÕÖÚÙÛÜÇÑáàâãäéèêëíìîïóòôõöúùûüçñ', 'aaaaaeeeeiiiiooooouuuucnaaaaaeeeeiiiiooooouuuucn'))) STORED NOT NULL,
	"definition" jsonb NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "payroll_layouts_name" UNIQUE("company_id","folded_name")
);
--> statement-breakpoint
CREATE TABLE "payroll_settings" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"value" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"employee_id" uuid NOT NULL,
	"effective_from" date NOT NULL,
	"effective_to" date NOT NULL,
	"team_id" uuid NOT NULL,
	"shift_id" uuid,
	CONSTRAINT "assignments_employee_id_effective_from_pk" PRIMARY KEY("employee_id","effective_from")
);
--> statement-breakpoint
CREATE TABLE "employees" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"folded_name" text GENERATED ALWAYS AS (lower(translate(name, 'ÁÀÂÃÄÉÈÊËÍÌÎÏÓÒÔÕÖÚÙÛÜÇÑáàâãäéèêëíìîïóòôõöúùûüçñ', 'aaaaaeeeeiiiiooooouuuucnaaaaaeeeeiiiiooooouuuucn'))) STORED NOT NULL,
	"cpf" text NOT NULL,
	"pis" text,
	"registration" text NOT NULL,
	"email" text,
	"role" text NOT NULL,
	"position_id" uuid,
	"hired_on" date NOT NULL,
	"tracked_from" date,
	"terminated_on" date,
	"active" boolean DEFAULT true NOT NULL,
	"invited_at" timestamp (3) with time zone,
	"pin_hash" text,
	"nfc_tag_id" text,
	"qr_token" text NOT NULL,
	CONSTRAINT "employees_qr" UNIQUE("qr_token"),
	CONSTRAINT "employees_registration" UNIQUE("company_id","registration")
);
--> statement-breakpoint
CREATE TABLE "positions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"title" text NOT NULL,
	"folded_name" text GENERATED ALWAYS AS (lower(translate(title, 'ÁÀÂÃÄÉÈÊËÍÌÎÏÓÒÔÕÖÚÙÛÜÇÑáàâãäéèêëíìîïóòôõöúùûüçñ', 'aaaaaeeeeiiiiooooouuuucnaaaaaeeeeiiiiooooouuuucn'))) STORED NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "positions_name" UNIQUE("company_id","folded_name")
);
--> statement-breakpoint
CREATE TABLE "team_managers" (
	"employee_id" uuid NOT NULL,
	"team_id" uuid NOT NULL,
	CONSTRAINT "team_managers_employee_id_team_id_pk" PRIMARY KEY("employee_id","team_id")
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"folded_name" text GENERATED ALWAYS AS (lower(translate(name, 'ÁÀÂÃÄÉÈÊËÍÌÎÏÓÒÔÕÖÚÙÛÜÇÑáàâãäéèêëíìîïóòôõöúùûüçñ', 'aaaaaeeeeiiiiooooouuuucnaaaaaeeeeiiiiooooouuuucn'))) STORED NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "teams_name" UNIQUE("company_id","folded_name")
);
--> statement-breakpoint
CREATE TABLE "period_members" (
	"period_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"first_day" date NOT NULL,
	"last_day" date NOT NULL,
	"mirror_hash" text NOT NULL,
	"bank_opening_min" integer NOT NULL,
	"bank" jsonb NOT NULL,
	"reminded_at" timestamp (3) with time zone,
	CONSTRAINT "period_members_period_id_employee_id_pk" PRIMARY KEY("period_id","employee_id")
);
--> statement-breakpoint
CREATE TABLE "periods" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"team_id" uuid NOT NULL,
	"month" text NOT NULL,
	"from_date" date NOT NULL,
	"to_date" date NOT NULL,
	"closed_at" timestamp (3) with time zone NOT NULL,
	"closed_by" uuid NOT NULL,
	"closed_by_name" text NOT NULL,
	CONSTRAINT "periods_month" UNIQUE("company_id","month","team_id")
);
--> statement-breakpoint
CREATE TABLE "signatures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"period_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"mirror_hash" text NOT NULL,
	"signed_at" timestamp (3) with time zone NOT NULL,
	"objection" text,
	CONSTRAINT "signatures_once" UNIQUE("period_id","employee_id")
);
--> statement-breakpoint
CREATE TABLE "receipt_mails" (
	"punch_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"type" text NOT NULL,
	"date" date NOT NULL,
	"end_date" date NOT NULL,
	"times" text[] NOT NULL,
	"annul_punch_ids" uuid[] NOT NULL,
	"reason_code" text NOT NULL,
	"text" text NOT NULL,
	"doc_file_id" uuid,
	"status" text NOT NULL,
	"author_id" uuid NOT NULL,
	"filed_by_name" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"reviewer_id" uuid,
	"reviewer_name" text,
	"reviewed_at" timestamp (3) with time zone,
	"comment" text
);
--> statement-breakpoint
CREATE TABLE "shift_versions" (
	"shift_id" uuid NOT NULL,
	"effective_from" date NOT NULL,
	"value" jsonb NOT NULL,
	CONSTRAINT "shift_versions_shift_id_effective_from_pk" PRIMARY KEY("shift_id","effective_from")
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"folded_name" text GENERATED ALWAYS AS (lower(translate(name, 'ÁÀÂÃÄÉÈÊËÍÌÎÏÓÒÔÕÖÚÙÛÜÇÑáàâãäéèêëíìîïóòôõöúùûüçñ', 'aaaaaeeeeiiiiooooouuuucnaaaaaeeeeiiiiooooouuuucn'))) STORED NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "shifts_name" UNIQUE("company_id","folded_name")
);
--> statement-breakpoint
CREATE TABLE "stale_marks" (
	"company_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"from_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "terminals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"folded_name" text GENERATED ALWAYS AS (lower(translate(name, 'ÁÀÂÃÄÉÈÊËÍÌÎÏÓÒÔÕÖÚÙÛÜÇÑáàâãäéèêëíìîïóòôõöúùûüçñ', 'aaaaaeeeeiiiiooooouuuucnaaaaaeeeeiiiiooooouuuucn'))) STORED NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"admin_pin_hash" text NOT NULL,
	"last_seen_at" timestamp (3) with time zone,
	"queue_length" integer DEFAULT 0 NOT NULL,
	"nsr_counter" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "admin_invites" ADD CONSTRAINT "admin_invites_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "second_factors" ADD CONSTRAINT "second_factors_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_terminal_id_terminals_id_fk" FOREIGN KEY ("terminal_id") REFERENCES "public"."terminals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holidays" ADD CONSTRAINT "holidays_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_changes" ADD CONSTRAINT "plan_changes_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vacations" ADD CONSTRAINT "vacations_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vacations" ADD CONSTRAINT "vacations_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parameter_versions" ADD CONSTRAINT "parameter_versions_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "export_progress" ADD CONSTRAINT "export_progress_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_entries" ADD CONSTRAINT "bank_entries_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_entries" ADD CONSTRAINT "bank_entries_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "annulments" ADD CONSTRAINT "annulments_punch_id_punches_id_fk" FOREIGN KEY ("punch_id") REFERENCES "public"."punches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closed_period_punches" ADD CONSTRAINT "closed_period_punches_punch_id_punches_id_fk" FOREIGN KEY ("punch_id") REFERENCES "public"."punches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closed_period_punches" ADD CONSTRAINT "closed_period_punches_period_id_periods_id_fk" FOREIGN KEY ("period_id") REFERENCES "public"."periods"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drift_acceptances" ADD CONSTRAINT "drift_acceptances_punch_id_punches_id_fk" FOREIGN KEY ("punch_id") REFERENCES "public"."punches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_heads" ADD CONSTRAINT "ledger_heads_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payroll_codes" ADD CONSTRAINT "payroll_codes_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payroll_codes" ADD CONSTRAINT "payroll_codes_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payroll_layouts" ADD CONSTRAINT "payroll_layouts_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payroll_settings" ADD CONSTRAINT "payroll_settings_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employees" ADD CONSTRAINT "employees_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employees" ADD CONSTRAINT "employees_position_id_positions_id_fk" FOREIGN KEY ("position_id") REFERENCES "public"."positions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "positions" ADD CONSTRAINT "positions_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_managers" ADD CONSTRAINT "team_managers_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_managers" ADD CONSTRAINT "team_managers_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "period_members" ADD CONSTRAINT "period_members_period_id_periods_id_fk" FOREIGN KEY ("period_id") REFERENCES "public"."periods"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "period_members" ADD CONSTRAINT "period_members_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "periods" ADD CONSTRAINT "periods_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "periods" ADD CONSTRAINT "periods_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "periods" ADD CONSTRAINT "periods_closed_by_accounts_id_fk" FOREIGN KEY ("closed_by") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_member" FOREIGN KEY ("period_id","employee_id") REFERENCES "public"."period_members"("period_id","employee_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_author_id_accounts_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_reviewer_id_accounts_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_versions" ADD CONSTRAINT "shift_versions_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "terminals" ADD CONSTRAINT "terminals_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "memberships_by_role" ON "memberships" USING btree ("company_id","role");--> statement-breakpoint
CREATE INDEX "sessions_by_account" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "sessions_by_terminal" ON "sessions" USING btree ("terminal_id");--> statement-breakpoint
CREATE INDEX "sessions_by_sign_in" ON "sessions" USING btree ("sign_in_id");--> statement-breakpoint
CREATE INDEX "holidays_by_date" ON "holidays" USING btree ("company_id","date");--> statement-breakpoint
CREATE UNIQUE INDEX "holidays_once" ON "holidays" USING btree ("company_id","date","folded_name") WHERE active;--> statement-breakpoint
CREATE INDEX "plan_changes_by_swap" ON "plan_changes" USING btree ("swap_id");--> statement-breakpoint
CREATE INDEX "vacations_by_employee" ON "vacations" USING btree ("employee_id","starts_on");--> statement-breakpoint
CREATE INDEX "vacations_by_date" ON "vacations" USING btree ("company_id","starts_on");--> statement-breakpoint
CREATE INDEX "change_log_by_company" ON "change_log" USING btree ("company_id","position");--> statement-breakpoint
CREATE INDEX "change_log_by_employee" ON "change_log" USING btree ("employee_id","from_date");--> statement-breakpoint
CREATE INDEX "bank_entries_by_employee" ON "bank_entries" USING btree ("employee_id","date");--> statement-breakpoint
CREATE INDEX "bank_entries_by_date" ON "bank_entries" USING btree ("company_id","date");--> statement-breakpoint
CREATE INDEX "settled_days_by_date" ON "settled_days" USING btree ("company_id","date","employee_id","provisional","incomplete","absent","mark_count","warning_count","expected_min","worked_min","balance_min","overtime_min","overtime_class","bank_min","night_min","absence_min","excused_min","bank_leave_min","late_min","missing_break_min","payroll_overtime_50_min","payroll_overtime_100_min","payroll_deficit_min","payroll_absence_min","kind");--> statement-breakpoint
CREATE INDEX "settled_days_incomplete" ON "settled_days" USING btree ("employee_id","date") WHERE incomplete;--> statement-breakpoint
CREATE INDEX "settled_days_by_late_punch" ON "settled_days" USING btree ("late_punch_id") WHERE late_punch_id is not null;--> statement-breakpoint
CREATE INDEX "ledger_records_by_employee" ON "ledger_records" USING btree ("company_id",(content->>'employeeId'),"nsr");--> statement-breakpoint
CREATE INDEX "punches_by_employee" ON "punches" USING btree ("employee_id","at");--> statement-breakpoint
CREATE INDEX "punches_by_time" ON "punches" USING btree ("company_id","at");--> statement-breakpoint
CREATE INDEX "punches_by_arrival" ON "punches" USING brin ("received_at");--> statement-breakpoint
CREATE INDEX "punches_in_doubt" ON "punches" USING btree ("company_id","employee_id","at") WHERE 'offline' = any(events) or 'clock_drift' = any(events);--> statement-breakpoint
CREATE INDEX "assignments_by_team" ON "assignments" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "assignments_by_shift" ON "assignments" USING btree ("shift_id");--> statement-breakpoint
CREATE UNIQUE INDEX "employees_cpf" ON "employees" USING btree ("company_id","cpf") WHERE active;--> statement-breakpoint
CREATE UNIQUE INDEX "employees_pis" ON "employees" USING btree ("company_id","pis") WHERE active;--> statement-breakpoint
CREATE UNIQUE INDEX "employees_email" ON "employees" USING btree ("company_id","email") WHERE active;--> statement-breakpoint
CREATE UNIQUE INDEX "employees_tag" ON "employees" USING btree ("company_id","nfc_tag_id") WHERE active;--> statement-breakpoint
CREATE INDEX "employees_by_position" ON "employees" USING btree ("position_id") WHERE active;--> statement-breakpoint
CREATE INDEX "employees_by_name" ON "employees" USING btree ("company_id","folded_name","id");--> statement-breakpoint
CREATE INDEX "team_managers_by_team" ON "team_managers" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "period_members_by_employee" ON "period_members" USING btree ("employee_id","last_day","first_day");--> statement-breakpoint
CREATE INDEX "requests_by_employee" ON "requests" USING btree ("employee_id","date");--> statement-breakpoint
CREATE INDEX "requests_by_status" ON "requests" USING btree ("company_id","status","created_at");--> statement-breakpoint
CREATE INDEX "stale_marks_by_employee" ON "stale_marks" USING btree ("company_id","employee_id");--> statement-breakpoint
CREATE INDEX "terminals_by_name" ON "terminals" USING btree ("company_id","folded_name");