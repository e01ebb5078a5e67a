CREATE TABLE "pictures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"editor_id" uuid NOT NULL,
	"topic_id" uuid NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone,
	"small" "bytea" NOT NULL,
	"large" "bytea" NOT NULL,
	"preview" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "topics" ADD COLUMN "picture" jsonb;--> statement-breakpoint
ALTER TABLE "pictures" ADD CONSTRAINT "pictures_editor_id_users_id_fk" FOREIGN KEY ("editor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "pictures_editor_id_topic_id_index" ON "pictures" USING btree ("editor_id","topic_id");--> statement-breakpoint
CREATE INDEX "topics_picture_index" ON "topics" USING btree ((picture ->> 'fileId'));