import { type Ends, type Position, positionLabel, spectrumPath } from '@opinion-spectrum/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { positionColor } from '@/components/positions/gradient-track';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER, RADIUS, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';

type PositionLinksProps = {
  topic: Ends & { id: string; title: string };
  positions: Position[];
};

/** Links to some of a debate's opinions, named by where they stand. */
export function PositionLinks({ topic, positions }: PositionLinksProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.links}>
      {positions.map((position) => (
        <Touchable
          key={position}
          role="link"
          label={`${positionLabel(position, topic)}: ${topic.title}`}
          onPress={() => router.push(spectrumPath(topic.id, position))}
          style={styles.link}
        >
          <Text variant="hintStrong" color={positionColor(position)}>
            {positionLabel(position, topic)}
          </Text>
          <Icon source="chevronRight" size="sm" color={positionColor(position)} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACE.xxs,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.tile,
    borderWidth: BORDER.control,
    borderColor: colors.cardBorder,
    backgroundColor: colors.raised,
  },
}));
