import * as z from 'zod';

import { timeSchema } from './fields';
import { settingsSchema } from './settings';

const row = z.record(z.string(), z.unknown());
const rows = z.array(row);

export const accountExportSchema = z.object({
  exportedAt: timeSchema,
  account: row,
  settings: settingsSchema,
  reactions: rows,
  flags: rows,
  notices: rows,
  sessions: rows,
  codesAndLinks: rows,
  wrongCodes: rows,
  unsentMail: rows,
  /** Empty lists, unless the reader is or was an editor. */
  editing: z.record(z.string(), rows),
});

export type AccountExport = z.infer<typeof accountExportSchema>;
