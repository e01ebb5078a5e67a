import type { EditorTopic } from '@opinion-spectrum/contract';
import { linkIdentity, tidyLink } from '@opinion-spectrum/contract/rules';

import type { DraftValues, SlotValues } from './draft-values';

export type ChangedLink = {
  index: number;
  from: string;
  to: string;
  /** The slot without the old article's bullets and paywall mark. Null if it has no such bullet. */
  cleared: SlotValues | null;
};

/** The links whose change needs the editor's word, since reactions or bullets depend on it. */
export function changedLinks(saved: EditorTopic | null, values: DraftValues): ChangedLink[] {
  return values.opinions.flatMap((slot, index) => {
    const old = saved?.opinions.find(({ id }) => id === slot.id);
    if (!old?.url || tidyLink(old.url) === tidyLink(slot.url)) return [];

    const isOld = (bullet: string): boolean =>
      bullet.trim() !== '' && old.bullets.includes(bullet.trim());
    const hasOldBullets =
      linkIdentity(old.url) !== linkIdentity(slot.url) && slot.bullets.some(isOld);
    if (!hasOldBullets && !saved?.wasLive) return [];

    const bullets = slot.bullets.map((bullet) => (isOld(bullet) ? '' : bullet));
    const cleared = { ...slot, bullets, paywalled: slot.paywalled && !old.paywalled };
    return [{ index, from: old.url, to: slot.url, cleared: hasOldBullets ? cleared : null }];
  });
}
