import {
  type Choice,
  type Position,
  positionLabel,
  type Recap,
  type Topic,
} from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardHeading } from '@/components/reactions/card-heading';
import { ShareBar } from '@/components/reactions/share-bar';
import { CellText, SpectrumGrid } from '@/components/reactions/spectrum-grid';
import { describeTally, shareOf, TOO_FEW } from '@/components/reactions/tally-words';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { BORDER, RADIUS, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';

function Share({ percent, isOwn }: { percent: number | null; isOwn: boolean }): ReactNode {
  const styles = useStyles();
  const withheld = isOwn ? 'You' : '–';
  return (
    <View style={[styles.cell, isOwn && styles.ownCell]}>
      <View style={styles.figure}>
        {isOwn && <Icon source="check" size="sm" color="onAccent" />}
        <CellText color={isOwn ? 'onAccent' : 'ink'}>
          {percent === null ? withheld : `${percent}%`}
        </CellText>
      </View>
      {percent !== null && (
        <ShareBar percent={percent} color={isOwn ? 'onAccent' : 'outline'} height={SPACE.xs} />
      )}
    </View>
  );
}

/** The four breakdowns side by side, each under its place on the spectrum. */
export function Breakdowns({ topic, recap }: { topic: Topic; recap: Recap }): ReactNode {
  const entryAt = (position: Position): Recap['opinions'][number] | undefined =>
    recap.opinions.find((entry) => entry.position === position);
  const description = recap.opinions
    .map(
      ({ position, tally, choice }) =>
        `${positionLabel(position, topic)}. ${describeTally(tally, choice)}`,
    )
    .join(' ');
  const withheld = recap.opinions
    .filter(({ tally }) => !tally.counts)
    .map(({ position }) => positionLabel(position, topic));

  function renderCell(position: Position, choice: Choice): ReactNode {
    const entry = entryAt(position);
    if (!entry) return null;
    return <Share percent={shareOf(entry.tally, choice)} isOwn={entry.choice === choice} />;
  }

  return (
    <Card>
      <CardHeading icon="range" title="How readers reacted" hint="Your choices are ticked." />
      <SpectrumGrid
        ends={topic}
        description={description}
        renderCell={renderCell}
        totalOf={(position) => entryAt(position)?.tally.total ?? 0}
      />
      {withheld.length > 0 && (
        <Text variant="hint" color="muted">{`${TOO_FEW}: ${withheld.join(', ')}.`}</Text>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACE.xxs,
    padding: SPACE.xs + BORDER.thick,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.raised,
  },
  ownCell: { backgroundColor: colors.accent },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
