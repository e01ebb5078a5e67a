import { customType, index, pgTable, uuid } from 'drizzle-orm/pg-core';

import { users } from './accounts';
import { moment } from './columns';

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

export const pictures = pgTable(
  'pictures',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    editorId: uuid('editor_id')
      .notNull()
      .references(() => users.id),
    /** The topic it was uploaded for, which may so far exist only on the editor's device. */
    topicId: uuid('topic_id').notNull(),
    uploadedAt: moment('uploaded_at').notNull(),
    /** The last save of a topic that took, kept or dropped it. */
    usedAt: moment('used_at'),
    small: bytes('small').notNull(),
    large: bytes('large').notNull(),
    preview: bytes('preview').notNull(),
  },
  (table) => [index().on(table.editorId, table.topicId)],
);
