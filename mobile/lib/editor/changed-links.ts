import type { EditorTopic } from '@opinion-spectrum/contract';
import { linkIdentity, tidyLink } from '@opinion-spectrum/contract/rules';

import type { DraftValues, SlotValues } from './draft-values';

/** By slot and bullet: the link that stood above an unsaved bullet when it was typed. */
export type BulletLinks = (string | null)[][];

export function noteBulletLinks(
  before: DraftValues,
  after: DraftValues,
  links: BulletLinks,
): BulletLinks {
  return after.opinions.map(({ url, bullets }, index) =>
    bullets.map((bullet, at) =>
      bullet === before.opinions[index]?.bullets[at] ? (links[index]?.[at] ?? null) : url,
    ),
  );
}

export type ChangedLink = {
  index: number;
  from: string;
  to: string;
  /** The slot without the old article's bullets and paywall mark. Null if it has no such bullet. */
  cleared: SlotValues | null;
};

/** The changed links that the editor must confirm, since reactions or bullets depend on it. */
export function changedLinks(
  saved: EditorTopic | null,
  values: DraftValues,
  bulletLinks: BulletLinks,
): ChangedLink[] {
  return values.opinions.flatMap((slot, index) => {
    const savedSlot = saved?.opinions.find(({ id }) => id === slot.id);
    const savedLink = savedSlot?.url ?? '';
    if (tidyLink(savedLink) === tidyLink(slot.url)) return [];

    const oldLinks = slot.bullets.map((bullet, at) => {
      const link = bulletLinks[index]?.[at] ?? savedLink;
      return bullet.trim() && linkIdentity(link) !== linkIdentity(slot.url) ? link : '';
    });
    const from = (saved?.wasLive && savedLink) || oldLinks.find(Boolean);
    if (!from) return [];

    const bullets = slot.bullets.map((bullet, at) => (oldLinks[at] ? '' : bullet));
    const paywalled = slot.paywalled && !savedSlot?.paywalled;
    const cleared = oldLinks.some(Boolean) ? { ...slot, bullets, paywalled } : null;
    return [{ index, from, to: slot.url, cleared }];
  });
}
