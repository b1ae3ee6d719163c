-- A database as the first release left it, from pg_dump. Never edit it.
CREATE SCHEMA drizzle;
CREATE FUNCTION public.refuse_change() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME USING ERRCODE = 'insufficient_privilege';
END;
$$;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.accounts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    email text,
    email_proven_at timestamp(3) with time zone,
    password_hash text NOT NULL,
    language text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.admin_invites (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    company_id uuid NOT NULL,
    name text NOT NULL,
    email text NOT NULL,
    cpf text NOT NULL,
    invited_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.annulments (
    punch_id uuid NOT NULL,
    account_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    reason text NOT NULL
);
CREATE TABLE public.assignments (
    employee_id uuid NOT NULL,
    effective_from date NOT NULL,
    effective_to date NOT NULL,
    team_id uuid NOT NULL,
    shift_id uuid
);
CREATE TABLE public.attempt_counts (
    key character varying(255) NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
CREATE TABLE public.bank_checkpoints (
    employee_id uuid NOT NULL,
    date date NOT NULL,
    "position" json NOT NULL,
    summary json NOT NULL
);
CREATE TABLE public.bank_entries (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    company_id uuid NOT NULL,
    employee_id uuid NOT NULL,
    "position" integer NOT NULL,
    date date NOT NULL,
    origin text NOT NULL,
    minutes integer NOT NULL,
    minutes_100 integer NOT NULL,
    expires_on date,
    reason text NOT NULL,
    author_name text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE public.bank_entries ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.bank_entries_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.change_log (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "position" bigint NOT NULL,
    company_id uuid NOT NULL,
    at timestamp(3) with time zone NOT NULL,
    account_id uuid,
    author_name text NOT NULL,
    subject text NOT NULL,
    action text NOT NULL,
    subject_id uuid,
    subject_name text,
    employee_id uuid,
    from_date date,
    to_date date,
    changes jsonb,
    reason text,
    own_hours boolean NOT NULL
);
ALTER TABLE public.change_log ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.change_log_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.closed_period_punches (
    punch_id uuid NOT NULL,
    period_id uuid NOT NULL
);
CREATE TABLE public.companies (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    cnpj text NOT NULL,
    code text NOT NULL,
    timezone text NOT NULL,
    address text NOT NULL,
    closing_day integer,
    kept_months jsonb DEFAULT '{}'::jsonb NOT NULL,
    retention_months integer,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.drift_acceptances (
    punch_id uuid NOT NULL,
    account_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.employees (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    company_id uuid NOT NULL,
    name text NOT NULL,
    folded_name text GENERATED ALWAYS AS (lower(translate(name, 'ÁÀÂÃÄÉÈÊËÍÌÎÏÓÒÔÕÖÚÙÛÜÇÑáàâãäéèêëíìîïóòôõöúùûüçñ'::text, 'aaaaaeeeeiiiiooooouuuucnaaaaaeeeeiiiiooooouuuucn'::text))) STORED NOT NULL,
    cpf text NOT NULL,
    pis text,
    registration text NOT NULL,
    email text,
    role text NOT NULL,
    position_id uuid,
    hired_on date NOT NULL,
    tracked_from date,
    terminated_on date,
    active boolean DEFAULT true NOT NULL,
    invited_at timestamp(3) with time zone,
    pin_hash text,
    nfc_tag_id text,
    qr_token text NOT NULL
);
CREATE TABLE public.export_progress (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    percent integer NOT NULL,
    started_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.files (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    account_id uuid,
    purpose text NOT NULL,
    content_type text NOT NULL,
    storage_key text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.holidays (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    company_id uuid NOT NULL,
    date date NOT NULL,
    name text NOT NULL,
    folded_name text GENERATED ALWAYS AS (lower(translate(name, 'ÁÀÂÃÄÉÈÊËÍÌÎÏÓÒÔÕÖÚÙÛÜÇÑáàâãäéèêëíìîïóòôõöúùûüçñ'::text, 'aaaaaeeeeiiiiooooouuuucnaaaaaeeeeiiiiooooouuuucn'::text))) STORED NOT NULL,
    scope text NOT NULL,
    active boolean DEFAULT true NOT NULL
);
CREATE TABLE public.ledger_heads (
    company_id uuid NOT NULL,
    nsr integer DEFAULT 0 NOT NULL,
    sequence integer DEFAULT 0 NOT NULL,
    hash text DEFAULT ''::text NOT NULL,
    fiscal_hash text DEFAULT ''::text NOT NULL
);
CREATE TABLE public.ledger_records (
    company_id uuid NOT NULL,
    nsr integer NOT NULL,
    recorded_at timestamp(3) with time zone NOT NULL,
    author_cpf text NOT NULL,
    content jsonb NOT NULL
);
CREATE TABLE public.memberships (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    account_id uuid NOT NULL,
    company_id uuid NOT NULL,
    role text NOT NULL,
    cpf text NOT NULL,
    employee_id uuid,
    ends_at timestamp(3) with time zone,
    chosen_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.one_time_codes (
    hash text NOT NULL,
    kind text NOT NULL,
    subject_id uuid NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.parameter_versions (
    company_id uuid NOT NULL,
    effective_from date NOT NULL,
    value jsonb NOT NULL
);
CREATE TABLE public.payroll_codes (
    employee_id uuid NOT NULL,
    company_id uuid NOT NULL,
    code text NOT NULL
);
CREATE TABLE public.payroll_layouts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    company_id uuid NOT NULL,
    name text NOT NULL,
    folded_name text GENERATED ALWAYS AS (lower(translate(name, 'ÁÀÂÃÄÉÈÊËÍÌÎÏÓÒÔÕÖÚÙÛÜÇÑáàâãäéèêëíìîïóòôõöúùûüçñ'::text, 'aaaaaeeeeiiiiooooouuuucnaaaaaeeeeiiiiooooouuuucn'::text))) STORED NOT NULL,
    definition jsonb NOT NULL,
    active boolean DEFAULT true NOT NULL
);
CREATE TABLE public.payroll_settings (
    company_id uuid NOT NULL,
    value jsonb NOT NULL
);
CREATE TABLE public.period_members (
    period_id uuid NOT NULL,
    employee_id uuid NOT NULL,
    first_day date NOT NULL,
    last_day date NOT NULL,
    mirror_hash text NOT NULL,
    bank_opening_min integer NOT NULL,
    bank jsonb NOT NULL,
    reminded_at timestamp(3) with time zone
);
CREATE TABLE public.periods (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    team_id uuid NOT NULL,
    month text NOT NULL,
    from_date date NOT NULL,
    to_date date NOT NULL,
    closed_at timestamp(3) with time zone NOT NULL,
    closed_by uuid NOT NULL,
    closed_by_name text NOT NULL
);
CREATE TABLE public.plan_changes (
    employee_id uuid NOT NULL,
    date date NOT NULL,
    times jsonb,
    reason text NOT NULL,
    swap_id uuid
);
CREATE TABLE public.positions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    company_id uuid NOT NULL,
    title text NOT NULL,
    folded_name text GENERATED ALWAYS AS (lower(translate(title, 'ÁÀÂÃÄÉÈÊËÍÌÎÏÓÒÔÕÖÚÙÛÜÇÑáàâãäéèêëíìîïóòôõöúùûüçñ'::text, 'aaaaaeeeeiiiiooooouuuucnaaaaaeeeeiiiiooooouuuucn'::text))) STORED NOT NULL,
    active boolean DEFAULT true NOT NULL
);
CREATE TABLE public.punch_evidence (
    punch_id uuid NOT NULL,
    lat double precision,
    lng double precision,
    accuracy_m double precision,
    address text,
    site jsonb,
    distance_m integer,
    photo_file_id uuid
);
CREATE TABLE public.punches (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    employee_id uuid NOT NULL,
    sequence integer NOT NULL,
    nsr integer,
    at timestamp(3) with time zone NOT NULL,
    received_at timestamp(3) with time zone NOT NULL,
    source text NOT NULL,
    method text NOT NULL,
    account_id uuid,
    terminal_id uuid,
    nsr_counter integer,
    events text[] NOT NULL,
    reason text,
    request_id uuid,
    hash text NOT NULL,
    fiscal_record text,
    fiscal_hash text
);
CREATE TABLE public.receipt_mails (
    punch_id uuid NOT NULL
);
CREATE TABLE public.requests (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    employee_id uuid NOT NULL,
    type text NOT NULL,
    date date NOT NULL,
    end_date date NOT NULL,
    times text[] NOT NULL,
    annul_punch_ids uuid[] NOT NULL,
    reason_code text NOT NULL,
    text text NOT NULL,
    doc_file_id uuid,
    status text NOT NULL,
    author_id uuid NOT NULL,
    filed_by_name text,
    created_at timestamp(3) with time zone NOT NULL,
    reviewer_id uuid,
    reviewer_name text,
    reviewed_at timestamp(3) with time zone,
    comment text
);
CREATE TABLE public.second_factors (
    account_id uuid NOT NULL,
    salt text NOT NULL,
    confirmed_at timestamp(3) with time zone,
    last_step integer DEFAULT 0 NOT NULL,
    recovery_hashes text[] DEFAULT '{}'::text[] NOT NULL
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    account_id uuid,
    terminal_id uuid,
    company_id uuid,
    sign_in_id uuid DEFAULT gen_random_uuid() NOT NULL,
    signed_in_at timestamp(3) with time zone DEFAULT now() NOT NULL,
    device text,
    generation integer DEFAULT 0 NOT NULL,
    rotated_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.settled_days (
    company_id uuid NOT NULL,
    employee_id uuid NOT NULL,
    date date NOT NULL,
    planned_min integer NOT NULL,
    excused_min integer NOT NULL,
    expected_min integer NOT NULL,
    worked_min integer NOT NULL,
    night_min integer NOT NULL,
    balance_min integer NOT NULL,
    overtime_min integer NOT NULL,
    deficit_min integer NOT NULL,
    absence_min integer NOT NULL,
    unpaid_min integer NOT NULL,
    bank_leave_min integer NOT NULL,
    missing_break_min integer NOT NULL,
    late_min integer NOT NULL,
    bank_min integer NOT NULL,
    payroll_overtime_50_min integer NOT NULL,
    payroll_overtime_100_min integer NOT NULL,
    payroll_deficit_min integer NOT NULL,
    payroll_absence_min integer NOT NULL,
    overtime_class integer NOT NULL,
    mark_count integer GENERATED ALWAYS AS (json_array_length(marks)) STORED NOT NULL,
    warning_count integer GENERATED ALWAYS AS (jsonb_array_length(warnings)) STORED NOT NULL,
    ends_at bigint NOT NULL,
    provisional boolean NOT NULL,
    incomplete boolean NOT NULL,
    absent boolean NOT NULL,
    plan_changed boolean NOT NULL,
    bank_expires_on date,
    late_punch_id uuid,
    shift_id uuid,
    kind text NOT NULL,
    break_mode text NOT NULL,
    holiday_name text,
    warnings jsonb NOT NULL,
    times jsonb,
    marks json NOT NULL,
    explanation json NOT NULL
);
CREATE TABLE public.settlement_cursors (
    employee_id uuid NOT NULL,
    open_from date,
    due_at timestamp(3) with time zone
);
CREATE TABLE public.shift_versions (
    shift_id uuid NOT NULL,
    effective_from date NOT NULL,
    value jsonb NOT NULL
);
CREATE TABLE public.shifts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    company_id uuid NOT NULL,
    name text NOT NULL,
    folded_name text GENERATED ALWAYS AS (lower(translate(name, 'ÁÀÂÃÄÉÈÊËÍÌÎÏÓÒÔÕÖÚÙÛÜÇÑáàâãäéèêëíìîïóòôõöúùûüçñ'::text, 'aaaaaeeeeiiiiooooouuuucnaaaaaeeeeiiiiooooouuuucn'::text))) STORED NOT NULL,
    active boolean DEFAULT true NOT NULL
);
CREATE TABLE public.signatures (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    period_id uuid NOT NULL,
    employee_id uuid NOT NULL,
    mirror_hash text NOT NULL,
    signed_at timestamp(3) with time zone NOT NULL,
    objection text
);
CREATE TABLE public.stale_marks (
    company_id uuid NOT NULL,
    employee_id uuid NOT NULL,
    from_date date NOT NULL
);
CREATE TABLE public.team_managers (
    employee_id uuid NOT NULL,
    team_id uuid NOT NULL
);
CREATE TABLE public.teams (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    company_id uuid NOT NULL,
    name text NOT NULL,
    folded_name text GENERATED ALWAYS AS (lower(translate(name, 'ÁÀÂÃÄÉÈÊËÍÌÎÏÓÒÔÕÖÚÙÛÜÇÑáàâãäéèêëíìîïóòôõöúùûüçñ'::text, 'aaaaaeeeeiiiiooooouuuucnaaaaaeeeeiiiiooooouuuucn'::text))) STORED NOT NULL,
    active boolean DEFAULT true NOT NULL
);
CREATE TABLE public.terminals (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    company_id uuid NOT NULL,
    name text NOT NULL,
    folded_name text GENERATED ALWAYS AS (lower(translate(name, 'ÁÀÂÃÄÉÈÊËÍÌÎÏÓÒÔÕÖÚÙÛÜÇÑáàâãäéèêëíìîïóòôõöúùûüçñ'::text, 'aaaaaeeeeiiiiooooouuuucnaaaaaeeeeiiiiooooouuuucn'::text))) STORED NOT NULL,
    active boolean DEFAULT true NOT NULL,
    admin_pin_hash text NOT NULL,
    last_seen_at timestamp(3) with time zone,
    queue_length integer DEFAULT 0 NOT NULL,
    nsr_counter integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.vacations (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    company_id uuid NOT NULL,
    employee_id uuid NOT NULL,
    starts_on date NOT NULL,
    ends_on date NOT NULL,
    status text NOT NULL,
    active boolean DEFAULT true NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES
	(1, '0d5d2703a87877c5b94d7263ac6f87c6fbb0f0b24fbfa32558eec438d8805fa3', 1799377991166),
	(2, 'a13ef5cd93e4de8e31935ddead85885649accf3182c9883c86f9cdc07de37224', 1799377992703);
INSERT INTO public.accounts (id, name, email, email_proven_at, password_hash, language, created_at) VALUES
	('0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'person-b5124b4e@example.com', NULL, '$argon2id$v=19$m=19456,t=2,p=1$VaoJwHFKtPSxGaecONBrnQ$phySBwfruKuURbZFvHMU5mLEEdOPIv3lkLG0vlzkpPY', 'en', '2027-02-19 12:00:00.118+00'),
	('910f9f60-1bcc-40b1-a951-f0112613aafb', 'Ana Lima', 'ana@example.com', '2027-02-19 12:00:00.407+00', '$argon2id$v=19$m=19456,t=2,p=1$cQYHtbNv0MkfVAu04Xl4RA$Cd5qFQzw/OrcbsHElrJNxjv7pufbPDOBKl0Uwh01rDk', 'en', '2027-02-19 12:00:00.407+00'),
	('6f7100fd-746b-49a7-9a83-d5ca43c07ff8', 'Gil Souto', 'gil@example.com', '2027-02-19 12:00:00.516+00', '$argon2id$v=19$m=19456,t=2,p=1$If/BDwyPaOO9DARylB7gkQ$TDUx9ln3dJa3yPWFDTBA3HIQipQnNyJrlNsePXCzGTQ', 'en', '2027-02-19 12:00:00.516+00'),
	('d3815b76-d390-4d3c-add9-0e5e477dfb77', 'Marcos Tavares', 'marcos@example.com', '2027-02-19 12:00:00.695+00', '$argon2id$v=19$m=19456,t=2,p=1$XB3rvpggcpRDHJ3cmKL+4g$fHcFjqSibEfvMrh1LwtAr/dhComosmPgWBLLnA/Vj2Y', 'en', '2027-02-19 12:00:00.695+00');
INSERT INTO public.annulments (punch_id, account_id, created_at, reason) VALUES
	('62408d70-26d5-47a9-8ae7-3ccecf248674', 'd3815b76-d390-4d3c-add9-0e5e477dfb77', '2027-03-12 21:00:00.098+00', 'Marcou duas vezes ao voltar da fisioterapia.');
INSERT INTO public.assignments (employee_id, effective_from, effective_to, team_id, shift_id) VALUES
	('5c234c1c-6ea5-450b-8094-eced19397fd0', '1900-01-01', '2999-12-31', '988d3e60-9bc5-4950-a0e1-39e66d55b43f', 'e9030a71-87c6-45df-86e0-22a63baf6d90'),
	('d89adc3b-8fda-446d-ab69-1be0fcd88475', '1900-01-01', '2999-12-31', '988d3e60-9bc5-4950-a0e1-39e66d55b43f', '8abba7a6-65b6-4f74-a4c1-1917d27e1346'),
	('99918537-9578-46f0-aef6-68bb74c51e51', '1900-01-01', '2999-12-31', '988d3e60-9bc5-4950-a0e1-39e66d55b43f', 'e9030a71-87c6-45df-86e0-22a63baf6d90'),
	('2595be3a-bcbe-4c99-b252-77cb4f53b457', '1900-01-01', '2999-12-31', '988d3e60-9bc5-4950-a0e1-39e66d55b43f', NULL),
	('c3c68b31-f078-418f-9f11-9da49869cb92', '1900-01-01', '2999-12-31', '8f774f90-f00c-48d2-99c7-9730a6b15c35', 'e9030a71-87c6-45df-86e0-22a63baf6d90');
INSERT INTO public.attempt_counts (key, points, expire) VALUES
	('sign-up:jqrkhY5-boNhLGJXIqVdhhiX9YKb_LLH9ClhOL-TwCo', 1, 1799398301232),
	('guess:KtoiO-_baDGr6CXxczzf5p3kasNRFukO18FWpl-xRg4', 0, 1799399141613),
	('target:qWu6JJRH2csGFSk7IyY9flsfCENv9wQ8DC50K8FgmOQ', 0, 1799401841614),
	('guess:tPZm0cKurhfjVgAlLUYL4u8h9w0iXVpWWLq3VWGGjrw', 0, 1799399141722),
	('target:4l4GhCi-7rtd9mB0Mb40pZAVNkWOKN1kNUzGsefrkYQ', 0, 1799401841722),
	('guess:wlDAPy9fS6wwpDogM1IwFUVkMp_d35CMhXxIN9nRhWc', 0, 1799399141901),
	('target:zVlL3BeuLfdZHkCG2gNMHMMUF_WCcBVWjsAtkEj-tAI', 0, 1799401841901),
	('address:jqrkhY5-boNhLGJXIqVdhhiX9YKb_LLH9ClhOL-TwCo', 0, 1799399141598);
INSERT INTO public.bank_checkpoints (employee_id, date, "position", summary) VALUES
	('2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-28', '{"credits":[],"due":{"50":0,"100":0},"debtMin":0}', '{"balanceMin":0,"dueMin":0,"due50Min":0,"due100Min":0,"payableMin":0,"expiringSoonMin":0,"nextExpiryOn":null}'),
	('5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-28', '{"credits":[{"minutes":300,"overtimeClass":50,"expiresOn":"2027-03-20"},{"minutes":60,"overtimeClass":100,"expiresOn":"2027-08-24"},{"minutes":60,"overtimeClass":50,"expiresOn":"2027-08-26"}],"due":{"50":0,"100":0},"debtMin":0}', '{"balanceMin":420,"dueMin":0,"due50Min":0,"due100Min":0,"payableMin":420,"expiringSoonMin":300,"nextExpiryOn":"2027-03-20"}'),
	('2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-31', '{"credits":[],"due":{"50":0,"100":0},"debtMin":0}', '{"balanceMin":0,"dueMin":0,"due50Min":0,"due100Min":0,"payableMin":0,"expiringSoonMin":0,"nextExpiryOn":null}'),
	('99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-28', '{"credits":[{"minutes":90,"overtimeClass":50,"expiresOn":"2027-08-26"}],"due":{"50":0,"100":0},"debtMin":0}', '{"balanceMin":90,"dueMin":0,"due50Min":0,"due100Min":0,"payableMin":90,"expiringSoonMin":0,"nextExpiryOn":"2027-08-26"}'),
	('99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-31', '{"credits":[],"due":{"50":0,"100":0},"debtMin":0}', '{"balanceMin":0,"dueMin":0,"due50Min":0,"due100Min":0,"payableMin":0,"expiringSoonMin":0,"nextExpiryOn":null}'),
	('d89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-31', '{"credits":[],"due":{"50":0,"100":0},"debtMin":0}', '{"balanceMin":0,"dueMin":0,"due50Min":0,"due100Min":0,"payableMin":0,"expiringSoonMin":0,"nextExpiryOn":null}'),
	('5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-31', '{"credits":[{"minutes":130,"overtimeClass":50,"expiresOn":"2027-09-12"}],"due":{"50":0,"100":0},"debtMin":0}', '{"balanceMin":130,"dueMin":0,"due50Min":0,"due100Min":0,"payableMin":130,"expiringSoonMin":0,"nextExpiryOn":"2027-09-12"}'),
	('c3c68b31-f078-418f-9f11-9da49869cb92', '2027-03-31', '{"credits":[],"due":{"50":0,"100":0},"debtMin":0}', '{"balanceMin":0,"dueMin":0,"due50Min":0,"due100Min":0,"payableMin":0,"expiringSoonMin":0,"nextExpiryOn":null}');
INSERT INTO public.bank_entries (id, company_id, employee_id, "position", date, origin, minutes, minutes_100, expires_on, reason, author_name, created_at) OVERRIDING SYSTEM VALUE VALUES
	('5ade05b9-b114-44dd-b780-305d4afeb3c1', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 1, '2027-02-24', 'opening', 300, 0, '2027-03-20', 'Combinado com o RH', 'Helena Prado', '2027-03-01 10:00:00.013+00'),
	('1f231039-d0a3-4479-b831-f3b74a1beaa8', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 2, '2027-02-24', 'opening', 60, 60, '2027-08-24', 'Combinado com o RH', 'Helena Prado', '2027-03-01 10:00:00.063+00'),
	('6b1b88a1-d307-4123-a1bb-19ba32bb75af', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 3, '2027-03-01', 'payout', -400, -60, NULL, 'Combinado com o RH', 'Helena Prado', '2027-03-12 21:00:00.347+00'),
	('7c3da275-3287-4a15-b659-1ca164cd79eb', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 4, '2027-03-12', 'adjustment', 600, 0, '2027-09-12', 'Combinado com o RH', 'Helena Prado', '2027-03-12 21:00:00.368+00'),
	('bf0b31b5-1a22-42be-b93f-6cf6abe533af', '48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', 5, '2027-03-02', 'payout', -90, 0, NULL, 'Combinado com o RH', 'Helena Prado', '2027-03-12 21:00:00.39+00');
INSERT INTO public.change_log (id, "position", company_id, at, account_id, author_name, subject, action, subject_id, subject_name, employee_id, from_date, to_date, changes, reason, own_hours) OVERRIDING SYSTEM VALUE VALUES
	('81251d8c-afad-471f-8db2-d7d877c4e8bf', 1, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-02-19 12:00:00.24+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'team', 'created', '988d3e60-9bc5-4950-a0e1-39e66d55b43f', 'Produção', NULL, NULL, NULL, NULL, NULL, false),
	('5199c141-5b73-42ef-86e3-c6a5819b12d0', 2, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-02-19 12:00:00.267+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'team', 'created', '8f774f90-f00c-48d2-99c7-9730a6b15c35', 'Loja', NULL, NULL, NULL, NULL, NULL, false),
	('462fccf5-cfa4-4569-845d-193d93f76ee0', 3, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-02-19 12:00:00.281+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'position', 'created', '974de1bf-9544-4cdc-9f46-1ccafbfd4f7d', 'Padeira', NULL, NULL, NULL, NULL, NULL, false),
	('31ad1ccf-5456-4d27-a2b3-6df7e4a8ce8a', 4, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-02-19 12:00:00.294+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'shift', 'created', 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'Comercial', NULL, NULL, NULL, NULL, NULL, false),
	('93c884fd-2032-455e-a650-52b66198bed8', 5, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-02-19 12:00:00.324+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'shift', 'created', '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'Noturno 12x36', NULL, NULL, NULL, NULL, NULL, false),
	('1efef47f-e014-46b3-b581-bab53c35da76', 6, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-02-19 12:00:00.338+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'employee', 'created', '5c234c1c-6ea5-450b-8094-eced19397fd0', 'Ana Lima', '5c234c1c-6ea5-450b-8094-eced19397fd0', NULL, NULL, NULL, NULL, false),
	('c0ea71b4-b3d3-490b-87af-64fe7b3d5af0', 7, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-02-19 12:00:00.457+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'employee', 'created', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', 'Gil Souto', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', NULL, NULL, NULL, NULL, false),
	('9144d4dc-1701-4d00-a03b-f39171d41413', 8, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-02-19 12:00:00.634+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'employee', 'created', '99918537-9578-46f0-aef6-68bb74c51e51', 'Lia Reis', '99918537-9578-46f0-aef6-68bb74c51e51', NULL, NULL, NULL, NULL, false),
	('48249020-569f-4619-8061-66b11f065271', 9, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-02-19 12:00:00.66+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'employee', 'created', '2595be3a-bcbe-4c99-b252-77cb4f53b457', 'Marcos Tavares', '2595be3a-bcbe-4c99-b252-77cb4f53b457', NULL, NULL, NULL, NULL, false),
	('c1389480-ad6c-48fa-b758-f24f99694a60', 10, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-02-19 12:00:00.749+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'team', 'changed', '988d3e60-9bc5-4950-a0e1-39e66d55b43f', 'Produção', NULL, NULL, NULL, '{"managerNames": {"to": ["Marcos Tavares"], "from": []}}', NULL, false),
	('73ad8991-74ee-46ce-81c4-aba0a054661a', 11, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-02-19 12:00:00.778+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'employee', 'created', 'c3c68b31-f078-418f-9f11-9da49869cb92', 'Bia Nunes', 'c3c68b31-f078-418f-9f11-9da49869cb92', NULL, NULL, NULL, NULL, false),
	('d3bbec6c-7db0-4d9c-987e-55efebf7b8fe', 12, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-02-19 12:00:00.801+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'payroll_codes', 'changed', NULL, NULL, NULL, NULL, NULL, '{"night": {"to": "25", "from": null}, "lateness": {"to": "41", "from": null}, "lostRest": {"to": "42", "from": null}, "overtime50": {"to": "150", "from": null}, "absenceDays": {"to": "40", "from": null}, "companyCode": {"to": "3", "from": null}, "overtime100": {"to": "200", "from": null}, "bankPayout50": {"to": "951", "from": null}, "missingBreak": {"to": "71", "from": null}, "bankPayout100": {"to": "952", "from": null}}', NULL, false),
	('d8de66c5-52f5-47a1-b1c6-e9dfb114c787', 13, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-02-19 12:00:00.827+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'payroll_codes', 'changed', NULL, 'Gil Souto', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', NULL, NULL, '{"payrollCode": {"to": "900", "from": null}}', NULL, false),
	('6543a738-3c6f-4f24-9616-915b2d5100d2', 14, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-02-19 12:00:00.844+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'payroll_layout', 'created', '399553c0-7492-4ccc-86d7-92c874e22b4c', 'Escritório', NULL, NULL, NULL, NULL, NULL, false),
	('2384f8a6-bc73-4fa1-a7c5-70d2564a945c', 15, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-02-19 12:00:00.861+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'payroll_layout', 'created', '9be1b0a6-31c2-4d6b-b2be-283a2bac09f2', 'Uma linha por pessoa', NULL, NULL, NULL, NULL, NULL, false),
	('0439887c-25da-409b-be3d-e96db3ce3b11', 16, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-02-19 12:00:00.881+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'holiday', 'created', 'ab80b9d5-bf86-457a-ba23-85792ad243f4', 'Aniversário da cidade', NULL, '2027-03-05', '2027-03-05', NULL, NULL, false),
	('e8a654bc-1067-40a6-914f-1ba28800fe1f', 17, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-02-19 12:00:00.9+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'vacation', 'created', '9929b26d-3dec-404c-ac12-3f9ce44abc2c', 'Ana Lima', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-15', '2027-03-28', '{"status": {"to": "approved", "from": null}}', NULL, false),
	('0eb5d46f-4c84-4e5b-be73-6f0b3fbc6a9a', 18, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-02-19 12:00:00.944+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'vacation', 'created', '0c7890fb-b56d-4ff3-b59f-8cc0649f3a04', 'Gil Souto', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-07-05', '2027-07-19', '{"status": {"to": "planned", "from": null}}', NULL, false),
	('37354101-5b3a-40ea-92f4-8ba9f0904a4c', 19, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-02-19 12:00:00.974+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'terminal', 'created', '2e5bf898-6929-4f5d-96b0-444e3210e4ef', 'Gate 5c9c71e8', NULL, NULL, NULL, NULL, NULL, false),
	('98a29c92-e9af-41d8-9a05-654c33f814de', 20, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-03-01 10:00:00.013+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'bank_entry', 'created', '5ade05b9-b114-44dd-b780-305d4afeb3c1', 'Ana Lima', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-24', '2027-02-24', '{"opening": {"to": "+05:00", "from": null}}', 'Combinado com o RH', false),
	('1e93c448-aaca-49bc-b494-907536efeace', 21, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-03-01 10:00:00.063+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'bank_entry', 'created', '1f231039-d0a3-4479-b831-f3b74a1beaa8', 'Ana Lima', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-24', '2027-02-24', '{"opening": {"to": "+01:00", "from": null}}', 'Combinado com o RH', false),
	('fb5cfe0e-0d75-4593-b005-64c8983bd76e', 22, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-03-02 10:00:00.025+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'period', 'closed', '988d3e60-9bc5-4950-a0e1-39e66d202702', 'Produção', NULL, '2027-02-01', '2027-02-28', '{"acknowledged": {"to": 1, "from": null}}', NULL, false),
	('9a70b38b-2eb9-4411-bbe8-e925926c5640', 23, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-03-02 10:00:00.155+00', '910f9f60-1bcc-40b1-a951-f0112613aafb', 'Ana Lima', 'signature', 'created', '4867dd7e-4cff-4d27-9399-2cd1ce919d58', NULL, '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-01', '2027-02-28', '{"signedAt": {"to": "2027-03-02T10:00:00.155Z", "from": null}, "mirrorHash": {"to": "48223f149409e23ec151f5733c7dcd33fa775f07d747bdfef94df86d1a51dda8", "from": null}}', NULL, false),
	('d90ef1be-745f-4b94-b45c-0fbc1781cb96', 24, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-03-02 10:00:00.19+00', 'd3815b76-d390-4d3c-add9-0e5e477dfb77', 'Marcos Tavares', 'signature', 'created', 'd24f1a87-9571-4bca-8d37-a1a518740901', NULL, '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-01', '2027-02-28', '{"signedAt": {"to": "2027-03-02T10:00:00.190Z", "from": null}, "mirrorHash": {"to": "822456b8bc94612b607936a9de6201a60e51806f7924a83ed33f9d97a437bbbd", "from": null}}', NULL, false),
	('453aad4c-4d95-48f4-9042-350988bc9d19', 25, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-03-12 21:00:00.009+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'request', 'created', '5be1a2da-eaa4-495f-a12d-184e67084f18', NULL, '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-02', '2027-03-02', '{"addedTimes": {"to": "12:00", "from": null}, "reasonCode": {"to": "forgot_punch", "from": null}, "requestType": {"to": "correction", "from": null}}', 'Saí correndo para a consulta do meu filho.', false),
	('f7b32264-7451-4354-976b-8918a8687f3b', 26, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-03-12 21:00:00.066+00', 'd3815b76-d390-4d3c-add9-0e5e477dfb77', 'Marcos Tavares', 'request', 'approved', '5be1a2da-eaa4-495f-a12d-184e67084f18', NULL, '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-02', '2027-03-02', '{"addedTimes": {"to": "12:00", "from": null}, "reasonCode": {"to": "forgot_punch", "from": null}, "requestType": {"to": "correction", "from": null}}', NULL, false),
	('f4198db4-6bb8-4fe6-9734-f2bb8447cf28', 27, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-03-12 21:00:00.066+00', 'd3815b76-d390-4d3c-add9-0e5e477dfb77', 'Marcos Tavares', 'punch', 'created', 'f4bd3642-fd8a-4899-88dd-ab762f49aa96', '12:00', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-02', '2027-03-02', NULL, 'Saí correndo para a consulta do meu filho.', false),
	('e73ac4c2-aea7-419d-8fdd-d7fdaa3f61ad', 28, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-03-12 21:00:00.098+00', 'd3815b76-d390-4d3c-add9-0e5e477dfb77', 'Marcos Tavares', 'punch', 'annulled', '62408d70-26d5-47a9-8ae7-3ccecf248674', '08:45', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-03', '2027-03-03', NULL, 'Marcou duas vezes ao voltar da fisioterapia.', false),
	('a639ed3c-6566-4998-ac3c-881b564151b8', 29, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-03-12 21:00:00.168+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'request', 'created', 'e5e65ee2-20b1-4c5a-a3f4-3fb2addea12a', NULL, '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-08', '2027-03-08', '{"reasonCode": {"to": "medical", "from": null}, "requestType": {"to": "absence", "from": null}}', 'I was at the doctor’s.', false),
	('408e645e-efa2-4eed-b98b-9dda04e14910', 30, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-03-12 21:00:00.183+00', 'd3815b76-d390-4d3c-add9-0e5e477dfb77', 'Marcos Tavares', 'request', 'approved', 'e5e65ee2-20b1-4c5a-a3f4-3fb2addea12a', NULL, '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-08', '2027-03-08', '{"reasonCode": {"to": "medical", "from": null}, "requestType": {"to": "absence", "from": null}}', NULL, false),
	('3a9edd22-a5aa-45f6-ba71-321980133df9', 31, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-03-12 21:00:00.205+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'request', 'created', '47cdf42c-bb15-49bb-9045-90cc883ec335', NULL, '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-09', '2027-03-09', '{"reasonCode": {"to": "unpaid_leave", "from": null}, "requestType": {"to": "absence", "from": null}}', 'Assunto particular.', false),
	('2faabd75-3aaf-4592-ab06-912117fdaa5c', 32, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-03-12 21:00:00.226+00', 'd3815b76-d390-4d3c-add9-0e5e477dfb77', 'Marcos Tavares', 'request', 'approved', '47cdf42c-bb15-49bb-9045-90cc883ec335', NULL, '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-09', '2027-03-09', '{"reasonCode": {"to": "unpaid_leave", "from": null}, "requestType": {"to": "absence", "from": null}}', NULL, false),
	('b8114749-74c0-4e8c-ba7f-7d55a47819c8', 33, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-03-12 21:00:00.248+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'request', 'created', 'a795ff75-a133-4024-90bf-7339cff0f8db', NULL, '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-10', '2027-03-10', '{"reasonCode": {"to": "bank_time_off", "from": null}, "requestType": {"to": "absence", "from": null}}', 'Folga pelo banco de horas.', false),
	('a0486fa3-f908-4332-a672-7f670c4ff6f2', 34, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-03-12 21:00:00.263+00', 'd3815b76-d390-4d3c-add9-0e5e477dfb77', 'Marcos Tavares', 'request', 'approved', 'a795ff75-a133-4024-90bf-7339cff0f8db', NULL, '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-10', '2027-03-10', '{"reasonCode": {"to": "bank_time_off", "from": null}, "requestType": {"to": "absence", "from": null}}', NULL, false),
	('aa2df45e-dcbb-46a7-8e00-3a5fbfcd9704', 35, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-03-12 21:00:00.279+00', 'd3815b76-d390-4d3c-add9-0e5e477dfb77', 'Marcos Tavares', 'plan', 'changed', NULL, 'Ana Lima', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-11', '2027-03-11', '{"times": {"to": "10:00–16:00", "from": "08:00–12:00, 13:00–17:00"}}', 'Inventário', false),
	('e22f2c45-8cd2-45e2-9004-1781301bd465', 36, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-03-12 21:00:00.322+00', 'd3815b76-d390-4d3c-add9-0e5e477dfb77', 'Marcos Tavares', 'plan', 'changed', NULL, 'Ana Lima', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-12', '2027-03-12', '{"times": {"to": null, "from": "08:00–12:00, 13:00–17:00"}}', 'Folga combinada', false),
	('d6b57e26-9786-416e-bebf-9dd3fb9831d7', 37, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-03-12 21:00:00.347+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'bank_entry', 'created', '6b1b88a1-d307-4123-a1bb-19ba32bb75af', 'Ana Lima', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-01', '2027-03-01', '{"payout": {"to": "−06:40", "from": null}}', 'Combinado com o RH', false),
	('f932fdc6-c563-4246-8334-d23baf657cac', 38, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-03-12 21:00:00.368+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'bank_entry', 'created', '7c3da275-3287-4a15-b659-1ca164cd79eb', 'Ana Lima', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-12', '2027-03-12', '{"adjustment": {"to": "+10:00", "from": null}}', 'Combinado com o RH', false),
	('80b0c1fb-e3ca-4a0f-b345-1b4a3a4c78b0', 39, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-03-12 21:00:00.39+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'bank_entry', 'created', 'bf0b31b5-1a22-42be-b93f-6cf6abe533af', 'Lia Reis', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-02', '2027-03-02', '{"payout": {"to": "−01:30", "from": null}}', 'Combinado com o RH', false),
	('52980901-9fa1-4719-91b2-e82d7fcc6ddf', 40, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-03-12 21:00:00.414+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'employee', 'deactivated', '99918537-9578-46f0-aef6-68bb74c51e51', 'Lia Reis', '99918537-9578-46f0-aef6-68bb74c51e51', NULL, NULL, '{"terminatedOn": {"to": "2027-03-02", "from": null}}', NULL, false),
	('aa948e70-1383-41f8-af32-a994180a4721', 41, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-03-24 12:00:00.011+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'parameters', 'changed', NULL, NULL, NULL, '2027-03-28', NULL, '{"bankEnabled": {"to": false, "from": true}}', NULL, false),
	('7fa2f7c7-8017-400d-be10-4da65eec5c29', 42, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-04-02 10:00:00.01+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'parameters', 'changed', NULL, NULL, NULL, '2027-04-01', NULL, '{"bankEnabled": {"to": true, "from": false}}', NULL, false),
	('f0aa3da1-3925-46db-9eac-4e17716580b2', 43, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-04-02 10:00:00.021+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'shift', 'changed', 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'Comercial', NULL, '2027-05-01', NULL, '{"end": {"to": "16:36", "from": "17:00"}}', NULL, false),
	('3c903c90-d76f-44e0-b03d-128e67d7f5d1', 44, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-04-02 10:00:00.051+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'period', 'closed', '988d3e60-9bc5-4950-a0e1-39e66d202703', 'Produção', NULL, '2027-03-01', '2027-03-31', '{"acknowledged": {"to": 3, "from": null}}', NULL, false),
	('da532ac0-470b-484b-ab94-a6a538f344f1', 45, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-04-02 10:00:00.152+00', '910f9f60-1bcc-40b1-a951-f0112613aafb', 'Ana Lima', 'signature', 'created', 'a24a899e-f241-41d6-bb83-148def906a41', NULL, '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-01', '2027-03-31', '{"signedAt": {"to": "2027-04-02T10:00:00.152Z", "from": null}, "objection": {"to": "No dia 31 saí às 17:00.", "from": null}, "mirrorHash": {"to": "123f761171a687bdc0e25288331be54cf65e9fb60f28b65a2ada7cb935cd1610", "from": null}}', NULL, false),
	('22ddd426-496c-4d3d-8565-b2f607cab931', 46, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-04-02 10:00:00.176+00', '6f7100fd-746b-49a7-9a83-d5ca43c07ff8', 'Gil Souto', 'signature', 'created', 'f99bf95e-598d-4bf9-8b80-c31c2f2e65a1', NULL, 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-01', '2027-03-31', '{"signedAt": {"to": "2027-04-02T10:00:00.176Z", "from": null}, "mirrorHash": {"to": "ed9dbddb74e4019a6f1678372ae545de97bd3a692590f2ae6af8ec512a415d88", "from": null}}', NULL, false),
	('ca9fec17-7b01-4b2a-a5db-4f1714dc32a6', 47, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-04-05 11:00:00.009+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', 'terminal', 'created', 'c27cd8b9-d10f-49be-9ccf-fc9bebc0dbe1', 'Portaria', NULL, NULL, NULL, NULL, NULL, false),
	('46abd2ea-ba9b-4f9f-92f2-f63daf733525', 48, '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-04-05 11:00:00.046+00', '910f9f60-1bcc-40b1-a951-f0112613aafb', 'Ana Lima', 'request', 'created', '57632363-1b7f-4f0a-83f9-c2ab2940ddc7', NULL, '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-04-02', '2027-04-02', '{"addedTimes": {"to": "08:00, 17:00", "from": null}, "reasonCode": {"to": "forgot_punch", "from": null}, "requestType": {"to": "correction", "from": null}}', 'I forgot to punch at that time.', false);
INSERT INTO public.companies (id, name, cnpj, code, timezone, address, closing_day, kept_months, retention_months, created_at) VALUES
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'Padaria São João Ltda.', '11222333000181', 'KEG6VSJ', 'America/Sao_Paulo', 'Rua das Flores, 100, São Paulo/SP', NULL, '{}', NULL, '2027-02-19 12:00:00.18+00');
INSERT INTO public.employees (id, company_id, name, cpf, pis, registration, email, role, position_id, hired_on, tracked_from, terminated_on, active, invited_at, pin_hash, nfc_tag_id, qr_token) VALUES
	('5c234c1c-6ea5-450b-8094-eced19397fd0', '48e93ca9-4180-4864-b983-7a91df48b04e', 'Ana Lima', '91251693946', '12056412545', '1', 'ana@example.com', 'employee', '974de1bf-9544-4cdc-9f46-1ccafbfd4f7d', '2020-01-06', '2027-02-25', NULL, true, '2027-02-19 12:00:00.338+00', '8049cbd0ba3065de06e7480827ed1b5bb064dabfaf3885d7734558811e6ae581', '04A1B2C3', 'WK8SlfIvLc3lPzsZLq41P1ar_A46nekO'),
	('d89adc3b-8fda-446d-ab69-1be0fcd88475', '48e93ca9-4180-4864-b983-7a91df48b04e', 'Gil Souto', '14394100704', NULL, '2', 'gil@example.com', 'employee', NULL, '2027-03-25', '2027-03-25', NULL, true, '2027-02-19 12:00:00.457+00', NULL, NULL, '_WSviVeapjaw1Mvd4z-w7wC_080O6pxJ'),
	('2595be3a-bcbe-4c99-b252-77cb4f53b457', '48e93ca9-4180-4864-b983-7a91df48b04e', 'Marcos Tavares', '29641275062', NULL, '4', 'marcos@example.com', 'manager', NULL, '2020-01-06', NULL, NULL, true, '2027-02-19 12:00:00.66+00', NULL, NULL, 'RW2h4qWiYvanpM4aeZOlQBMzNODgGTPt'),
	('c3c68b31-f078-418f-9f11-9da49869cb92', '48e93ca9-4180-4864-b983-7a91df48b04e', 'Bia Nunes', '71580217699', NULL, '5', NULL, 'employee', NULL, '2027-03-29', NULL, NULL, true, NULL, NULL, NULL, '8HeS9ZeDXxXt54Sev1tNhEPDnuaVTPPb'),
	('99918537-9578-46f0-aef6-68bb74c51e51', '48e93ca9-4180-4864-b983-7a91df48b04e', 'Lia Reis', '75125943304', NULL, '3', NULL, 'employee', NULL, '2020-01-06', NULL, '2027-03-02', false, NULL, NULL, NULL, 'n0lEBxYOV3XvAZt2PDVcH6GI0yq2FMQ_');
INSERT INTO public.holidays (id, company_id, date, name, scope, active) VALUES
	('ab80b9d5-bf86-457a-ba23-85792ad243f4', '48e93ca9-4180-4864-b983-7a91df48b04e', '2027-03-05', 'Aniversário da cidade', 'local', true);
INSERT INTO public.ledger_heads (company_id, nsr, sequence, hash, fiscal_hash) VALUES
	('48e93ca9-4180-4864-b983-7a91df48b04e', 79, 73, 'd70aed32726242e2ffaba6b47fffd2658da9363248d3ec6ccbfb6a2128497848', '355321d615a9ce6e1e64c577122ed7d7c1b8f40ce07101f8b353141013a4b3c2');
INSERT INTO public.ledger_records (company_id, nsr, recorded_at, author_cpf, content) VALUES
	('48e93ca9-4180-4864-b983-7a91df48b04e', 1, '2027-02-19 12:00:00.18+00', '16415823752', '{"cnpj": "11222333000181", "name": "Padaria São João Ltda.", "type": "employer", "address": "Rua das Flores, 100, São Paulo/SP"}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 2, '2027-02-19 12:00:00.338+00', '16415823752', '{"cpf": "91251693946", "pis": "12056412545", "name": "Ana Lima", "type": "employee", "change": "added", "employeeId": "5c234c1c-6ea5-450b-8094-eced19397fd0"}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 3, '2027-02-19 12:00:00.457+00', '16415823752', '{"cpf": "14394100704", "pis": null, "name": "Gil Souto", "type": "employee", "change": "added", "employeeId": "d89adc3b-8fda-446d-ab69-1be0fcd88475"}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 4, '2027-02-19 12:00:00.634+00', '16415823752', '{"cpf": "75125943304", "pis": null, "name": "Lia Reis", "type": "employee", "change": "added", "employeeId": "99918537-9578-46f0-aef6-68bb74c51e51"}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 5, '2027-02-19 12:00:00.66+00', '16415823752', '{"cpf": "29641275062", "pis": null, "name": "Marcos Tavares", "type": "employee", "change": "added", "employeeId": "2595be3a-bcbe-4c99-b252-77cb4f53b457"}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 6, '2027-02-19 12:00:00.778+00', '16415823752', '{"cpf": "71580217699", "pis": null, "name": "Bia Nunes", "type": "employee", "change": "added", "employeeId": "c3c68b31-f078-418f-9f11-9da49869cb92"}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 44, '2027-03-12 21:00:00.414+00', '16415823752', '{"cpf": "75125943304", "pis": null, "name": "Lia Reis", "type": "employee", "change": "removed", "employeeId": "99918537-9578-46f0-aef6-68bb74c51e51"}');
INSERT INTO public.memberships (id, account_id, company_id, role, cpf, employee_id, ends_at, chosen_at) VALUES
	('347f01e9-ad18-4440-9e66-e22118e5b101', '0ed7df28-5fa0-499c-b9af-6669c085a903', '48e93ca9-4180-4864-b983-7a91df48b04e', 'admin', '16415823752', NULL, NULL, '2027-02-19 12:00:00.18+00'),
	('b046704a-c278-4f2b-aeed-0c8c5abb29cc', '910f9f60-1bcc-40b1-a951-f0112613aafb', '48e93ca9-4180-4864-b983-7a91df48b04e', 'employee', '91251693946', '5c234c1c-6ea5-450b-8094-eced19397fd0', NULL, '2027-02-19 12:00:00.407+00'),
	('dab3ec99-1db2-443f-9d84-4a1c3590822a', '6f7100fd-746b-49a7-9a83-d5ca43c07ff8', '48e93ca9-4180-4864-b983-7a91df48b04e', 'employee', '14394100704', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', NULL, '2027-02-19 12:00:00.516+00'),
	('aaeb5e0f-58bf-4c42-b7c7-14f0e50b485d', 'd3815b76-d390-4d3c-add9-0e5e477dfb77', '48e93ca9-4180-4864-b983-7a91df48b04e', 'manager', '29641275062', '2595be3a-bcbe-4c99-b252-77cb4f53b457', NULL, '2027-02-19 12:00:00.695+00');
INSERT INTO public.parameter_versions (company_id, effective_from, value) VALUES
	('48e93ca9-4180-4864-b983-7a91df48b04e', '1900-01-01', '{"bankEnabled": true, "toleranceMin": 5, "photoRequired": true, "bankExpiryMonths": 6, "geofenceRequired": false, "dailyToleranceMin": 10}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2027-03-28', '{"bankEnabled": false, "toleranceMin": 5, "photoRequired": true, "bankExpiryMonths": 6, "geofenceRequired": false, "dailyToleranceMin": 10}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2027-04-01', '{"bankEnabled": true, "toleranceMin": 5, "photoRequired": true, "bankExpiryMonths": 6, "geofenceRequired": false, "dailyToleranceMin": 10}');
INSERT INTO public.payroll_codes (employee_id, company_id, code) VALUES
	('d89adc3b-8fda-446d-ab69-1be0fcd88475', '48e93ca9-4180-4864-b983-7a91df48b04e', '900');
INSERT INTO public.payroll_layouts (id, company_id, name, definition, active) VALUES
	('399553c0-7492-4ccc-86d7-92c874e22b4c', '48e93ca9-4180-4864-b983-7a91df48b04e', 'Escritório', '{"columns": [{"fill": "spaces_after", "field": "employeeCode", "width": null}, {"fill": "spaces_after", "field": "employeeName", "width": null}, {"fill": "spaces_after", "field": "itemCode", "width": null}, {"fill": "spaces_after", "field": "quantity", "width": null}], "linePer": "item", "decimals": 2, "firstLine": "code;name;item;quantity", "separator": ";", "dateColumns": [], "decimalMark": ","}', true),
	('9be1b0a6-31c2-4d6b-b2be-283a2bac09f2', '48e93ca9-4180-4864-b983-7a91df48b04e', 'Uma linha por pessoa', '{"columns": [{"fill": "spaces_after", "field": "cpf", "width": null}, {"fill": "spaces_after", "item": "overtime50", "field": "quantity", "width": null}, {"fill": "spaces_after", "item": "overtime100", "field": "quantity", "width": null}, {"fill": "spaces_after", "item": "night", "field": "quantity", "width": null}, {"fill": "spaces_after", "item": "absenceDays", "field": "quantity", "width": null}, {"fill": "spaces_after", "item": "lateness", "field": "quantity", "width": null}, {"fill": "spaces_after", "item": "lostRest", "field": "quantity", "width": null}, {"fill": "spaces_after", "item": "missingBreak", "field": "quantity", "width": null}, {"fill": "spaces_after", "item": "bankPayout50", "field": "quantity", "width": null}, {"fill": "spaces_after", "item": "bankPayout100", "field": "quantity", "width": null}], "linePer": "employee", "decimals": 2, "firstLine": "", "separator": ";", "dateColumns": [], "decimalMark": ","}', true);
INSERT INTO public.payroll_settings (company_id, value) VALUES
	('48e93ca9-4180-4864-b983-7a91df48b04e', '{"items": {"night": {"code": "25", "sent": true}, "lateness": {"code": "41", "sent": true}, "lostRest": {"code": "42", "sent": true}, "overtime50": {"code": "150", "sent": true}, "absenceDays": {"code": "40", "sent": true}, "overtime100": {"code": "200", "sent": true}, "bankPayout50": {"code": "951", "sent": true}, "missingBreak": {"code": "71", "sent": true}, "bankPayout100": {"code": "952", "sent": true}}, "layout": "399553c0-7492-4ccc-86d7-92c874e22b4c", "companyCode": "3"}');
INSERT INTO public.period_members (period_id, employee_id, first_day, last_day, mirror_hash, bank_opening_min, bank, reminded_at) VALUES
	('988d3e60-9bc5-4950-a0e1-39e66d202702', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-01', '2027-02-28', '822456b8bc94612b607936a9de6201a60e51806f7924a83ed33f9d97a437bbbd', 0, '{"dueMin": 0, "due50Min": 0, "due100Min": 0, "balanceMin": 0, "payableMin": 0, "nextExpiryOn": null, "expiringSoonMin": 0}', NULL),
	('988d3e60-9bc5-4950-a0e1-39e66d202702', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-01', '2027-02-28', '48223f149409e23ec151f5733c7dcd33fa775f07d747bdfef94df86d1a51dda8', 0, '{"dueMin": 0, "due50Min": 0, "due100Min": 0, "balanceMin": 420, "payableMin": 420, "nextExpiryOn": "2027-03-20", "expiringSoonMin": 300}', NULL),
	('988d3e60-9bc5-4950-a0e1-39e66d202702', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-01', '2027-02-28', 'd7734f0f79e5f799d392a42385d4c0383675be35fd5ff2e94a18bf7288bed67f', 0, '{"dueMin": 0, "due50Min": 0, "due100Min": 0, "balanceMin": 90, "payableMin": 90, "nextExpiryOn": "2027-08-26", "expiringSoonMin": 0}', NULL),
	('988d3e60-9bc5-4950-a0e1-39e66d202703', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-01', '2027-03-31', 'c64bd884f2ab4ce7c835c1eec0a3f8f285341f10eb235fa2049a51da8a06a60e', 0, '{"dueMin": 0, "due50Min": 0, "due100Min": 0, "balanceMin": 0, "payableMin": 0, "nextExpiryOn": null, "expiringSoonMin": 0}', NULL),
	('988d3e60-9bc5-4950-a0e1-39e66d202703', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-01', '2027-03-31', '123f761171a687bdc0e25288331be54cf65e9fb60f28b65a2ada7cb935cd1610', 420, '{"dueMin": 0, "due50Min": 0, "due100Min": 0, "balanceMin": 130, "payableMin": 130, "nextExpiryOn": "2027-09-12", "expiringSoonMin": 0}', NULL),
	('988d3e60-9bc5-4950-a0e1-39e66d202703', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-01', '2027-03-31', '0903cadde7dadb0465ef7c453ee978ef4e12479d3c2cdb7d4bdd3d26dfc91d6a', 90, '{"dueMin": 0, "due50Min": 0, "due100Min": 0, "balanceMin": 0, "payableMin": 0, "nextExpiryOn": null, "expiringSoonMin": 0}', NULL),
	('988d3e60-9bc5-4950-a0e1-39e66d202703', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-01', '2027-03-31', 'ed9dbddb74e4019a6f1678372ae545de97bd3a692590f2ae6af8ec512a415d88', 0, '{"dueMin": 0, "due50Min": 0, "due100Min": 0, "balanceMin": 0, "payableMin": 0, "nextExpiryOn": null, "expiringSoonMin": 0}', NULL);
INSERT INTO public.periods (id, company_id, team_id, month, from_date, to_date, closed_at, closed_by, closed_by_name) VALUES
	('988d3e60-9bc5-4950-a0e1-39e66d202702', '48e93ca9-4180-4864-b983-7a91df48b04e', '988d3e60-9bc5-4950-a0e1-39e66d55b43f', '2027-02', '2027-02-01', '2027-02-28', '2027-03-02 10:00:00.025+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado'),
	('988d3e60-9bc5-4950-a0e1-39e66d202703', '48e93ca9-4180-4864-b983-7a91df48b04e', '988d3e60-9bc5-4950-a0e1-39e66d55b43f', '2027-03', '2027-03-01', '2027-03-31', '2027-04-02 10:00:00.051+00', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado');
INSERT INTO public.plan_changes (employee_id, date, times, reason, swap_id) VALUES
	('5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-11', '{"end": "16:00", "start": "10:00", "breakEnd": null, "breakStart": null}', 'Inventário', NULL),
	('5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-12', NULL, 'Folga combinada', NULL);
INSERT INTO public.positions (id, company_id, title, active) VALUES
	('974de1bf-9544-4cdc-9f46-1ccafbfd4f7d', '48e93ca9-4180-4864-b983-7a91df48b04e', 'Padeira', true);
INSERT INTO public.punch_evidence (punch_id, lat, lng, accuracy_m, address, site, distance_m, photo_file_id) VALUES
	('e3d6df1e-e3b5-4db2-aa1d-34e9c930c9e0', -23.5662, -46.6861, 10, 'Rua das Flores, 100', '{"lat": -23.5662, "lng": -46.6861, "radiusM": 150}', 0, NULL),
	('d6516381-1ea2-4c23-9225-c5501f24b5ff', -23.5662, -46.6861, 10, NULL, '{"lat": -23.5662, "lng": -46.6861, "radiusM": 150}', 0, NULL);
INSERT INTO public.punches (id, company_id, employee_id, sequence, nsr, at, received_at, source, method, account_id, terminal_id, nsr_counter, events, reason, request_id, hash, fiscal_record, fiscal_hash) VALUES
	('1959e978-107a-49ea-900a-8dbec11fea5c', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 1, 7, '2027-02-25 11:03:00+00', '2027-02-25 11:03:00.026+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '4367af1766d64adb1cbf8317afac7ea525a851fa89cc1d6ac1951a6d6cfc4250', '00000000772027-02-25T08:03:00-03000912516939462027-02-25T08:03:00-0300040', '93fcdc4de6ded83764790f05fe3defc8acfb505a80668e7bd5ca6d6c2ac2d727'),
	('4052f356-70e5-403b-9844-375171e3075d', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 2, 8, '2027-02-25 15:00:00+00', '2027-02-25 15:00:00.024+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '60aa8c65e41e507a00f622fb8c0dbbc8e82667b23d5d52dd58e4e9c0e5a4e838', '00000000872027-02-25T12:00:00-03000912516939462027-02-25T12:00:00-0300040', '7bcab613c637b4f8763a6af2a2641b491977d70ee72d9ec4f900d2126dd5cbcc'),
	('5266187c-0c55-40d4-b2c4-c04fc77b5349', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 3, 9, '2027-02-25 16:00:00+00', '2027-02-25 16:00:00.023+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '73fd3615190748b22bc703c6b08482ec8ee47be69e2766c7832df95b1ae47e01', '00000000972027-02-25T13:00:00-03000912516939462027-02-25T13:00:00-0300040', 'a0b82b2422b9c2d129b02bdc76b4713631934335ec9035421fb5ae7aff18c202'),
	('269fde69-9b87-456d-acc9-81ce700ad91a', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 4, 10, '2027-02-25 20:04:00+00', '2027-02-25 20:04:00.022+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '0dd7836683401c9c15757a97b1f2d6cefe74f39e351f19205787852879076454', '00000001072027-02-25T17:04:00-03000912516939462027-02-25T17:04:00-0300040', '33e35183bd3b0c91ead2266efc261c1bdec6551e38afced46462278cac1c0b46'),
	('c8ab82ec-0520-46b9-b2fa-6e2950395e43', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 5, 11, '2027-02-26 11:00:00+00', '2027-02-26 11:00:00.023+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '59d598cacbbf814f11d47efb96971fe7aebc12223cbc9822b0683df0324443b8', '00000001172027-02-26T08:00:00-03000912516939462027-02-26T08:00:00-0300040', '06b8a4770acd4bc6b225ab6e116f9dc32d24372bb1d75a2234fdbce050f067bf'),
	('cb317737-536a-4e56-8ac7-291057dc2135', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 6, 12, '2027-02-26 15:00:00+00', '2027-02-26 15:00:00.021+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '8ae3cac3c7775ecbd37c50bc307a4f2817b8b6d854f9865459d31420ef2cbf6b', '00000001272027-02-26T12:00:00-03000912516939462027-02-26T12:00:00-0300040', 'fd78c048a39d0734269de3f12a036dd4e7426f12b1b41401511cfad4830b4fe9'),
	('3da19f0f-2ebd-410e-ab72-bfbdd687e2bd', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 7, 13, '2027-02-26 16:00:00+00', '2027-02-26 16:00:00.023+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '60e9381b66360523238217854e308b1025f31261376f973bf7a0a4121797a768', '00000001372027-02-26T13:00:00-03000912516939462027-02-26T13:00:00-0300040', '91468d44ac89e42fc481697f611a8d6b62e7577fae9c60af176badf7c8eab58d'),
	('a1b73c73-3610-4f94-ab53-16b46a43b82d', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 8, 14, '2027-02-26 21:00:00+00', '2027-02-26 21:00:00.02+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '5c6819f65f96d252e9d710f252105a3bb4cfb3990c88a583cf5a0a1845854433', '00000001472027-02-26T18:00:00-03000912516939462027-02-26T18:00:00-0300040', '3fa6d2cf43160469ac94b23f07f85abeab59f0a946d25daf9b98c92d66f68440'),
	('4e982533-e188-4ee2-9d0e-4325ba6b722c', '48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', 9, 15, '2027-02-26 11:00:00+00', '2027-02-26 11:00:00.003+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, 'c3007b96b7ab8ad44c68db38129f5213b4713e7de7450abc649e927feb1db1fc', '00000001572027-02-26T08:00:00-03000751259433042027-02-26T08:00:00-0300040', '0c4b91f54785205dbcedb8fee291f74392ad7a73c7defcda4c4a79414bf772de'),
	('07254ca0-f1c2-4e31-894b-e1e0a7b7aed0', '48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', 10, 16, '2027-02-26 15:00:00+00', '2027-02-26 15:00:00.002+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, 'adb013e4085efc5f7e2c61e79d79ed9fe63619e30f89b042684a6178a640e451', '00000001672027-02-26T12:00:00-03000751259433042027-02-26T12:00:00-0300040', '6bb93d1a4d6018d5a8ca759b13ac994b8c2e5abda87df774af6199c2abf4e8d9'),
	('fb51db59-4286-409f-bddf-ec3a03a05d31', '48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', 11, 17, '2027-02-26 16:00:00+00', '2027-02-26 16:00:00.002+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '86bc0072b502035eab0b5afdc3f662d42a971c627353a8da150f8f3655986240', '00000001772027-02-26T13:00:00-03000751259433042027-02-26T13:00:00-0300040', '01f434bba59109c387f2280ab63759ca4ea1c9518927cc971f6cf080f8d01fdb'),
	('4fb566ab-29c3-4ba4-9384-e94f3526794d', '48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', 12, 18, '2027-02-26 21:30:00+00', '2027-02-26 21:30:00.015+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, 'a7b31025e78d850b2b4d82e83dc58ce6bf82e637c7e32908d29461936c81c5f3', '00000001872027-02-26T18:30:00-03000751259433042027-02-26T18:30:00-0300040', '68b241e147c4af17e3765ed9cb2a121c1e6ce54a9d2ce00911cb7e5a13c03bdf'),
	('e3d6df1e-e3b5-4db2-aa1d-34e9c930c9e0', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 13, 19, '2027-03-01 11:00:00.001+00', '2027-03-01 11:00:00.013+00', 'app', 'gps', '910f9f60-1bcc-40b1-a951-f0112613aafb', NULL, NULL, '{no_photo}', NULL, NULL, 'ad4834071d9d61aaaf26cf61ccca327febe5e50177086ad257a0dd0b7e8bcb3e', '00000001972027-03-01T08:00:00-03000912516939462027-03-01T08:00:00-0300010', 'd82dc11c921c05232e1b3238fa91212b1b9994a4cf4b2b63f779af55b2bf8362'),
	('562170a1-db34-4839-8ce5-b7384360715d', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 14, 20, '2027-03-01 15:00:00+00', '2027-03-01 15:00:00.016+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, 'ff5fc1d38752a6c1e5fcb1ebdc48abed27505098f059246dcc4a037859f0f5fe', '00000002072027-03-01T12:00:00-03000912516939462027-03-01T12:00:00-0300040', '5dfec999e3c17b3d35c37806a500be4479533837a6c7e877e3389bb5d210330c'),
	('1a9aedb6-a283-4bad-aeb3-79aef4a37d97', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 15, 21, '2027-03-01 16:00:00+00', '2027-03-01 16:00:00.015+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '860b0d4159cf554b477d575346e5b54b2a70719bee2e45466a9a51ba3dfcbb03', '00000002172027-03-01T13:00:00-03000912516939462027-03-01T13:00:00-0300040', '945efdf3a1d861653c831e4bb7b4b6fe40d89516d5642a5d2402ea549ceb9ae3'),
	('0fde0e3d-7f7e-4be1-9237-37234146df4e', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 16, 22, '2027-03-01 23:00:00+00', '2027-03-01 23:00:00.013+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '906b9acbdc200696353fd5a96fd6e4c6cbeb81216d07eb1c2f8a1db8276e06cd', '00000002272027-03-01T20:00:00-03000912516939462027-03-01T20:00:00-0300040', 'e9934ab10c9149f29ae5b883228ff3c7d81eac9e540fa545d85a4eb4a34a38b8'),
	('b12f3914-7dc9-42c9-9e2f-d44b507de705', '48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', 17, 23, '2027-03-01 11:00:00+00', '2027-03-01 11:00:00.002+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, 'f080da500a7f5edc0a23ecd2515bd67a6fc89bc3ea0e50030d18d7385502b14f', '00000002372027-03-01T08:00:00-03000751259433042027-03-01T08:00:00-0300040', '196214e7a0aa984072766537b5ee2c467277259becdab3a410eef57eed5ed7f7'),
	('88c3ec25-c1b1-44fc-985b-8ea488619f4d', '48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', 18, 24, '2027-03-01 15:00:00+00', '2027-03-01 15:00:00.002+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '2aba7d40c2927a95528fde7ec4410427e3298fd8c09da555447002f5f4b0d458', '00000002472027-03-01T12:00:00-03000751259433042027-03-01T12:00:00-0300040', '86cf6310dcc7e2f137b53d4533fb6d66e4acac507c53ce4b20d2ec1d30b434e1'),
	('618224dc-24e2-4716-972b-5aa8a9b872eb', '48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', 19, 25, '2027-03-01 16:00:00+00', '2027-03-01 16:00:00.004+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '3f9746e4582203de72559114037410a7f940e79884baadda8035723e0d4ce840', '00000002572027-03-01T13:00:00-03000751259433042027-03-01T13:00:00-0300040', '2a5d8362032bfeb75a350556710db82be6ec60133890c526395f4ff6632b52cc'),
	('78a3ab4a-5f72-493a-aa75-6030a1b08f21', '48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', 20, 26, '2027-03-01 20:00:00+00', '2027-03-01 20:00:00.002+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '43b75f4e595c42cc6fa903f96055e98cf39683e582ed1ac5ecf408905dd4676f', '00000002672027-03-01T17:00:00-03000751259433042027-03-01T17:00:00-0300040', '0ebd704483ce7026a77eb16b206b213f8e7c4c73ecec6ca2bcb77b26e1c218ba'),
	('816c4e4b-5dcf-452e-8776-de188eae8dc3', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 21, 27, '2027-03-02 11:00:00+00', '2027-03-02 11:00:00.009+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '639a24e6d8c7f906b177090e9954bbac34b4af0ca635a35fb848dbed7eedc945', '00000002772027-03-02T08:00:00-03000912516939462027-03-02T08:00:00-0300040', '84c20b31a69ab999106c765d66ba9d3e93f9791a521ab4fddae61c0e41171c10'),
	('2ddce933-09d3-45c8-82f7-9124242616cd', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 22, 28, '2027-03-02 16:00:00+00', '2027-03-02 16:00:00.008+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, 'dd30bd85e3f2f5793ee6dde42f4393a79f45991d3b568c1828ddffef3c22b11c', '00000002872027-03-02T13:00:00-03000912516939462027-03-02T13:00:00-0300040', '00f4e5611d164bc356f59b3a9edb4708f03b5cb1912ca14893fdc14890b93044'),
	('a911319e-c10e-43d8-a8d6-dab2953df98a', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 23, 29, '2027-03-02 20:00:00+00', '2027-03-02 20:00:00.008+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '96d32e95f9b7191dec16c8d5a41105c8c501e0005edceb2612c7c8388e07b67b', '00000002972027-03-02T17:00:00-03000912516939462027-03-02T17:00:00-0300040', '837eb709326d84c60c94d92e185fcf1912e08646fef59e294f819727bd85a7cc'),
	('c1c95f3b-972e-413f-bc66-973fd23afe7f', '48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', 24, 30, '2027-03-02 11:00:00+00', '2027-03-02 11:00:00.001+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '1ce7cc9fa7e09f7864dbc1d73349d01ac41fc5cc070902cc11ffcee33942d29e', '00000003072027-03-02T08:00:00-03000751259433042027-03-02T08:00:00-0300040', '1b20f39971f43842e2c4e5e5deab6136fc88d73d48bfcd79d9696e82ea368d8f'),
	('88209fe3-8324-4d34-bf7b-5735dd1f3af4', '48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', 25, 31, '2027-03-02 16:00:00+00', '2027-03-02 16:00:00.002+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '27b96efe9644c591d4a8d7556a86e4145b84d3f88fcf75a1c4478c91585f8236', '00000003172027-03-02T13:00:00-03000751259433042027-03-02T13:00:00-0300040', 'eded62a2e77eeecc2bf7a4bdd1c4b35aa410a3919bfc12e8f4be7e3e22f9a91e'),
	('efa4cd4a-f807-4370-8511-d6112311bd1a', '48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', 26, 32, '2027-03-02 20:00:00+00', '2027-03-02 20:00:00.002+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, 'ac7a9f5ab4598f5842338e30b7cab04314af3a5ac93f9d9d4ef1388db2607523', '00000003272027-03-02T17:00:00-03000751259433042027-03-02T17:00:00-0300040', '6dda7814d1ca04dc4aca21dce42439bca5652c094c8e6bfac2fb3ad93ffe122e'),
	('beb2f92a-648d-4e31-82fe-bbb0b415e5c7', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 27, 33, '2027-03-03 11:40:00+00', '2027-03-03 11:40:00.008+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '9b34568c5f1f42696030fa42e11fb4227caec7bae1900fb880e6f092102fad11', '00000003372027-03-03T08:40:00-03000912516939462027-03-03T08:40:00-0300040', 'c428537de52cd125f55b11baa2c4b7eb5df4d780bc07621933e2e567cd44e6c5'),
	('62408d70-26d5-47a9-8ae7-3ccecf248674', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 28, 34, '2027-03-03 11:45:00+00', '2027-03-03 11:45:00.001+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, 'f4d9ffc326ed87e2d968cf55580e9e397cd26c6967fd13226f66dd7108c35ff3', '00000003472027-03-03T08:45:00-03000912516939462027-03-03T08:45:00-0300040', '2e980f909c5b7a2bcffaab767e8fa53922c32aa3f248fb327db33816136cb6c9'),
	('66a597e9-3990-47c6-925e-1f2991cf7a80', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 29, 35, '2027-03-03 15:00:00+00', '2027-03-03 15:00:00.009+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, 'f3a536d067bc4a4b4cecf3bdd78dc9f8680f9aeca56bc4ec2543e7c9eabd3aa6', '00000003572027-03-03T12:00:00-03000912516939462027-03-03T12:00:00-0300040', 'bd7dd20e78ab1180d4c9217ea55d553ad5d2065b5f18cf3c8433535b7fe1e9a9'),
	('4dbd6dd9-c93c-4747-a619-4d181ae40f37', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 30, 36, '2027-03-03 15:30:00+00', '2027-03-03 15:30:00.008+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '212059bd5d37d0d32c89587b835a7c55a8439e286c80fcfcd2dd09d8db073478', '00000003672027-03-03T12:30:00-03000912516939462027-03-03T12:30:00-0300040', 'c24581d993d5a8dd5710c2bee46b71ecd51190a374987f8221bd44ad900dfcde'),
	('f6bb43a3-9af5-48af-b351-f23e4a123821', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 31, 37, '2027-03-03 20:00:00+00', '2027-03-03 20:00:00.009+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '2e4e1bde98e25b54e6eb6c2db38ef16d7a810afd36a33eb20ac443509afb8c83', '00000003772027-03-03T17:00:00-03000912516939462027-03-03T17:00:00-0300040', '4331fc1aa99328094902019ea6632a1a96d8b8ed920cb7d8ba0428bddc1a6a48'),
	('f1faa70d-136c-40ab-b713-b63040a24a8f', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 32, 38, '2027-03-05 11:00:00+00', '2027-03-05 11:00:00.008+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '8c34c02b33cf38c5e62a5e9942aa49e54b7071823e1c421b802c321917e5ec5a', '00000003872027-03-05T08:00:00-03000912516939462027-03-05T08:00:00-0300040', '7435bc71dc233d5cb9d43d3894722933141474e0e11e9286af77854996acef24'),
	('01ae1c32-3304-42be-bfd0-cb8dc50e82bc', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 33, 39, '2027-03-05 15:00:00+00', '2027-03-05 15:00:00.009+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '2eaaa8be23bc2d93d16deb47e66b48c4f15ec572672d3ee6d114afc4c695030c', '00000003972027-03-05T12:00:00-03000912516939462027-03-05T12:00:00-0300040', '8265ba9fa4f860e4915f44c733580c4f8d16f916408c007df0f694a999a9f061'),
	('d3f546c1-2f20-4bcb-a8c0-9c6b07e09cc2', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 34, 40, '2027-03-06 11:00:00+00', '2027-03-06 11:00:00.008+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '3ebb297f3c5a099a33f806d269e45979a1ed2318e039a555119efccd4ee3b8e4', '00000004072027-03-06T08:00:00-03000912516939462027-03-06T08:00:00-0300040', 'ed873e95f69808289d50e276621adea6774a332edca617df7a819f1c444e06e5'),
	('f11c0722-8ff0-4d16-abad-b254a8905c5c', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 35, 41, '2027-03-06 13:00:00+00', '2027-03-06 13:00:00.008+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '4b58824b506f0d46958144b1881636ad937f9612913f9a4393ef390dee191187', '00000004172027-03-06T10:00:00-03000912516939462027-03-06T10:00:00-0300040', '74c66c3157058ab9f45cc88cb1784e696c81efb3fb0653f54560b5409902c2af'),
	('82bf390e-0eaa-4582-afcf-dcfeec54b5f0', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 36, 42, '2027-03-11 13:00:00+00', '2027-03-11 13:00:00.009+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '9f7a6da6f6181b11b16d3e78e3e85272703dcfdc45be31ff8d3a94d527b63b68', '00000004272027-03-11T10:00:00-03000912516939462027-03-11T10:00:00-0300040', '5dd06fbd04a211f813ae1dc75969c3277c15a8d54280ba67e4bf30905c93d563'),
	('462d8917-29a5-4f37-9b97-c49d6aad6081', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 37, 43, '2027-03-11 19:00:00+00', '2027-03-11 19:00:00.008+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '159ce87d44fead3f8d36da42b326da1c89ab4c9a25ca30531f3f6544fa3f905e', '00000004372027-03-11T16:00:00-03000912516939462027-03-11T16:00:00-0300040', 'b88420d32e891707f5a346495781d2063e7dcdbdaa3a4644bcceee0a46d1a4ce'),
	('f4bd3642-fd8a-4899-88dd-ab762f49aa96', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 38, NULL, '2027-03-02 15:00:00+00', '2027-03-12 21:00:00.066+00', 'manual', 'correction', 'd3815b76-d390-4d3c-add9-0e5e477dfb77', NULL, NULL, '{manual}', 'Saí correndo para a consulta do meu filho.', '5be1a2da-eaa4-495f-a12d-184e67084f18', '0b5cacecd39fd8bfc285c4c544260db59581380a1b61e22a8d928e04de5d1c41', NULL, NULL),
	('228ca456-6549-4c59-8237-e90cc2566606', '48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', 39, 45, '2027-03-25 22:00:00+00', '2027-03-25 22:00:00.009+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, 'ea6dfe835a663a6d7e8adf220defa5705177ec62a072eaf4f27aacd516decf48', '00000004572027-03-25T19:00:00-03000143941007042027-03-25T19:00:00-0300040', '123fb8328cc4354f2e866e51d27db08df1f0b6933e005f0e718ecb8cc15ea79e'),
	('90604da9-f5b8-479f-b433-74f4846f713e', '48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', 40, 46, '2027-03-26 04:00:00+00', '2027-03-26 04:00:00.009+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, 'da147b977ffa767be4646efbcfbf6d848f6ac011d4d28680159af04168657869', '00000004672027-03-26T01:00:00-03000143941007042027-03-26T01:00:00-0300040', 'cf4f21a8cf0adba3ef35f2e8ea8a5938298f5ed92d804946776d1d85457a5647'),
	('c80a8520-afec-4e01-a7e1-ae17fd1b6b05', '48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', 41, 47, '2027-03-26 05:00:00+00', '2027-03-26 05:00:00.009+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '9353dbe2f03dd53ff11d13981c9159204fe179560bd277051dacd2aab3c73abf', '00000004772027-03-26T02:00:00-03000143941007042027-03-26T02:00:00-0300040', 'f1ccf0b7d752fb93256a88f008e04291c38fc6c2882819f636f8a6abebd75563'),
	('b156678f-09cb-4548-b5bb-1a152634fc17', '48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', 42, 48, '2027-03-26 10:00:00+00', '2027-03-26 10:00:00.008+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '9390d1294faf119355ce1e6c8b80f38638a55f38c634f0fa6e2437ec3e72e2bc', '00000004872027-03-26T07:00:00-03000143941007042027-03-26T07:00:00-0300040', 'd258286bf36ad0b6aaa64d4a3e4e122cb689a4e8c64e69e7f0f13eb207fd2e0d'),
	('13af4b9c-f9b6-4cb5-a7bd-d149366651ee', '48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', 43, 49, '2027-03-27 22:00:00+00', '2027-03-27 22:00:00.008+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, 'f369bfa087cc061735077ab7a70ac93be4fb30f4b861b29ad33ad8eada700e71', '00000004972027-03-27T19:00:00-03000143941007042027-03-27T19:00:00-0300040', '6aea3d73e10181657af9c5dec5d42ada10856230d665ce0fa0aaba5c817e1646'),
	('9962b10b-9b52-4ac2-af76-7a56466f9ae5', '48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', 44, 50, '2027-03-28 04:00:00+00', '2027-03-28 04:00:00.008+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '9947b783e366a87c71dff47cb5aae0a4dc1fe9c2e867eb492451311d4733dd72', '00000005072027-03-28T01:00:00-03000143941007042027-03-28T01:00:00-0300040', 'c227c51175be205ac0cb977c6f2b2990054e3a804868bce363ba6c7d6e145496'),
	('dfca4ccd-daab-4e8b-9c79-8691f05b652d', '48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', 45, 51, '2027-03-28 05:00:00+00', '2027-03-28 05:00:00.007+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, 'd3a9199a6ec4ba83b145e8af0bf8b2b475ad5e08ea8fc69286930cc3340ff2e2', '00000005172027-03-28T02:00:00-03000143941007042027-03-28T02:00:00-0300040', '0a0947af61f9f1574c70c61390d9297ecf59bb021db7dd6fea507cbecaf07e69'),
	('bc7a6b45-3c21-451f-adb9-cd7915b09da4', '48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', 46, 52, '2027-03-28 10:45:00+00', '2027-03-28 10:45:00.007+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '42ea83198eecc060df42e89277b16030af6a9e9004379595a09cbf96f9842230', '00000005272027-03-28T07:45:00-03000143941007042027-03-28T07:45:00-0300040', 'a55d7a201e1c1e41d8c7dfdbe31be6473e39c73387ca5ad4e6b43270a1a41147'),
	('2fcb49aa-8ffd-4ae9-ba94-94e93617a170', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 47, 53, '2027-03-29 11:00:00+00', '2027-03-29 11:00:00.007+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '2967bdc5b050d3b2f10525519e3ed10dd74771fd78ad121d317af6a93fcdf7e5', '00000005372027-03-29T08:00:00-03000912516939462027-03-29T08:00:00-0300040', '230073e8d2eace8572b0b6949cdde8e139a783659f1f3ad4f859d4c000cfe3b9'),
	('eafefcfe-bcd7-4a42-a275-0874ccf1a689', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 48, 54, '2027-03-29 15:00:00+00', '2027-03-29 15:00:00.009+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, 'e4029f8007db6e041c02ecdd22b5c2f59980aa9efcfb982c373285fc01a6ec21', '00000005472027-03-29T12:00:00-03000912516939462027-03-29T12:00:00-0300040', '39a994c8937a7d06fc770d52f8b2bd264fd6c00f6deeb8ef8f570b4ea35efd16'),
	('cf0bb74d-474f-4193-b3e6-0abb00304695', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 49, 55, '2027-03-29 16:00:00+00', '2027-03-29 16:00:00.014+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '4e84817db7cf99cb3b741e847fdb402b7459f4967f01b54a00021c1af8719a86', '00000005572027-03-29T13:00:00-03000912516939462027-03-29T13:00:00-0300040', '6d1112b11c07d4bb3d6baebd844729ee4284578fbf3678bf8031aa764e5e2817'),
	('a01e60db-e395-4555-8772-3838cc6ac7d8', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 50, 56, '2027-03-29 21:15:00+00', '2027-03-29 21:15:00.012+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, 'd175a0320c1809d55e3f262e59cd6768f1297d421b0e32fd7bd9972c2ad55c27', '00000005672027-03-29T18:15:00-03000912516939462027-03-29T18:15:00-0300040', 'da21e8f6857695866c7a27715dd2d7212960f0ffc05d071001d21c7ec48996df'),
	('93fa97d1-bd3b-4ccc-8dfe-9f996495d662', '48e93ca9-4180-4864-b983-7a91df48b04e', 'c3c68b31-f078-418f-9f11-9da49869cb92', 51, 57, '2027-03-29 11:00:00+00', '2027-03-29 11:00:00.002+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '32294c52c040d65a6a1646b02094d1ccd2b26911c084c8a3c8d7fb67ad761bdb', '00000005772027-03-29T08:00:00-03000715802176992027-03-29T08:00:00-0300040', 'eeee9386262e494247d8ccf1a83c5fc1713f55fbe5a601bda58a60a2a10971a3'),
	('7021c7ad-2a8c-4e4f-a457-72d08a76e0a5', '48e93ca9-4180-4864-b983-7a91df48b04e', 'c3c68b31-f078-418f-9f11-9da49869cb92', 52, 58, '2027-03-29 15:00:00+00', '2027-03-29 15:00:00.001+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '4658a306bde6d3e232f2939734377f4f0f612d5e42c340ae7516ac9f33085fdd', '00000005872027-03-29T12:00:00-03000715802176992027-03-29T12:00:00-0300040', '4d945d1d7f5e9ee63f58fd8bf69218e8517a3bdcd72fa1683265fc4eaae8cd12'),
	('64c85b62-fd09-460a-aede-bc22e30f7833', '48e93ca9-4180-4864-b983-7a91df48b04e', 'c3c68b31-f078-418f-9f11-9da49869cb92', 53, 59, '2027-03-29 16:00:00+00', '2027-03-29 16:00:00.001+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '49ee8bd4facd99b7fd9b5ee9219794afdc079e05c59ce1f1f2865717703c0142', '00000005972027-03-29T13:00:00-03000715802176992027-03-29T13:00:00-0300040', '400ffccc80dc20e34cdf188d2929d82cee23e56fda5b643bcd22dba02d29e11c'),
	('bac3c756-5f15-4a4f-a305-310c8fa22180', '48e93ca9-4180-4864-b983-7a91df48b04e', 'c3c68b31-f078-418f-9f11-9da49869cb92', 54, 60, '2027-03-29 20:30:00+00', '2027-03-29 20:30:00.002+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '4879b4c4951c4b061244210df152cf94d766ba6357e4e790a1b51f05becb9012', '00000006072027-03-29T17:30:00-03000715802176992027-03-29T17:30:00-0300040', '8fb6ae83aed0752e93ee0cb6551363a9e17c1a4cc9a97447bfab1d77e61d6482'),
	('f9fda22e-e3ef-425b-b6df-336df30c214e', '48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', 55, 61, '2027-03-29 22:30:00+00', '2027-03-29 22:30:00.008+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '7890842401daf5209e35fb1b40bb3dec8bc4bf198e613fa155e085397eeec78d', '00000006172027-03-29T19:30:00-03000143941007042027-03-29T19:30:00-0300040', '3b237bbf7f9b4673f3c68ef09749ed00d21fb72d3bbd4cdbf999699de2c57598'),
	('e154765a-3ebd-4179-8c1c-f19e7855b17a', '48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', 56, 62, '2027-03-30 04:00:00+00', '2027-03-30 04:00:00.011+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, 'f36e32dea6918760737ebd3b0698625c9ff4970f5ac2e46da85dd6bf4b98bb52', '00000006272027-03-30T01:00:00-03000143941007042027-03-30T01:00:00-0300040', 'a4cc6478c5032bd3dbac0f24b6b7f768f6180dc28a1eaf441ecdc0c6da7820d4'),
	('f09c7c21-0705-45db-bad9-26c2a125d623', '48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', 57, 63, '2027-03-30 05:00:00+00', '2027-03-30 05:00:00.007+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, 'f4a2ab38b471e88ce975aa72ebd6aaacf55a45a3a1b5acbb4f8cc532298e6aec', '00000006372027-03-30T02:00:00-03000143941007042027-03-30T02:00:00-0300040', '6dce56fea8f89f87cc308c4530d45e752129421b4ad0917be21fde0abe848769'),
	('310141bb-93ea-4dd3-a3d0-625fdcb2b7b1', '48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', 58, 64, '2027-03-30 10:00:00+00', '2027-03-30 10:00:00.009+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '3094a882b207d73f7901de1e2f253a43213f346ac640593223615eb459413732', '00000006472027-03-30T07:00:00-03000143941007042027-03-30T07:00:00-0300040', 'fb2809a5253eeddf6502dd3aaa780b981b487f7a28074cbe2f3f028867467b96'),
	('d24c58f1-42b0-4eeb-9175-7e123bed370e', '48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', 59, 65, '2027-03-30 23:00:00+00', '2027-03-30 23:00:00.009+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '77ad9a788e9b4135a35f20c81f3012b36002c1f1b2e7c5f56bd03c41533ceee7', '00000006572027-03-30T20:00:00-03000143941007042027-03-30T20:00:00-0300040', 'c84998cd7a762e6775864dc8a6bee56f1b535f90ae81bf0249ef0b1897449d41'),
	('3528cd92-9403-485c-9ca5-6a9d94bb8713', '48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', 60, 66, '2027-03-31 02:00:00+00', '2027-03-31 02:00:00.011+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, 'f9a03fa16909dbaca1357f7fbe8d483a571a82fdd81151636156a8be9b826a02', '00000006672027-03-30T23:00:00-03000143941007042027-03-30T23:00:00-0300040', '8992a831537f9b468bc5e07ccb44c584e57f95cea7ca096d7279e3b4b6f80e2b'),
	('c2921ff1-05c3-4628-8b7b-aa1676ae79eb', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 61, 67, '2027-03-31 11:00:00+00', '2027-03-31 11:00:00.012+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '4f881b91eae26ebd41111319ce5948178d778c426b84cee4d00c34d7749594a3', '00000006772027-03-31T08:00:00-03000912516939462027-03-31T08:00:00-0300040', '0c3304aab3b91d0c174d046d5ad4d3991e7fb02614e8968174878c846908a8d0'),
	('4796b78a-c40f-42e4-badb-fe03aad61cea', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 62, 68, '2027-03-31 15:00:00+00', '2027-03-31 15:00:00.01+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, 'f364342f8457de7a6146a3bf81afcf793d09c5921f264545b332ff86e2da9242', '00000006872027-03-31T12:00:00-03000912516939462027-03-31T12:00:00-0300040', '2d75df7cf996e4e40115edec1a8bb487bcefdb2f805e07f84ab09ac170845776'),
	('8cdd971b-5d4c-4cb1-bd9d-30a36bfd5a2c', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 63, 69, '2027-03-31 16:00:00+00', '2027-03-31 16:00:00.01+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, 'e6f126c7292cf0a691da2ad437630485cc3748f1b0998ec8078cfaeeafffaf82', '00000006972027-03-31T13:00:00-03000912516939462027-03-31T13:00:00-0300040', 'ed1201e495bd99d2d7c5db1a9dff17914b95aa50df348d6996b14bd54194dde1'),
	('faf6a230-1365-4f44-ad89-ce435accb87e', '48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', 64, 70, '2027-03-31 22:00:00+00', '2027-03-31 22:00:00.01+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '7ba417cfdf382028146a41bc1f86153f6d9a769499b1bb2bd43c2c37abb65195', '00000007072027-03-31T19:00:00-03000143941007042027-03-31T19:00:00-0300040', '99c18935644214a930a6f0705409b955fcaf1026445027f81763579692bb88cb'),
	('37a4fb10-19eb-4c70-af66-b54a29aa2289', '48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', 65, 71, '2027-04-01 04:00:00+00', '2027-04-01 04:00:00.009+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, 'a3a5b3aa594762a15e1bbc1bffdc5a1b14a6e24d69ada4fe1aecf43ea6e3f28a', '00000007172027-04-01T01:00:00-03000143941007042027-04-01T01:00:00-0300040', '89beb9338375fdf60dc852c48bc1b632912073e7025b4e121cb8e36d91a57255'),
	('78adb19a-b66f-4393-9a24-e4a0d382c37c', '48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', 66, 72, '2027-04-01 05:00:00+00', '2027-04-01 05:00:00.008+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, 'be80cf087d9a43a1425ec64bacfd3182b9942da4afb34ef8498f652d11abf38f', '00000007272027-04-01T02:00:00-03000143941007042027-04-01T02:00:00-0300040', '2879541c2ae0ec17d0c3dd9c8e5c1161511ed37c134763717366b5a99cd46bd4'),
	('f1bc9670-83d8-414e-aee2-753711cd6802', '48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', 67, 73, '2027-04-01 10:00:00+00', '2027-04-01 10:00:00.013+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '29148ac4ca45839bc6aeecd41e393fc5f48f11a76fe6f85fc0789f268a1f2226', '00000007372027-04-01T07:00:00-03000143941007042027-04-01T07:00:00-0300040', '9ff7f8544785a2673dfa04d580b78c3cda1352b50aec41e8c484d28bb0a799af'),
	('42b5e004-7322-4818-ba2f-603fe1c1eccf', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 68, 74, '2027-04-01 11:00:00+00', '2027-04-01 11:00:00.012+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '2a541b91400e0edccb41d4e339b68ec80a45b60cca03b72e836af0168a2a04e8', '00000007472027-04-01T08:00:00-03000912516939462027-04-01T08:00:00-0300040', 'd7abe12fa9e8ff037168a4e90064ea5f0063a2fded0b45001a35fff8e2cc4bd8'),
	('c3d400e5-ba4c-4fa5-8ba5-973ba8053dca', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 69, 75, '2027-04-01 15:00:00+00', '2027-04-01 15:00:00.01+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '623027ebfbb1a1da372075575a5d0b4b7536fdc88d48e1cfe7cb612fa2341ab6', '00000007572027-04-01T12:00:00-03000912516939462027-04-01T12:00:00-0300040', '9e4f87cf5501457e6077a6fbb7b435597055c488015e9b8726b846e260c76f43'),
	('95bddadc-f610-47dc-93ae-140ad4961052', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 70, 76, '2027-04-01 16:00:00+00', '2027-04-01 16:00:00.01+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '38f494a179430c32113f64c64639306042566fd22f9cee2dcb1c32abc5ca5e56', '00000007672027-04-01T13:00:00-03000912516939462027-04-01T13:00:00-0300040', '527d23cbad3b6789c4e8611729d2465ae9281f231d86230405fa98de518b5671'),
	('696112a4-fe44-4459-b9d1-653b3f487b4d', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 71, 77, '2027-04-01 20:00:00+00', '2027-04-01 20:00:00.008+00', 'terminal', 'qr', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', NULL, '{no_photo}', NULL, NULL, '1b24dd7af6be1810fc3c6163f3c1ce1102df1f7d87c0203af0035c94b31704bd', '00000007772027-04-01T17:00:00-03000912516939462027-04-01T17:00:00-0300040', '2e08fc2138691bc0bbf2c1e076d87672e5b384e7dd1f4aa6f15c6e4867a4130f'),
	('cac7c0ca-79d6-4d98-9fe5-ddfb0101dbc7', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 72, 78, '2027-03-31 20:00:00+00', '2027-04-05 11:00:00.026+00', 'terminal', 'qr', NULL, 'c27cd8b9-d10f-49be-9ccf-fc9bebc0dbe1', NULL, '{offline,clock_drift,no_photo}', NULL, NULL, 'e538b6b5d9b50f959ee79e2cf8d99436d62864c98a9ac69954b1c07feaf3e1b8', '00000007872027-03-31T17:00:00-03000912516939462027-04-05T08:00:00-0300041', '6ba57db008e0529665037571b5e83d3e9b11047e71aeaf1a95a710572f9300f6'),
	('d6516381-1ea2-4c23-9225-c5501f24b5ff', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 73, 79, '2027-04-05 11:00:00.03+00', '2027-04-05 11:00:00.041+00', 'app', 'gps', '910f9f60-1bcc-40b1-a951-f0112613aafb', NULL, NULL, '{no_photo}', NULL, NULL, 'd70aed32726242e2ffaba6b47fffd2658da9363248d3ec6ccbfb6a2128497848', '00000007972027-04-05T08:00:00-03000912516939462027-04-05T08:00:00-0300010', '355321d615a9ce6e1e64c577122ed7d7c1b8f40ce07101f8b353141013a4b3c2');
INSERT INTO public.requests (id, company_id, employee_id, type, date, end_date, times, annul_punch_ids, reason_code, text, doc_file_id, status, author_id, filed_by_name, created_at, reviewer_id, reviewer_name, reviewed_at, comment) VALUES
	('5be1a2da-eaa4-495f-a12d-184e67084f18', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 'correction', '2027-03-02', '2027-03-02', '{12:00}', '{}', 'forgot_punch', 'Saí correndo para a consulta do meu filho.', NULL, 'approved', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', '2027-03-12 21:00:00.009+00', 'd3815b76-d390-4d3c-add9-0e5e477dfb77', 'Marcos Tavares', '2027-03-12 21:00:00.066+00', NULL),
	('e5e65ee2-20b1-4c5a-a3f4-3fb2addea12a', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 'absence', '2027-03-08', '2027-03-08', '{}', '{}', 'medical', 'I was at the doctor’s.', NULL, 'approved', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', '2027-03-12 21:00:00.168+00', 'd3815b76-d390-4d3c-add9-0e5e477dfb77', 'Marcos Tavares', '2027-03-12 21:00:00.183+00', NULL),
	('47cdf42c-bb15-49bb-9045-90cc883ec335', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 'absence', '2027-03-09', '2027-03-09', '{}', '{}', 'unpaid_leave', 'Assunto particular.', NULL, 'approved', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', '2027-03-12 21:00:00.205+00', 'd3815b76-d390-4d3c-add9-0e5e477dfb77', 'Marcos Tavares', '2027-03-12 21:00:00.226+00', NULL),
	('a795ff75-a133-4024-90bf-7339cff0f8db', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 'absence', '2027-03-10', '2027-03-10', '{}', '{}', 'bank_time_off', 'Folga pelo banco de horas.', NULL, 'approved', '0ed7df28-5fa0-499c-b9af-6669c085a903', 'Helena Prado', '2027-03-12 21:00:00.248+00', 'd3815b76-d390-4d3c-add9-0e5e477dfb77', 'Marcos Tavares', '2027-03-12 21:00:00.263+00', NULL),
	('57632363-1b7f-4f0a-83f9-c2ab2940ddc7', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', 'correction', '2027-04-02', '2027-04-02', '{08:00,17:00}', '{}', 'forgot_punch', 'I forgot to punch at that time.', NULL, 'pending', '910f9f60-1bcc-40b1-a951-f0112613aafb', NULL, '2027-04-05 11:00:00.046+00', NULL, NULL, NULL, NULL);
INSERT INTO public.sessions (id, account_id, terminal_id, company_id, sign_in_id, signed_in_at, device, generation, rotated_at) VALUES
	('af252a2a-9a0d-4811-a014-69fe35a9fa9e', '0ed7df28-5fa0-499c-b9af-6669c085a903', NULL, NULL, '4961e26f-dbc9-4aee-a745-799fe30eb54d', '2027-02-19 12:00:00.131+00', NULL, 0, '2027-02-19 12:00:00.131+00'),
	('113b9854-0ebc-4ccc-b0d4-279004959c09', NULL, '2e5bf898-6929-4f5d-96b0-444e3210e4ef', '48e93ca9-4180-4864-b983-7a91df48b04e', '36d0e441-b0d8-47e5-b834-f4ba5a596349', '2027-02-19 12:00:00.994+00', NULL, 54, '2027-04-01 20:00:00.002+00'),
	('a45a201c-cfd2-4351-8e25-97a65f516e44', '6f7100fd-746b-49a7-9a83-d5ca43c07ff8', NULL, '48e93ca9-4180-4864-b983-7a91df48b04e', '8e66f190-f7c7-4348-97e9-1aee0acba882', '2027-02-19 12:00:00.619+00', NULL, 1, '2027-04-02 10:00:00.169+00'),
	('0e2bf0e9-d36a-4fb2-bdd2-b83d6acb6230', NULL, 'c27cd8b9-d10f-49be-9ccf-fc9bebc0dbe1', '48e93ca9-4180-4864-b983-7a91df48b04e', '59890cd1-5f9e-4bcd-ae9b-9572d7eb7c50', '2027-04-05 11:00:00.019+00', NULL, 0, '2027-04-05 11:00:00.019+00'),
	('b5753515-fd31-4477-a52a-e99bb03f19dd', '910f9f60-1bcc-40b1-a951-f0112613aafb', NULL, '48e93ca9-4180-4864-b983-7a91df48b04e', '12765585-b0a7-4621-89ad-3b72c8d03e7d', '2027-02-19 12:00:00.436+00', NULL, 4, '2027-04-05 11:00:00.034+00'),
	('600208ff-bcdf-4879-b99c-07e4e09c283c', '0ed7df28-5fa0-499c-b9af-6669c085a903', NULL, '48e93ca9-4180-4864-b983-7a91df48b04e', '4961e26f-dbc9-4aee-a745-799fe30eb54d', '2027-02-19 12:00:00.131+00', NULL, 7, '2027-04-05 13:00:00.004+00'),
	('0eb6ba5e-8bf6-4a43-9822-96ac359979a5', 'd3815b76-d390-4d3c-add9-0e5e477dfb77', NULL, '48e93ca9-4180-4864-b983-7a91df48b04e', 'a239530d-a60e-46db-9bc4-0d35d64c27c5', '2027-02-19 12:00:00.723+00', NULL, 2, '2027-03-12 21:00:00.054+00');
INSERT INTO public.settled_days (company_id, employee_id, date, planned_min, excused_min, expected_min, worked_min, night_min, balance_min, overtime_min, deficit_min, absence_min, unpaid_min, bank_leave_min, missing_break_min, late_min, bank_min, payroll_overtime_50_min, payroll_overtime_100_min, payroll_deficit_min, payroll_absence_min, overtime_class, ends_at, provisional, incomplete, absent, plan_changed, bank_expires_on, late_punch_id, shift_id, kind, break_mode, holiday_name, warnings, times, marks, explanation) VALUES
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-25', 480, 0, 480, 481, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 50, 1803610800000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'work', 'fixed', NULL, '[]', '{"end": "17:00", "start": "08:00", "breakEnd": "13:00", "breakStart": "12:00"}', '[{"at":1803553380000,"punchId":"1959e978-107a-49ea-900a-8dbec11fea5c"},{"at":1803567600000,"punchId":"4052f356-70e5-403b-9844-375171e3075d"},{"at":1803571200000,"punchId":"5266187c-0c55-40d4-b2c4-c04fc77b5349"},{"at":1803585840000,"punchId":"269fde69-9b87-456d-acc9-81ce700ad91a"}]', '{"dueTimes":["08:00","12:00","13:00","17:00"],"verdict":"within","distances":[3,0,0,4],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":481,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-26', 480, 0, 480, 540, 0, 60, 60, 0, 0, 0, 0, 0, 0, 60, 0, 0, 0, 0, 50, 1803697200000, false, false, false, false, '2027-08-26', NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'work', 'fixed', NULL, '[]', '{"end": "17:00", "start": "08:00", "breakEnd": "13:00", "breakStart": "12:00"}', '[{"at":1803639600000,"punchId":"c8ab82ec-0520-46b9-b2fa-6e2950395e43"},{"at":1803654000000,"punchId":"cb317737-536a-4e56-8ac7-291057dc2135"},{"at":1803657600000,"punchId":"3da19f0f-2ebd-410e-ab72-bfbdd687e2bd"},{"at":1803675600000,"punchId":"a1b73c73-3610-4f94-ab53-16b46a43b82d"}]', '{"dueTimes":["08:00","12:00","13:00","17:00"],"verdict":"mark_too_far","distances":[0,0,0,60],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":540,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-27', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803783600000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'rest', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-28', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803870000000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'rest', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-13', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802574000000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-14', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802660400000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-15', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802746800000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-16', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802833200000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-17', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802919600000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-18', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803006000000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-19', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803092400000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-20', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803178800000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-21', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803265200000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-26', 480, 0, 480, 570, 0, 90, 90, 0, 0, 0, 0, 0, 0, 90, 0, 0, 0, 0, 50, 1803699000000, false, false, false, false, '2027-08-26', NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'work', 'fixed', NULL, '[]', '{"end": "17:00", "start": "08:00", "breakEnd": "13:00", "breakStart": "12:00"}', '[{"at":1803639600000,"punchId":"4e982533-e188-4ee2-9d0e-4325ba6b722c"},{"at":1803654000000,"punchId":"07254ca0-f1c2-4e31-894b-e1e0a7b7aed0"},{"at":1803657600000,"punchId":"fb51db59-4286-409f-bddf-ec3a03a05d31"},{"at":1803677400000,"punchId":"4fb566ab-29c3-4ba4-9384-e94f3526794d"}]', '{"dueTimes":["08:00","12:00","13:00","17:00"],"verdict":"mark_too_far","distances":[0,0,0,90],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":570,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-27', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803783600000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'rest', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-28', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803870000000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'rest', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-01', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1801537200000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-02', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1801623600000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-03', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1801710000000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-04', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1801796400000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-05', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1801882800000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-06', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1801969200000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-07', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802055600000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-08', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802142000000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-09', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802228400000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-10', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802314800000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-11', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802401200000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-12', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802487600000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-22', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803351600000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-23', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803438000000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-24', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803524400000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-25', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803610800000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-26', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803697200000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-27', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803783600000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-02-28', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803870000000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-01', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1801537200000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-02', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1801623600000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-03', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1801710000000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-04', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1801796400000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-05', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1801882800000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-06', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1801969200000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-07', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802055600000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-08', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802142000000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-09', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802228400000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-10', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802314800000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-11', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802401200000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-12', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802487600000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-13', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802574000000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-14', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802660400000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-15', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802746800000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-16', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802833200000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-17', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802919600000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-18', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803006000000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-19', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803092400000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-20', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803178800000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-21', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803265200000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-22', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803351600000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-23', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803438000000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-02-24', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803524400000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-01', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1801537200000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-02', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1801623600000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-03', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1801710000000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-04', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1801796400000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-05', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1801882800000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-06', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1801969200000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-07', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802055600000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-08', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802142000000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-09', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802228400000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-10', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802314800000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-11', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802401200000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-12', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802487600000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-13', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802574000000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-14', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802660400000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-15', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802746800000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-16', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802833200000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-17', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1802919600000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-18', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803006000000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-19', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803092400000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-20', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803178800000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-21', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803265200000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-22', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803351600000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-23', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803438000000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-24', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803524400000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-02-25', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803610800000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-20', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805598000000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-21', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805684400000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-22', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805770800000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-23', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805857200000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-24', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805943600000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-25', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806030000000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-26', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806116400000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-27', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806202800000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-01', 480, 0, 480, 660, 0, 180, 180, 0, 0, 0, 0, 0, 0, 120, 60, 0, 0, 0, 50, 1803963600000, false, false, false, false, '2027-09-01', NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'work', 'fixed', NULL, '[{"code": "overtime", "limit": 120, "actual": 180}]', '{"end": "17:00", "start": "08:00", "breakEnd": "13:00", "breakStart": "12:00"}', '[{"at":1803898800000,"punchId":"e3d6df1e-e3b5-4db2-aa1d-34e9c930c9e0"},{"at":1803913200000,"punchId":"562170a1-db34-4839-8ce5-b7384360715d"},{"at":1803916800000,"punchId":"1a9aedb6-a283-4bad-aeb3-79aef4a37d97"},{"at":1803942000000,"punchId":"0fde0e3d-7f7e-4be1-9237-37234146df4e"}]', '{"dueTimes":["08:00","12:00","13:00","17:00"],"verdict":"mark_too_far","distances":[0,0,0,180],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":660,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-02', 480, 0, 480, 480, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 50, 1804042800000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'work', 'fixed', NULL, '[]', '{"end": "17:00", "start": "08:00", "breakEnd": "13:00", "breakStart": "12:00"}', '[{"at":1803985200000,"punchId":"816c4e4b-5dcf-452e-8776-de188eae8dc3"},{"at":1803999600000,"punchId":"f4bd3642-fd8a-4899-88dd-ab762f49aa96"},{"at":1804003200000,"punchId":"2ddce933-09d3-45c8-82f7-9124242616cd"},{"at":1804017600000,"punchId":"a911319e-c10e-43d8-a8d6-dab2953df98a"}]', '{"dueTimes":["08:00","12:00","13:00","17:00"],"verdict":"within","distances":[0,0,0,0],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":480,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-03', 480, 0, 480, 470, 0, -10, 0, 10, 0, 0, 0, 30, 40, -10, 0, 0, 0, 0, 50, 1804129200000, false, false, false, false, NULL, 'beb2f92a-648d-4e31-82fe-bbb0b415e5c7', 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'work', 'fixed', NULL, '[{"code": "short_break", "limit": 60, "actual": 30}]', '{"end": "17:00", "start": "08:00", "breakEnd": "13:00", "breakStart": "12:00"}', '[{"at":1804074000000,"punchId":"beb2f92a-648d-4e31-82fe-bbb0b415e5c7"},{"at":1804086000000,"punchId":"66a597e9-3990-47c6-925e-1f2991cf7a80"},{"at":1804087800000,"punchId":"4dbd6dd9-c93c-4747-a619-4d181ae40f37"},{"at":1804104000000,"punchId":"f6bb43a3-9af5-48af-b351-f23e4a123821"}]', '{"dueTimes":["08:00","12:00","13:00","17:00"],"verdict":"mark_too_far","distances":[40,0,30,0],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":470,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-04', 480, 0, 480, 0, 0, -480, 0, 480, 480, 0, 0, 0, 0, -480, 0, 0, 0, 0, 50, 1804215600000, false, false, true, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'work', 'fixed', NULL, '[]', '{"end": "17:00", "start": "08:00", "breakEnd": "13:00", "breakStart": "12:00"}', '[]', '{"dueTimes":["08:00","12:00","13:00","17:00"],"verdict":"other_mark_count","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-05', 0, 0, 0, 240, 0, 240, 240, 0, 0, 0, 0, 0, 0, 240, 0, 0, 0, 0, 100, 1804302000000, false, false, false, false, '2027-09-05', NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'holiday', 'fixed', 'Aniversário da cidade', '[]', NULL, '[{"at":1804244400000,"punchId":"f1faa70d-136c-40ab-b713-b63040a24a8f"},{"at":1804258800000,"punchId":"01ae1c32-3304-42be-bfd0-cb8dc50e82bc"}]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":240,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-06', 0, 0, 0, 120, 0, 120, 120, 0, 0, 0, 0, 0, 0, 120, 0, 0, 0, 0, 100, 1804388400000, false, false, false, false, '2027-09-06', NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'rest', 'fixed', NULL, '[]', NULL, '[{"at":1804330800000,"punchId":"d3f546c1-2f20-4bcb-a8c0-9c6b07e09cc2"},{"at":1804338000000,"punchId":"f11c0722-8ff0-4d16-abad-b254a8905c5c"}]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":120,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-07', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804474800000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'rest', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-08', 480, 480, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 50, 1804561200000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'work', 'fixed', NULL, '[]', '{"end": "17:00", "start": "08:00", "breakEnd": "13:00", "breakStart": "12:00"}', '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[{"reasonCode":"medical","effect":"excuse","minutes":480}],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-09', 480, 0, 480, 0, 0, -480, 0, 480, 480, 480, 0, 0, 0, 0, 0, 0, 0, 480, 50, 1804647600000, false, false, true, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'work', 'fixed', NULL, '[]', '{"end": "17:00", "start": "08:00", "breakEnd": "13:00", "breakStart": "12:00"}', '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[{"reasonCode":"unpaid_leave","effect":"unpaid","minutes":480}],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-10', 480, 0, 480, 0, 0, -480, 0, 480, 0, 0, 480, 0, 0, -480, 0, 0, 0, 0, 50, 1804734000000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'work', 'fixed', NULL, '[]', '{"end": "17:00", "start": "08:00", "breakEnd": "13:00", "breakStart": "12:00"}', '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[{"reasonCode":"bank_time_off","effect":"debit_bank","minutes":480}],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-11', 360, 0, 360, 360, 0, 0, 0, 0, 0, 0, 0, 15, 0, 0, 0, 0, 0, 0, 50, 1804820400000, false, false, false, true, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'work', 'fixed', NULL, '[{"code": "short_break", "limit": 15, "actual": 0}]', '{"end": "16:00", "start": "10:00", "breakEnd": null, "breakStart": null}', '[{"at":1804770000000,"punchId":"82bf390e-0eaa-4582-afcf-dcfeec54b5f0"},{"at":1804791600000,"punchId":"462d8917-29a5-4f37-9b97-c49d6aad6081"}]', '{"dueTimes":["10:00","16:00"],"verdict":"within","distances":[0,0],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":360,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-12', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804906800000, false, false, false, true, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'rest', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-13', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804993200000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'rest', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-14', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805079600000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'rest', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-15', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805166000000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'vacation', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-16', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805252400000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'vacation', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-17', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805338800000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'vacation', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-18', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805425200000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'vacation', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-19', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805511600000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'vacation', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-20', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805598000000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'vacation', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-21', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805684400000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'vacation', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-22', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805770800000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'vacation', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-23', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805857200000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'vacation', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-24', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805943600000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'vacation', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-25', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806030000000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'vacation', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-26', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806116400000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'vacation', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-27', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806202800000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'vacation', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-28', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806289200000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'vacation', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":null}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-28', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806289200000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":null}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-29', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806375600000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":null}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-29', 480, 0, 480, 555, 0, 75, 75, 0, 0, 0, 0, 0, 0, 0, 75, 0, 0, 0, 50, 1806376500000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'work', 'fixed', NULL, '[]', '{"end": "17:00", "start": "08:00", "breakEnd": "13:00", "breakStart": "12:00"}', '[{"at":1806318000000,"punchId":"2fcb49aa-8ffd-4ae9-ba94-94e93617a170"},{"at":1806332400000,"punchId":"eafefcfe-bcd7-4a42-a275-0874ccf1a689"},{"at":1806336000000,"punchId":"cf0bb74d-474f-4193-b3e6-0abb00304695"},{"at":1806354900000,"punchId":"a01e60db-e395-4555-8772-3838cc6ac7d8"}]', '{"dueTimes":["08:00","12:00","13:00","17:00"],"verdict":"mark_too_far","distances":[0,0,0,75],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":555,"leaves":[],"bankLimitMin":null}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-30', 480, 0, 480, 0, 0, -480, 0, 480, 480, 0, 0, 0, 0, 0, 0, 0, 0, 480, 50, 1806462000000, false, false, true, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'work', 'fixed', NULL, '[]', '{"end": "17:00", "start": "08:00", "breakEnd": "13:00", "breakStart": "12:00"}', '[]', '{"dueTimes":["08:00","12:00","13:00","17:00"],"verdict":"other_mark_count","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":null}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-31', 480, 0, 480, 240, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 50, 1806559200000, false, true, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'work', 'fixed', NULL, '[]', '{"end": "17:00", "start": "08:00", "breakEnd": "13:00", "breakStart": "12:00"}', '[{"at":1806490800000,"punchId":"c2921ff1-05c3-4628-8b7b-aa1676ae79eb"},{"at":1806505200000,"punchId":"4796b78a-c40f-42e4-badb-fe03aad61cea"},{"at":1806508800000,"punchId":"8cdd971b-5d4c-4cb1-bd9d-30a36bfd5a2c"}]', '{"dueTimes":["08:00","12:00","13:00","17:00"],"verdict":"other_mark_count","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":240,"leaves":[],"bankLimitMin":null}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-01', 480, 0, 480, 480, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 50, 1803956400000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'work', 'fixed', NULL, '[]', '{"end": "17:00", "start": "08:00", "breakEnd": "13:00", "breakStart": "12:00"}', '[{"at":1803898800000,"punchId":"b12f3914-7dc9-42c9-9e2f-d44b507de705"},{"at":1803913200000,"punchId":"88c3ec25-c1b1-44fc-985b-8ea488619f4d"},{"at":1803916800000,"punchId":"618224dc-24e2-4716-972b-5aa8a9b872eb"},{"at":1803931200000,"punchId":"78a3ab4a-5f72-493a-aa75-6030a1b08f21"}]', '{"dueTimes":["08:00","12:00","13:00","17:00"],"verdict":"within","distances":[0,0,0,0],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":480,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-02', 480, 0, 480, 300, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 50, 1804057200000, false, true, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'work', 'fixed', NULL, '[]', '{"end": "17:00", "start": "08:00", "breakEnd": "13:00", "breakStart": "12:00"}', '[{"at":1803985200000,"punchId":"c1c95f3b-972e-413f-bc66-973fd23afe7f"},{"at":1804003200000,"punchId":"88209fe3-8324-4d34-bf7b-5735dd1f3af4"},{"at":1804017600000,"punchId":"efa4cd4a-f807-4370-8511-d6112311bd1a"}]', '{"dueTimes":["08:00","12:00","13:00","17:00"],"verdict":"other_mark_count","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":300,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-25', 711, 0, 711, 711, 360, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 50, 1806076800000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'work', 'fixed', NULL, '[]', '{"end": "07:00", "start": "19:00", "breakEnd": "02:00", "breakStart": "01:00"}', '[{"at":1806012000000,"punchId":"228ca456-6549-4c59-8237-e90cc2566606"},{"at":1806033600000,"punchId":"90604da9-f5b8-479f-b433-74f4846f713e"},{"at":1806037200000,"punchId":"c80a8520-afec-4e01-a7e1-ae17fd1b6b05"},{"at":1806055200000,"punchId":"b156678f-09cb-4548-b5bb-1a152634fc17"}]', '{"dueTimes":["19:00","01:00","02:00","07:00"],"verdict":"within","distances":[0,0,0,0],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":660,"leaves":[],"bankLimitMin":711}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-26', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806116400000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'rest', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-27', 711, 0, 711, 756, 360, 45, 45, 0, 0, 0, 0, 0, 0, 0, 45, 0, 0, 0, 50, 1806252300000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'work', 'fixed', NULL, '[]', '{"end": "07:00", "start": "19:00", "breakEnd": "02:00", "breakStart": "01:00"}', '[{"at":1806184800000,"punchId":"13af4b9c-f9b6-4cb5-a7bd-d149366651ee"},{"at":1806206400000,"punchId":"9962b10b-9b52-4ac2-af76-7a56466f9ae5"},{"at":1806210000000,"punchId":"dfca4ccd-daab-4e8b-9c79-8691f05b652d"},{"at":1806230700000,"punchId":"bc7a6b45-3c21-451f-adb9-cd7915b09da4"}]', '{"dueTimes":["19:00","01:00","02:00","07:00"],"verdict":"mark_too_far","distances":[0,0,0,45],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":705,"leaves":[],"bankLimitMin":711}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-28', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806289200000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'rest', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":null}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-29', 711, 0, 711, 681, 360, -30, 0, 30, 0, 0, 0, 0, 30, 0, 0, 0, 30, 0, 50, 1806422400000, false, false, false, false, NULL, 'f9fda22e-e3ef-425b-b6df-336df30c214e', '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'work', 'fixed', NULL, '[]', '{"end": "07:00", "start": "19:00", "breakEnd": "02:00", "breakStart": "01:00"}', '[{"at":1806359400000,"punchId":"f9fda22e-e3ef-425b-b6df-336df30c214e"},{"at":1806379200000,"punchId":"e154765a-3ebd-4179-8c1c-f19e7855b17a"},{"at":1806382800000,"punchId":"f09c7c21-0705-45db-bad9-26c2a125d623"},{"at":1806400800000,"punchId":"310141bb-93ea-4dd3-a3d0-625fdcb2b7b1"}]', '{"dueTimes":["19:00","01:00","02:00","07:00"],"verdict":"mark_too_far","distances":[30,0,0,0],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":630,"leaves":[],"bankLimitMin":null}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-30', 0, 0, 0, 189, 60, 189, 189, 0, 0, 0, 0, 0, 0, 0, 0, 189, 0, 0, 100, 1806480000000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'rest', 'fixed', NULL, '[]', NULL, '[{"at":1806447600000,"punchId":"d24c58f1-42b0-4eeb-9175-7e123bed370e"},{"at":1806458400000,"punchId":"3528cd92-9403-485c-9ca5-6a9d94bb8713"}]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":180,"leaves":[],"bankLimitMin":null}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-31', 711, 0, 711, 711, 360, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 50, 1806595200000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'work', 'fixed', NULL, '[]', '{"end": "07:00", "start": "19:00", "breakEnd": "02:00", "breakStart": "01:00"}', '[{"at":1806530400000,"punchId":"faf6a230-1365-4f44-ad89-ce435accb87e"},{"at":1806552000000,"punchId":"37a4fb10-19eb-4c70-af66-b54a29aa2289"},{"at":1806555600000,"punchId":"78adb19a-b66f-4393-9a24-e4a0d382c37c"},{"at":1806573600000,"punchId":"f1bc9670-83d8-414e-aee2-753711cd6802"}]', '{"dueTimes":["19:00","01:00","02:00","07:00"],"verdict":"within","distances":[0,0,0,0],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":660,"leaves":[],"bankLimitMin":null}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-04-01', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806634800000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'rest', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-01', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803956400000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-02', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804042800000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-03', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804129200000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-04', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804215600000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-05', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804302000000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', 'Aniversário da cidade', '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-06', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804388400000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-07', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804474800000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-08', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804561200000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-09', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804647600000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-10', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804734000000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-11', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804820400000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-12', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804906800000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-13', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804993200000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-14', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805079600000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-15', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805166000000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-16', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805252400000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-17', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805338800000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-18', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805425200000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-19', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805511600000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-30', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806462000000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":null}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '2027-03-31', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806548400000, false, false, false, false, NULL, NULL, NULL, 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":null}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-03', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804129200000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-04', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804215600000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-05', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804302000000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', 'Aniversário da cidade', '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-06', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804388400000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-07', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804474800000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-08', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804561200000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-09', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804647600000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-10', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804734000000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-11', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804820400000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-12', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804906800000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-13', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804993200000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-14', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805079600000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-15', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805166000000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-16', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805252400000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-17', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805338800000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-18', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805425200000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-19', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805511600000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-20', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805598000000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-21', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805684400000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-22', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805770800000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-23', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805857200000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-24', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805943600000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-25', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806030000000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-26', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806116400000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-27', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806202800000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-28', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806289200000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":null}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-29', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806375600000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":null}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-30', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806462000000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":null}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '99918537-9578-46f0-aef6-68bb74c51e51', '2027-03-31', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806548400000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":null}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-01', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1803956400000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-02', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804042800000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-03', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804129200000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-04', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804215600000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-05', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804302000000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'untracked', 'fixed', 'Aniversário da cidade', '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-06', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804388400000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-07', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804474800000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-08', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804561200000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-09', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804647600000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-10', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804734000000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-11', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804820400000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-12', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804906800000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-13', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1804993200000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-14', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805079600000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-15', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805166000000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-16', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805252400000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-17', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805338800000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-18', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805425200000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-19', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805511600000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-20', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805598000000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-21', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805684400000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-22', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805770800000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-23', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805857200000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-03-24', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1805943600000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'untracked', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-04-01', 480, 0, 480, 480, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 50, 1806634800000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'work', 'fixed', NULL, '[]', '{"end": "17:00", "start": "08:00", "breakEnd": "13:00", "breakStart": "12:00"}', '[{"at":1806577200000,"punchId":"42b5e004-7322-4818-ba2f-603fe1c1eccf"},{"at":1806591600000,"punchId":"c3d400e5-ba4c-4fa5-8ba5-973ba8053dca"},{"at":1806595200000,"punchId":"95bddadc-f610-47dc-93ae-140ad4961052"},{"at":1806609600000,"punchId":"696112a4-fe44-4459-b9d1-653b3f487b4d"}]', '{"dueTimes":["08:00","12:00","13:00","17:00"],"verdict":"within","distances":[0,0,0,0],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":480,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-04-02', 480, 0, 480, 0, 0, -480, 0, 480, 480, 0, 0, 0, 0, -480, 0, 0, 0, 0, 50, 1806721200000, false, false, true, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'work', 'fixed', NULL, '[]', '{"end": "17:00", "start": "08:00", "breakEnd": "13:00", "breakStart": "12:00"}', '[]', '{"dueTimes":["08:00","12:00","13:00","17:00"],"verdict":"other_mark_count","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-04-03', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806807600000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'rest', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-04-04', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806894000000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'rest', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-04-05', 480, 0, 480, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 50, 1806980400000, true, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'work', 'fixed', NULL, '[]', '{"end": "17:00", "start": "08:00", "breakEnd": "13:00", "breakStart": "12:00"}', '[{"at":1806922800000,"punchId":"d6516381-1ea2-4c23-9225-c5501f24b5ff"}]', '{"dueTimes":["08:00","12:00","13:00","17:00"],"verdict":"other_mark_count","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-04-02', 711, 0, 711, 0, 0, -711, 0, 711, 711, 0, 0, 0, 0, -711, 0, 0, 0, 0, 50, 1806760800000, false, false, true, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'work', 'fixed', NULL, '[]', '{"end": "07:00", "start": "19:00", "breakEnd": "02:00", "breakStart": "01:00"}', '[]', '{"dueTimes":["19:00","01:00","02:00","07:00"],"verdict":"other_mark_count","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":711}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-04-03', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806807600000, false, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'rest', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-04-04', 711, 0, 711, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 50, 1806933600000, true, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'work', 'fixed', NULL, '[]', '{"end": "07:00", "start": "19:00", "breakEnd": "02:00", "breakStart": "01:00"}', '[]', '{"dueTimes":["19:00","01:00","02:00","07:00"],"verdict":"other_mark_count","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":711}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-04-05', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806980400000, true, false, false, false, NULL, NULL, '8abba7a6-65b6-4f74-a4c1-1917d27e1346', 'rest', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'c3c68b31-f078-418f-9f11-9da49869cb92', '2027-03-29', 480, 0, 480, 510, 0, 30, 30, 0, 0, 0, 0, 0, 0, 0, 30, 0, 0, 0, 50, 1806375600000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'work', 'fixed', NULL, '[]', '{"end": "17:00", "start": "08:00", "breakEnd": "13:00", "breakStart": "12:00"}', '[{"at":1806318000000,"punchId":"93fa97d1-bd3b-4ccc-8dfe-9f996495d662"},{"at":1806332400000,"punchId":"7021c7ad-2a8c-4e4f-a457-72d08a76e0a5"},{"at":1806336000000,"punchId":"64c85b62-fd09-460a-aede-bc22e30f7833"},{"at":1806352200000,"punchId":"bac3c756-5f15-4a4f-a305-310c8fa22180"}]', '{"dueTimes":["08:00","12:00","13:00","17:00"],"verdict":"mark_too_far","distances":[0,0,0,30],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":510,"leaves":[],"bankLimitMin":null}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'c3c68b31-f078-418f-9f11-9da49869cb92', '2027-03-30', 480, 0, 480, 0, 0, -480, 0, 480, 480, 0, 0, 0, 0, 0, 0, 0, 0, 480, 50, 1806462000000, false, false, true, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'work', 'fixed', NULL, '[]', '{"end": "17:00", "start": "08:00", "breakEnd": "13:00", "breakStart": "12:00"}', '[]', '{"dueTimes":["08:00","12:00","13:00","17:00"],"verdict":"other_mark_count","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":null}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'c3c68b31-f078-418f-9f11-9da49869cb92', '2027-03-31', 480, 0, 480, 0, 0, -480, 0, 480, 480, 0, 0, 0, 0, 0, 0, 0, 0, 480, 50, 1806548400000, false, false, true, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'work', 'fixed', NULL, '[]', '{"end": "17:00", "start": "08:00", "breakEnd": "13:00", "breakStart": "12:00"}', '[]', '{"dueTimes":["08:00","12:00","13:00","17:00"],"verdict":"other_mark_count","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":null}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'c3c68b31-f078-418f-9f11-9da49869cb92', '2027-04-01', 480, 0, 480, 0, 0, -480, 0, 480, 480, 0, 0, 0, 0, -480, 0, 0, 0, 0, 50, 1806634800000, false, false, true, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'work', 'fixed', NULL, '[]', '{"end": "17:00", "start": "08:00", "breakEnd": "13:00", "breakStart": "12:00"}', '[]', '{"dueTimes":["08:00","12:00","13:00","17:00"],"verdict":"other_mark_count","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'c3c68b31-f078-418f-9f11-9da49869cb92', '2027-04-02', 480, 0, 480, 0, 0, -480, 0, 480, 480, 0, 0, 0, 0, -480, 0, 0, 0, 0, 50, 1806721200000, false, false, true, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'work', 'fixed', NULL, '[]', '{"end": "17:00", "start": "08:00", "breakEnd": "13:00", "breakStart": "12:00"}', '[]', '{"dueTimes":["08:00","12:00","13:00","17:00"],"verdict":"other_mark_count","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'c3c68b31-f078-418f-9f11-9da49869cb92', '2027-04-03', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806807600000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'rest', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'c3c68b31-f078-418f-9f11-9da49869cb92', '2027-04-04', 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 1806894000000, false, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'rest', 'fixed', NULL, '[]', NULL, '[]', '{"dueTimes":[],"verdict":"nothing_expected","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}'),
	('48e93ca9-4180-4864-b983-7a91df48b04e', 'c3c68b31-f078-418f-9f11-9da49869cb92', '2027-04-05', 480, 0, 480, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 50, 1806980400000, true, false, false, false, NULL, NULL, 'e9030a71-87c6-45df-86e0-22a63baf6d90', 'work', 'fixed', NULL, '[]', '{"end": "17:00", "start": "08:00", "breakEnd": "13:00", "breakStart": "12:00"}', '[]', '{"dueTimes":["08:00","12:00","13:00","17:00"],"verdict":"other_mark_count","distances":[],"toleranceMin":5,"dailyToleranceMin":10,"clockMin":0,"leaves":[],"bankLimitMin":600}');
INSERT INTO public.settlement_cursors (employee_id, open_from, due_at) VALUES
	('2595be3a-bcbe-4c99-b252-77cb4f53b457', NULL, NULL),
	('99918537-9578-46f0-aef6-68bb74c51e51', NULL, NULL),
	('5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-04-05', '2027-04-06 03:00:00+00'),
	('d89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-04-04', '2027-04-05 14:00:00+00'),
	('c3c68b31-f078-418f-9f11-9da49869cb92', '2027-04-05', '2027-04-06 03:00:00+00');
INSERT INTO public.shift_versions (shift_id, effective_from, value) VALUES
	('8abba7a6-65b6-4f74-a4c1-1917d27e1346', '1900-01-01', '{"end": "07:00", "cycle": {"restDays": 1, "startsOn": "2027-03-01", "workDays": 1, "holidaysAreOrdinary": true}, "start": "19:00", "radiusM": 150, "siteLat": null, "siteLng": null, "breakEnd": "02:00", "weekDays": [], "breakMode": "fixed", "breakStart": "01:00", "weekdayTimes": []}'),
	('e9030a71-87c6-45df-86e0-22a63baf6d90', '1900-01-01', '{"end": "17:00", "cycle": null, "start": "08:00", "radiusM": 150, "siteLat": -23.5662, "siteLng": -46.6861, "breakEnd": "13:00", "weekDays": [1, 2, 3, 4, 5], "breakMode": "fixed", "breakStart": "12:00", "weekdayTimes": []}'),
	('e9030a71-87c6-45df-86e0-22a63baf6d90', '2027-05-01', '{"end": "16:36", "cycle": null, "start": "08:00", "radiusM": 150, "siteLat": -23.5662, "siteLng": -46.6861, "breakEnd": "13:00", "weekDays": [1, 2, 3, 4, 5], "breakMode": "fixed", "breakStart": "12:00", "weekdayTimes": []}');
INSERT INTO public.shifts (id, company_id, name, active) VALUES
	('8abba7a6-65b6-4f74-a4c1-1917d27e1346', '48e93ca9-4180-4864-b983-7a91df48b04e', 'Noturno 12x36', true),
	('e9030a71-87c6-45df-86e0-22a63baf6d90', '48e93ca9-4180-4864-b983-7a91df48b04e', 'Comercial', true);
INSERT INTO public.signatures (id, period_id, employee_id, mirror_hash, signed_at, objection) VALUES
	('4867dd7e-4cff-4d27-9399-2cd1ce919d58', '988d3e60-9bc5-4950-a0e1-39e66d202702', '5c234c1c-6ea5-450b-8094-eced19397fd0', '48223f149409e23ec151f5733c7dcd33fa775f07d747bdfef94df86d1a51dda8', '2027-03-02 10:00:00.155+00', NULL),
	('d24f1a87-9571-4bca-8d37-a1a518740901', '988d3e60-9bc5-4950-a0e1-39e66d202702', '2595be3a-bcbe-4c99-b252-77cb4f53b457', '822456b8bc94612b607936a9de6201a60e51806f7924a83ed33f9d97a437bbbd', '2027-03-02 10:00:00.19+00', NULL),
	('a24a899e-f241-41d6-bb83-148def906a41', '988d3e60-9bc5-4950-a0e1-39e66d202703', '5c234c1c-6ea5-450b-8094-eced19397fd0', '123f761171a687bdc0e25288331be54cf65e9fb60f28b65a2ada7cb935cd1610', '2027-04-02 10:00:00.152+00', 'No dia 31 saí às 17:00.'),
	('f99bf95e-598d-4bf9-8b80-c31c2f2e65a1', '988d3e60-9bc5-4950-a0e1-39e66d202703', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', 'ed9dbddb74e4019a6f1678372ae545de97bd3a692590f2ae6af8ec512a415d88', '2027-04-02 10:00:00.176+00', NULL);
INSERT INTO public.team_managers (employee_id, team_id) VALUES
	('2595be3a-bcbe-4c99-b252-77cb4f53b457', '988d3e60-9bc5-4950-a0e1-39e66d55b43f');
INSERT INTO public.teams (id, company_id, name, active) VALUES
	('8f774f90-f00c-48d2-99c7-9730a6b15c35', '48e93ca9-4180-4864-b983-7a91df48b04e', 'Loja', true),
	('988d3e60-9bc5-4950-a0e1-39e66d55b43f', '48e93ca9-4180-4864-b983-7a91df48b04e', 'Produção', true);
INSERT INTO public.terminals (id, company_id, name, active, admin_pin_hash, last_seen_at, queue_length, nsr_counter) VALUES
	('2e5bf898-6929-4f5d-96b0-444e3210e4ef', '48e93ca9-4180-4864-b983-7a91df48b04e', 'Gate 5c9c71e8', true, '591f432da72cb27245717ddd090f8622b3177e32d4e71059f6200b39f06946c0', '2027-02-19 12:00:00.993+00', 0, 0),
	('c27cd8b9-d10f-49be-9ccf-fc9bebc0dbe1', '48e93ca9-4180-4864-b983-7a91df48b04e', 'Portaria', true, '359e79cc4aeae0273540e4c39658a22e777b1a569c5ded844007e98a70210f03', '2027-04-05 11:00:00.019+00', 0, 0);
INSERT INTO public.vacations (id, company_id, employee_id, starts_on, ends_on, status, active) VALUES
	('9929b26d-3dec-404c-ac12-3f9ce44abc2c', '48e93ca9-4180-4864-b983-7a91df48b04e', '5c234c1c-6ea5-450b-8094-eced19397fd0', '2027-03-15', '2027-03-28', 'approved', true),
	('0c7890fb-b56d-4ff3-b59f-8cc0649f3a04', '48e93ca9-4180-4864-b983-7a91df48b04e', 'd89adc3b-8fda-446d-ab69-1be0fcd88475', '2027-07-05', '2027-07-19', 'planned', true);
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 2, true);
SELECT pg_catalog.setval('public.bank_entries_position_seq', 5, true);
SELECT pg_catalog.setval('public.change_log_position_seq', 48, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_email UNIQUE (email);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.admin_invites
    ADD CONSTRAINT admin_invites_email UNIQUE (company_id, email);
ALTER TABLE ONLY public.admin_invites
    ADD CONSTRAINT admin_invites_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.annulments
    ADD CONSTRAINT annulments_pkey PRIMARY KEY (punch_id);
ALTER TABLE ONLY public.assignments
    ADD CONSTRAINT assignments_employee_id_effective_from_pk PRIMARY KEY (employee_id, effective_from);
ALTER TABLE ONLY public.attempt_counts
    ADD CONSTRAINT attempt_counts_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.bank_checkpoints
    ADD CONSTRAINT bank_checkpoints_employee_id_date_pk PRIMARY KEY (employee_id, date);
ALTER TABLE ONLY public.bank_entries
    ADD CONSTRAINT bank_entries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.change_log
    ADD CONSTRAINT change_log_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.closed_period_punches
    ADD CONSTRAINT closed_period_punches_pkey PRIMARY KEY (punch_id);
ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_cnpj UNIQUE (cnpj);
ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_code UNIQUE (code);
ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.drift_acceptances
    ADD CONSTRAINT drift_acceptances_pkey PRIMARY KEY (punch_id);
ALTER TABLE ONLY public.employees
    ADD CONSTRAINT employees_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.employees
    ADD CONSTRAINT employees_qr UNIQUE (qr_token);
ALTER TABLE ONLY public.employees
    ADD CONSTRAINT employees_registration UNIQUE (company_id, registration);
ALTER TABLE ONLY public.export_progress
    ADD CONSTRAINT export_progress_company_id_id_pk PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.files
    ADD CONSTRAINT files_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.holidays
    ADD CONSTRAINT holidays_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.ledger_heads
    ADD CONSTRAINT ledger_heads_pkey PRIMARY KEY (company_id);
ALTER TABLE ONLY public.ledger_records
    ADD CONSTRAINT ledger_records_company_id_nsr_pk PRIMARY KEY (company_id, nsr);
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_account UNIQUE (account_id, company_id);
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_employee UNIQUE (employee_id);
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.one_time_codes
    ADD CONSTRAINT one_time_codes_pkey PRIMARY KEY (hash);
ALTER TABLE ONLY public.one_time_codes
    ADD CONSTRAINT one_time_codes_subject UNIQUE (subject_id, kind);
ALTER TABLE ONLY public.parameter_versions
    ADD CONSTRAINT parameter_versions_company_id_effective_from_pk PRIMARY KEY (company_id, effective_from);
ALTER TABLE ONLY public.payroll_codes
    ADD CONSTRAINT payroll_codes_code UNIQUE (company_id, code);
ALTER TABLE ONLY public.payroll_codes
    ADD CONSTRAINT payroll_codes_pkey PRIMARY KEY (employee_id);
ALTER TABLE ONLY public.payroll_layouts
    ADD CONSTRAINT payroll_layouts_name UNIQUE (company_id, folded_name);
ALTER TABLE ONLY public.payroll_layouts
    ADD CONSTRAINT payroll_layouts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.payroll_settings
    ADD CONSTRAINT payroll_settings_pkey PRIMARY KEY (company_id);
ALTER TABLE ONLY public.period_members
    ADD CONSTRAINT period_members_period_id_employee_id_pk PRIMARY KEY (period_id, employee_id);
ALTER TABLE ONLY public.periods
    ADD CONSTRAINT periods_month UNIQUE (company_id, month, team_id);
ALTER TABLE ONLY public.periods
    ADD CONSTRAINT periods_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.plan_changes
    ADD CONSTRAINT plan_changes_employee_id_date_pk PRIMARY KEY (employee_id, date);
ALTER TABLE ONLY public.positions
    ADD CONSTRAINT positions_name UNIQUE (company_id, folded_name);
ALTER TABLE ONLY public.positions
    ADD CONSTRAINT positions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.punch_evidence
    ADD CONSTRAINT punch_evidence_pkey PRIMARY KEY (punch_id);
ALTER TABLE ONLY public.punches
    ADD CONSTRAINT punches_nsr UNIQUE (company_id, nsr);
ALTER TABLE ONLY public.punches
    ADD CONSTRAINT punches_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.punches
    ADD CONSTRAINT punches_sequence UNIQUE (company_id, sequence);
ALTER TABLE ONLY public.receipt_mails
    ADD CONSTRAINT receipt_mails_pkey PRIMARY KEY (punch_id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.second_factors
    ADD CONSTRAINT second_factors_pkey PRIMARY KEY (account_id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.settled_days
    ADD CONSTRAINT settled_days_employee_id_date_pk PRIMARY KEY (employee_id, date);
ALTER TABLE ONLY public.settlement_cursors
    ADD CONSTRAINT settlement_cursors_pkey PRIMARY KEY (employee_id);
ALTER TABLE ONLY public.shift_versions
    ADD CONSTRAINT shift_versions_shift_id_effective_from_pk PRIMARY KEY (shift_id, effective_from);
ALTER TABLE ONLY public.shifts
    ADD CONSTRAINT shifts_name UNIQUE (company_id, folded_name);
ALTER TABLE ONLY public.shifts
    ADD CONSTRAINT shifts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.signatures
    ADD CONSTRAINT signatures_once UNIQUE (period_id, employee_id);
ALTER TABLE ONLY public.signatures
    ADD CONSTRAINT signatures_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.team_managers
    ADD CONSTRAINT team_managers_employee_id_team_id_pk PRIMARY KEY (employee_id, team_id);
ALTER TABLE ONLY public.teams
    ADD CONSTRAINT teams_name UNIQUE (company_id, folded_name);
ALTER TABLE ONLY public.teams
    ADD CONSTRAINT teams_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.terminals
    ADD CONSTRAINT terminals_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.vacations
    ADD CONSTRAINT vacations_pkey PRIMARY KEY (id);
CREATE INDEX assignments_by_shift ON public.assignments USING btree (shift_id);
CREATE INDEX assignments_by_team ON public.assignments USING btree (team_id);
CREATE INDEX bank_entries_by_date ON public.bank_entries USING btree (company_id, date);
CREATE INDEX bank_entries_by_employee ON public.bank_entries USING btree (employee_id, date);
CREATE INDEX change_log_by_company ON public.change_log USING btree (company_id, "position");
CREATE INDEX change_log_by_employee ON public.change_log USING btree (employee_id, from_date);
CREATE INDEX employees_by_name ON public.employees USING btree (company_id, folded_name, id);
CREATE INDEX employees_by_position ON public.employees USING btree (position_id) WHERE active;
CREATE UNIQUE INDEX employees_cpf ON public.employees USING btree (company_id, cpf) WHERE active;
CREATE UNIQUE INDEX employees_email ON public.employees USING btree (company_id, email) WHERE active;
CREATE UNIQUE INDEX employees_pis ON public.employees USING btree (company_id, pis) WHERE active;
CREATE UNIQUE INDEX employees_tag ON public.employees USING btree (company_id, nfc_tag_id) WHERE active;
CREATE INDEX holidays_by_date ON public.holidays USING btree (company_id, date);
CREATE UNIQUE INDEX holidays_once ON public.holidays USING btree (company_id, date, folded_name) WHERE active;
CREATE INDEX ledger_records_by_employee ON public.ledger_records USING btree (company_id, ((content ->> 'employeeId'::text)), nsr);
CREATE INDEX memberships_by_role ON public.memberships USING btree (company_id, role);
CREATE INDEX period_members_by_employee ON public.period_members USING btree (employee_id, last_day, first_day);
CREATE INDEX plan_changes_by_swap ON public.plan_changes USING btree (swap_id);
CREATE INDEX punches_by_arrival ON public.punches USING brin (received_at);
CREATE INDEX punches_by_employee ON public.punches USING btree (employee_id, at);
CREATE INDEX punches_by_time ON public.punches USING btree (company_id, at);
CREATE INDEX punches_in_doubt ON public.punches USING btree (company_id, employee_id, at) WHERE (('offline'::text = ANY (events)) OR ('clock_drift'::text = ANY (events)));
CREATE INDEX requests_by_employee ON public.requests USING btree (employee_id, date);
CREATE INDEX requests_by_status ON public.requests USING btree (company_id, status, created_at);
CREATE INDEX sessions_by_account ON public.sessions USING btree (account_id);
CREATE INDEX sessions_by_sign_in ON public.sessions USING btree (sign_in_id);
CREATE INDEX sessions_by_terminal ON public.sessions USING btree (terminal_id);
CREATE INDEX settled_days_by_date ON public.settled_days USING btree (company_id, date, employee_id, provisional, incomplete, absent, mark_count, warning_count, expected_min, worked_min, balance_min, overtime_min, overtime_class, bank_min, night_min, absence_min, excused_min, bank_leave_min, late_min, missing_break_min, payroll_overtime_50_min, payroll_overtime_100_min, payroll_deficit_min, payroll_absence_min, kind);
CREATE INDEX settled_days_by_late_punch ON public.settled_days USING btree (late_punch_id) WHERE (late_punch_id IS NOT NULL);
CREATE INDEX settled_days_incomplete ON public.settled_days USING btree (employee_id, date) WHERE incomplete;
CREATE INDEX stale_marks_by_employee ON public.stale_marks USING btree (company_id, employee_id);
CREATE INDEX team_managers_by_team ON public.team_managers USING btree (team_id);
CREATE INDEX terminals_by_name ON public.terminals USING btree (company_id, folded_name);
CREATE INDEX vacations_by_date ON public.vacations USING btree (company_id, starts_on);
CREATE INDEX vacations_by_employee ON public.vacations USING btree (employee_id, starts_on);
CREATE TRIGGER append_only BEFORE DELETE OR UPDATE OR TRUNCATE ON public.annulments FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_change();
CREATE TRIGGER append_only BEFORE DELETE OR UPDATE OR TRUNCATE ON public.bank_entries FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_change();
CREATE TRIGGER append_only BEFORE DELETE OR UPDATE OR TRUNCATE ON public.change_log FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_change();
CREATE TRIGGER append_only BEFORE DELETE OR UPDATE OR TRUNCATE ON public.drift_acceptances FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_change();
CREATE TRIGGER append_only BEFORE DELETE OR UPDATE OR TRUNCATE ON public.ledger_records FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_change();
CREATE TRIGGER append_only BEFORE DELETE OR UPDATE OR TRUNCATE ON public.punches FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_change();
CREATE TRIGGER forward_only BEFORE UPDATE ON public.ledger_heads FOR EACH ROW WHEN (((new.nsr < old.nsr) OR (new.sequence < old.sequence))) EXECUTE FUNCTION public.refuse_change();
CREATE TRIGGER never_removed BEFORE DELETE OR TRUNCATE ON public.ledger_heads FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_change();
ALTER TABLE ONLY public.admin_invites
    ADD CONSTRAINT admin_invites_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.annulments
    ADD CONSTRAINT annulments_punch_id_punches_id_fk FOREIGN KEY (punch_id) REFERENCES public.punches(id);
ALTER TABLE ONLY public.assignments
    ADD CONSTRAINT assignments_employee_id_employees_id_fk FOREIGN KEY (employee_id) REFERENCES public.employees(id);
ALTER TABLE ONLY public.assignments
    ADD CONSTRAINT assignments_shift_id_shifts_id_fk FOREIGN KEY (shift_id) REFERENCES public.shifts(id);
ALTER TABLE ONLY public.assignments
    ADD CONSTRAINT assignments_team_id_teams_id_fk FOREIGN KEY (team_id) REFERENCES public.teams(id);
ALTER TABLE ONLY public.bank_entries
    ADD CONSTRAINT bank_entries_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.bank_entries
    ADD CONSTRAINT bank_entries_employee_id_employees_id_fk FOREIGN KEY (employee_id) REFERENCES public.employees(id);
ALTER TABLE ONLY public.closed_period_punches
    ADD CONSTRAINT closed_period_punches_period_id_periods_id_fk FOREIGN KEY (period_id) REFERENCES public.periods(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.closed_period_punches
    ADD CONSTRAINT closed_period_punches_punch_id_punches_id_fk FOREIGN KEY (punch_id) REFERENCES public.punches(id);
ALTER TABLE ONLY public.drift_acceptances
    ADD CONSTRAINT drift_acceptances_punch_id_punches_id_fk FOREIGN KEY (punch_id) REFERENCES public.punches(id);
ALTER TABLE ONLY public.employees
    ADD CONSTRAINT employees_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.employees
    ADD CONSTRAINT employees_position_id_positions_id_fk FOREIGN KEY (position_id) REFERENCES public.positions(id);
ALTER TABLE ONLY public.export_progress
    ADD CONSTRAINT export_progress_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.files
    ADD CONSTRAINT files_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.files
    ADD CONSTRAINT files_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.holidays
    ADD CONSTRAINT holidays_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.ledger_heads
    ADD CONSTRAINT ledger_heads_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_employee_id_employees_id_fk FOREIGN KEY (employee_id) REFERENCES public.employees(id);
ALTER TABLE ONLY public.parameter_versions
    ADD CONSTRAINT parameter_versions_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.payroll_codes
    ADD CONSTRAINT payroll_codes_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.payroll_codes
    ADD CONSTRAINT payroll_codes_employee_id_employees_id_fk FOREIGN KEY (employee_id) REFERENCES public.employees(id);
ALTER TABLE ONLY public.payroll_layouts
    ADD CONSTRAINT payroll_layouts_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.payroll_settings
    ADD CONSTRAINT payroll_settings_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.period_members
    ADD CONSTRAINT period_members_employee_id_employees_id_fk FOREIGN KEY (employee_id) REFERENCES public.employees(id);
ALTER TABLE ONLY public.period_members
    ADD CONSTRAINT period_members_period_id_periods_id_fk FOREIGN KEY (period_id) REFERENCES public.periods(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.periods
    ADD CONSTRAINT periods_closed_by_accounts_id_fk FOREIGN KEY (closed_by) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.periods
    ADD CONSTRAINT periods_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.periods
    ADD CONSTRAINT periods_team_id_teams_id_fk FOREIGN KEY (team_id) REFERENCES public.teams(id);
ALTER TABLE ONLY public.plan_changes
    ADD CONSTRAINT plan_changes_employee_id_employees_id_fk FOREIGN KEY (employee_id) REFERENCES public.employees(id);
ALTER TABLE ONLY public.positions
    ADD CONSTRAINT positions_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_author_id_accounts_id_fk FOREIGN KEY (author_id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_employee_id_employees_id_fk FOREIGN KEY (employee_id) REFERENCES public.employees(id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_reviewer_id_accounts_id_fk FOREIGN KEY (reviewer_id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.second_factors
    ADD CONSTRAINT second_factors_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_terminal_id_terminals_id_fk FOREIGN KEY (terminal_id) REFERENCES public.terminals(id);
ALTER TABLE ONLY public.shift_versions
    ADD CONSTRAINT shift_versions_shift_id_shifts_id_fk FOREIGN KEY (shift_id) REFERENCES public.shifts(id);
ALTER TABLE ONLY public.shifts
    ADD CONSTRAINT shifts_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.signatures
    ADD CONSTRAINT signatures_member FOREIGN KEY (period_id, employee_id) REFERENCES public.period_members(period_id, employee_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.team_managers
    ADD CONSTRAINT team_managers_employee_id_employees_id_fk FOREIGN KEY (employee_id) REFERENCES public.employees(id);
ALTER TABLE ONLY public.team_managers
    ADD CONSTRAINT team_managers_team_id_teams_id_fk FOREIGN KEY (team_id) REFERENCES public.teams(id);
ALTER TABLE ONLY public.teams
    ADD CONSTRAINT teams_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.terminals
    ADD CONSTRAINT terminals_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.vacations
    ADD CONSTRAINT vacations_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.vacations
    ADD CONSTRAINT vacations_employee_id_employees_id_fk FOREIGN KEY (employee_id) REFERENCES public.employees(id);
SELECT graphile_worker.add_job('mail-signing-call', '{"employeeId":"2595be3a-bcbe-4c99-b252-77cb4f53b457","month":"2027-03","from":"2027-03-01","to":"2027-03-31","reminder":false}', max_attempts => 25, job_key => NULL);
SELECT graphile_worker.add_job('mail-signing-call', '{"employeeId":"5c234c1c-6ea5-450b-8094-eced19397fd0","month":"2027-03","from":"2027-03-01","to":"2027-03-31","reminder":false}', max_attempts => 25, job_key => NULL);
SELECT graphile_worker.add_job('mail-signing-call', '{"employeeId":"d89adc3b-8fda-446d-ab69-1be0fcd88475","month":"2027-03","from":"2027-03-01","to":"2027-03-31","reminder":false}', max_attempts => 25, job_key => NULL);
SELECT graphile_worker.add_job('mail-receipts', '{"punchIds":["cac7c0ca-79d6-4d98-9fe5-ddfb0101dbc7"]}', max_attempts => 25, job_key => NULL);
SELECT graphile_worker.add_job('report-closed-period-punches', '{"punchIds":["cac7c0ca-79d6-4d98-9fe5-ddfb0101dbc7"]}', max_attempts => 25, job_key => NULL);
SELECT graphile_worker.add_job('mail-receipts', '{"punchIds":["d6516381-1ea2-4c23-9225-c5501f24b5ff"]}', max_attempts => 25, job_key => NULL);
SELECT graphile_worker.add_job('report-closed-period-punches', '{"punchIds":["cac7c0ca-79d6-4d98-9fe5-ddfb0101dbc7"]}', max_attempts => 25, job_key => NULL);
