import {
  CATEGORIES,
  type Category,
  type Overview,
  type Topic,
  type TopicPage,
} from '@opinion-spectrum/contract';

export type Dated = Pick<Topic, 'id' | 'publishAt'>;

/** The server's order: by date, and by id among topics that share one. */
export function isNewer(topic: Dated, other: Dated): boolean {
  if (topic.publishAt === other.publishAt) return topic.id > other.id;
  return topic.publishAt > other.publishAt;
}

export function passesFilter(topic: Pick<Topic, 'category'>, filter: readonly Category[]): boolean {
  return filter.length === 0 || filter.includes(topic.category);
}

export function filterTopics(topics: Topic[], filter: readonly Category[]): Topic[] {
  return topics.filter((topic) => passesFilter(topic, filter));
}

/** Whether a list that starts at the newest topic stops short of this one. */
export function isPastLoaded(list: TopicPage, topic: Dated): boolean {
  const last = list.topics.at(-1);
  return list.nextCursor !== null && (!last || isNewer(last, topic));
}

/** Both lists as one, newest first. Where both have a topic, the first one's copy wins. */
export function mergeTopics(preferred: Topic[], others: Topic[]): Topic[] {
  const byId = new Map([...others, ...preferred].map((topic) => [topic.id, topic]));
  return [...byId.values()].sort((a, b) => (isNewer(a, b) ? -1 : 1));
}

export function withPage(list: TopicPage, next: TopicPage): TopicPage {
  return { topics: mergeTopics(next.topics, list.topics), nextCursor: next.nextCursor };
}

export function countInFilter(counts: Overview['counts'], filter: readonly Category[]): number {
  const shown = CATEGORIES.filter((category) => passesFilter({ category }, filter));
  return shown.reduce((total, category) => total + counts[category], 0);
}
