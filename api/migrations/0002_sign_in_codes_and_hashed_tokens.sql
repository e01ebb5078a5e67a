CREATE TABLE "deleted_account_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "secret_fingerprint" (
	"fingerprint" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"link_hash" text PRIMARY KEY NOT NULL,
	"hash" text NOT NULL,
	"wrong_tries" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wrong_codes" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "credentials" DROP CONSTRAINT "credentials_user_id_unique";--> statement-breakpoint
ALTER TABLE "sessions" DROP CONSTRAINT "sessions_token_unique";--> statement-breakpoint
DROP INDEX "verifications_identifier_index";--> statement-breakpoint
ALTER TABLE "credentials" DROP COLUMN "id";--> statement-breakpoint
ALTER TABLE "credentials" ADD PRIMARY KEY ("user_id");--> statement-breakpoint
ALTER TABLE "sessions" RENAME COLUMN "token" TO "token_hash";--> statement-breakpoint
ALTER TABLE "sessions" ALTER COLUMN "token_hash" TYPE text USING encode(sha256(convert_to("token_hash", 'UTF8')), 'hex');--> statement-breakpoint
ALTER TABLE "verifications" DROP COLUMN "id";--> statement-breakpoint
ALTER TABLE "verifications" RENAME COLUMN "identifier" TO "token_hash";--> statement-breakpoint
ALTER TABLE "verifications" RENAME COLUMN "value" TO "email";--> statement-breakpoint
UPDATE "verifications" SET "token_hash" = replace("token_hash", 'magic-link:', ''), "email" = "email"::jsonb ->> 'email';--> statement-breakpoint
ALTER TABLE "verifications" ADD PRIMARY KEY ("token_hash");--> statement-breakpoint
ALTER TABLE "verifications" ADD COLUMN "purpose" text DEFAULT 'sign_in' NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_link_hash_verifications_token_hash_fk" FOREIGN KEY ("link_hash") REFERENCES "public"."verifications"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "verifications_email_index" ON "verifications" USING btree ("email");--> statement-breakpoint
ALTER TABLE "credentials" DROP COLUMN "account_id";--> statement-breakpoint
ALTER TABLE "credentials" DROP COLUMN "provider_id";--> statement-breakpoint
ALTER TABLE "credentials" DROP COLUMN "created_at";--> statement-breakpoint
ALTER TABLE "credentials" DROP COLUMN "updated_at";--> statement-breakpoint
ALTER TABLE "sessions" DROP COLUMN "ip_address";--> statement-breakpoint
ALTER TABLE "sessions" DROP COLUMN "user_agent";--> statement-breakpoint
ALTER TABLE "sessions" DROP COLUMN "updated_at";--> statement-breakpoint
ALTER TABLE "users" DROP COLUMN "name";--> statement-breakpoint
ALTER TABLE "verifications" DROP COLUMN "created_at";--> statement-breakpoint
ALTER TABLE "verifications" DROP COLUMN "updated_at";--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash");--> statement-breakpoint
-- A subscriber has entered a mailed code, which proves the address.
UPDATE "users" SET "email_verified" = true FROM "settings" WHERE "settings"."user_id" = "users"."id" AND "newsletter_confirmed_at" IS NOT NULL;
