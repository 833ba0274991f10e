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
ALTER TABLE "road_event_votes" DROP COLUMN "reported_valid_to";