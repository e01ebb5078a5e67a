import {
  type Choice,
  CHOICE_LABELS,
  CHOICES,
  type Position,
  positionLabel,
  POSITIONS,
  type ReaderRange,
} from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardHeading } from '@/components/reactions/card-heading';
import { CellText, SpectrumGrid } from '@/components/reactions/spectrum-grid';
import { positionColor } from '@/components/positions/gradient-track';
import { Card } from '@/components/ui/card';
import { RADIUS, SPACE } from '@/constants/scales';
import { themedStyles, useTheme } from '@/hooks/ui/use-theme';

/** The narrowest that still holds its figure, as a share of the column. */
const NARROWEST_PERCENT = 30;

type CountProps = { position: Position; count: number; most: number };

function Count({ position, count, most }: CountProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = NARROWEST_PERCENT + ((100 - NARROWEST_PERCENT) * count) / most;
  const filled = {
    minWidth: `${percent}%`,
    backgroundColor: colors[positionColor(position)],
  } as const;
  return (
    <View style={styles.cell}>
      <View style={[styles.pill, count > 0 && filled]}>
        <CellText color={count > 0 ? 'canvas' : 'muted'}>{count}</CellText>
      </View>
    </View>
  );
}

/** How often the reader gave each reaction at each position: counts, and no verdict on them. */
export function ByPosition({ range }: { range: ReaderRange }): ReactNode {
  const countAt = (position: Position, choice: Choice): number =>
    range.positions.find((entry) => entry.position === position)?.counts[choice] ?? 0;
  const totalAt = (position: Position): number =>
    CHOICES.reduce((sum, choice) => sum + countAt(position, choice), 0);
  const most = Math.max(1, ...range.positions.flatMap(({ counts }) => Object.values(counts)));
  const description = POSITIONS.map((position) => {
    const counts = CHOICES.map((choice) => `${CHOICE_LABELS[choice]} ${countAt(position, choice)}`);
    return `${positionLabel(position)}: ${counts.join(', ')}.`;
  }).join(' ');

  return (
    <Card>
      <CardHeading
        icon="spectrum"
        title="How you reacted"
        hint="At each position, in left–right debates."
      />
      <SpectrumGrid
        description={description}
        renderCell={(position, choice) => (
          <Count position={position} count={countAt(position, choice)} most={most} />
        )}
        totalOf={totalAt}
      />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: { alignItems: 'center', borderRadius: RADIUS.round, backgroundColor: colors.raised },
  pill: { padding: SPACE.xs, borderRadius: RADIUS.round },
}));
