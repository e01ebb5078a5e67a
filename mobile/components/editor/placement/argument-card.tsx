import { type Ends, type Position, positionLabel, POSITIONS } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BulletList } from '@/components/spectrum/bullet-list';
import { PositionTag } from '@/components/positions/position-tag';
import { positionColor } from '@/components/positions/gradient-track';
import { Card } from '@/components/ui/card';
import { LiveRegion } from '@/components/ui/live-region';
import { Text } from '@/components/ui/text';
import { BORDER, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';

import { StepButton } from './step-button';

export type Slot = {
  bullets: string[];
  headline: string;
  publication: string;
  byline?: string | null;
  url: string;
};

/** An argument has no `source` until it is revealed. */
export type Argument = { bullets: string[]; source?: Slot };

type ArgumentCardProps = {
  letter: string;
  argument: Argument;
  position: Position;
  ends: Ends;
  onStep: (step: number) => void;
};

/** Cards keep their place in the list as they are moved, so nothing jumps under the finger. */
export function ArgumentCard(props: ArgumentCardProps): ReactNode {
  const { position, onStep } = props;
  const { bullets, source } = props.argument;
  const styles = useStyles();
  const name = `Argument ${props.letter}`;

  return (
    <Card role="group" aria-label={name}>
      <View style={styles.header}>
        <LiveRegion
          message={`${name}, ${positionLabel(position, props.ends)}`}
          style={styles.naming}
        >
          <Text variant="section" heading={2}>
            {name}
          </Text>
          <PositionTag position={position} ends={props.ends} />
        </LiveRegion>
        {!source &&
          ([-1, 1] as const).map((step) => (
            <StepButton
              key={step}
              step={step}
              label={`Move ${name} ${step < 0 ? 'left' : 'right'}`}
              isAtEnd={!POSITIONS.some((other) => other === position + step)}
              onStep={onStep}
            />
          ))}
      </View>
      <BulletList bullets={bullets} color={positionColor(position)} />
      {source && (
        <View style={styles.source}>
          <Text variant="bodyStrong">{source.headline}</Text>
          <Text variant="label">
            {[source.publication, source.byline].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="hint" color="muted">
            {source.url}
          </Text>
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  naming: { flex: 1, alignItems: 'flex-start', gap: SPACE.xs },
  source: {
    gap: SPACE.xs,
    paddingTop: SPACE.md,
    borderTopWidth: BORDER.thin,
    borderTopColor: colors.cardBorder,
  },
}));
