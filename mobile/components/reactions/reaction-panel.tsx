import { type Choice, CHOICES, type Opinion, type Topic } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/scales';
import { type Reaction, useReaction } from '@/hooks/reactions/use-reaction';
import { haptics } from '@/lib/platform/haptics';

import { ChoiceRow } from './choice-row';
import { ReactionStatus } from './reaction-status';
import { shareOf, TOO_FEW, WAITING } from './tally-words';

type ReactionPanelProps = {
  topic: Pick<Topic, 'id' | 'title'>;
  opinion: Opinion;
  /** True for the opinion in front, whose breakdown is kept fresh. */
  active: boolean;
};

/** Goes in the chosen row, which is in view even when a small phone has scrolled the heading away. */
function noteOn({ stage, tally }: Reaction): string | undefined {
  if (stage === 'waiting' || stage === 'withdrawn') return WAITING;
  return tally && !tally.counts ? TOO_FEW : undefined;
}

export function ReactionPanel({ topic, opinion, active }: ReactionPanelProps): ReactNode {
  const reaction = useReaction(topic, opinion, active);
  const { choose } = reaction;

  function onChoose(choice: Choice): void {
    haptics.commit();
    choose(choice);
  }

  return (
    <View role="group" aria-label="Your reaction" style={styles.panel}>
      <View style={styles.heading}>
        <Text variant="section" heading={3}>
          {reaction.tally?.counts ? 'How readers reacted' : 'Your reaction'}
        </Text>
        <ReactionStatus reaction={reaction} isLive={active} />
      </View>
      {CHOICES.map((choice) => (
        <ChoiceRow
          key={choice}
          choice={choice}
          isChosen={choice === reaction.choice}
          percent={reaction.tally ? shareOf(reaction.tally, choice) : null}
          note={choice === reaction.choice ? noteOn(reaction) : undefined}
          onChoose={onChoose}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.xs },
  heading: { gap: SPACE.xxs, marginBottom: SPACE.xs },
});
