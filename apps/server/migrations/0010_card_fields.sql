ALTER TABLE "card_photos" DROP CONSTRAINT "card_photos_user_id_card_id_pk";--> statement-breakpoint
ALTER TABLE "card_photos" ADD CONSTRAINT "card_photos_user_id_card_id_photo_id_pk" PRIMARY KEY("user_id","card_id","photo_id");--> statement-breakpoint
ALTER TABLE "cards" ADD COLUMN "edits" jsonb;