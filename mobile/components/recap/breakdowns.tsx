import {
  type Choice,
  CHOICE_LABELS,
  FEWEST_REACTIONS_SHOWN,
  positionLabel,
  type Recap,
  spectrumPath,
  type Topic,
} from '@opinion-spectrum/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { positionColor } from '@/components/positions/gradient-track';
import { SupportBar, SupportLegend } from '@/components/reactions/support-bar';
import { countLabel, TOO_FEW } from '@/components/reactions/tally-words';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER, RADIUS, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';
import { supportOf } from '@/lib/reactions/choice-counts';

const LOOK_AGAIN = `${TOO_FEW}. An opinion's chart appears at ${FEWEST_REACTIONS_SHOWN}, so look again tomorrow.`;

/** Stands in for the bar while the server withholds the counts: one pip for each reaction needed. */
function Awaited({ name, total, own }: { name: string; total: number; own: Choice }): ReactNode {
  const styles = useStyles();
  const progress = `${total} of the ${FEWEST_REACTIONS_SHOWN} reactions needed for a chart`;
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}. You chose ${CHOICE_LABELS[own]}. ${progress}.`}
      style={styles.words}
    >
      <View style={styles.pips}>
        {Array.from({ length: FEWEST_REACTIONS_SHOWN }, (_, index) => (
          <View key={index} style={[styles.pip, index < total && styles.filled]} />
        ))}
      </View>
      <View style={styles.line}>
        <Text variant="hintStrong">{`You: ${CHOICE_LABELS[own]}`}</Text>
        <Text variant="hint" color="muted">{`${FEWEST_REACTIONS_SHOWN - total} more needed`}</Text>
      </View>
    </View>
  );
}

function Breakdown({
  topic,
  entry,
}: {
  topic: Topic;
  entry: Recap['opinions'][number];
}): ReactNode {
  const styles = useStyles();
  const { opinionId, position, choice } = entry;
  const { counts, total } = entry.tally;
  const headline = topic.opinions.find(({ id }) => id === opinionId)?.headline;
  if (!headline) return null;
  const name = positionLabel(position, topic);
  const reactions = countLabel(total, 'reaction');
  const figures = counts ? `${supportOf(counts)}% support · ${reactions}` : reactions;

  return (
    <View style={styles.breakdown}>
      <Touchable
        role="link"
        label={`${name}. ${figures}. ${headline}`}
        onPress={() => router.dismissTo(spectrumPath(topic.id, position))}
        style={styles.words}
      >
        <View style={styles.line}>
          <Text variant="overline" color={positionColor(position)}>
            {name}
          </Text>
          <Text variant="hint" color="muted">
            {figures}
          </Text>
        </View>
        <Text variant="label">{headline}</Text>
      </Touchable>
      {counts ? (
        <SupportBar name={name} counts={counts} own={choice} />
      ) : (
        <Awaited name={name} total={total} own={choice} />
      )}
    </View>
  );
}

/** One bar for each opinion, with the reader's choice marked. */
export function Breakdowns({ topic, recap }: { topic: Topic; recap: Recap }): ReactNode {
  const styles = useStyles();
  const charted = recap.opinions.filter(({ tally }) => tally.counts).length;
  return (
    <View style={styles.section}>
      <Text variant="cardTitle" heading={2}>
        How readers reacted
      </Text>
      {charted < recap.opinions.length && (
        <Text variant="hint" color="muted">
          {LOOK_AGAIN}
        </Text>
      )}
      {recap.opinions.map((entry) => (
        <Breakdown key={entry.opinionId} topic={topic} entry={entry} />
      ))}
      {charted > 0 && <SupportLegend />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  section: { gap: SPACE.md, marginVertical: SPACE.sm },
  breakdown: {
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    borderTopWidth: BORDER.thin,
    borderTopColor: colors.hairline,
  },
  words: { gap: SPACE.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  pips: { flexDirection: 'row', gap: SPACE.xs },
  pip: {
    flex: 1,
    height: SPACE.sm,
    borderRadius: RADIUS.round,
    borderWidth: BORDER.thin,
    borderColor: colors.outline,
  },
  filled: { backgroundColor: colors.outline },
}));
