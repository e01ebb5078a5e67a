CREATE TYPE "public"."review_status" AS ENUM('waiting', 'agreed', 'differed', 'settled', 'lapsed');--> statement-breakpoint
ALTER TYPE "public"."mail_kind" ADD VALUE 'review';--> statement-breakpoint
CREATE TABLE "reviews" (
	"topic_id" uuid PRIMARY KEY NOT NULL,
	"salt" uuid DEFAULT gen_random_uuid() NOT NULL,
	"reviewer_id" uuid,
	"comparison" jsonb
);
--> statement-breakpoint
CREATE TABLE "source_views" (
	"topic_id" uuid NOT NULL,
	"editor_id" uuid NOT NULL,
	CONSTRAINT "source_views_topic_id_editor_id_pk" PRIMARY KEY("topic_id","editor_id")
);
--> statement-breakpoint
CREATE TABLE "topic_changes" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "topic_changes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"editor_id" uuid NOT NULL,
	"topic_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"fields" text[] NOT NULL,
	"state" "topic_state"
);
--> statement-breakpoint
ALTER TABLE "topics" ADD COLUMN "review" "review_status";--> statement-breakpoint
ALTER TABLE "topics" ADD COLUMN "corrections" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_topic_id_topics_id_fk" FOREIGN KEY ("topic_id") REFERENCES "public"."topics"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "source_views" ADD CONSTRAINT "source_views_topic_id_topics_id_fk" FOREIGN KEY ("topic_id") REFERENCES "public"."topics"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "topic_changes" ADD CONSTRAINT "topic_changes_topic_id_topics_id_fk" FOREIGN KEY ("topic_id") REFERENCES "public"."topics"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "topic_changes_topic_id_id_index" ON "topic_changes" USING btree ("topic_id","id");--> statement-breakpoint
CREATE INDEX "topics_review_index" ON "topics" USING btree ("review") WHERE review = 'waiting';