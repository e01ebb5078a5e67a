import {
  type Camps,
  endLabels,
  type Ends,
  percentage,
  type Recap,
  type Topic,
} from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardHeading, COMMON_GROUND_ICON } from '@/components/reactions/card-heading';
import { ShareBar } from '@/components/reactions/share-bar';
import { countLabel } from '@/components/reactions/tally-words';
import { PositionTag } from '@/components/positions/position-tag';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { BORDER, RADIUS, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';

const SIDE_COLORS = { left: 'position1', right: 'position4' } as const;

const NONE_AGREED = 'No opinion here has won over more than half of the readers on each side.';
const TOO_FEW_SIDES =
  'Too few readers on each side have reacted to all four opinions. Come back later.';

type SideSupportProps = { side: keyof Camps; camps: Camps; ends: Ends };

function SideSupport({ side, camps, ends }: SideSupportProps): ReactNode {
  const styles = useStyles();
  const { readers, supporters } = camps[side];
  const percent = percentage(supporters, readers);
  const leaning = ends.leftLabel ? `favouring “${endLabels(ends)[side]}”` : `leaning ${side}`;
  return (
    <View accessible style={styles.side}>
      <Text variant="topicTitle" color={SIDE_COLORS[side]}>{`${percent}%`}</Text>
      <ShareBar percent={percent} color={SIDE_COLORS[side]} />
      <Text variant="hint">{`of ${countLabel(readers, 'reader')}\n${leaning}`}</Text>
    </View>
  );
}

/** The opinion that readers on both sides supported, or why there is none. */
export function CommonGround({ topic, recap }: { topic: Topic; recap: Recap }): ReactNode {
  const styles = useStyles();
  const opinion = topic.opinions.find(({ id }) => id === recap.commonGround);
  const camps = recap.opinions.find(({ opinionId }) => opinionId === recap.commonGround)?.camps;

  if (!opinion || !camps) {
    // An opinion without camps may yet be the common ground.
    const hint = recap.opinions.every((entry) => entry.camps) ? NONE_AGREED : TOO_FEW_SIDES;
    return (
      <Card>
        <CardHeading icon={COMMON_GROUND_ICON} title="No common ground yet" hint={hint} />
      </Card>
    );
  }
  return (
    <Card testID="common-ground" style={styles.found}>
      <View style={styles.top}>
        <CardHeading icon={COMMON_GROUND_ICON} title="Common ground" />
        <PositionTag position={opinion.position} ends={topic} />
      </View>
      <Text variant="cardTitle">{opinion.headline}</Text>
      <Text variant="hintStrong" color="muted">
        Supported on both sides, by
      </Text>
      <View style={styles.sides}>
        <SideSupport side="left" camps={camps} ends={topic} />
        <SideSupport side="right" camps={camps} ends={topic} />
      </View>
      <Text variant="hint" color="muted">
        Sides come from how readers reacted to the other three opinions. Nobody is labelled.
      </Text>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  found: { gap: SPACE.sm, borderWidth: BORDER.control, borderColor: colors.accent },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  side: {
    flex: 1,
    // Large text moves the second side below the first.
    minWidth: 'auto',
    maxWidth: '100%',
    gap: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.raised,
  },
}));
