import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { CleanDraft, EditorTopic, FieldErrors } from '@opinion-spectrum/contract';
import { publishingProblems } from '@opinion-spectrum/contract/rules';
import { and, eq } from 'drizzle-orm';

import { invalid, notSignedIn, Refusal } from '../../lib/refusal';
import type { Db } from '../database/driver';
import { lockEditorTopic, readEditorTopic, type TopicAccess } from './editor-topics';
import { discardReactions, opinionsWithReactions } from '../reactions/reaction-removal';
import { users } from '../schema/accounts';
import { topics } from '../schema/topics';
import type { Storage } from '../storage';
import { type IdentifiedSlot, identifySlots, replaceParts } from '../topics/topic-parts';

type ReactionsChoice = 'keep' | 'discard' | null;
export type TopicEdit = CleanDraft & { revision: number; reactions: ReactionsChoice };

const isPrivate = (topic: EditorTopic): boolean => topic.state === 'draft' && !topic.wasLive;

export function requirePublishable(draft: CleanDraft): void {
  const problems = publishingProblems(draft);
  if (problems) throw invalid(problems);
}

type Header = Omit<CleanDraft, 'facts' | 'opinions' | 'publishAt'> & { publishAt?: Date | null };

/** Once a topic is scheduled or has been live, an edit no longer sets its date. */
function headerOf(draft: CleanDraft, withDate: boolean): Header {
  const { title, category, summary, leftLabel, rightLabel, correction, publishAt } = draft;
  const header = { title, category, summary, leftLabel, rightLabel, correction };
  return withDate ? { ...header, publishAt: publishAt ? new Date(publishAt) : null } : header;
}

function changesNothing(stored: EditorTopic, draft: CleanDraft): boolean {
  const contentOf = (topic: CleanDraft): unknown => [
    headerOf(topic, isPrivate(stored)),
    topic.facts.map(({ text, sourceUrl }) => [text, sourceUrl]),
    topic.opinions.map(({ id, ...opinion }) => opinion),
  ];
  return isDeepStrictEqual(contentOf(stored), contentOf(draft));
}

/** Reactions are never lost, or carried over to another link, unless the editor says so. */
async function settleReactions(
  tx: Db,
  stored: EditorTopic,
  slots: IdentifiedSlot[],
  choice: ReactionsChoice,
): Promise<void> {
  const replacedIds = stored.opinions
    .filter(({ id, url }) => !slots.some((slot) => slot.id === id && slot.url === url))
    .map(({ id }) => id);
  if (!stored.wasLive || replacedIds.length === 0) return;
  const reactedIds = await opinionsWithReactions(tx, replacedIds);
  if (choice === 'discard') return discardReactions(tx, stored.id, reactedIds);

  const fields: FieldErrors = {};
  for (const id of reactedIds) {
    const index = slots.findIndex((slot) => slot.id === id);
    if (index < 0) {
      fields.opinions = 'Readers have reacted to an opinion that this edit removes.';
    } else if (choice !== 'keep') {
      fields[`opinions.${index}.url`] = 'Readers have reacted to the article at the old link.';
    }
  }
  if (Object.keys(fields).length === 0) return;
  const message = 'This edit replaces an opinion that readers have reacted to.';
  throw new Refusal(409, 'has_reactions', message, { fields });
}

/** Another article gets another id, so that a reaction still queued for the old one can't count on it. */
function renewRelinked(stored: EditorTopic, slots: IdentifiedSlot[]): IdentifiedSlot[] {
  return slots.map((slot) => {
    const relinked = stored.opinions.some(({ id, url }) => id === slot.id && url !== slot.url);
    return relinked ? { ...slot, id: randomUUID() } : slot;
  });
}

async function overwrite(tx: Db, stored: EditorTopic, edit: TopicEdit, now: Date): Promise<void> {
  const slots = await identifySlots(tx, stored, edit.opinions);
  await settleReactions(tx, stored, slots, edit.reactions);
  await replaceParts(
    tx,
    stored,
    edit,
    edit.reactions === 'discard' ? renewRelinked(stored, slots) : slots,
  );
  const noteChanged = edit.correction !== stored.correction;
  await tx
    .update(topics)
    .set({
      ...headerOf(edit, isPrivate(stored)),
      ...(noteChanged && { correctedAt: edit.correction ? now : null }),
      revision: edit.revision,
      updatedAt: now,
    })
    .where(eq(topics.id, stored.id));
}

/** Keeps a draft from slipping in while its author's account is being deleted. */
async function holdAuthor(tx: Db, authorId: string): Promise<void> {
  const [author] = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, authorId), eq(users.deleted, false)))
    .for('share');
  if (!author) throw notSignedIn();
}

/**
 * Repeating the call with the same `id` makes no second draft. The repeat's words win, as the editor
 * may have typed on, unless the topic has since been edited or sent out: then it is a late echo.
 */
export function createDraft(
  storage: Storage,
  authorId: string,
  draft: CleanDraft & { id?: string | null },
): Promise<EditorTopic> {
  const access = { editorId: authorId, topicId: draft.id ?? randomUUID() };
  return storage.write(async (tx) => {
    const now = storage.clock();
    await holdAuthor(tx, authorId);
    const blank = { id: access.topicId, title: '', summary: '', createdAt: now, updatedAt: now };
    await tx
      .insert(topics)
      .values({ ...blank, authorId })
      .onConflictDoNothing();
    const [own] = await tx
      .select({ id: topics.id })
      .from(topics)
      .where(and(eq(topics.id, access.topicId), eq(topics.authorId, authorId)));
    if (!own) throw new Refusal(409, 'id_taken', 'Another topic already has this id.');

    const stored = await lockEditorTopic(tx, access);
    if (stored.revision > 1 || !isPrivate(stored) || changesNothing(stored, draft)) return stored;
    await overwrite(tx, stored, { ...draft, revision: 1, reactions: null }, now);
    return readEditorTopic(tx, access);
  });
}

export function editTopic(
  storage: Storage,
  access: TopicAccess,
  edit: TopicEdit,
): Promise<EditorTopic> {
  return storage.write(async (tx, announce) => {
    const stored = await lockEditorTopic(tx, access);
    if (edit.revision !== stored.revision) {
      const answerWasLost = edit.revision === stored.revision - 1 && changesNothing(stored, edit);
      if (answerWasLost) return stored;
      throw new Refusal(409, 'stale_revision', 'This topic has changed since you opened it.');
    }
    if (stored.state !== 'draft') requirePublishable(edit);
    await overwrite(tx, stored, { ...edit, revision: stored.revision + 1 }, storage.clock());
    if (stored.wasLive) announce('topic', stored.id);
    return readEditorTopic(tx, access);
  });
}

export function deleteDraft(storage: Storage, access: TopicAccess): Promise<void> {
  return storage.write(async (tx) => {
    const stored = await lockEditorTopic(tx, access);
    if (!isPrivate(stored)) {
      const message = stored.wasLive
        ? 'A topic that has been live cannot be deleted, only withdrawn.'
        : 'Withdraw this scheduled topic before deleting it.';
      throw new Refusal(409, 'not_deletable', message);
    }
    await tx.delete(topics).where(eq(topics.id, stored.id));
  });
}
