CREATE TABLE "reasons" (
	"company_id" uuid NOT NULL,
	"id" text NOT NULL,
	"name" text NOT NULL,
	"folded_name" text GENERATED ALWAYS AS (lower(translate(name, 'ÁÀÂÃÄÉÈÊËÍÌÎÏÓÒÔÕÖÚÙÛÜÇÑáàâãäéèêëíìîïóòôõöúùûüçñ', 'aaaaaeeeeiiiiooooouuuucnaaaaaeeeeiiiiooooouuuucn'))) STORED NOT NULL,
	"effect" text NOT NULL,
	"payroll_code" text,
	"limit_days" integer,
	"limit_per" text DEFAULT 'occasion' NOT NULL,
	"needs_document" boolean DEFAULT false NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "reasons_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "reasons_name" UNIQUE("company_id","folded_name")
);
--> statement-breakpoint
ALTER TABLE "reasons" ADD CONSTRAINT "reasons_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "company_reason" jsonb;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_company_reason" CHECK ((company_reason is null) = (reason_code not like '%-%'));
