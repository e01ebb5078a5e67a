import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { OfflineBanner } from '@/components/ui/offline-banner';
import { Banner } from '@/components/ui/banner';
import { FailedCard, LoadingCard, StateCard } from '@/components/ui/state-card';
import { useIsOnline } from '@/hooks/ui/use-is-online';
import { checkConnection } from '@/lib/api/connectivity';
import { topicNameOf } from '@/lib/reactions/tap-messages';
import type { Tap } from '@/lib/reactions/tap-queue';
import { useHeldTapIds } from '@/stores/reactions/reaction-queue';

import { countLabel, WAITING } from './tally-words';

type AnswerGateProps<Answer> = {
  query: UseQueryResult<Answer>;
  /** What is being loaded, to start a sentence with: "Your range". */
  name: string;
  /** Reactions that the answer cannot include yet. */
  queued: Tap[];
  children: (answer: Answer) => ReactNode;
};

function describeQueue(queued: Tap[], heldIds: string[]): string {
  const withdrawn = new Set(queued.filter(({ id }) => heldIds.includes(id)).map(topicNameOf));
  const cause =
    withdrawn.size > 0 ? ` The editors have withdrawn ${[...withdrawn].join(', ')}.` : '';
  return `${WAITING}: ${countLabel(queued.length, 'reaction')}.${cause}`;
}

/** Hands the server's figures to its children, and says so whenever they may be out of date. */
export function AnswerGate<Answer>(props: AnswerGateProps<Answer>): ReactNode {
  const { query, name, queued, children } = props;
  const isOnline = useIsOnline();
  const waiting = describeQueue(queued, useHeldTapIds());

  if (query.data !== undefined) {
    return (
      <>
        <OfflineBanner offlineMessage="You're offline. Showing saved figures." style={null} />
        {queued.length > 0 && <Banner icon="clock" message={`${waiting} Not counted here yet.`} />}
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
        message={queued.length > 0 ? `${waiting} ${promise}` : promise}
        action={{ label: 'Try again', onPress: checkConnection }}
      />
    );
  }
  if (query.isError) {
    return <FailedCard title={`${name} didn't load`} error={query.error} onRetry={query.refetch} />;
  }
  return <LoadingCard label={queued.length > 0 ? waiting : `Loading ${name.toLowerCase()}`} />;
}
