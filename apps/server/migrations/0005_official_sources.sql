CREATE TABLE "sources" (
	"record_type" text NOT NULL,
	"name" text NOT NULL,
	"url" text,
	"interval_minutes" integer,
	"next_poll_at" timestamp with time zone,
	"encoding" text,
	"defaults" jsonb,
	"updated_at" timestamp with time zone,
	"published_at" timestamp with time zone,
	"summary" jsonb,
	"last_failure" jsonb,
	"is_failing" boolean DEFAULT false NOT NULL,
	CONSTRAINT "sources_record_type_name_pk" PRIMARY KEY("record_type","name")
);
--> statement-breakpoint
ALTER TABLE "road_events" ADD COLUMN "source" text;--> statement-breakpoint
ALTER TABLE "road_events" ADD COLUMN "source_version" text;--> statement-breakpoint
ALTER TABLE "road_events" ADD COLUMN "extent_meters" integer;--> statement-breakpoint
ALTER TABLE "road_events" ADD COLUMN "is_approximate" boolean DEFAULT false NOT NULL;