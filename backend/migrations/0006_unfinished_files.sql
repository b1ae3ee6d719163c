CREATE TABLE "unfinished_files" (
	"storage_key" text PRIMARY KEY NOT NULL,
	"started_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);

