UPDATE "topics" SET "corrections" = jsonb_build_array(jsonb_build_object(
	'text', "correction",
	'at', to_char(coalesce("corrected_at", "updated_at") AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
)) WHERE "correction" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "topics" DROP COLUMN "correction";--> statement-breakpoint
ALTER TABLE "topics" DROP COLUMN "corrected_at";