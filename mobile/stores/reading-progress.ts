import { type Position, POSITIONS } from '@opinion-spectrum/contract';

import { createDeviceStore } from './device-store';

type Reading = { topicId: string; opinionIds: string[] };
type TopicOutline = { id: string; opinions: { id: string; position: Position }[] };

/** More than a year of daily topics. The ones opened longest ago are forgotten first. */
export const MOST_TOPICS_REMEMBERED = 500;

const useReadingStore = createDeviceStore<{ readings: Reading[] }>('reading-progress', {
  readings: [],
});

function remember(topicId: string, opinionIds: string[]): void {
  useReadingStore.setState((state) => {
    const known = state.readings.find((reading) => reading.topicId === topicId);
    if (known && opinionIds.every((id) => known.opinionIds.includes(id))) return state;
    const reading = { topicId, opinionIds: [...(known?.opinionIds ?? []), ...opinionIds] };
    const others = state.readings.filter((other) => other !== known);
    return { readings: [...others, reading].slice(-MOST_TOPICS_REMEMBERED) };
  });
}

export function markTopicSeen(topicId: string): void {
  remember(topicId, []);
}

/** Kept by id, so that the mark follows an opinion which an editor moves. */
export function markOpinionRead(topicId: string, opinionId: string): void {
  remember(topicId, [opinionId]);
}

export type TopicProgress = { seen: boolean; read: Position[]; firstUnread: Position | undefined };

export function useTopicProgress(topic: TopicOutline): TopicProgress {
  const reading = useReadingStore(({ readings }) =>
    readings.find(({ topicId }) => topicId === topic.id),
  );
  const read = topic.opinions
    .filter(({ id }) => reading?.opinionIds.includes(id))
    .map(({ position }) => position);
  const firstUnread = POSITIONS.find((position) => !read.includes(position));
  return { seen: reading !== undefined, read, firstUnread };
}
