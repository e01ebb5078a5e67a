import { spectrumPath, type Topic, type User } from '@opinion-spectrum/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { type NativeScrollEvent, ScrollView, StyleSheet } from 'react-native';

import { AnswerGate } from '@/components/reactions/answer-gate';
import { TopicGate } from '@/components/topics/topic-gate';
import { Screen } from '@/components/ui/screen';
import { StateCard } from '@/components/ui/state-card';
import { Text } from '@/components/ui/text';
import { GUTTER, SIZE, SPACE } from '@/constants/scales';
import { useRecap } from '@/hooks/reactions/use-recap';
import { useUser } from '@/stores/accounts/session';
import { requestSignIn } from '@/stores/accounts/sign-in-return';

import { Breakdowns } from './breakdowns';
import { CommonGround } from './common-ground';
import { DoneForToday } from './done-for-today';
import { OpinionList } from './opinion-list';
import { ReturnOffers } from './return-offers';

const SCROLL_REPORT_MS = 100;

const HOW_TO_UNLOCK =
  'React to all four opinions to see the whole debate, and what both sides agree on.';

function GuestRecap(): ReactNode {
  return (
    <StateCard
      icon="lock"
      title="Sign in for the recap"
      message={HOW_TO_UNLOCK}
      action={{ label: 'Sign in', onPress: requestSignIn }}
    />
  );
}

type ReaderRecapProps = { topic: Topic; user: User; isAtEnd: boolean };

function ReaderRecap({ topic, user, isAtEnd }: ReaderRecapProps): ReactNode {
  const { choices, missing, queued, saved, recap } = useRecap(topic);
  const [next] = missing;

  if (next) {
    const carryOn = (): void => router.dismissTo(spectrumPath(topic.id, next.position));
    return (
      <AnswerGate query={saved} name="The recap" queued={[]}>
        {() => (
          <>
            <StateCard
              icon="lock"
              title={`${missing.length} more to go`}
              message={HOW_TO_UNLOCK}
              action={{ label: 'Keep reading', onPress: carryOn }}
            />
            <OpinionList topic={topic} choices={choices} />
          </>
        )}
      </AnswerGate>
    );
  }
  return (
    <>
      <AnswerGate query={recap} name="The recap" queued={queued}>
        {(answer) => (
          <>
            <CommonGround topic={topic} recap={answer} />
            <Breakdowns topic={topic} recap={answer} />
          </>
        )}
      </AnswerGate>
      {!recap.data && !recap.isLoading && <OpinionList topic={topic} choices={choices} />}
      {!recap.isLoading && (
        <>
          <DoneForToday topic={topic} />
          <ReturnOffers topicId={topic.id} user={user} isInView={isAtEnd} />
        </>
      )}
    </>
  );
}

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentSize.height - layoutMeasurement.height - contentOffset.y < 2 * SIZE.control;
}

export function RecapScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useUser();
  const [isAtEnd, setAtEnd] = useState(false);
  return (
    <Screen title="Recap" backTo={spectrumPath(id)} scroll={false}>
      <TopicGate id={id}>
        {(topic) => (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            onScroll={({ nativeEvent }) => setAtEnd(isNearEnd(nativeEvent))}
            scrollEventThrottle={SCROLL_REPORT_MS}
            contentContainerStyle={styles.content}
          >
            <Text variant="section" color="accent" heading={2}>
              {topic.title}
            </Text>
            {user ? <ReaderRecap topic={topic} user={user} isAtEnd={isAtEnd} /> : <GuestRecap />}
          </ScrollView>
        )}
      </TopicGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, padding: GUTTER, paddingBottom: SPACE.xxl },
});
