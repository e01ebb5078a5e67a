import * as z from 'zod';

import { canonicalFilter } from '../categories';
import { categorySchema, idSchema, timeSchema, trimmedText } from './fields';

export const settingsSchema = z
  .object({
    userId: idSchema,
    notifyDaily: z.boolean(),
    notifyMilestones: z.boolean(),
    /** The subscription is pending while the newsletter is on but not confirmed. */
    newsletter: z.boolean(),
    newsletterConfirmedAt: timeSchema.nullable(),
    pushToken: trimmedText(1024).nullable(),
    categoriesFilter: z.array(categorySchema).max(50).overwrite(canonicalFilter),
  })
  .meta({ id: 'Settings' });

export const settingsChangeSchema = settingsSchema
  .omit({ userId: true, newsletterConfirmedAt: true })
  .partial();

export type Settings = z.infer<typeof settingsSchema>;
export type SettingsChange = z.infer<typeof settingsChangeSchema>;
