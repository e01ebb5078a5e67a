import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { Comparison, EditorTopic, Review, ReviewProgress } from '@opinion-spectrum/contract';
import { publishingProblems } from '@opinion-spectrum/contract/rules';
import { eq, sql } from 'drizzle-orm';

import { endOf } from '../../lib/lifetimes';
import { notFound, Refusal } from '../../lib/refusal';
import type { Db } from '../database/driver';
import { queueMail } from '../mail/outbox';
import { users } from '../schema/accounts';
import { reviews } from '../schema/editor';
import { topics } from '../schema/topics';
import type { Storage } from '../storage';
import { readTopics, toReaderTopic } from '../topics/topic-rows';
import { blindText, blindTopic, recordSourceViews, waitsFor } from './blindness';
import {
  lockEditorTopic,
  lockTopicRow,
  openTo,
  readEditorTopic,
  type TopicAccess,
} from './editor-topics';
import { isAuthor } from './review-status';
import { requirePublishable } from './topic-edits';

type Editors = ReadonlySet<string>;

/** From left to right. An order made from older bullets or ends has keys that no longer fit. */
function keyedArguments(topic: EditorTopic, salt: string): Comparison['arguments'] {
  return toReaderTopic(topic).opinions.map((opinion) => {
    const judged = [salt, opinion.url, opinion.bullets, topic.leftLabel, topic.rightLabel];
    return { ...opinion, key: hash('sha256', JSON.stringify(judged)) };
  });
}

async function findReview(
  db: Db,
  topicId: string,
): Promise<typeof reviews.$inferSelect | undefined> {
  return (await db.select().from(reviews).where(eq(reviews.topicId, topicId)))[0];
}

async function blindEditors(db: Db, topicId: string, editors: Editors): Promise<string[]> {
  const knowing = await db
    .select({ email: users.email })
    .from(users)
    .where(
      sql`${users.id} in (select author_id from topics where id = ${topicId}
        union select editor_id from source_views where topic_id = ${topicId})`,
    );
  return [...editors].filter((address) => !knowing.some(({ email }) => email === address));
}

/** Asking again while the request or its result stands changes nothing, and mails nobody. */
export function requestReview(
  storage: Storage,
  access: TopicAccess,
  editors: Editors,
): Promise<EditorTopic> {
  return storage.write(async (tx, signal) => {
    const now = storage.clock();
    const topic = await lockEditorTopic(tx, access);
    if (!(await isAuthor(tx, access))) {
      throw new Refusal(403, 'not_author', 'Only its author can ask for a second placement.');
    }
    if (topic.wasLive) {
      const message = 'This topic has been live, so nobody can place it blind.';
      throw new Refusal(409, 'already_live', message);
    }
    requirePublishable(topic);
    if (topic.review && topic.review !== 'lapsed') return topic;

    await tx.delete(reviews).where(eq(reviews.topicId, topic.id));
    await tx.insert(reviews).values({ topicId: topic.id });
    await tx
      .update(topics)
      .set({ review: 'waiting', updatedAt: now })
      .where(eq(topics.id, topic.id));
    const content = JSON.stringify({ topicId: topic.id, title: blindText(topic.title, topic) });
    const mail = { content, dueAt: now, expiresAt: endOf('reviewMail', now) };
    for (const recipient of await blindEditors(tx, topic.id, editors)) {
      await queueMail(tx, signal, { ...mail, kind: 'review', recipient });
    }
    return readEditorTopic(tx, access);
  });
}

/** Longest unchanged first. One that its author has since left incomplete is held back. */
export async function listReviews(db: Db, editorId: string): Promise<Review[]> {
  const waiting = await readTopics(db, waitsFor(editorId));
  const salts = await db
    .select({ topicId: reviews.topicId, salt: reviews.salt })
    .from(reviews)
    .innerJoin(topics, eq(topics.id, reviews.topicId))
    .where(waitsFor(editorId))
    .orderBy(topics.updatedAt);

  return salts.flatMap(({ topicId, salt }) => {
    const topic = waiting.find(({ id }) => id === topicId);
    if (!topic || publishingProblems(topic)) return [];
    const { title, leftLabel, rightLabel } = blindTopic(topic);
    // Sorting by the salted keys shuffles them, and the same way each time.
    const shuffled = keyedArguments(topic, salt)
      .map(({ key, bullets }) => ({ key, bullets: bullets.map((text) => blindText(text, topic)) }))
      .sort((one, other) => one.key.localeCompare(other.key));
    return { topicId, title, leftLabel, rightLabel, arguments: shuffled };
  });
}

function whyNotWaiting({ review, wasLive }: EditorTopic): string {
  if (wasLive) return 'This topic has already been published.';
  if (review === 'waiting') return "You have seen this topic's sources, so cannot place it blind.";
  return review ? 'This topic has already been placed.' : 'Nobody has asked to have this placed.';
}

/** The first placement stands. Its editor may repeat it, as after a lost answer. */
export function placeBlind(
  storage: Storage,
  access: TopicAccess,
  order: string[],
): Promise<Comparison> {
  const { editorId, topicId } = access;
  const isTopic = eq(topics.id, topicId);
  return storage.write(async (tx) => {
    await lockTopicRow(tx, access);
    const [topic] = await readTopics(tx, openTo(access));
    if (!topic) throw notFound('topic');
    if (await isAuthor(tx, access)) {
      throw new Refusal(403, 'own_topic', 'The second placement must come from another editor.');
    }
    const review = await findReview(tx, topicId);
    const earlier = review?.reviewerId === editorId && review.comparison;
    if (earlier && isDeepStrictEqual(earlier.reviewerOrder, order)) return earlier;
    if (!review || !(await tx.$count(topics, sql`${isTopic} and ${waitsFor(editorId)}`))) {
      throw new Refusal(409, 'not_waiting', whyNotWaiting(topic));
    }

    const keyed = keyedArguments(topic, review.salt);
    const authorOrder = keyed.map(({ key }) => key);
    if (publishingProblems(topic) || !order.every((key) => authorOrder.includes(key))) {
      const message = 'These are no longer the arguments of this topic. Read and place them again.';
      throw new Refusal(409, 'stale_arguments', message);
    }
    const agrees = isDeepStrictEqual(authorOrder, order);
    const comparison = { agrees, authorOrder, reviewerOrder: order, arguments: keyed };
    await recordSourceViews(tx, editorId, isTopic);
    await tx
      .update(reviews)
      .set({ reviewerId: editorId, comparison })
      .where(eq(reviews.topicId, topicId));
    await tx
      .update(topics)
      .set({ review: agrees ? 'agreed' : 'differed', updatedAt: storage.clock() })
      .where(isTopic);
    return comparison;
  });
}

/** Opens the topic to a colleague who would rather edit it. It still waits for the others. */
export async function declineReview(db: Db, access: TopicAccess): Promise<void> {
  const opened = await recordSourceViews(db, access.editorId, openTo(access));
  if (opened.length === 0) throw notFound('topic');
}

export async function readReviewProgress(
  db: Db,
  access: TopicAccess,
  editors: Editors,
): Promise<ReviewProgress> {
  const { id, wasLive } = await readEditorTopic(db, access);
  const review = await findReview(db, id);
  const otherRole = review?.reviewerId === access.editorId ? 'reviewer' : 'colleague';
  return {
    role: (await isAuthor(db, access)) ? 'author' : otherRole,
    blindEditors: wasLive ? 0 : (await blindEditors(db, id, editors)).length,
    comparison: review?.comparison ?? null,
  };
}
