import type { ReactNode } from 'react';

import { FailedCard, LoadingCard, StateCard } from '@/components/ui/state-card';
import { refreshTopics } from '@/hooks/topics/topics';
import { useIsOnline } from '@/hooks/ui/use-is-online';

type LastCardProps = { isComplete: boolean; error: Error | null; onRestart: () => void };

/** The card after the oldest loaded topic. */
export function LastCard({ isComplete, error, onRestart }: LastCardProps): ReactNode {
  const isOnline = useIsOnline();
  const action = { label: 'Back to the newest', onPress: onRestart };
  if (isComplete) {
    const message = "You've reached the oldest topic. A new debate arrives every day.";
    return (
      <StateCard icon="checkCircle" title="That's all for now" message={message} action={action} />
    );
  }
  if (!isOnline) {
    const message = 'Older topics will load when you are back online.';
    return (
      <StateCard
        icon="offline"
        title="That's all that is saved"
        message={message}
        action={action}
      />
    );
  }
  if (error)
    return <FailedCard title="Older topics didn't load" error={error} onRetry={refreshTopics} />;
  return <LoadingCard label="Loading older topics" />;
}
