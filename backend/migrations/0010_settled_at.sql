ALTER TABLE "settlement_cursors" ADD COLUMN "settled_at" timestamp (3) with time zone;--> statement-breakpoint
-- A cursor falls due within a day, so one that a wrong clock left behind heals too.
UPDATE "settlement_cursors" SET "settled_at" = "due_at" - interval '1 day';
