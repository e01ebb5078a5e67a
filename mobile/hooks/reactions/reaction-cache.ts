import type { Choice, OwnTally, ReactionResult } from '@opinion-spectrum/contract';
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

/** Cancels first, since a read that is under way may predate the change. */
export function refetch(queryKey: QueryKey): void {
  void queryClient.cancelQueries({ queryKey });
  void queryClient.invalidateQueries({ queryKey });
}

/** The server lists only the choices on live topics, so the list changes with those. */
export function refreshChoices(userId: UserId): void {
  const queryKey = reactionKeys.choices(userId);
  void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

/** Records the choice that the server holds, or that it holds none. */
export function cacheChoice(userId: UserId, opinionId: string, choice: Choice | undefined): void {
  const queryKey = reactionKeys.choices(userId);
  const before = queryClient.getQueryState<OwnChoices>(queryKey);
  // Without a cached list, only refetch: a lone choice would look like the complete list.
  if (!before?.data) return refetch(queryKey);
  if (before.data[opinionId] === choice) return;
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, { ...before.data, [opinionId]: choice });
  if (before.fetchStatus !== 'idle' || before.isInvalidated) refetch(queryKey);
}

function refetchSummaries({ owner, topicId }: Tap): void {
  refetch(reactionKeys.recap(owner, topicId));
  refetch(reactionKeys.range(owner));
}

export function cacheResult(tap: Tap, { choice, tally }: ReactionResult): void {
  const queryKey = reactionKeys.tally(tap.owner, tap.opinionId);
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<OwnTally>(queryKey, { ...tally, choice });
  cacheChoice(tap.owner, tap.opinionId, choice);
  refetchSummaries(tap);
}

/** Another browser tab got the answer, so this one keeps the choice in view while it asks. */
export function cacheSentElsewhere(tap: Tap): void {
  cacheChoice(tap.owner, tap.opinionId, tap.choice);
  refetch(reactionKeys.choices(tap.owner));
  void queryClient.resetQueries({ queryKey: reactionKeys.tally(tap.owner, tap.opinionId) });
  refetchSummaries(tap);
}
