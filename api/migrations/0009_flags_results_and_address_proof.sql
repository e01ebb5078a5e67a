CREATE TYPE "public"."flag_reason" AS ENUM('unfair_summary', 'further_left', 'further_right', 'wrong_fact', 'dead_link');--> statement-breakpoint
CREATE TABLE "address_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"hash" text NOT NULL,
	"wrong_tries" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "flag_counts" (
	"opinion_id" uuid NOT NULL,
	"reason" "flag_reason" NOT NULL,
	"count" integer NOT NULL,
	"last_flagged_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "flag_counts_opinion_id_reason_pk" PRIMARY KEY("opinion_id","reason")
);
--> statement-breakpoint
CREATE TABLE "flags" (
	"opinion_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"reason" "flag_reason" NOT NULL,
	CONSTRAINT "flags_opinion_id_user_id_pk" PRIMARY KEY("opinion_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "flags_seen" (
	"editor_id" uuid NOT NULL,
	"topic_id" uuid NOT NULL,
	"up_to" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "flags_seen_editor_id_topic_id_pk" PRIMARY KEY("editor_id","topic_id")
);
--> statement-breakpoint
CREATE TABLE "turnout" (
	"topic_id" uuid NOT NULL,
	"measure" text NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "turnout_topic_id_measure_pk" PRIMARY KEY("topic_id","measure")
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "needs_proof" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "outbox" ADD COLUMN "rejected" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "announcements" ADD COLUMN "newsletters_sent" integer;--> statement-breakpoint
ALTER TABLE "announcements" ADD COLUMN "newsletters_failed" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "address_codes" ADD CONSTRAINT "address_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flag_counts" ADD CONSTRAINT "flag_counts_opinion_id_opinions_id_fk" FOREIGN KEY ("opinion_id") REFERENCES "public"."opinions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_opinion_id_opinions_id_fk" FOREIGN KEY ("opinion_id") REFERENCES "public"."opinions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags_seen" ADD CONSTRAINT "flags_seen_editor_id_users_id_fk" FOREIGN KEY ("editor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags_seen" ADD CONSTRAINT "flags_seen_topic_id_topics_id_fk" FOREIGN KEY ("topic_id") REFERENCES "public"."topics"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "turnout" ADD CONSTRAINT "turnout_topic_id_topics_id_fk" FOREIGN KEY ("topic_id") REFERENCES "public"."topics"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "flags_user_id_index" ON "flags" USING btree ("user_id");--> statement-breakpoint
INSERT INTO "turnout" ("topic_id", "measure", "count")
SELECT "topic_id", 'readers', count(DISTINCT "user_id") FROM "reactions" GROUP BY "topic_id"
UNION ALL
SELECT "topic_id", 'new_account_reactions', count(*)
FROM "reactions" r JOIN "users" u ON u."id" = r."user_id"
WHERE r."created_at" - u."created_at" < interval '24 hours' GROUP BY "topic_id";
