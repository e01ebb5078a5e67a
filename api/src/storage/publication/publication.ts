import { PRODUCT_NAME, type Publication, WORDING } from '@opinion-spectrum/contract';
import { eq } from 'drizzle-orm';

import type { Db } from '../database/driver';
import { publication } from '../schema/publication';
import type { Storage } from '../storage';
import { DEFAULT_PRIVACY } from './default-privacy';

const DEFAULTS: Publication = {
  name: PRODUCT_NAME,
  contactEmail: '',
  postalAddress: '',
  about: `${WORDING.tagline}\n\nEditors place each opinion by what it argues, never by who published it. You see how others reacted only after you have.`,
  privacy: DEFAULT_PRIVACY,
  terms: 'The newsroom has not published terms of use.',
};

export async function readPublication(db: Db): Promise<Publication> {
  const rows = await db.select().from(publication);
  return { ...DEFAULTS, ...Object.fromEntries(rows.map(({ field, text }) => [field, text])) };
}

/** A default is never stored, so that it follows the software through upgrades. */
export function changePublication(
  storage: Storage,
  change: Partial<Publication>,
): Promise<Publication> {
  return storage.write(async (tx, signal) => {
    for (const field of Object.keys(DEFAULTS) as (keyof Publication)[]) {
      const text = change[field];
      if (text === '' || text === DEFAULTS[field]) {
        await tx.delete(publication).where(eq(publication.field, field));
      } else if (text !== undefined) {
        await tx
          .insert(publication)
          .values({ field, text })
          .onConflictDoUpdate({ target: publication.field, set: { text } });
      }
    }
    signal('publication', '');
    return readPublication(tx);
  });
}
