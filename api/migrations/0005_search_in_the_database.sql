CREATE TABLE "spellings" (
	"word" text PRIMARY KEY NOT NULL,
	"patterns" text[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "topics" ADD COLUMN "search_words" "tsvector";--> statement-breakpoint
ALTER TABLE "topics" ADD COLUMN "indexed_revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX "spellings_patterns_index" ON "spellings" USING gin ("patterns") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "topics_id_index" ON "topics" USING btree ("id") WHERE state in ('published', 'archived') and indexed_revision <> revision;--> statement-breakpoint
CREATE INDEX "topics_search_words_index" ON "topics" USING gin ("search_words") WITH (fastupdate=false);--> statement-breakpoint
-- No plan uses these statistics, and gathering them would read every topic's words.
ALTER TABLE "topics" ALTER COLUMN "search_words" SET STATISTICS 0;
