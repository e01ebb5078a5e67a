import type { Topic } from '@opinion-spectrum/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { FailedCard, StateCard } from '@/components/ui/state-card';
import { useTopic } from '@/hooks/topics/topics';
import { checkConnection } from '@/lib/api/connectivity';

import { StatePage } from './state-page';
import { TopicSkeleton } from './topic-skeleton';

type TopicGateProps = { id: string; children: (topic: Topic) => ReactNode };

/** Hands the topic to its children, or says why it cannot. Put it in a `Screen` that doesn't scroll. */
export function TopicGate({ id, children }: TopicGateProps): ReactNode {
  const { data: topic, error, isPaused, refetch } = useTopic(id);
  if (topic) return children(topic);

  if (topic === null) {
    return (
      <StatePage>
        <StateCard
          icon="search"
          title="Topic not found"
          message="The link may be mistyped, or the editors may have withdrawn this topic."
          action={{ label: 'See the newest topics', onPress: () => router.dismissTo('/') }}
        />
      </StatePage>
    );
  }
  if (isPaused) {
    return (
      <StatePage>
        <StateCard
          icon="offline"
          title="This topic isn't saved"
          message="It will open as soon as you are back online."
          action={{ label: 'Try again', onPress: checkConnection }}
        />
      </StatePage>
    );
  }
  if (!error) return <TopicSkeleton />;
  return (
    <StatePage>
      <FailedCard title="This topic didn't load" error={error} onRetry={refetch} />
    </StatePage>
  );
}
