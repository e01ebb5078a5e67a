import * as z from 'zod';

import { givenTimeSchema, nextCursorSchema } from './fields';
import { opinionSchema, topicsQuerySchema, topicStubSchema } from './topics';

export const archiveQuerySchema = topicsQuerySchema
  .omit({ limit: true })
  .extend({ before: givenTimeSchema.optional() });

/** Enough of a topic to list it with a reader's progress. */
const archiveEntrySchema = topicStubSchema.extend({
  opinions: z.array(opinionSchema.pick({ id: true, position: true })),
});

export const archivePageSchema = z.object({
  topics: z.array(archiveEntrySchema),
  nextCursor: nextCursorSchema,
});

export type ArchiveQuery = z.infer<typeof archiveQuerySchema>;
export type ArchiveEntry = z.infer<typeof archiveEntrySchema>;
export type ArchivePage = z.infer<typeof archivePageSchema>;
