import type { Review } from '@opinion-spectrum/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { BlindBoard } from '@/components/editor/placement/blind-board';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Screen } from '@/components/ui/screen';
import { FailedCard, LoadingCard, StateCard } from '@/components/ui/state-card';
import { Text } from '@/components/ui/text';
import { useDeclineReview, usePlacement, useWaitingReviews } from '@/hooks/editor/reviews';
import { errorMessage, hasStatus } from '@/lib/api/api-error';
import { isOutcomeUnknown } from '@/lib/api/write-outcome';
import { askToConfirm } from '@/stores/ui/confirmation';

import { OrderComparison } from './order-comparison';

const TITLE = 'Second placement';
const UNKNOWN = "The server hasn't said whether it has your order. It is safe to send it again.";

export function ReviewScreen(): ReactNode {
  const topicId = useLocalSearchParams<{ id: string }>().id.toLowerCase();
  return <ReviewSteps key={topicId} topicId={topicId} />;
}

function ReviewSteps({ topicId }: { topicId: string }): ReactNode {
  const waiting = useWaitingReviews();
  const placement = usePlacement(topicId);
  // Held here, so that a refetch cannot change the board under the editor's finger.
  const [review, setReview] = useState<Review>();
  const findIn = (reviews: Review[] = []): Review | undefined =>
    reviews.find((each) => each.topicId === topicId);
  const found = waiting.isFetchedAfterMount && findIn(waiting.data);
  if (!review && found) setReview(found);

  async function onError(error: Error): Promise<void> {
    if (hasStatus(error, 404, 409)) setReview(findIn((await waiting.refetch()).data));
  }
  const failure = placement.error
    ? isOutcomeUnknown(placement.error)
      ? UNKNOWN
      : errorMessage(placement.error)
    : undefined;

  if (!review) {
    return (
      <Screen title={TITLE} backTo="/editor">
        {waiting.isError ? (
          <FailedCard
            title="The arguments didn't load"
            error={waiting.error}
            onRetry={() => void waiting.refetch()}
          />
        ) : waiting.isFetchedAfterMount ? (
          <>
            <StateCard
              icon="hide"
              title="Nothing to place"
              message={
                failure ??
                'It has been placed, published or deleted, or its author is rewriting it.'
              }
            />
            <EditInstead topicId={topicId} />
          </>
        ) : (
          <LoadingCard label="Loading the arguments" />
        )}
      </Screen>
    );
  }

  const heading = (
    <Text variant="cardTitle" heading={2}>
      {review.title}
    </Text>
  );
  if (placement.data) {
    return (
      <Screen
        title={TITLE}
        backTo="/editor"
        actions={
          <Button label="Done" kind="quiet" compact onPress={() => router.dismissTo('/editor')} />
        }
      >
        {heading}
        {placement.data.agrees ? (
          <Banner icon="checkCircle" message="You and the author agree." />
        ) : (
          <Banner tone="warning" message="You and the author differ. It is now theirs to settle." />
        )}
        <OrderComparison comparison={placement.data} ends={review} viewer="reviewer" />
      </Screen>
    );
  }

  return (
    <BlindBoard
      key={review.arguments.map(({ key }) => key).join()}
      title={TITLE}
      cards={review.arguments}
      ends={review}
      heading={heading}
      isPlacing={placement.isPending}
      failure={failure}
      onPlace={(order) =>
        placement.mutate(
          order.map(({ key }) => key),
          { onError: (error) => void onError(error) },
        )
      }
    >
      <EditInstead topicId={topicId} />
    </BlindBoard>
  );
}

function EditInstead({ topicId }: { topicId: string }): ReactNode {
  const decline = useDeclineReview(topicId);

  async function openForm(): Promise<void> {
    const isConfirmed = await askToConfirm({
      title: 'Edit this topic instead?',
      message: 'You will see its sources and positions, and can then no longer place it blind.',
      confirmLabel: 'Show the topic',
    });
    if (isConfirmed)
      decline.mutate(undefined, { onSuccess: () => router.replace(`/editor/${topicId}`) });
  }

  return (
    <>
      <Button
        label="Edit instead"
        kind="quiet"
        busy={decline.isPending}
        onPress={() => void openForm()}
      />
      {decline.error && <ErrorText message={errorMessage(decline.error)} />}
    </>
  );
}
