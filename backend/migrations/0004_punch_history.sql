ALTER TABLE "punches" ADD COLUMN "clock_jumped" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "punches" ADD COLUMN "lost_receipts" jsonb;
