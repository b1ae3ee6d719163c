ALTER TABLE "bank_entries" ADD "settlement_id" uuid;
--> statement-breakpoint
CREATE TABLE "undone_settlements" (
	"settlement_id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"author_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "undone_settlements" ADD CONSTRAINT "undone_settlements_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON undone_settlements
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE VIEW counted_bank_entries AS SELECT * FROM bank_entries entry
  WHERE NOT EXISTS (SELECT FROM undone_settlements undone WHERE undone.settlement_id = entry.settlement_id);
