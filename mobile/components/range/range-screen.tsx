import type { ReaderRange } from '@opinion-spectrum/contract';
import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { AnswerGate } from '@/components/reactions/answer-gate';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { StateCard } from '@/components/ui/state-card';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/scales';
import { useRange } from '@/hooks/reactions/reaction-queries';
import { useTabRetap } from '@/hooks/ui/use-tab-retap';
import { useQueuedTaps } from '@/stores/reactions/reaction-queue';
import { useUser } from '@/stores/accounts/session';

import { AllFourSides } from './all-four-sides';
import { BothHalves } from './both-halves';
import { ByPosition } from './by-position';
import { GuestRange } from './guest-range';
import { Skipped } from './skipped';

function OwnRange({ range }: { range: ReaderRange }): ReactNode {
  if (range.debatesStarted === 0) {
    return (
      <StateCard
        icon="range"
        title="No reactions yet"
        message="React to the opinions in a debate, and your range starts to take shape here."
        action={{ label: 'Read the newest debate', onPress: () => router.navigate('/') }}
      />
    );
  }
  return (
    <>
      <AllFourSides range={range} />
      <ByPosition range={range} />
      <BothHalves latest={range.bothHalves} />
      <Skipped debates={range.skipped} />
    </>
  );
}

export function RangeScreen(): ReactNode {
  const user = useUser();
  const range = useRange(useIsFocused());
  const queued = useQueuedTaps();
  const scrollRef = useRef<ScrollView>(null);
  useTabRetap('/range', () => {
    scrollRef.current?.scrollTo({ y: 0 });
    if (user) void range.refetch();
  });

  return (
    <Screen title="Your range" scrollRef={scrollRef}>
      <View style={styles.privacy}>
        <Icon source="lock" size="sm" color="muted" />
        <Text variant="hint" color="muted">
          Only you see this. No labels, no scores.
        </Text>
      </View>
      {user ? (
        <AnswerGate query={range} name="Your range" queued={queued}>
          {(answer) => <OwnRange range={answer} />}
        </AnswerGate>
      ) : (
        <GuestRange />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacy: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginTop: -SPACE.md },
});
