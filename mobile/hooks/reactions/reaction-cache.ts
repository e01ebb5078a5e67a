import type { Choice, ReactionResult } from '@opinion-spectrum/contract';
import type { QueryKey } from '@tanstack/react-query';

import { accountKey, queryClient } from '@/lib/api/query-client';
import type { Tap } from '@/lib/reactions/tap-queue';

/** A reader's choices by opinion id. */
export type OwnChoices = Partial<Record<string, Choice>>;

type UserId = string | undefined;

export const reactionKeys = {
  choices: (userId: UserId): QueryKey => accountKey(userId, 'choices'),
  tally: (userId: UserId, opinionId: string): QueryKey => accountKey(userId, 'tally', opinionId),
  recap: (userId: UserId, topicId: string): QueryKey => accountKey(userId, 'recap', topicId),
  range: (userId: UserId): QueryKey => accountKey(userId, 'range'),
};

/** Asks again from the start, since a read that is under way may predate the change. */
export function readAgain(queryKey: QueryKey): void {
  void queryClient.cancelQueries({ queryKey });
  void queryClient.invalidateQueries({ queryKey });
}

/** Records the choice that stands on the server, or that there is none. */
export function recordChoice(userId: string, opinionId: string, choice: Choice | undefined): void {
  const queryKey = reactionKeys.choices(userId);
  const before = queryClient.getQueryState(queryKey);
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<OwnChoices>(queryKey, (known) => ({ ...known, [opinionId]: choice }));
  const wasUpToDate = before?.data && before.fetchStatus === 'idle' && !before.isInvalidated;
  if (!wasUpToDate) readAgain(queryKey);
}

function outdateSummaries({ owner, topicId }: Tap): void {
  readAgain(reactionKeys.recap(owner, topicId));
  readAgain(reactionKeys.range(owner));
}

export function recordResult(tap: Tap, { choice, tally }: ReactionResult): void {
  const queryKey = reactionKeys.tally(tap.owner, tap.opinionId);
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, tally);
  recordChoice(tap.owner, tap.opinionId, choice);
  outdateSummaries(tap);
}

/** Another browser tab got the answer, so this one keeps the choice in view while it asks. */
export function recordSentElsewhere(tap: Tap): void {
  recordChoice(tap.owner, tap.opinionId, tap.choice);
  readAgain(reactionKeys.choices(tap.owner));
  void queryClient.resetQueries({ queryKey: reactionKeys.tally(tap.owner, tap.opinionId) });
  outdateSummaries(tap);
}
