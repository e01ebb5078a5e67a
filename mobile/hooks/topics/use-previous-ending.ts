import type { Topic } from '@opinion-spectrum/contract';
import { useQuery } from '@tanstack/react-query';

import { choicesQuery, recapQuery } from '@/hooks/reactions/reaction-queries';
import { describeEnding } from '@/lib/reactions/ending';
import { daysSince } from '@/lib/ui/dates';
import { useUser } from '@/stores/accounts/session';
import { useFilter } from '@/stores/filter/filter';
import { useShownOnce } from '@/stores/topics/shown-once';

import { topicListQuery } from './topic-queries';

/** For the carousel's newest topic: how the day before's debate ended, if the reader finished it. */
export function usePreviousEnding(topic: Topic): { previous: Topic; ending: string } | undefined {
  const userId = useUser()?.id;
  const { endingTopicId } = useShownOnce();
  // Every card calls this, so it only reads what the screen has already asked for.
  const topics = useQuery({ ...topicListQuery(useFilter()), enabled: false }).data?.topics ?? [];
  const choices = useQuery({ ...choicesQuery(userId), enabled: false }).data;

  const daysBefore = ({ publishAt }: Topic): number =>
    daysSince(publishAt, new Date(topic.publishAt));
  const earlier =
    topics[0]?.id === topic.id ? topics.find((other) => daysBefore(other) > 0) : undefined;
  const previous =
    earlier &&
    topics.find(
      (other) =>
        daysBefore(other) === daysBefore(earlier) &&
        other.opinions.every(({ id }) => choices?.[id]),
    );
  const isDue = previous !== undefined && previous.id !== endingTopicId;
  const recap = useQuery({
    ...recapQuery(userId, previous?.id ?? ''),
    enabled: isDue,
    staleTime: 0,
  });

  // Figures saved while the debate was still running are not its ending.
  if (!isDue || !recap.isSuccess || !recap.isFetchedAfterMount) return undefined;
  return { previous, ending: describeEnding(previous, recap.data) };
}
