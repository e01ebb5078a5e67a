import { categoryLabel, WORDING } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';

import { FailedCard, StateCard } from '@/components/ui/state-card';
import { refreshTopics, type TopicList } from '@/hooks/topics/topics';
import { useIsOnline } from '@/hooks/ui/use-is-online';
import { checkConnection } from '@/lib/api/connectivity';
import { chooseFilter, useFilter } from '@/stores/filter/filter';

import { StatePage } from './state-page';
import { TopicSkeleton } from './topic-skeleton';

const CLEAR_FILTER = { label: 'Clear filter', onPress: (): void => chooseFilter([]) };

/** Says why the carousel has nothing to show, and what to do about it. */
export function NoTopics({ list }: { list: TopicList }): ReactNode {
  const filter = useFilter();
  const isOnline = useIsOnline();
  const isFiltered = filter.length > 0;

  function reason(): ReactNode {
    if (list.isComplete && isFiltered) {
      const message = `Nothing has been published in ${filter.map(categoryLabel).join(' or ')} yet.`;
      return (
        <StateCard
          icon="filter"
          title="No topics match your filter"
          message={message}
          action={CLEAR_FILTER}
        />
      );
    }
    if (list.isComplete) {
      const message = 'The editors pick one debate a day. The first will appear here.';
      const action = { label: 'Check again', onPress: refreshTopics };
      return <StateCard icon="topics" title={WORDING.noTopics} message={message} action={action} />;
    }
    if (!isOnline) {
      return (
        <StateCard
          icon="offline"
          title={isFiltered ? 'No saved topics match your filter' : 'No topics are saved yet'}
          message="More will load as soon as you are back online."
          action={isFiltered ? CLEAR_FILTER : { label: 'Try again', onPress: checkConnection }}
        />
      );
    }
    return (
      list.error && (
        <FailedCard title="Topics didn't load" error={list.error} onRetry={refreshTopics} />
      )
    );
  }

  const card = reason();
  return card ? <StatePage>{card}</StatePage> : <TopicSkeleton />;
}
