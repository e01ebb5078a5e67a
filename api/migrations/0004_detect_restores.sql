-- The transaction that wrote this row. Loading a dump writes the row again, in another one.
ALTER TABLE "migrations" ADD COLUMN "written_by" xid;--> statement-breakpoint
UPDATE "migrations" SET "written_by" = pg_current_xact_id()::xid WHERE "version" = 1;
