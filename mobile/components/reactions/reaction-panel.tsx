import { type Choice, CHOICES, type Opinion, type Topic } from '@opinion-spectrum/contract';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { GUTTER, SPACE } from '@/constants/scales';
import { type Reaction, useReaction } from '@/hooks/reactions/use-reaction';
import { useLayout } from '@/hooks/ui/use-layout';
import { haptics } from '@/lib/platform/haptics';

import { ChoiceButton } from './choice-button';
import { ReactionStatus } from './reaction-status';
import { shareOf } from './tally-words';

const TITLE = 'Your reaction';

type ReactionPanelProps = { topic: Pick<Topic, 'id' | 'title'>; opinion: Opinion };

/** Showing only some choices would tilt the tally, so at large text one button opens all five. */
export function ReactionPanel({ topic, opinion }: ReactionPanelProps): ReactNode {
  const reaction = useReaction(topic, opinion, true);
  const { hasLargeText } = useLayout();
  const [isOpen, setOpen] = useState(false);
  // A guest's tap leads to Sign-in, which the sheet would cover.
  const isFocused = useIsFocused();

  if (!hasLargeText) {
    return (
      <View style={styles.pinned}>
        <Choices key={opinion.id} reaction={reaction} isRow />
      </View>
    );
  }
  return (
    <View style={styles.pinned}>
      <Button
        label={reaction.choice ? 'Reacted' : 'React'}
        icon={reaction.choice && 'check'}
        compact
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen && isFocused} title={TITLE} onClose={() => setOpen(false)}>
        <Choices reaction={reaction} isRow={false} />
      </Sheet>
    </View>
  );
}

function Choices({ reaction, isRow }: { reaction: Reaction; isRow: boolean }): ReactNode {
  const { choose, tally } = reaction;
  const percentOf = (choice: Choice): number | null => (tally ? shareOf(tally, choice) : null);
  const largest = Math.max(...CHOICES.map((choice) => percentOf(choice) ?? 0));

  function onChoose(choice: Choice): void {
    haptics.commit();
    choose(choice);
  }

  return (
    <View role="group" aria-label={TITLE} style={[styles.choices, !isRow && styles.statusLast]}>
      <ReactionStatus reaction={reaction} />
      <View style={isRow ? styles.row : styles.list}>
        {CHOICES.map((choice) => (
          <ChoiceButton
            key={choice}
            choice={choice}
            isChosen={choice === reaction.choice}
            percent={percentOf(choice)}
            largest={largest}
            onChoose={onChoose}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: GUTTER - SPACE.xs, paddingBottom: SPACE.sm },
  choices: { gap: SPACE.sm },
  statusLast: { flexDirection: 'column-reverse' },
  row: { flexDirection: 'row' },
  list: { gap: SPACE.xs },
});
