ALTER TABLE "articles" ALTER COLUMN "publication" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "articles" ALTER COLUMN "terms" SET DATA TYPE tsvector USING array_to_tsvector(array_remove("terms", ''));--> statement-breakpoint
ALTER TABLE "articles" ALTER COLUMN "last_listed_at" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "articles" ADD COLUMN "excerpt" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "articles" ADD COLUMN "digest" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "sources" ADD COLUMN "final_url" text;--> statement-breakpoint
ALTER TABLE "sources" ADD COLUMN "digest" text;--> statement-breakpoint
CREATE INDEX "articles_by_identity" ON "articles" USING btree ("identity");--> statement-breakpoint
UPDATE "articles" SET
	"last_listed_at" = nullif("last_listed_at", "sources"."read_at"),
	"publication" = nullif("articles"."publication", "sources"."title")
FROM "sources" WHERE "sources"."id" = "source_id";--> statement-breakpoint
-- The next refresh reads each feed whole, which fills in the excerpts.
UPDATE "sources" SET "etag" = NULL, "last_modified" = NULL;
