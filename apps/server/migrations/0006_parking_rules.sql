CREATE TABLE "complete_years" (
	"id" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "parking_rules" (
	"id" uuid PRIMARY KEY NOT NULL,
	"content" jsonb NOT NULL,
	"is_removed" boolean DEFAULT false NOT NULL,
	"source_name" text,
	"is_edited" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "parking_zones" ADD COLUMN "unknown_day_types" jsonb;--> statement-breakpoint
ALTER TABLE "parking_zones" ADD COLUMN "edited_fields" text[];