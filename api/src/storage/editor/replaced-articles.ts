import { randomUUID } from 'node:crypto';

import type { EditorTopic, FieldErrors, ReactionsChoice } from '@opinion-spectrum/contract';
import { tidyLink } from '@opinion-spectrum/contract/rules';

import { Refusal } from '../../lib/refusal';
import type { Db } from '../database/driver';
import { discardReactions, opinionsWithReactions } from '../reactions/reaction-removal';
import type { IdentifiedSlot } from '../topics/topic-parts';

/** An edit's answer for each of its opinions, and the default for those that give none. */
export type ReactionsChoices = {
  reactions?: ReactionsChoice | null;
  opinions: { url: string; reactions?: ReactionsChoice | null }[];
};

type ReplacedArticle = { id: string; index: number; choice?: ReactionsChoice | null };

/** The stored opinions that an edit drops, whose `index` is -1, or gives another article. */
export function replacedArticles(
  stored: EditorTopic,
  slots: IdentifiedSlot[],
  choices: ReactionsChoices,
): ReplacedArticle[] {
  return stored.opinions.flatMap(({ id, url }) => {
    const index = slots.findIndex((slot) => slot.id === id);
    const slot = slots[index];
    const choice = choices.opinions[index]?.reactions ?? choices.reactions;
    const isSameArticle = slot && (slot.url === tidyLink(url) || choice === 'keep');
    return isSameArticle ? [] : [{ id, index, choice }];
  });
}

/**
 * An opinion's id names one article. Once readers may have seen it, another link gets another id,
 * so that a tap on the old article cannot count for the new one. Only "keep" prevents that, and
 * only "discard" removes reactions. Returns the slots with the ids that they are to be stored under.
 */
export async function retireReplacedArticles(
  tx: Db,
  stored: EditorTopic,
  slots: IdentifiedSlot[],
  choices: ReactionsChoices,
): Promise<IdentifiedSlot[]> {
  const retired = replacedArticles(stored, slots, choices);
  if (!stored.wasLive || retired.length === 0) return slots;

  const retiredIds = retired.map(({ id }) => id);
  const reactedIds = await opinionsWithReactions(tx, retiredIds);
  const fields: FieldErrors = {};
  for (const { id, index, choice } of retired) {
    if (choice === 'discard' || !reactedIds.includes(id)) continue;
    if (index < 0) fields.opinions = 'Readers have reacted to an opinion that this edit removes.';
    else fields[`opinions.${index}.url`] = 'Readers have reacted to the article at the old link.';
  }
  if (Object.keys(fields).length > 0) {
    const message = 'This edit replaces an opinion that readers have reacted to.';
    throw new Refusal(409, 'has_reactions', message, { fields });
  }

  await discardReactions(tx, stored.id, reactedIds);
  return slots.map((slot) => (retiredIds.includes(slot.id) ? { ...slot, id: randomUUID() } : slot));
}
