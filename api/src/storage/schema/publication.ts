import { pgTable, text } from 'drizzle-orm/pg-core';

/** A row for each field that editors have written. The others keep their default. */
export const publication = pgTable('publication', {
  field: text('field').primaryKey(),
  text: text('text').notNull(),
});
