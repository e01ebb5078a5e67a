import type { ReaderRange } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardHeading } from '@/components/reactions/card-heading';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { BORDER, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';

import { PositionLinks } from './position-links';

const SOME = "The sides you haven't reacted to, in the newest debates you began.";
const NONE = 'None. You reacted to every side of each debate you began.';

export function Skipped({ debates }: { debates: ReaderRange['skipped'] }): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      <CardHeading
        icon="hide"
        title="Opinions you skipped"
        hint={debates.length > 0 ? SOME : NONE}
      />
      {debates.map(({ topicId, positions, ...topic }) => (
        <View key={topicId} style={styles.debate}>
          <Text variant="label">{topic.title}</Text>
          <PositionLinks topic={{ ...topic, id: topicId }} positions={positions} />
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  debate: {
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    borderTopWidth: BORDER.thin,
    borderTopColor: colors.cardBorder,
  },
}));
