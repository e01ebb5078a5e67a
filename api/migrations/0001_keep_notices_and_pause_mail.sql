ALTER TABLE "outbox" ALTER COLUMN "due_at" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "opinion_id" uuid;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "collected_by" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE INDEX "notices_created_at_index" ON "notices" USING btree ("created_at");