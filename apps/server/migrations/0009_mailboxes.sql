CREATE TABLE "contributor_flags" (
	"key" text PRIMARY KEY NOT NULL,
	"is_deleted_account" boolean DEFAULT false NOT NULL,
	"signals" text[] NOT NULL,
	"accepted_signals" text[] DEFAULT '{}' NOT NULL,
	"flagged_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mailbox_activity" (
	"mailbox_hash" text PRIMARY KEY NOT NULL,
	"actions" jsonb NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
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
UPDATE "road_event_votes" SET "voter_key" = "mailbox_key" FROM "users" WHERE "users"."id" = "user_id";