import {
  type Choice,
  CHOICE_LABELS,
  CHOICES,
  type Ends,
  type Position,
  positionLabel,
  POSITIONS,
} from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EndLabels } from '@/components/positions/end-labels';
import { positionColor, GradientTrack } from '@/components/positions/gradient-track';
import { Icon } from '@/components/ui/icon';
import { Text, type TextProps } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';

import { CHOICE_ICONS } from './choice-icons';
import { formatCount } from './tally-words';

type SpectrumGridProps = {
  ends?: Ends;
  /** Everything the grid shows, for a screen reader. */
  description: string;
  renderCell: (position: Position, choice: Choice) => ReactNode;
  totalOf: (position: Position) => number;
};

/** Four columns fit a small phone only if their text stops growing here. */
const LARGEST_CELL_SCALE = 1.3;

export function CellText(props: TextProps): ReactNode {
  return <Text variant="chip" centered maxFontSizeMultiplier={LARGEST_CELL_SCALE} {...props} />;
}

function Columns({ render }: { render: (position: Position) => ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.columns}>
      {POSITIONS.map((position) => (
        <View key={position} style={styles.column}>
          {render(position)}
        </View>
      ))}
    </View>
  );
}

function Axis({ ends }: { ends: Ends }): ReactNode {
  const styles = useStyles();
  const nameColumn = (position: Position): ReactNode => (
    <CellText color={positionColor(position)}>{positionLabel(position)}</CellText>
  );
  return (
    <View style={styles.group}>
      {/* An editor's names for the ends are too long for a column each. */}
      {ends.leftLabel ? <EndLabels ends={ends} /> : <Columns render={nameColumn} />}
      <View>
        <GradientTrack />
        <View style={styles.stops}>
          <Columns render={() => <View style={styles.stop} />} />
        </View>
      </View>
    </View>
  );
}

/** A column for each position along the spectrum, and a row for each of the five choices. */
export function SpectrumGrid(props: SpectrumGridProps): ReactNode {
  const { ends = {}, description, renderCell, totalOf } = props;
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={description} style={styles.grid}>
      <Axis ends={ends} />
      {CHOICES.map((choice) => (
        <View key={choice} style={styles.group}>
          <View style={styles.choice}>
            <Icon source={CHOICE_ICONS[choice]} size="sm" color="accent" />
            <Text variant="hintStrong">{CHOICE_LABELS[choice]}</Text>
          </View>
          <Columns render={(position) => renderCell(position, choice)} />
        </View>
      ))}
      <View style={styles.group}>
        <Text variant="hint" color="muted">
          Reactions in all
        </Text>
        <Columns render={(position) => <CellText>{formatCount(totalOf(position))}</CellText>} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { gap: SPACE.sm },
  group: { gap: SPACE.xs },
  columns: { flexDirection: 'row', gap: SPACE.xs },
  column: { flex: 1, justifyContent: 'flex-end' },
  choice: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  stops: { position: 'absolute', inset: 0, justifyContent: 'center' },
  stop: {
    alignSelf: 'center',
    width: SPACE.sm,
    height: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.marker,
  },
}));
