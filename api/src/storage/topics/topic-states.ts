import {
  type CleanDraftEdit,
  DAY_MS,
  DAYS_UNTIL_ARCHIVED,
  type EditorTopic,
  type TopicState,
} from '@opinion-spectrum/contract';
import { and, eq, lte, or, sql } from 'drizzle-orm';

import { invalid, Refusal } from '../../lib/refusal';
import { lockEditorTopic, type TopicAccess } from '../editor/editor-topics';
import { recordChange } from '../editor/history';
import { reviewAfterChoice } from '../editor/review-status';
import { topics } from '../schema/topics';
import type { Storage } from '../storage';
import { applyEdit, requirePublishable } from '../editor/topic-edits';

type Change = Partial<typeof topics.$inferInsert>;

const isLive = ({ state }: EditorTopic): boolean => state === 'published' || state === 'archived';

const archiveLine = (now: Date): Date => new Date(now.getTime() - DAYS_UNTIL_ARCHIVED * DAY_MS);

/** Once its sources are public, a topic no longer waits for a second placement. */
function goLive({ review }: Pick<EditorTopic, 'review'>, publishAt: Date, now: Date): Change {
  const state = publishAt <= archiveLine(now) ? 'archived' : 'published';
  return {
    state,
    publishAt,
    wasLive: true,
    withdrawnAt: null,
    review: review === 'waiting' ? null : review,
  };
}

/** `review` is the status that the topic has if this editor chooses its order as it stands. */
type Decide = (stored: EditorTopic, now: Date, review: EditorTopic['review']) => Change | null;

/** Stores the edit, if any, and the change, or neither. Only an edit raises the revision. */
function changeState(
  storage: Storage,
  access: TopicAccess,
  edit: CleanDraftEdit | null | undefined,
  decide: Decide,
): Promise<EditorTopic> {
  return storage.write(async (tx, signal) => {
    const now = storage.clock();
    const stored = await (edit ? applyEdit(tx, access, edit, now) : lockEditorTopic(tx, access));
    const change = decide(stored, now, await reviewAfterChoice(tx, access, stored.review));
    if (!change && !edit) return stored;
    await tx
      .update(topics)
      .set({ ...change, updatedAt: now })
      .where(eq(topics.id, stored.id));
    const changed = await recordChange(tx, access, stored);
    if (changed.wasLive) signal('topic', stored.id);
    return changed;
  });
}

/** Dated now, unless `backdate` is in the past or the topic was live before. */
export function publishTopic(
  storage: Storage,
  access: TopicAccess,
  backdate?: Date | null,
  edit?: CleanDraftEdit | null,
): Promise<EditorTopic> {
  return changeState(storage, access, edit, (stored, now, review) => {
    if (isLive(stored) && !backdate) return null;
    requirePublishable(stored, stored);
    const formerDate = stored.wasLive && stored.publishAt ? new Date(stored.publishAt) : null;
    const pastDate = [backdate, formerDate].find((date) => date && date <= now);
    return goLive({ review }, pastDate ?? now, now);
  });
}

function newDate(stored: EditorTopic, state: TopicState, publishAt: Date, now: Date): Change {
  if (isLive(stored)) {
    throw new Refusal(409, 'already_live', 'This topic is live. Withdraw it to change its date.');
  }
  if (state === 'scheduled' && publishAt <= now) {
    throw invalid({ publishAt: 'Choose a time in the future.' });
  }
  return { state, publishAt };
}

export function scheduleTopic(
  storage: Storage,
  access: TopicAccess,
  publishAt: Date,
  edit?: CleanDraftEdit | null,
): Promise<EditorTopic> {
  return changeState(storage, access, edit, (stored, now, review) => {
    const change = newDate(stored, 'scheduled', publishAt, now);
    requirePublishable(stored, stored);
    return { ...change, wasScheduled: true, review };
  });
}

/** Changes the date of a topic that readers cannot see, and leaves it in its state. */
export function redateTopic(
  storage: Storage,
  access: TopicAccess,
  publishAt: Date,
  edit?: CleanDraftEdit | null,
): Promise<EditorTopic> {
  return changeState(storage, access, edit, (stored, now) =>
    newDate(stored, stored.state, publishAt, now),
  );
}

/** Scheduling, publishing or moving an opinion also settles a difference, if its author does it. */
export function settlePlacement(storage: Storage, access: TopicAccess): Promise<EditorTopic> {
  return changeState(storage, access, null, (stored, _now, review) => {
    if (review === 'differed') {
      throw new Refusal(403, 'not_author', 'Only its author can settle the difference.');
    }
    if (review !== 'settled') {
      const message = 'There is no difference to settle over these articles and bullets.';
      throw new Refusal(409, 'nothing_to_settle', message);
    }
    requirePublishable(stored, stored);
    return { review };
  });
}

/** The topic keeps its author, and stays open to the team. */
export function withdrawTopic(storage: Storage, access: TopicAccess): Promise<EditorTopic> {
  return changeState(storage, access, null, (stored, now) => {
    if (stored.state === 'draft') return null;
    return isLive(stored) ? { state: 'draft', withdrawnAt: now } : { state: 'draft' };
  });
}

/** Publishes what is due and archives what is old. The row locks let one instance do each change. */
export function advanceTopics(storage: Storage): Promise<void> {
  return storage.write(async (tx, signal) => {
    const now = storage.clock();
    const due = await tx
      .select({
        id: topics.id,
        review: topics.review,
        publishAt: sql`${topics.publishAt}`.mapWith(topics.publishAt),
      })
      .from(topics)
      .where(
        or(
          and(eq(topics.state, 'scheduled'), lte(topics.publishAt, now)),
          and(eq(topics.state, 'published'), lte(topics.publishAt, archiveLine(now))),
        ),
      )
      .orderBy(topics.id)
      .for('update');
    for (const { id, review, publishAt } of due) {
      await tx
        .update(topics)
        .set(goLive({ review }, publishAt, now))
        .where(eq(topics.id, id));
      signal('topic', id);
    }
  });
}
