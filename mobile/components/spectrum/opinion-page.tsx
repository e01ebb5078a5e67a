import { type Opinion, positionLabel, type Topic } from '@opinion-spectrum/contract';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { ReactionPanel } from '@/components/reactions/reaction-panel';
import { BORDER, GUTTER, RADIUS, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';
import { useSpectrumPreferences } from '@/stores/spectrum/spectrum-preferences';

import { OpinionCard } from './opinion-card';

type OpinionPageProps = { topic: Topic; opinion: Opinion; active: boolean; hasReacted: boolean };

/** One card of the deck. Its frame stays whole while the argument scrolls inside it. */
export function OpinionPage({ topic, opinion, active, hasReacted }: OpinionPageProps): ReactNode {
  const styles = useStyles();
  const argumentFirst = useSpectrumPreferences((preferences) => preferences.argumentFirst);
  const [isRevealed, setRevealed] = useState(false);
  const hidesSource = argumentFirst && !hasReacted && !isRevealed;

  return (
    <View style={styles.frame}>
      <ScrollView role="group" aria-label={positionLabel(opinion.position, topic)} tabIndex={0}>
        <OpinionCard
          opinion={opinion}
          ends={topic}
          onReveal={hidesSource ? () => setRevealed(true) : undefined}
          style={styles.unframed}
        >
          <ReactionPanel topic={topic} opinion={opinion} active={active} />
        </OpinionCard>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    flex: 1,
    marginHorizontal: GUTTER,
    marginBottom: SPACE.md,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: BORDER.thin,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  unframed: { borderWidth: 0 },
}));
