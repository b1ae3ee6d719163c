CREATE TABLE "refused_punches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"terminal_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"code" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "signed_out_devices" (
	"terminal_id" uuid NOT NULL,
	"device_id" text NOT NULL,
	"last_seen_at" timestamp (3) with time zone NOT NULL,
	"queue_length" integer NOT NULL,
	"stopped" boolean DEFAULT false NOT NULL,
	CONSTRAINT "signed_out_devices_terminal_id_device_id_pk" PRIMARY KEY("terminal_id","device_id")
);
--> statement-breakpoint
CREATE TABLE "withdrawn_badges" (
	"employee_id" uuid NOT NULL,
	"hash" text NOT NULL,
	"withdrawn_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "withdrawn_badges_employee_id_hash_pk" PRIMARY KEY("employee_id","hash")
);
--> statement-breakpoint
ALTER TABLE "refused_punches" ADD CONSTRAINT "refused_punches_terminal_id_terminals_id_fk" FOREIGN KEY ("terminal_id") REFERENCES "public"."terminals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signed_out_devices" ADD CONSTRAINT "signed_out_devices_terminal_id_terminals_id_fk" FOREIGN KEY ("terminal_id") REFERENCES "public"."terminals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "refused_punches_by_employee" ON "refused_punches" USING btree ("employee_id","received_at");--> statement-breakpoint
ALTER TABLE "terminals" ADD COLUMN "device_id" text;--> statement-breakpoint
UPDATE "terminals" SET "device_id" = gen_random_uuid()
	WHERE EXISTS (SELECT FROM "sessions" WHERE "terminal_id" = "terminals"."id");--> statement-breakpoint
INSERT INTO "signed_out_devices" ("terminal_id", "device_id", "last_seen_at", "queue_length")
	SELECT "id", gen_random_uuid(), "last_seen_at", "queue_length" FROM "terminals"
	WHERE "device_id" IS NULL AND "last_seen_at" IS NOT NULL;--> statement-breakpoint
UPDATE "terminals" SET "queue_length" = 0 WHERE "device_id" IS NULL;
