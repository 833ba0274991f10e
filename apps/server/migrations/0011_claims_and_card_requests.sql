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
ALTER TABLE "submissions" DROP COLUMN "changed_fields";
