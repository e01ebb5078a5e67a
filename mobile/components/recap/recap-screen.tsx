import { spectrumPath, type Topic, topicPath } from '@opinion-spectrum/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AnswerGate } from '@/components/reactions/answer-gate';
import { TopicGate } from '@/components/topics/topic-gate';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { StateCard } from '@/components/ui/state-card';
import { Text } from '@/components/ui/text';
import { GUTTER, SPACE } from '@/constants/scales';
import { useRecap } from '@/hooks/reactions/use-recap';
import { useNextTopic } from '@/hooks/topics/topics';
import { useUser } from '@/stores/accounts/session';
import { requestSignIn } from '@/stores/accounts/sign-in-return';

import { Breakdowns } from './breakdowns';
import { CommonGround } from './common-ground';
import { OpinionList } from './opinion-list';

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

function NextTopic({ topic }: { topic: Topic }): ReactNode {
  const next = useNextTopic(topic);
  if (!next) return null;
  return (
    <Button
      label="Next topic"
      spokenLabel={`Next topic: ${next.title}`}
      kind="secondary"
      icon="arrowRight"
      iconAfter
      onPress={() => router.push(topicPath(next.id))}
    />
  );
}

function ReaderRecap({ topic }: { topic: Topic }): ReactNode {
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
      <OpinionList topic={topic} choices={choices} />
      <NextTopic topic={topic} />
    </>
  );
}

export function RecapScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useUser();
  return (
    <Screen title="Recap" backTo={spectrumPath(id)} scroll={false}>
      <TopicGate id={id}>
        {(topic) => (
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            <Text variant="cardTitle" color="accent" heading={2}>
              {topic.title}
            </Text>
            {user ? <ReaderRecap topic={topic} /> : <GuestRecap />}
          </ScrollView>
        )}
      </TopicGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, padding: GUTTER, paddingBottom: SPACE.xxl },
});
