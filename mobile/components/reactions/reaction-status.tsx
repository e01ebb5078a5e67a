import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/scales';
import type { Reaction, UncountedStage } from '@/hooks/reactions/use-reaction';

import { counted, describeTally } from './tally-words';

const STAGE_WORDS: Record<UncountedStage, string> = {
  unchosen: 'Pick one to see how others reacted.',
  sending: 'Sending…',
  waiting: 'Not sent yet. It will go by itself.',
  withdrawn: 'This debate was withdrawn. Your reaction waits seven days in case it returns.',
  loading: 'Saved. Counting the others…',
  unavailable: "Saved. The breakdown can't be loaded now.",
};

function wordsFor({ stage, choice, tally }: Reaction): { shown: string; spoken: string } {
  if (stage !== 'counted') return { shown: STAGE_WORDS[stage], spoken: STAGE_WORDS[stage] };
  const whose = tally.total === 1 ? 'yours' : 'including yours';
  const shown = `${counted(tally.total, 'reaction')}, ${whose}`;
  return { shown, spoken: describeTally(tally, choice) };
}

type ReactionStatusProps = { reaction: Reaction; isLive: boolean };

/** One line on where the reaction stands. A screen reader gets the whole breakdown from it. */
export function ReactionStatus({ reaction, isLive }: ReactionStatusProps): ReactNode {
  const { shown, spoken } = wordsFor(reaction);
  const isWaiting = reaction.stage === 'waiting' || reaction.stage === 'withdrawn';
  const isNews = isLive && (isWaiting || reaction.stage === 'counted');

  // iOS has no live regions.
  useEffect(() => {
    if (isNews && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(spoken, { queue: true });
    }
  }, [isNews, spoken]);

  return (
    <View role="status" aria-live={isLive ? 'polite' : 'off'} style={styles.line}>
      {isWaiting && <Icon source="clock" size="sm" color="warning" />}
      <View
        accessible
        {...(reaction.stage === 'counted' && { role: 'img', 'aria-label': spoken })}
        style={styles.words}
      >
        <Text variant={isWaiting ? 'hintStrong' : 'hint'} color={isWaiting ? 'warning' : 'muted'}>
          {shown}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  words: { flex: 1 },
});
