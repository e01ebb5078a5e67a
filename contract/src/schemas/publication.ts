import * as z from 'zod';

import { LONGEST } from '../limits';
import { emailSchema } from './accounts';
import { trimmedText } from './fields';
import { overviewSchema } from './topics';

const lines = (longest: number): z.ZodString =>
  trimmedText(longest).overwrite((text) => text.replace(/\r\n?/g, '\n'));

export const publicationSchema = z
  .object({
    name: trimmedText(LONGEST.publicationName)
      .overwrite((name) => name.replace(/[\s\p{Cc}]+/gu, ' ').trim())
      .min(1, 'Enter a name.'),
    contactEmail: trimmedText(LONGEST.email).refine(
      (email) => email === '' || emailSchema.safeParse(email).success,
      'Enter one email address, or leave this empty.',
    ),
    postalAddress: lines(LONGEST.postalAddress),
    about: lines(LONGEST.publicationPage),
    privacy: lines(LONGEST.publicationPage),
    terms: lines(LONGEST.publicationPage),
  })
  .meta({ id: 'Publication' });

export const publicationChangeSchema = publicationSchema.partial();

/** The app polls the overview, and so learns of a new name without another call. */
export const namedOverviewSchema = overviewSchema.extend({ name: z.string() });

export type Publication = z.infer<typeof publicationSchema>;
