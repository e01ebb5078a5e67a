CREATE TABLE "publication" (
	"field" text PRIMARY KEY NOT NULL,
	"text" text NOT NULL
);
