CREATE TABLE "map_chunks" (
	"file_type" text NOT NULL,
	"chunk_index" integer NOT NULL,
	"sha256" text NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "map_chunks_file_type_chunk_index_pk" PRIMARY KEY("file_type","chunk_index")
);
--> statement-breakpoint
CREATE TABLE "map_release" (
	"published_at" timestamp with time zone NOT NULL,
	"content" jsonb NOT NULL
);
--> statement-breakpoint
CREATE INDEX "map_chunks_sha256_index" ON "map_chunks" USING btree ("sha256");--> statement-breakpoint
DROP TABLE "dataset_files" CASCADE;
