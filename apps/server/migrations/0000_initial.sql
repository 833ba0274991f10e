CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"actor_id" uuid,
	"action" text NOT NULL,
	"target_id" text NOT NULL,
	"reason" text,
	"details" jsonb,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feed_entries" (
	"feed_key" text NOT NULL,
	"record_id" text NOT NULL,
	"revision" bigint NOT NULL,
	"record_json" text,
	CONSTRAINT "feed_entries_feed_key_record_id_pk" PRIMARY KEY("feed_key","record_id")
);
--> statement-breakpoint
CREATE TABLE "feed_heads" (
	"feed_key" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"revision" bigint DEFAULT 0 NOT NULL,
	"pruned_revision" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feed_resets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"is_generation_used" boolean DEFAULT true NOT NULL,
	"rotated_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"role" text DEFAULT 'member' NOT NULL,
	"language" text DEFAULT 'hu' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"suspended_at" timestamp with time zone,
	"suspension_reason" text,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "road_event_reports" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"event_id" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "road_event_reports_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "road_event_votes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" text NOT NULL,
	"user_id" uuid,
	"vote_type" text NOT NULL,
	"observed_at" timestamp with time zone NOT NULL,
	"confirmed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "road_events" (
	"id" text PRIMARY KEY NOT NULL,
	"type" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"street" text NOT NULL,
	"settlement" text,
	"heading" double precision,
	"speed_limit" integer,
	"note" text,
	"is_fixed" boolean DEFAULT false NOT NULL,
	"is_reviewed" boolean DEFAULT false NOT NULL,
	"reporter_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"valid_from" timestamp with time zone NOT NULL,
	"valid_to" timestamp with time zone,
	"requested_valid_to" timestamp with time zone,
	"last_confirmed_at" timestamp with time zone,
	"confirmations" integer DEFAULT 0 NOT NULL,
	"gone_votes" integer DEFAULT 0 NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"removal_reason" text,
	"source_name" text,
	"is_edited" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit_windows" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"ends_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_entries" ADD CONSTRAINT "feed_entries_feed_key_feed_heads_feed_key_fk" FOREIGN KEY ("feed_key") REFERENCES "public"."feed_heads"("feed_key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_heads" ADD CONSTRAINT "feed_heads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "road_event_reports" ADD CONSTRAINT "road_event_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "road_event_reports" ADD CONSTRAINT "road_event_reports_event_id_road_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."road_events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "road_event_votes" ADD CONSTRAINT "road_event_votes_event_id_road_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."road_events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "road_event_votes" ADD CONSTRAINT "road_event_votes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "road_events" ADD CONSTRAINT "road_events_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_entries_actor_id_index" ON "audit_entries" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "audit_entries_target_id_index" ON "audit_entries" USING btree ("target_id");--> statement-breakpoint
CREATE UNIQUE INDEX "feed_entries_feed_key_revision_index" ON "feed_entries" USING btree ("feed_key","revision");--> statement-breakpoint
CREATE INDEX "feed_heads_user_id_index" ON "feed_heads" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "road_event_reports_user_id_created_at_index" ON "road_event_reports" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "road_event_reports_event_id_index" ON "road_event_reports" USING btree ("event_id");--> statement-breakpoint
CREATE UNIQUE INDEX "road_event_votes_event_id_user_id_index" ON "road_event_votes" USING btree ("event_id","user_id");--> statement-breakpoint
CREATE INDEX "road_event_votes_user_id_index" ON "road_event_votes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "road_events_reporter_id_index" ON "road_events" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "road_events_created_at_index" ON "road_events" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "road_events_source_name_index" ON "road_events" USING btree ("source_name") WHERE source_name IS NOT NULL;--> statement-breakpoint
CREATE INDEX "road_events_active_index" ON "road_events" USING btree ("valid_to") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "road_events_validity_index" ON "road_events" USING gist (tstzrange(least(valid_from, valid_to), valid_to));