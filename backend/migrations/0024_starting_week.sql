ALTER TABLE "assignments" ADD COLUMN "starting_week" integer DEFAULT 1 NOT NULL;
