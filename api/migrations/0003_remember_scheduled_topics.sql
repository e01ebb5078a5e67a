ALTER TABLE "topics" ADD COLUMN "was_scheduled" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "topics" SET "was_scheduled" = true WHERE "state" = 'scheduled';
