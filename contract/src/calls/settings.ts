import { codeEntrySchema, settingsChangeSchema, settingsSchema } from '../schemas';
import type { Calls } from './call';

export const settingsCalls = {
  'GET /settings': {
    summary: "The reader's settings",
    access: 'reader',
    answer: settingsSchema,
  },
  'PUT /settings': {
    summary: 'Changes the given settings. Turning the newsletter on mails a code',
    access: 'reader',
    body: settingsChangeSchema,
    answer: settingsSchema,
  },
  'POST /newsletter/confirm': {
    summary: 'Confirms a pending subscription with the mailed code, which also proves the address',
    access: 'reader',
    body: codeEntrySchema,
    answer: settingsSchema,
  },
  'POST /newsletter/resend': {
    summary: 'Mails a new code, which replaces the earlier one',
    access: 'reader',
    answer: settingsSchema,
  },
} satisfies Calls;
