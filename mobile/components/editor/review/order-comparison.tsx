import {
  type Comparison,
  type Ends,
  type Position,
  type ReviewProgress,
} from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { positionColor } from '@/components/positions/gradient-track';
import { PositionTag } from '@/components/positions/position-tag';
import { BulletList } from '@/components/spectrum/bullet-list';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';
import { positionAt } from '@/lib/spectrum/stops';

type OrderComparisonProps = { comparison: Comparison; ends: Ends; viewer: ReviewProgress['role'] };

/** Each argument with the two editors' positions side by side. Disputed ones show their bullets. */
export function OrderComparison({ comparison, ends, viewer }: OrderComparisonProps): ReactNode {
  const styles = useStyles();

  function side(editor: string, position: Position): ReactNode {
    return (
      <View style={styles.side}>
        <Text variant="hintStrong" color="muted">
          {editor}
        </Text>
        <PositionTag position={position} ends={ends} />
      </View>
    );
  }

  return comparison.arguments.map(({ key, position, headline, publication, byline, bullets }) => {
    const second = positionAt(comparison.reviewerOrder.indexOf(key));
    const isDisputed = second !== position;
    return (
      <Card key={key} role="group" aria-label={headline} style={isDisputed && styles.disputed}>
        <View>
          {isDisputed && (
            <Text variant="overline" color="warning">
              Placed differently
            </Text>
          )}
          <Text variant="bodyStrong">{headline}</Text>
          <Text variant="hint" color="muted">
            {[publication, byline].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <View style={styles.sides}>
          {side(viewer === 'author' ? 'You' : 'The author', position)}
          {side(viewer === 'reviewer' ? 'You' : 'Second editor', second)}
        </View>
        {isDisputed && <BulletList bullets={bullets} color={positionColor(position)} />}
      </Card>
    );
  });
}

const useStyles = themedStyles((colors) => ({
  disputed: { borderColor: colors.warning },
  sides: { flexDirection: 'row', gap: SPACE.sm },
  side: { flex: 1, alignItems: 'flex-start', gap: SPACE.xs },
}));
