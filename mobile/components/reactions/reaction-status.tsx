import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { LiveRegion } from '@/components/ui/live-region';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/scales';
import type { Reaction, UncountedStage } from '@/hooks/reactions/use-reaction';

import { countLabel, describeTally } from './tally-words';

const STAGE_WORDS: Record<UncountedStage, string> = {
  unchosen: 'Pick one to see how others reacted.',
  checking: 'Looking for your reaction…',
  unknown: "Your earlier reactions didn't load.",
  sending: 'Sending…',
  waiting: 'Not confirmed yet. The app keeps trying.',
  withdrawn: 'This debate was withdrawn. Your reaction waits seven days in case it returns.',
  loading: 'Saved. Counting the others…',
  unavailable: "Saved. The breakdown can't be loaded now.",
};

function wordsFor({ stage, choice, tally }: Reaction): { shown: string; spoken: string } {
  if (stage !== 'counted') return { shown: STAGE_WORDS[stage], spoken: STAGE_WORDS[stage] };
  const whose = tally.total === 1 ? 'yours' : 'including yours';
  const shown = `${countLabel(tally.total, 'reaction')}, ${whose}`;
  return { shown, spoken: describeTally(tally, choice) };
}

type ReactionStatusProps = { reaction: Reaction; isLive: boolean };

/** One line on where the reaction stands. A screen reader gets the whole breakdown from it. */
export function ReactionStatus({ reaction, isLive }: ReactionStatusProps): ReactNode {
  const { shown, spoken } = wordsFor(reaction);
  const isWaiting = reaction.stage === 'waiting' || reaction.stage === 'withdrawn';
  const isNews = isLive && (isWaiting || reaction.stage === 'counted');

  return (
    <LiveRegion role="status" message={isNews ? spoken : ''} style={styles.line}>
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
      {reaction.retry && <Button label="Try again" kind="quiet" compact onPress={reaction.retry} />}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  words: { flex: 1 },
});
