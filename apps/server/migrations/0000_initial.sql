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
	"email_hash" text NOT NULL,
	"client_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sign_in_codes_email_hash_client_hash_pk" PRIMARY KEY("email_hash","client_hash")
);
--> statement-breakpoint
CREATE TABLE "suspended_mailboxes" (
	"mailbox_hash" text PRIMARY KEY NOT NULL,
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
CREATE TABLE "card_photos" (
	"user_id" uuid NOT NULL,
	"card_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"encrypted_image" "bytea" NOT NULL,
	CONSTRAINT "card_photos_user_id_card_id_pk" PRIMARY KEY("user_id","card_id")
);
--> statement-breakpoint
CREATE TABLE "cards" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version_id" uuid NOT NULL,
	"ancestor_ids" uuid[] NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"encrypted_content" "bytea",
	CONSTRAINT "cards_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "card_programs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"description" text NOT NULL,
	"color" text NOT NULL,
	"logo_photo_id" uuid
);
--> statement-breakpoint
CREATE TABLE "card_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"postal_address" text NOT NULL,
	"status" text DEFAULT 'requested' NOT NULL,
	"reason" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "base_map_features" (
	"layer" text NOT NULL,
	"kind" text NOT NULL,
	"name" text,
	"ref" text,
	"population" integer,
	"min_zoom" smallint NOT NULL,
	"max_zoom" smallint NOT NULL,
	"geometry" geometry NOT NULL
);
--> statement-breakpoint
CREATE TABLE "loaded_dataset" (
	"manifest" jsonb NOT NULL,
	"coverage" geometry NOT NULL
);
--> statement-breakpoint
CREATE TABLE "settlements" (
	"name" text NOT NULL,
	"search_key" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"population" integer NOT NULL,
	"boundary" geometry NOT NULL
);
--> statement-breakpoint
CREATE TABLE "submissions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "submissions_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"author_id" uuid,
	"type" text NOT NULL,
	"subject_id" text,
	"content" jsonb NOT NULL,
	"changed_fields" text[],
	"title" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"reason" text,
	"is_withdrawn" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "parking_sessions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"record" jsonb NOT NULL,
	"push_key" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sent_push_due_at" timestamp with time zone,
	CONSTRAINT "parking_sessions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "parking_zones" (
	"id" uuid PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	"city" text NOT NULL,
	"polygon" jsonb NOT NULL,
	"sms_number" text NOT NULL,
	"tariff_per_hour" double precision NOT NULL,
	"max_minutes" integer,
	"billing_increment_minutes" integer,
	"minimum_minutes" integer,
	"paid_periods" jsonb,
	"data_date" date,
	"is_sample" boolean DEFAULT false NOT NULL,
	"is_removed" boolean DEFAULT false NOT NULL,
	"source_name" text,
	"is_edited" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "swapped_days" (
	"id" date PRIMARY KEY NOT NULL,
	"is_working_day" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"plate" text NOT NULL,
	"label" text NOT NULL,
	CONSTRAINT "vehicles_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid,
	"full" "bytea" NOT NULL,
	"thumbnail" "bytea" NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" text PRIMARY KEY NOT NULL,
	"category" text NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"address" text NOT NULL,
	"source" text NOT NULL,
	"brand" text,
	"search_terms" text,
	"description" text,
	"phone" text,
	"website" text,
	"email" text,
	"hours" text,
	"photos" uuid[],
	"discount_text" text,
	"discount_percent" double precision,
	"accepted_card_program_ids" uuid[],
	"car_park" jsonb,
	"event" jsonb,
	"is_sample" boolean DEFAULT false NOT NULL,
	"owner_id" uuid,
	"previous_owner_id" uuid,
	"unclaimed_texts" jsonb,
	"status" text DEFAULT 'live' NOT NULL,
	"removal_reason" text,
	"edited_at" timestamp with time zone,
	"is_edited_by_moderator" boolean DEFAULT false NOT NULL,
	"source_name" text,
	"is_edited" boolean DEFAULT false NOT NULL,
	CONSTRAINT "places_tobacco_advertising_check" CHECK (category <> 'tobacco' OR num_nonnulls(nullif(photos, '{}'), nullif(discount_text, ''), discount_percent, nullif(accepted_card_program_ids, '{}')) = 0)
);
--> statement-breakpoint
CREATE TABLE "promotion_broadcasts" (
	"promotion_id" uuid PRIMARY KEY NOT NULL,
	"last_device_id" uuid DEFAULT '00000000-0000-0000-0000-000000000000' NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "promotions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"place_id" text NOT NULL,
	"author_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"category" text NOT NULL,
	"discount_percent" double precision,
	"valid_to" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"push_token" text NOT NULL,
	CONSTRAINT "devices_sessionId_unique" UNIQUE("session_id"),
	CONSTRAINT "devices_pushToken_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "notification_preferences" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"promo_categories" text[] NOT NULL,
	"road_types" text[] NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"opt_outs" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tickets" (
	"id" text PRIMARY KEY NOT NULL,
	"device_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "queued_pushes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"content" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL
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
	"confirmed_at" timestamp with time zone,
	"reported_valid_to" timestamp with time zone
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
ALTER TABLE "card_photos" ADD CONSTRAINT "card_photos_user_id_card_id_cards_user_id_id_fk" FOREIGN KEY ("user_id","card_id") REFERENCES "public"."cards"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_programs" ADD CONSTRAINT "card_programs_logo_photo_id_photos_id_fk" FOREIGN KEY ("logo_photo_id") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_requests" ADD CONSTRAINT "card_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parking_sessions" ADD CONSTRAINT "parking_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_previous_owner_id_users_id_fk" FOREIGN KEY ("previous_owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promotions" ADD CONSTRAINT "promotions_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promotions" ADD CONSTRAINT "promotions_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD CONSTRAINT "notification_preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tickets" ADD CONSTRAINT "push_tickets_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queued_pushes" ADD CONSTRAINT "queued_pushes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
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
CREATE INDEX "users_search_index" ON "users" USING gin ((coalesce(email, '') || ' ' || coalesce(display_name, '')) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "card_requests_user_id_index" ON "card_requests" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "card_requests_status_created_at_index" ON "card_requests" USING btree ("status","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "card_requests_open_index" ON "card_requests" USING btree ("user_id") WHERE status = 'requested';--> statement-breakpoint
CREATE INDEX "base_map_features_geometry_index" ON "base_map_features" USING gist ("geometry");--> statement-breakpoint
CREATE INDEX "base_map_features_overview_index" ON "base_map_features" USING gist ("geometry") WHERE min_zoom < 12;--> statement-breakpoint
CREATE INDEX "settlements_boundary_index" ON "settlements" USING gist ("boundary");--> statement-breakpoint
CREATE INDEX "submissions_author_id_index" ON "submissions" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "submissions_subject_id_index" ON "submissions" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "submissions_sequence_index" ON "submissions" USING btree ("sequence") WHERE status = 'pending' AND NOT is_withdrawn;--> statement-breakpoint
CREATE UNIQUE INDEX "parking_sessions_push_key_index" ON "parking_sessions" USING btree ("push_key");--> statement-breakpoint
CREATE UNIQUE INDEX "vehicles_user_id_plate_index" ON "vehicles" USING btree ("user_id","plate");--> statement-breakpoint
CREATE INDEX "photos_author_id_index" ON "photos" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "places_owner_id_index" ON "places" USING btree ("owner_id") WHERE owner_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX "places_previous_owner_id_index" ON "places" USING btree ("previous_owner_id") WHERE previous_owner_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX "places_photos_index" ON "places" USING gin ("photos") WHERE photos IS NOT NULL;--> statement-breakpoint
CREATE INDEX "places_search_index" ON "places" USING gin ((coalesce(name, '') || ' ' || coalesce(brand, '') || ' ' || coalesce(address, '') || ' ' || coalesce(search_terms, '')) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "promotions_place_id_index" ON "promotions" USING btree ("place_id");--> statement-breakpoint
CREATE INDEX "promotions_author_id_index" ON "promotions" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "devices_user_id_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "push_tickets_device_id_index" ON "push_tickets" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "queued_pushes_user_id_index" ON "queued_pushes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "road_event_reports_user_id_created_at_index" ON "road_event_reports" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "road_event_reports_event_id_index" ON "road_event_reports" USING btree ("event_id");--> statement-breakpoint
CREATE UNIQUE INDEX "road_event_votes_event_id_user_id_index" ON "road_event_votes" USING btree ("event_id","user_id");--> statement-breakpoint
CREATE INDEX "road_event_votes_user_id_index" ON "road_event_votes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "road_events_lat_lon_index" ON "road_events" USING btree ("lat","lon");--> statement-breakpoint
CREATE INDEX "road_events_reporter_id_index" ON "road_events" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "road_events_created_at_index" ON "road_events" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "road_events_source_name_index" ON "road_events" USING btree ("source_name") WHERE source_name IS NOT NULL;--> statement-breakpoint
CREATE INDEX "road_events_active_index" ON "road_events" USING btree ("valid_to") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "road_events_search_index" ON "road_events" USING gin ((coalesce(street, '') || ' ' || coalesce(settlement, '')) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "road_events_validity_index" ON "road_events" USING gist (tstzrange(least(valid_from, valid_to), valid_to));