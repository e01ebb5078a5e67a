CREATE TYPE "public"."mail_kind" AS ENUM('link', 'code', 'newsletter');--> statement-breakpoint
CREATE TYPE "public"."choice" AS ENUM('strong_support', 'support_some', 'not_full_picture', 'disagree', 'strong_oppose');--> statement-breakpoint
CREATE TYPE "public"."category" AS ENUM('Politics', 'International', 'Sports', 'Culture', 'Business', 'ScienceHealth');--> statement-breakpoint
CREATE TYPE "public"."topic_state" AS ENUM('draft', 'scheduled', 'published', 'archived');--> statement-breakpoint
CREATE TABLE "credentials" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"account_id" text NOT NULL,
	"provider_id" text NOT NULL,
	"password" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "credentials_user_id_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer NOT NULL,
	"expire" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"by_link" boolean DEFAULT false NOT NULL,
	"ip_address" text,
	"user_agent" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"email_verified" boolean DEFAULT false NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "verifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outbox" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "mail_kind" NOT NULL,
	"recipient" text NOT NULL,
	"content" text NOT NULL,
	"user_id" uuid,
	"attempts" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "milestones" (
	"opinion_id" uuid NOT NULL,
	"total" integer NOT NULL,
	"reached_at" timestamp (3) with time zone NOT NULL,
	"told" boolean DEFAULT false NOT NULL,
	CONSTRAINT "milestones_opinion_id_total_pk" PRIMARY KEY("opinion_id","total")
);
--> statement-breakpoint
CREATE TABLE "patterns" (
	"topic_id" uuid NOT NULL,
	"pattern" text NOT NULL,
	"readers" integer NOT NULL,
	CONSTRAINT "patterns_topic_id_pattern_pk" PRIMARY KEY("topic_id","pattern")
);
--> statement-breakpoint
CREATE TABLE "reactions" (
	"opinion_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"topic_id" uuid NOT NULL,
	"choice" "choice" NOT NULL,
	"chosen_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reactions_opinion_id_user_id_pk" PRIMARY KEY("opinion_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "tallies" (
	"opinion_id" uuid NOT NULL,
	"choice" "choice" NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "tallies_opinion_id_choice_pk" PRIMARY KEY("opinion_id","choice")
);
--> statement-breakpoint
CREATE TABLE "announcements" (
	"topic_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "newsletter_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"hash" text NOT NULL,
	"wrong_tries" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"topic_id" uuid NOT NULL,
	"milestone" integer,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "settings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"notify_daily" boolean DEFAULT false NOT NULL,
	"notify_milestones" boolean DEFAULT false NOT NULL,
	"newsletter" boolean DEFAULT false NOT NULL,
	"newsletter_confirmed_at" timestamp (3) with time zone,
	"push_token" text,
	"push_session_id" uuid,
	"categories_filter" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"source_id" uuid NOT NULL,
	"identity" text NOT NULL,
	"url" text NOT NULL,
	"headline" text NOT NULL,
	"publication" text NOT NULL,
	"byline" text,
	"terms" text[] NOT NULL,
	"published_at" timestamp (3) with time zone,
	"first_listed_at" timestamp (3) with time zone NOT NULL,
	"last_listed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "articles_source_id_identity_pk" PRIMARY KEY("source_id","identity")
);
--> statement-breakpoint
CREATE TABLE "sources" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"url" text NOT NULL,
	"title" text NOT NULL,
	"publication" text,
	"item_count" integer DEFAULT 0 NOT NULL,
	"etag" text,
	"last_modified" text,
	"last_error" text,
	"checked_at" timestamp (3) with time zone,
	"read_at" timestamp (3) with time zone,
	"due_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sources_url_unique" UNIQUE("url")
);
--> statement-breakpoint
CREATE TABLE "facts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"topic_id" uuid NOT NULL,
	"order" smallint NOT NULL,
	"text" text NOT NULL,
	"source_url" text
);
--> statement-breakpoint
CREATE TABLE "opinions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"topic_id" uuid NOT NULL,
	"slot" smallint NOT NULL,
	"position" smallint,
	"url" text NOT NULL,
	"headline" text NOT NULL,
	"publication" text NOT NULL,
	"byline" text,
	"paywalled" boolean NOT NULL,
	"bullets" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "topics" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"state" "topic_state" DEFAULT 'draft' NOT NULL,
	"was_live" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"title" text NOT NULL,
	"category" "category",
	"summary" text NOT NULL,
	"left_label" text,
	"right_label" text,
	"correction" text,
	"corrected_at" timestamp (3) with time zone,
	"publish_at" timestamp (3) with time zone,
	"withdrawn_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbox" ADD CONSTRAINT "outbox_user_id_settings_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."settings"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestones" ADD CONSTRAINT "milestones_opinion_id_opinions_id_fk" FOREIGN KEY ("opinion_id") REFERENCES "public"."opinions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patterns" ADD CONSTRAINT "patterns_topic_id_topics_id_fk" FOREIGN KEY ("topic_id") REFERENCES "public"."topics"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_opinion_id_opinions_id_fk" FOREIGN KEY ("opinion_id") REFERENCES "public"."opinions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tallies" ADD CONSTRAINT "tallies_opinion_id_opinions_id_fk" FOREIGN KEY ("opinion_id") REFERENCES "public"."opinions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "newsletter_codes" ADD CONSTRAINT "newsletter_codes_user_id_settings_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."settings"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_settings_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."settings"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settings" ADD CONSTRAINT "settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "articles" ADD CONSTRAINT "articles_source_id_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."sources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "facts" ADD CONSTRAINT "facts_topic_id_topics_id_fk" FOREIGN KEY ("topic_id") REFERENCES "public"."topics"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opinions" ADD CONSTRAINT "opinions_topic_id_topics_id_fk" FOREIGN KEY ("topic_id") REFERENCES "public"."topics"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "topics" ADD CONSTRAINT "topics_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "verifications_identifier_index" ON "verifications" USING btree ("identifier");--> statement-breakpoint
CREATE INDEX "outbox_kind_due_at_index" ON "outbox" USING btree ("kind","due_at");--> statement-breakpoint
CREATE INDEX "outbox_user_id_index" ON "outbox" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "milestones_told_index" ON "milestones" USING btree ("told");--> statement-breakpoint
CREATE INDEX "reactions_user_id_topic_id_index" ON "reactions" USING btree ("user_id","topic_id");--> statement-breakpoint
CREATE INDEX "notices_user_id_index" ON "notices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "facts_topic_id_index" ON "facts" USING btree ("topic_id");--> statement-breakpoint
CREATE INDEX "opinions_topic_id_index" ON "opinions" USING btree ("topic_id");--> statement-breakpoint
CREATE INDEX "topics_publish_at_id_index" ON "topics" USING btree ("publish_at","id");--> statement-breakpoint
CREATE INDEX "topics_category_publish_at_id_index" ON "topics" USING btree ("category","publish_at","id");--> statement-breakpoint
CREATE INDEX "topics_state_publish_at_index" ON "topics" USING btree ("state","publish_at");--> statement-breakpoint
CREATE INDEX "topics_author_id_created_at_id_index" ON "topics" USING btree ("author_id","created_at","id");--> statement-breakpoint
CREATE INDEX "topics_withdrawn_at_index" ON "topics" USING btree ("withdrawn_at") WHERE withdrawn_at is not null;