ALTER TABLE "road_events" ADD COLUMN "subtype" text;--> statement-breakpoint
CREATE TABLE "member_documents" (
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"versions" jsonb NOT NULL,
	CONSTRAINT "member_documents_user_id_name_pk" PRIMARY KEY("user_id","name")
);--> statement-breakpoint
CREATE TABLE "deletion_records" (
	"user_id_hash" text PRIMARY KEY NOT NULL
);--> statement-breakpoint
ALTER TABLE "notification_preferences" RENAME COLUMN "road_types" TO "muted_road_types";--> statement-breakpoint
ALTER TABLE "parking_sessions" ALTER COLUMN "device_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "member_documents" ADD CONSTRAINT "member_documents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
-- The column held the allowed types, out of the six that release 1.0 had.
UPDATE "notification_preferences" SET "muted_road_types" = ARRAY(
	SELECT "road_type"
	FROM unnest(ARRAY['speedcam', 'superSpeedcam', 'police', 'authorityCheck', 'accident', 'closure']) AS "road_type"
	WHERE "road_type" <> ALL ("muted_road_types")
);--> statement-breakpoint
INSERT INTO "member_documents" ("user_id", "name", "versions")
SELECT "user_id", "name", jsonb_object_agg("item_id", 1) FROM (
	SELECT "user_id", 'vehicles', "id"::text FROM "vehicles"
	UNION SELECT "user_id", 'preferences', unnest("promo_categories" || "muted_road_types") FROM "notification_preferences"
	UNION SELECT "user_id", 'preferences', jsonb_object_keys("opt_outs") FROM "notification_preferences"
	UNION SELECT "id", 'profile', 'displayName' FROM "users" WHERE "display_name" <> ''
) AS "items" ("user_id", "name", "item_id") GROUP BY "user_id", "name";--> statement-breakpoint
INSERT INTO "feed_heads" ("feed_key", "user_id", "revision")
SELECT 'parking-sessions/' || "user_id", "user_id", count(*) FROM "parking_sessions" GROUP BY "user_id";--> statement-breakpoint
INSERT INTO "feed_entries" ("feed_key", "record_id", "revision")
SELECT 'parking-sessions/' || "user_id", "record" ->> 'id', row_number() OVER (PARTITION BY "user_id") FROM "parking_sessions";--> statement-breakpoint
ALTER TABLE "road_events" ADD COLUMN "merged_into_id" text;--> statement-breakpoint
ALTER TABLE "road_events" ADD COLUMN "is_withdrawn" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "road_events" ADD CONSTRAINT "road_events_merged_into_id_road_events_id_fk" FOREIGN KEY ("merged_into_id") REFERENCES "public"."road_events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "road_events_event_id_index" ON "road_events" USING btree (coalesce(merged_into_id, id));--> statement-breakpoint
-- Release 1.0 kept only the end of a duplicate closure, in its reporter's vote.
INSERT INTO "road_events" ("id", "merged_into_id", "type", "lat", "lon", "street", "settlement", "heading", "reporter_id", "created_at", "valid_from", "valid_to", "requested_valid_to", "last_confirmed_at", "confirmations", "gone_votes", "status", "removal_reason")
SELECT "vote"."id"::text, "event"."id", "type", "lat", "lon", "street", "settlement", "heading", "user_id", greatest("created_at", "observed_at"), greatest("valid_from", "reported_valid_to" - interval '168 hours'), least("valid_to", "reported_valid_to"), "reported_valid_to", "last_confirmed_at", "confirmations", "gone_votes", "status", "removal_reason"
FROM "road_event_votes" AS "vote" JOIN "road_events" AS "event" ON "event"."id" = "event_id"
WHERE "reported_valid_to" IS NOT NULL AND "vote_type" = 'confirm';--> statement-breakpoint
-- A rejected closure has no later end that awaits approval.
UPDATE "road_events" SET "requested_valid_to" = least("requested_valid_to", "valid_from" + interval '168 hours')
WHERE NOT "is_reviewed" AND "status" <> 'removed' AND "id" IN (
	SELECT "subject_id" FROM "submissions" WHERE "type" = 'longClosure' AND "status" = 'rejected'
	EXCEPT SELECT "subject_id" FROM "submissions" WHERE "type" = 'longClosure' AND "status" = 'pending' AND NOT "is_withdrawn"
);--> statement-breakpoint
ALTER TABLE "road_event_votes" DROP COLUMN "reported_valid_to";--> statement-breakpoint
CREATE TABLE "sources" (
	"record_type" text NOT NULL,
	"name" text NOT NULL,
	"encrypted_url" "bytea",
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
);--> statement-breakpoint
ALTER TABLE "road_events" ADD COLUMN "source" text;--> statement-breakpoint
ALTER TABLE "road_events" ADD COLUMN "source_version" text;--> statement-breakpoint
ALTER TABLE "road_events" ADD COLUMN "extent_meters" integer;--> statement-breakpoint
ALTER TABLE "road_events" ADD COLUMN "is_approximate" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE TABLE "complete_years" (
	"id" text PRIMARY KEY NOT NULL
);--> statement-breakpoint
CREATE TABLE "parking_rules" (
	"id" uuid PRIMARY KEY NOT NULL,
	"content" jsonb NOT NULL,
	"is_removed" boolean DEFAULT false NOT NULL,
	"source_name" text,
	"is_edited" boolean DEFAULT false NOT NULL
);--> statement-breakpoint
ALTER TABLE "parking_zones" ADD COLUMN "unknown_day_types" jsonb;--> statement-breakpoint
ALTER TABLE "parking_zones" ADD COLUMN "edited_fields" text[];--> statement-breakpoint
CREATE TABLE "source_records" (
	"feed_key" text NOT NULL,
	"row_id" text NOT NULL,
	"source_name" text NOT NULL,
	"record_id" text NOT NULL,
	"rank" integer NOT NULL,
	"content" jsonb,
	CONSTRAINT "source_records_row_id_feed_key_source_name_pk" PRIMARY KEY("row_id","feed_key","source_name")
);--> statement-breakpoint
CREATE TABLE "import_jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"options" json NOT NULL,
	"file_bytes" "bytea",
	"status" text DEFAULT 'previewing' NOT NULL,
	"is_forced" boolean DEFAULT false NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"progress_percent" integer DEFAULT 0 NOT NULL,
	"result" json,
	"failure" json,
	"queued_at" timestamp with time zone NOT NULL
);--> statement-breakpoint
CREATE INDEX "source_records_source_name_index" ON "source_records" USING btree ("source_name");--> statement-breakpoint
-- A row that no user has edited holds exactly what its source stated.
INSERT INTO "source_records" ("feed_key", "row_id", "record_id", "source_name", "rank", "content")
SELECT feed_key, id, id, source_name, (source_name <> 'dataset')::integer, CASE WHEN NOT is_edited THEN content END
FROM (
	SELECT 'places' AS feed_key, id, source_name, is_edited, status = 'live' AS is_live, jsonb_build_object(
		'category', category, 'name', name, 'lat', lat, 'lon', lon, 'address', address, 'brand', brand,
		'searchTerms', search_terms, 'description', description, 'phone', phone, 'website', website,
		'email', email, 'hours', hours, 'discountText', discount_text, 'discountPercent', discount_percent,
		'carPark', car_park, 'event', event, 'isSample', is_sample) AS content
	FROM "places"
	UNION ALL
	SELECT 'road-events', id, source_name, is_edited, status = 'active', jsonb_build_object(
		'type', type, 'subtype', subtype, 'lat', lat, 'lon', lon, 'street', street,
		'settlement', settlement, 'heading', heading, 'speedLimit', speed_limit)
	FROM "road_events" WHERE is_fixed
	UNION ALL
	SELECT 'parking-zones', id::text, source_name, is_edited, NOT is_removed, jsonb_build_object(
		'code', code, 'city', city, 'polygon', polygon, 'smsNumber', sms_number,
		'tariffPerHour', tariff_per_hour, 'maxMinutes', max_minutes,
		'billingIncrementMinutes', billing_increment_minutes, 'minimumMinutes', minimum_minutes,
		'paidPeriods', paid_periods, 'unknownDayTypes', unknown_day_types, 'dataDate', data_date,
		'isSample', is_sample)
	FROM "parking_zones"
) AS imported_rows
WHERE source_name IS NOT NULL AND (is_live OR is_edited);--> statement-breakpoint
CREATE TABLE "client_errors" (
	"id" text PRIMARY KEY NOT NULL,
	"app_version" text NOT NULL,
	"platform" text NOT NULL,
	"is_fatal" boolean NOT NULL,
	"chain" jsonb NOT NULL,
	"report_count" integer DEFAULT 1 NOT NULL,
	"first_reported_at" timestamp with time zone NOT NULL,
	"last_reported_at" timestamp with time zone NOT NULL
);--> statement-breakpoint
CREATE INDEX "audit_entries_target_type_index" ON "audit_entries" USING btree (split_part(action, '.', 1));--> statement-breakpoint
CREATE INDEX "audit_entries_search_index" ON "audit_entries" USING gin ((coalesce(reason, '') || ' ' || coalesce(details ->> 'name', '')) gin_trgm_ops);--> statement-breakpoint
CREATE TABLE "contributor_flags" (
	"key" text PRIMARY KEY NOT NULL,
	"is_deleted_account" boolean DEFAULT false NOT NULL,
	"signals" text[] NOT NULL,
	"accepted_signals" text[] DEFAULT '{}' NOT NULL,
	"flagged_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);--> statement-breakpoint
CREATE TABLE "mailbox_activity" (
	"mailbox_hash" text PRIMARY KEY NOT NULL,
	"actions" jsonb NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);--> statement-breakpoint
DROP INDEX "road_event_reports_user_id_created_at_index";--> statement-breakpoint
DROP INDEX "road_event_votes_event_id_user_id_index";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "mailbox_key" text;--> statement-breakpoint
-- Equals `getMailboxKey`.
UPDATE "users" SET "mailbox_key" = (
	SELECT left(encode(sha256(convert_to(CASE WHEN "address" ~ '@(gmail|googlemail)\.com$' THEN replace(split_part("address", '@', 1), '.', '') || '@gmail.com' ELSE "address" END, 'UTF8')), 'hex'), 32)
	FROM regexp_replace("email", '\+[^@]*', '') AS "address"
);--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "mailbox_key" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "road_event_votes" ADD COLUMN "voter_key" text;--> statement-breakpoint
ALTER TABLE "road_event_votes" ADD COLUMN "is_unusual" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "road_events" ADD COLUMN "is_provisional" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "road_events" ADD COLUMN "reporter_key" text;--> statement-breakpoint
ALTER TABLE "road_events" ADD COLUMN "earned_confirmations" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "road_events" ADD COLUMN "hold_reason" text;--> statement-breakpoint
ALTER TABLE "road_events" ADD COLUMN "ended_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "road_events" ADD COLUMN "is_restored" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "users_mailbox_key_index" ON "users" USING btree ("mailbox_key");--> statement-breakpoint
CREATE UNIQUE INDEX "road_event_votes_event_id_voter_key_index" ON "road_event_votes" USING btree ("event_id","voter_key");--> statement-breakpoint
CREATE INDEX "road_event_votes_voter_key_index" ON "road_event_votes" USING btree ("voter_key");--> statement-breakpoint
CREATE INDEX "road_events_reporter_key_created_at_index" ON "road_events" USING btree ("reporter_key","created_at");--> statement-breakpoint
-- A suspension covers every account of its mailbox.
UPDATE "users" SET "suspended_at" = "alias"."suspended_at", "suspension_reason" = "alias"."suspension_reason"
FROM "users" AS "alias"
WHERE "alias"."mailbox_key" = "users"."mailbox_key" AND "alias"."suspended_at" IS NOT NULL AND "users"."suspended_at" IS NULL AND "users"."role" <> 'moderator';--> statement-breakpoint
UPDATE "road_events" SET "reporter_key" = "mailbox_key", "earned_confirmations" = CASE WHEN "merged_into_id" IS NULL THEN "confirmations" ELSE 0 END
FROM "users" WHERE "users"."id" = "reporter_id";--> statement-breakpoint
-- A mailbox keeps its latest vote on an event. The counts follow at the event's next change.
DELETE FROM "road_event_votes" WHERE "id" IN (
	SELECT "id" FROM (
		SELECT "vote"."id", row_number() OVER (PARTITION BY "event_id", "mailbox_key" ORDER BY "observed_at" DESC) AS "rank"
		FROM "road_event_votes" AS "vote" JOIN "users" ON "users"."id" = "user_id"
	) AS "ranked_votes" WHERE "rank" > 1
);--> statement-breakpoint
UPDATE "road_event_votes" SET "voter_key" = "mailbox_key" FROM "users" WHERE "users"."id" = "user_id";--> statement-breakpoint
ALTER TABLE "card_photos" DROP CONSTRAINT "card_photos_user_id_card_id_pk";--> statement-breakpoint
ALTER TABLE "card_photos" ADD CONSTRAINT "card_photos_user_id_card_id_photo_id_pk" PRIMARY KEY("user_id","card_id","photo_id");--> statement-breakpoint
ALTER TABLE "cards" ADD COLUMN "edits" jsonb;--> statement-breakpoint
ALTER TABLE "places" DROP CONSTRAINT "places_previous_owner_id_users_id_fk";--> statement-breakpoint
DROP INDEX "places_previous_owner_id_index";--> statement-breakpoint
ALTER TABLE "card_programs" ADD COLUMN "is_external" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "card_requests" ADD COLUMN "card_program_id" uuid;--> statement-breakpoint
ALTER TABLE "card_requests" ADD COLUMN "card_number_hash" text;--> statement-breakpoint
ALTER TABLE "card_requests" ADD COLUMN "corrected_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "claims" jsonb;--> statement-breakpoint
ALTER TABLE "promotion_broadcasts" ADD COLUMN "recipient_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "promotions" ADD COLUMN "recipient_count" integer;--> statement-breakpoint
CREATE INDEX "card_requests_card_number_hash_index" ON "card_requests" USING btree ("card_number_hash");--> statement-breakpoint
CREATE INDEX "places_claims_index" ON "places" USING gin ("claims") WHERE claims IS NOT NULL;--> statement-breakpoint
UPDATE "submissions" SET "content" = "content" || jsonb_build_object('changedFields', "changed_fields") WHERE "changed_fields" IS NOT NULL;--> statement-breakpoint
UPDATE "places" SET "claims" = jsonb_build_array(jsonb_build_object(
	'previousOwnerId', NULL,
	'replacedValues', coalesce("unclaimed_texts", '{}') || '{"photos": null, "discountText": null, "discountPercent": null, "acceptedCardProgramIds": null}'
)) WHERE "owner_id" IS NOT NULL AND "source" <> 'business';--> statement-breakpoint
-- The previous owner's values are those of their last approved submission, whose photos may be pruned.
UPDATE "places" SET "claims" = coalesce("claims", '[]') || jsonb_build_array(jsonb_build_object(
	'previousOwnerId', "previous_owner_id",
	'replacedValues', coalesce((
		SELECT '{"discountPercent": null}' || (("content" -> 'listing') - 'photos') FROM "submissions"
		WHERE "author_id" = "previous_owner_id" AND "type" IN ('listing', 'revision')
			AND "submissions"."status" IN ('approved', 'removed')
			AND coalesce("subject_id", "submissions"."id"::text) = "places"."id"
		ORDER BY "sequence" DESC LIMIT 1
	), "unclaimed_texts", '{}')
)) WHERE "previous_owner_id" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "places" DROP COLUMN "previous_owner_id";--> statement-breakpoint
ALTER TABLE "places" DROP COLUMN "unclaimed_texts";--> statement-breakpoint
ALTER TABLE "submissions" DROP COLUMN "changed_fields";--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "sight" jsonb;--> statement-breakpoint
CREATE TABLE "map_chunks" (
	"file_type" text NOT NULL,
	"chunk_index" integer NOT NULL,
	"sha256" text NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "map_chunks_file_type_chunk_index_pk" PRIMARY KEY("file_type","chunk_index")
);--> statement-breakpoint
CREATE TABLE "map_release" (
	"published_at" timestamp with time zone NOT NULL,
	"content" jsonb NOT NULL
);--> statement-breakpoint
CREATE INDEX "map_chunks_sha256_index" ON "map_chunks" USING btree ("sha256");--> statement-breakpoint
ALTER TABLE "source_records" ADD COLUMN "is_kept_apart" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "import_jobs" ADD COLUMN "match_decisions" json DEFAULT '[]'::json NOT NULL;
