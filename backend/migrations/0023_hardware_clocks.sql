CREATE TABLE "clock_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"worker_id" text NOT NULL,
	"employee_id" uuid NOT NULL,
	CONSTRAINT "clock_links_worker" UNIQUE("company_id","worker_id")
);
--> statement-breakpoint
CREATE TABLE "clocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"folded_name" text GENERATED ALWAYS AS (lower(translate(name, 'ÁÀÂÃÄÉÈÊËÍÌÎÏÓÒÔÕÖÚÙÛÜÇÑáàâãäéèêëíìîïóòôõöúùûüçñ', 'aaaaaeeeeiiiiooooouuuucnaaaaaeeeeiiiiooooouuuucn'))) STORED NOT NULL,
	"serial" text NOT NULL,
	"kind" text DEFAULT 'rep_c' NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"read_until" timestamp (3) with time zone,
	CONSTRAINT "clocks_serial" UNIQUE("company_id","serial")
);
--> statement-breakpoint
ALTER TABLE "clock_links" ADD CONSTRAINT "clock_links_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clock_links" ADD CONSTRAINT "clock_links_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clocks" ADD CONSTRAINT "clocks_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "punches"
  ADD COLUMN "clock_id" uuid,
  ADD COLUMN "clock_serial" text,
  ADD COLUMN "clock_nsr" integer,
  ALTER COLUMN "sequence" DROP NOT NULL,
  ADD CONSTRAINT "punches_chained" CHECK ((sequence is null) = (source = 'clock'));--> statement-breakpoint
CREATE INDEX "punches_by_clock_nsr" ON "punches" USING btree ("clock_serial","clock_nsr") WHERE clock_serial is not null;--> statement-breakpoint
CREATE INDEX "punches_by_receipt_code" ON "punches" USING hash ("fiscal_hash");--> statement-breakpoint
CREATE INDEX "punches_restored" ON "punches" USING btree ("id") WHERE lost_receipts is not null;
