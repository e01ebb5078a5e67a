import type { Opinion, Recap, Topic } from '@opinion-spectrum/contract';
import type { UseQueryResult } from '@tanstack/react-query';

import { useCurrentQuery } from '@/hooks/ui/use-current-query';
import type { Tap } from '@/lib/reactions/tap-queue';
import { useQueuedTaps } from '@/stores/reactions/reaction-queue';
import { useUser } from '@/stores/accounts/session';

import type { OwnChoices } from './reaction-cache';
import { recapQuery, useCurrentChoices, withQueued } from './reaction-queries';

type RecapState = {
  /** The reader's choices, queued ones included. */
  choices: OwnChoices;
  /** The opinions still to react to. Trust it only once `saved` has data. */
  missing: Opinion[];
  /** This topic's taps that the recap does not count yet. */
  queued: Tap[];
  saved: UseQueryResult<OwnChoices>;
  /** Asked for once the server holds all four reactions. */
  recap: UseQueryResult<Recap>;
};

export function useRecap(topic: Topic): RecapState {
  const userId = useUser()?.id;
  const saved = useCurrentChoices();
  const queued = useQueuedTaps().filter((tap) => tap.topicId === topic.id);
  const choices = withQueued(topic.opinions, saved.data, queued);
  const enabled = topic.opinions.every(({ id }) => saved.data?.[id]);
  const recap = useCurrentQuery({ ...recapQuery(userId, topic.id), enabled });
  const missing = topic.opinions.filter(({ id }) => !choices[id]);
  return { choices, missing, queued, saved, recap };
}
