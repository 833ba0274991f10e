CREATE TABLE "source_records" (
	"feed_key" text NOT NULL,
	"row_id" text NOT NULL,
	"source_name" text NOT NULL,
	"record_id" text NOT NULL,
	"rank" integer NOT NULL,
	"content" jsonb,
	CONSTRAINT "source_records_row_id_feed_key_source_name_pk" PRIMARY KEY("row_id","feed_key","source_name")
);
--> statement-breakpoint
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
);
--> statement-breakpoint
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
WHERE source_name IS NOT NULL AND (is_live OR is_edited);
