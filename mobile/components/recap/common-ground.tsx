import {
  type Camps,
  endLabels,
  type Ends,
  type Opinion,
  percentage,
  positionLabel,
} from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardHeading, COMMON_GROUND_ICON } from '@/components/reactions/card-heading';
import { ShareBar } from '@/components/reactions/share-bar';
import { countLabel } from '@/components/reactions/tally-words';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';

/** Any larger, and a long word breaks on a small phone. */
const LARGEST_HEADLINE_SCALE = 1.5;

const NONE_AGREED = 'No opinion here has won over more than half of the readers on each side.';
const TOO_FEW_SIDES =
  'Too few readers on each side have reacted to all four opinions. Look again tomorrow.';

type SideSupportProps = { side: keyof Camps; camps: Camps; ends: Ends };

function SideSupport({ side, camps, ends }: SideSupportProps): ReactNode {
  const styles = useStyles();
  const { readers, supporters } = camps[side];
  const percent = percentage(supporters, readers);
  const leaning = ends.leftLabel ? `favouring “${endLabels(ends)[side]}”` : `leaning ${side}`;
  return (
    <View accessible style={styles.side}>
      <Text variant="topicTitle" color="onAccent">{`${percent}%`}</Text>
      <ShareBar percent={percent} color="onAccent" height={SPACE.xs} />
      <Text
        variant="hint"
        color="onAccent"
      >{`of ${countLabel(readers, 'reader')}\n${leaning}`}</Text>
    </View>
  );
}

type CommonGroundProps = {
  topic: Ends & { opinions: Pick<Opinion, 'id' | 'position' | 'headline'>[] };
  recap: { commonGround: string | null; opinions: { opinionId: string; camps: Camps | null }[] };
};

/** The opinion that readers on both sides supported, or why there is none. */
export function CommonGround({ topic, recap }: CommonGroundProps): ReactNode {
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
    <>
      <Card testID="common-ground" style={styles.found}>
        <View style={styles.top}>
          <View style={styles.heading}>
            <Icon source={COMMON_GROUND_ICON} color="onAccent" />
            <Text variant="overline" color="onAccent" heading={2}>
              Common ground
            </Text>
          </View>
          <Tag label={positionLabel(opinion.position, topic)} ground="onAccent" />
        </View>
        <Text variant="cardTitle" color="onAccent" maxFontSizeMultiplier={LARGEST_HEADLINE_SCALE}>
          {opinion.headline}
        </Text>
        <View style={styles.sides}>
          <SideSupport side="left" camps={camps} ends={topic} />
          <SideSupport side="right" camps={camps} ends={topic} />
        </View>
      </Card>
      <Text variant="hint" color="muted">
        Both sides supported this. Sides come from the other three reactions, and nobody is
        labelled.
      </Text>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  found: {
    gap: SPACE.sm,
    borderRadius: RADIUS.sheet,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, maxWidth: '100%' },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.lg },
  side: {
    flex: 1,
    // Large text moves the second side below the first.
    minWidth: 'auto',
    maxWidth: '100%',
    gap: SPACE.xs,
  },
}));
