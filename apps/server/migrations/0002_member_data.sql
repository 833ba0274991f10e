CREATE TABLE "member_documents" (
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"versions" jsonb NOT NULL,
	CONSTRAINT "member_documents_user_id_name_pk" PRIMARY KEY("user_id","name")
);
--> statement-breakpoint
CREATE TABLE "deletion_records" (
	"user_id_hash" text PRIMARY KEY NOT NULL,
	"deleted_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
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
SELECT 'parking-sessions/' || "user_id", "record" ->> 'id', row_number() OVER (PARTITION BY "user_id") FROM "parking_sessions";
