import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { LiveRegion } from '@/components/ui/live-region';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/scales';
import type { Reaction, UncountedStage } from '@/hooks/reactions/use-reaction';

import { AddressProofPrompt } from './address-proof-prompt';
import { countLabel, describeTally, TOO_FEW, WAITING } from './tally-words';

const STAGE_WORDS: Record<UncountedStage, string> = {
  unchosen: 'Pick one to see how others reacted.',
  checking: 'Looking for your reaction…',
  unknown: "Your earlier reactions didn't load.",
  sending: 'Sending…',
  waiting: `${WAITING}. The app keeps trying.`,
  withdrawn: `${WAITING}. This debate was withdrawn. Your reaction waits seven days in case it returns.`,
  unproven: 'Counts once you confirm your email.',
  loading: 'Saved. Counting the others…',
  unavailable: "Saved. The breakdown can't be loaded now.",
};

function wordsFor({ stage, choice, tally }: Reaction): { shown: string; spoken: string } {
  if (stage !== 'counted') return { shown: STAGE_WORDS[stage], spoken: STAGE_WORDS[stage] };
  const whose = tally.total === 1 ? 'yours' : 'including yours';
  const total = `${countLabel(tally.total, 'reaction')}, ${whose}`;
  return {
    shown: tally.counts ? total : `${total}. ${TOO_FEW}.`,
    spoken: describeTally(tally, choice),
  };
}

/** One line on where the reaction stands. A screen reader gets the whole breakdown from it. */
export function ReactionStatus({ reaction }: { reaction: Reaction }): ReactNode {
  const { shown, spoken } = wordsFor(reaction);
  const isWaiting = ['waiting', 'withdrawn', 'unproven'].includes(reaction.stage);
  const isNews = isWaiting || reaction.stage === 'counted';

  return (
    <LiveRegion role="status" message={isNews ? spoken : ''} style={styles.line}>
      {isWaiting && <Icon source="clock" size="sm" color="warning" />}
      <View
        accessible
        {...(reaction.stage === 'counted' && { role: 'img', 'aria-label': spoken })}
        style={styles.words}
      >
        <Text
          variant={isWaiting ? 'hintStrong' : 'hint'}
          color={isWaiting ? 'warning' : 'muted'}
          centered
        >
          {shown}
        </Text>
      </View>
      {reaction.retry && <Button label="Try again" kind="quiet" compact onPress={reaction.retry} />}
      {reaction.unprovenTapId && <AddressProofPrompt tapId={reaction.unprovenTapId} />}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
  words: { flexShrink: 1 },
});
