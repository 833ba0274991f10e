CREATE TABLE "client_errors" (
	"id" text PRIMARY KEY NOT NULL,
	"app_version" text NOT NULL,
	"platform" text NOT NULL,
	"is_fatal" boolean NOT NULL,
	"chain" jsonb NOT NULL,
	"report_count" integer DEFAULT 1 NOT NULL,
	"first_reported_at" timestamp with time zone NOT NULL,
	"last_reported_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "audit_entries_target_type_index" ON "audit_entries" USING btree (split_part(action, '.', 1));--> statement-breakpoint
CREATE INDEX "audit_entries_search_index" ON "audit_entries" USING gin ((coalesce(reason, '') || ' ' || coalesce(details ->> 'name', '')) gin_trgm_ops);