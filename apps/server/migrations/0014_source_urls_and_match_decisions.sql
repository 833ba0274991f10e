ALTER TABLE "source_records" ADD COLUMN "is_kept_apart" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "import_jobs" ADD COLUMN "match_decisions" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "sources" ADD COLUMN "encrypted_url" "bytea";--> statement-breakpoint
ALTER TABLE "sources" DROP COLUMN "url";
