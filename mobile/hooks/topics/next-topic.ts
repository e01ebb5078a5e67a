import type { Topic } from '@opinion-spectrum/contract';
import { router } from 'expo-router';

import { useOwnChoices } from '@/hooks/reactions/reaction-queries';
import { type Dated, isNewer } from '@/lib/topics/topic-lists';
import { requestTopic } from '@/stores/topics/carousel-request';
import { useProgressOf } from '@/stores/topics/reading-progress';

import { useLoadAhead, useTopicList } from './topics';

/** The others that have an opinion neither read on this device nor reacted to on any. */
export function useUnfinished(topics: Topic[], current: Dated): Topic[] {
  const choices = useOwnChoices(topics.flatMap(({ opinions }) => opinions));
  const progressOf = useProgressOf();
  return topics.filter((topic) => {
    if (topic.id === current.id) return false;
    const { read } = progressOf(topic);
    return topic.opinions.some(({ id, position }) => !choices[id] && !read.includes(position));
  });
}

/** The next older unfinished topic in the carousel, or else the newest unfinished one. */
export function useNextTopic(topic: Dated): Topic | undefined {
  const { topics } = useTopicList();
  const unfinished = useUnfinished(topics, topic);
  const older = unfinished.find((other) => isNewer(topic, other));
  const place = topics.find(({ id }) => id === topic.id);
  // Keeps loading while every older topic so far is finished.
  useLoadAhead(place && !older ? topics.at(-1) : place);
  return older ?? unfinished[0];
}

/** Goes back to the carousel, turned to this topic if one is given. */
export function openCarousel(topic?: Dated): void {
  requestTopic(topic?.id);
  router.dismissTo('/');
}
