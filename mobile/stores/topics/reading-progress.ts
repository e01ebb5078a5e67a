import { type Position, POSITIONS } from '@opinion-spectrum/contract';
import { useShallow } from 'zustand/react/shallow';

import { createDeviceStore } from '@/stores/device-store';
import { currentSession, useUser } from '@/stores/accounts/session';

/** Without a `userId`, it is a guest's. */
type Reading = { topicId: string; opinionIds: string[]; userId?: string };
type TopicOutline = { id: string; opinions: { id: string; position: Position }[] };

/** More than a year of daily topics. The ones opened longest ago are forgotten first. */
export const MOST_TOPICS_REMEMBERED = 500;

const useReadingStore = createDeviceStore<{ readings: Reading[] }>('reading-progress', {
  readings: [],
});

function withReading(readings: Reading[], added: Reading): Reading[] {
  const known = readings.find(
    ({ topicId, userId }) => topicId === added.topicId && userId === added.userId,
  );
  const opinionIds = [...new Set([...(known?.opinionIds ?? []), ...added.opinionIds])];
  if (known?.opinionIds.length === opinionIds.length) return readings;
  const others = readings.filter((other) => other !== known);
  return [...others, { ...added, opinionIds }].slice(-MOST_TOPICS_REMEMBERED);
}

function remember(topicId: string, opinionIds: string[]): void {
  const reading = { topicId, opinionIds, userId: currentSession()?.user.id };
  useReadingStore.setState(({ readings }) => ({ readings: withReading(readings, reading) }));
}

/** What a guest read goes with them into the account that they sign in to. */
export function adoptGuestReadings(userId: string): void {
  useReadingStore.setState(({ readings }) => ({
    readings: readings
      .filter((reading) => !reading.userId)
      .reduce(
        (all, reading) => withReading(all, { ...reading, userId }),
        readings.filter((reading) => reading.userId),
      ),
  }));
}

export function forgetReadingsOf(userId: string): void {
  useReadingStore.setState(({ readings }) => ({
    readings: readings.filter((reading) => reading.userId !== userId),
  }));
}

export function markTopicSeen(topicId: string): void {
  remember(topicId, []);
}

/** Kept by id, so that the mark follows an opinion which an editor moves. */
export function markOpinionRead(topicId: string, opinionId: string): void {
  remember(topicId, [opinionId]);
}

export type TopicProgress = { seen: boolean; read: Position[]; firstUnread: Position | undefined };

function readingsOf(readings: Reading[], topicId: string, userId: string | undefined): Reading[] {
  return readings.filter(
    (reading) => reading.topicId === topicId && (!reading.userId || reading.userId === userId),
  );
}

function progressFrom(own: Reading[], topic: TopicOutline): TopicProgress {
  const read = topic.opinions
    .filter(({ id }) => own.some(({ opinionIds }) => opinionIds.includes(id)))
    .map(({ position }) => position);
  const firstUnread = POSITIONS.find((position) => !read.includes(position));
  return { seen: own.length > 0, read, firstUnread };
}

export function useTopicProgress(topic: TopicOutline): TopicProgress {
  const userId = useUser()?.id;
  const own = useReadingStore(useShallow(({ readings }) => readingsOf(readings, topic.id, userId)));
  return progressFrom(own, topic);
}

/** For choosing among many topics. */
export function useProgressOf(): (topic: TopicOutline) => TopicProgress {
  const userId = useUser()?.id;
  const { readings } = useReadingStore();
  return (topic) => progressFrom(readingsOf(readings, topic.id, userId), topic);
}
