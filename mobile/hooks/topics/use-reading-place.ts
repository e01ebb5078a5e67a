import { useEffect, useState } from 'react';

import { type Dated, isNewer } from '@/lib/topics/topic-lists';
import { requestTopic, useRequestedTopicId } from '@/stores/topics/carousel-request';

type Place = {
  /** Names the list that this place is in. */
  list: string;
  topic: Dated;
  /** On the card after that topic, which was the last one when the reader got there. */
  isPast: boolean;
  newestSeen: Dated;
};

export type ReadingPlace = {
  /** The card in view. The number of topics stands for the last card, which follows them. */
  index: number;
  /** A topic newer than any that the reader has had in front of them is waiting. */
  hasNew: boolean;
  goTo: (index: number) => void;
};

function indexOf({ topic: held, isPast }: Place, topics: Dated[]): number {
  const same = isPast ? -1 : topics.findIndex(({ id }) => id === held.id);
  const found = same >= 0 ? same : topics.findIndex((topic) => isNewer(held, topic));
  return found >= 0 ? found : topics.length;
}

/** Tracks the reader's place by topic, not by index, so that a refresh never moves it. */
export function useReadingPlace(list: string, topics: Dated[]): ReadingPlace {
  const [held, setPlace] = useState<Place>();
  const [newest] = topics;
  const place = newest && held?.list === list ? held : undefined;
  const index = place ? indexOf(place, topics) : 0;

  function goTo(wanted: number): void {
    const topic = topics[wanted] ?? topics.at(-1);
    if (!newest || !topic) return setPlace(undefined);
    const newestSeen = place && wanted > 0 ? place.newestSeen : newest;
    setPlace({ list, topic, isPast: wanted >= topics.length, newestSeen });
  }

  const requestedId = useRequestedTopicId();
  const requestedIndex = topics.findIndex(({ id }) => id === requestedId);
  const isOnRequested = !!place && requestedIndex === index;
  useEffect(() => {
    if (isOnRequested) requestTopic(undefined);
  }, [isOnRequested]);

  if (requestedIndex >= 0 && !isOnRequested) goTo(requestedIndex);
  else if (newest ? !place : held) goTo(0);
  return {
    index,
    hasNew: !!place && !!newest && index > 0 && isNewer(newest, place.newestSeen),
    goTo,
  };
}
