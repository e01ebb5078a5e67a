import { positionLabel, type ReaderRange } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { positionColor } from '@/components/positions/gradient-track';
import { SupportBar, SupportLegend } from '@/components/reactions/support-bar';
import { countLabel } from '@/components/reactions/tally-words';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/scales';
import { countOf } from '@/lib/reactions/choice-counts';

function PositionBar({ position, counts }: ReaderRange['positions'][number]): ReactNode {
  const name = positionLabel(position);
  const total = countOf(counts);
  return (
    <View style={styles.group}>
      <View aria-hidden style={styles.line}>
        <Text variant="overline" color={positionColor(position)}>
          {name}
        </Text>
        <Text variant="hint" color="muted">
          {total > 0 ? countLabel(total, 'reaction') : 'Fills in when you react here'}
        </Text>
      </View>
      <SupportBar name={name} counts={counts} />
    </View>
  );
}

/** The reader's reactions at each position, with no verdict on them. */
export function ByPosition({ range }: { range: ReaderRange }): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.group}>
        <Text variant="cardTitle" heading={2}>
          How you reacted
        </Text>
        <Text variant="hint" color="muted">
          From support to opposition, in left–right debates.
        </Text>
      </View>
      {range.positions.map((entry) => (
        <PositionBar key={entry.position} {...entry} />
      ))}
      <SupportLegend />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.md, marginVertical: SPACE.xs },
  group: { gap: SPACE.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
