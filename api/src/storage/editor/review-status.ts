import { isDeepStrictEqual } from 'node:util';

import type { EditorTopic, Ends } from '@opinion-spectrum/contract';
import { tidyDraft } from '@opinion-spectrum/contract/rules';
import { and, eq } from 'drizzle-orm';

import type { Db } from '../database/driver';
import { topics } from '../schema/topics';
import type { IdentifiedSlot } from '../topics/topic-parts';
import type { TopicAccess } from './editor-topics';
import { type ReactionsChoices, replacedArticles } from './replaced-articles';

type Status = EditorTopic['review'];

export async function isAuthor(db: Db, { editorId, topicId }: TopicAccess): Promise<boolean> {
  return (await db.$count(topics, and(eq(topics.id, topicId), eq(topics.authorId, editorId)))) > 0;
}

/** Only the author's choice of an order settles a difference. */
export async function reviewAfterChoice(
  tx: Db,
  access: TopicAccess,
  status: Status,
): Promise<Status> {
  return status === 'differed' && (await isAuthor(tx, access)) ? 'settled' : status;
}

/** A second placement vouches for these articles, bullets, positions and ends, and for no others. */
export async function reviewAfterEdit(
  tx: Db,
  access: TopicAccess,
  stored: EditorTopic,
  edit: ReactionsChoices & Ends & { slots: IdentifiedSlot[] },
): Promise<Status> {
  const { review } = stored;
  // An edit arrives tidied, and tidying alone changes nothing that was placed.
  const { opinions, leftLabel, rightLabel } = tidyDraft(stored);
  const { slots } = edit;
  if (review === null || review === 'waiting') return review;
  if (edit.leftLabel !== leftLabel || edit.rightLabel !== rightLabel) return 'lapsed';

  const changes = (field: 'bullets' | 'position'): boolean =>
    slots.some(
      (slot) => !isDeepStrictEqual(slot[field], opinions.find(({ id }) => id === slot.id)?.[field]),
    );
  if (changes('bullets') || replacedArticles(stored, slots, edit).length > 0) return 'lapsed';
  if (!changes('position')) return review;
  return review === 'differed' ? reviewAfterChoice(tx, access, review) : 'lapsed';
}
