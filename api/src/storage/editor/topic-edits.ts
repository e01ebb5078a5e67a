import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { CleanDraft, CleanDraftEdit, EditorTopic } from '@opinion-spectrum/contract';
import { publishingProblems, tidyDraft } from '@opinion-spectrum/contract/rules';
import { and, eq } from 'drizzle-orm';

import { invalid, notSignedIn, Refusal } from '../../lib/refusal';
import type { Db } from '../database/driver';
import { lockEditorTopic, readEditorTopic, type TopicAccess } from './editor-topics';
import { recordChange } from './history';
import { retireReplacedArticles } from './replaced-articles';
import { reviewAfterEdit } from './review-status';
import { markPicturesUsed } from '../pictures/pictures';
import { users } from '../schema/accounts';
import { topics } from '../schema/topics';
import type { Storage } from '../storage';
import { identifySlots, replaceParts } from '../topics/topic-parts';

const isUnpublishedDraft = (topic: EditorTopic): boolean =>
  topic.state === 'draft' && !topic.wasLive;

export function requirePublishable(draft: CleanDraft, stored?: EditorTopic): void {
  const problems = publishingProblems(draft, stored);
  if (problems) throw invalid(problems);
}

type Header = Omit<Required<CleanDraft>, 'facts' | 'opinions' | 'correction' | 'publishAt'> & {
  publishAt?: Date | null;
};

/** Once a topic is scheduled or has been live, an edit no longer sets its date. */
function headerOf(draft: CleanDraft, stored: EditorTopic): Header {
  const { title, category, summary, leftLabel, rightLabel, publishAt } = draft;
  const { picture = stored.picture } = draft;
  const header = { title, category, summary, picture, leftLabel, rightLabel };
  return isUnpublishedDraft(stored)
    ? { ...header, publishAt: publishAt ? new Date(publishAt) : null }
    : header;
}

/** Sending the newest note again, or none, adds nothing. */
function addedNote(stored: EditorTopic, { correction }: CleanDraft): string | null {
  return correction === tidyDraft(stored).correction ? null : correction;
}

function changesNothing(stored: EditorTopic, draft: CleanDraft): boolean {
  const contentOf = (topic: Omit<CleanDraftEdit, 'revision'>): unknown => [
    headerOf(topic, stored),
    topic.facts.map(({ text, sourceUrl }) => [text, sourceUrl]),
    topic.opinions.map(({ id, reactions, ...opinion }) => opinion),
  ];
  return !addedNote(stored, draft) && isDeepStrictEqual(contentOf(stored), contentOf(draft));
}

async function overwrite(
  tx: Db,
  stored: EditorTopic,
  edit: CleanDraftEdit,
  { access, now }: { access: TopicAccess; now: Date },
): Promise<void> {
  const slots = await identifySlots(tx, stored, edit.opinions);
  await replaceParts(tx, stored, edit, await retireReplacedArticles(tx, stored, slots, edit));
  const header = headerOf(edit, stored);
  await markPicturesUsed(tx, { before: stored.picture, after: header.picture }, now);
  const note = addedNote(stored, edit);
  const review = await reviewAfterEdit(tx, access, stored, { ...edit, slots });
  await tx
    .update(topics)
    .set({
      ...header,
      ...(note && { corrections: [...stored.corrections, { text: note, at: now.toISOString() }] }),
      review,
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
 * may have typed on, unless the topic has since been edited, scheduled or published.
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
    if (stored.revision > 1 || !isUnpublishedDraft(stored) || changesNothing(stored, draft))
      return stored;
    await overwrite(tx, stored, { ...draft, revision: 1 }, { access, now });
    return readEditorTopic(tx, access);
  });
}

function isBasedOn(stored: EditorTopic, { revision, expected }: CleanDraftEdit): boolean {
  const { state, publishAt, review = stored.review } = expected ?? stored;
  const isAsExpected =
    state === stored.state && publishAt === stored.publishAt && review === stored.review;
  return revision === stored.revision && isAsExpected;
}

/** Locks the topic and stores the edit, within a transaction that may go on to change its state. */
export async function applyEdit(
  tx: Db,
  access: TopicAccess,
  edit: CleanDraftEdit,
  now: Date,
): Promise<EditorTopic> {
  const stored = await lockEditorTopic(tx, access);
  if (!isBasedOn(stored, edit)) {
    // A caller that sends `expected` wants to hear of every change, and checks for itself.
    const mayBeRepeat = !edit.expected && edit.revision === stored.revision - 1;
    if (mayBeRepeat && changesNothing(stored, edit)) return stored;
    throw new Refusal(409, 'stale_revision', 'This topic has changed since you opened it.');
  }
  if (stored.state !== 'draft') requirePublishable(edit, stored);
  await overwrite(tx, stored, { ...edit, revision: stored.revision + 1 }, { access, now });
  return recordChange(tx, access, stored);
}

export function editTopic(
  storage: Storage,
  access: TopicAccess,
  edit: CleanDraftEdit,
): Promise<EditorTopic> {
  return storage.write(async (tx, signal) => {
    const edited = await applyEdit(tx, access, edit, storage.clock());
    if (edited.wasLive) signal('topic', edited.id);
    return edited;
  });
}

export function deleteDraft(storage: Storage, access: TopicAccess): Promise<void> {
  return storage.write(async (tx) => {
    const stored = await lockEditorTopic(tx, access);
    if (!isUnpublishedDraft(stored)) {
      const message = stored.wasLive
        ? 'A topic that has been live cannot be deleted, only withdrawn.'
        : 'Withdraw this scheduled topic before deleting it.';
      throw new Refusal(409, 'not_deletable', message);
    }
    await tx.delete(topics).where(eq(topics.id, stored.id));
  });
}
