import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { FailedCard, LoadingCard, StateCard } from '@/components/ui/state-card';
import { useIsOnline } from '@/hooks/ui/use-is-online';
import { checkConnection } from '@/lib/api/connectivity';

import { counted, WAITING } from './tally-words';

type AnswerGateProps<Answer> = {
  query: UseQueryResult<Answer>;
  /** What is being loaded, to start a sentence with: "Your range". */
  name: string;
  /** Reactions that the answer cannot include yet. */
  unsent: number;
  children: (answer: Answer) => ReactNode;
};

/** Hands the server's figures to its children, and says so whenever they may be out of date. */
export function AnswerGate<Answer>(props: AnswerGateProps<Answer>): ReactNode {
  const { query, name, unsent, children } = props;
  const isOnline = useIsOnline();
  const waiting = `${WAITING}: ${counted(unsent, 'reaction')}.`;

  if (query.data !== undefined) {
    const retry = { label: 'Try again', onPress: query.refetch };
    return (
      <>
        {!isOnline && <Banner icon="offline" message="You're offline. Showing saved figures." />}
        {isOnline && query.isError && (
          <Banner tone="warning" message="These figures may be out of date." action={retry} />
        )}
        {unsent > 0 && <Banner icon="clock" message={`${waiting} Not counted here yet.`} />}
        {children(query.data)}
      </>
    );
  }
  if (!isOnline) {
    const promise = 'It will open as soon as you are back online.';
    return (
      <StateCard
        icon="offline"
        title={`${name} needs a connection`}
        message={unsent > 0 ? `${waiting} ${promise}` : promise}
        action={{ label: 'Try again', onPress: checkConnection }}
      />
    );
  }
  if (query.isError) {
    return <FailedCard title={`${name} didn't load`} error={query.error} onRetry={query.refetch} />;
  }
  return <LoadingCard label={unsent > 0 ? waiting : `Loading ${name.toLowerCase()}`} />;
}
