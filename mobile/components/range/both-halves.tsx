import { type ReaderRange, topicPath } from '@opinion-spectrum/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardHeading, COMMON_GROUND_ICON } from '@/components/reactions/card-heading';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/scales';
import { dayLabel } from '@/lib/ui/dates';

const LATEST = 'The last time you supported arguments from both halves of one debate.';
const NOT_YET = 'When you support arguments from both halves of one debate, it will show here.';

export function BothHalves({ latest }: { latest: ReaderRange['bothHalves'] }): ReactNode {
  return (
    <Card>
      <CardHeading
        icon={COMMON_GROUND_ICON}
        title="A point on both sides"
        hint={latest ? LATEST : NOT_YET}
      />
      {latest && (
        <Touchable
          role="link"
          label={`${dayLabel(latest.at)}: ${latest.title}`}
          onPress={() => router.push(topicPath(latest.topicId))}
          style={styles.link}
        >
          <View style={styles.words}>
            <Text variant="overline" color="muted">
              {dayLabel(latest.at)}
            </Text>
            <Text variant="section" color="accent">
              {latest.title}
            </Text>
          </View>
          <Icon source="chevronRight" color="accent" />
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1, gap: SPACE.xs },
});
