import * as z from 'zod';

import { CATEGORIES } from '../categories';
import { LONGEST } from '../limits';
import { POSITIONS } from '../positions';
import { fitsWithin } from '../text/characters';
import { tidyLink } from '../text/links';
import { tidyLine } from '../text/tidy';

/** NUL and half a surrogate pair, neither of which PostgreSQL can store. */
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export const storableSchema = z
  .string('Enter text here.')
  .refine(
    (value) => !UNSTORABLE.test(value),
    'Remove the hidden or broken character from this text.',
  );

export function tidyText(longest: number, tidy: (text: string) => string = tidyLine): z.ZodString {
  return storableSchema
    .overwrite(tidy)
    .refine((value) => fitsWithin(value, longest), `Use at most ${longest} characters.`);
}

export function trimmedText(longest: number): z.ZodString {
  return tidyText(longest, (text) => text.trim());
}

export const linkSchema = tidyText(LONGEST.link, tidyLink);
export const idSchema = z.guid('This is not an id.').toLowerCase();
export const cursorSchema = storableSchema.max(500, 'This cursor is not valid.');
export const nextCursorSchema = z.string().nullable();
export const categorySchema = z.enum(CATEGORIES, `Choose one of ${CATEGORIES.join(', ')}.`);
export const positionSchema = z.literal(POSITIONS, 'Choose a position from 1 to 4.');
export const countSchema = z.int().nonnegative();

/** A time in an answer: always UTC. */
export const timeSchema = z.iso.datetime();

/** A time in a request: any offset, within the years that every client can show. */
export const givenTimeSchema = z.iso
  .datetime({
    offset: true,
    error: 'Give a date and time with its zone, such as 2030-01-31T09:00:00Z.',
    abort: true,
  })
  .refine((value) => {
    const year = new Date(value).getUTCFullYear();
    return year >= 1970 && year <= 9999;
  }, 'Choose a year from 1970 to 9999.');

export function pageSize(page: {
  usual: number;
  most: number;
}): z.ZodDefault<z.ZodCoercedNumber<number>> {
  const message = `Ask for 1 to ${page.most}.`;
  return z.coerce
    .number<number>(message)
    .int(message)
    .min(1, message)
    .max(page.most, message)
    .default(page.usual);
}

export const cursorQuerySchema = z.object({ cursor: cursorSchema.optional() });
