CREATE TABLE "dataset_files" (
	"name" text PRIMARY KEY NOT NULL,
	"content" "bytea" NOT NULL
);
