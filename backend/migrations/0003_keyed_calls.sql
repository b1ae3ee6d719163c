CREATE TABLE "keyed_calls" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"fingerprint" text,
	"answer" text,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "keyed_calls_by_due" ON "keyed_calls" USING btree ("due_at");
