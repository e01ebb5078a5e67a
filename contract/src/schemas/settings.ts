import * as z from 'zod';

import { canonicalFilter } from '../categories';
import { NEWSLETTER_CODE_DIGITS } from '../limits';
import { categorySchema, idSchema, timeSchema, trimmedText } from './fields';

export const settingsSchema = z
  .object({
    userId: idSchema,
    notifyDaily: z.boolean(),
    notifyMilestones: z.boolean(),
    /** On but unconfirmed means pending. */
    newsletter: z.boolean(),
    newsletterConfirmedAt: timeSchema.nullable(),
    pushToken: trimmedText(1024).nullable(),
    categoriesFilter: z.array(categorySchema).max(50).overwrite(canonicalFilter),
  })
  .meta({ id: 'Settings' });

export const settingsChangeSchema = settingsSchema
  .omit({ userId: true, newsletterConfirmedAt: true })
  .partial();

const NOT_A_CODE = `Enter the ${NEWSLETTER_CODE_DIGITS}-digit code from the email.`;

export const newsletterCodeSchema = z.object({
  code: z
    .string(NOT_A_CODE)
    .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${NEWSLETTER_CODE_DIGITS}}$`), NOT_A_CODE),
});

export const noticeSchema = z.object({
  id: idSchema,
  kind: z.enum(['daily', 'milestone']),
  title: z.string(),
  body: z.string(),
  topicId: idSchema,
  createdAt: timeSchema,
});

/** Collecting hands each notice over once. */
export const noticeListSchema = z.object({ notices: z.array(noticeSchema) });

export type Settings = z.infer<typeof settingsSchema>;
export type SettingsChange = z.infer<typeof settingsChangeSchema>;
export type Notice = z.infer<typeof noticeSchema>;
export type NoticeList = z.infer<typeof noticeListSchema>;
