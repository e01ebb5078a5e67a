import {
  positionLabel,
  spectrumPath,
  type Topic,
  topicPath,
  WORDING,
} from '@opinion-spectrum/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { positionColor } from '@/components/positions/gradient-track';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER, RADIUS, SPACE } from '@/constants/scales';
import { useOwnChoices } from '@/hooks/reactions/reaction-queries';
import { useHiddenSources } from '@/hooks/spectrum/use-hidden-sources';
import { themedStyles, useTheme } from '@/hooks/ui/use-theme';
import { useTopicProgress } from '@/stores/topics/reading-progress';

const RECAP = 'See the recap';

/** The four opinions from left to right, each a link to its page, and the recap once it is earned. */
export function OpinionLinks({ topic }: { topic: Topic }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { read } = useTopicProgress(topic);
  const { hide, isHidden } = useHiddenSources(topic);
  const choices = useOwnChoices(topic.opinions);

  return (
    <Card role="group" aria-label={WORDING.fourOpinions} style={styles.list}>
      {topic.opinions.map((opinion, index) => {
        const { position } = opinion;
        const color = positionColor(position);
        const place = positionLabel(position, topic);
        const headline = hide(opinion.headline);
        const source = isHidden(opinion) ? 'Source hidden' : opinion.publication;
        const isRead = read.includes(position);
        return (
          <Touchable
            key={opinion.id}
            role="link"
            label={`${place}: ${headline}, ${source}${isRead ? ', read' : ''}`}
            onPress={() => router.push(spectrumPath(topic.id, position))}
            style={[styles.opinion, index > 0 && styles.divided]}
          >
            <View style={[styles.rule, { backgroundColor: colors[color] }]} />
            <View style={styles.words}>
              <Text variant="overline" color={color}>
                {place}
              </Text>
              <Text variant="bodyStrong">{headline}</Text>
              <Text variant="hint" color="muted">
                {source}
              </Text>
            </View>
            <Icon
              source={isRead ? 'checkCircle' : 'chevronRight'}
              color={isRead ? color : 'muted'}
            />
          </Touchable>
        );
      })}
      {topic.opinions.every(({ id }) => choices[id]) && (
        <Touchable
          role="link"
          label={RECAP}
          onPress={() => router.push(`${topicPath(topic.id)}/recap`)}
          style={[styles.opinion, styles.divided, styles.recap]}
        >
          <Icon source="range" color="accent" />
          <Text variant="button" color="accent" style={styles.words}>
            {RECAP}
          </Text>
          <Icon source="chevronRight" color="accent" />
        </Touchable>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { gap: 0, padding: 0, overflow: 'hidden', backgroundColor: colors.canvas },
  opinion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
  },
  divided: { borderTopWidth: BORDER.thin, borderTopColor: colors.cardBorder },
  recap: { backgroundColor: colors.card },
  rule: { alignSelf: 'stretch', width: SPACE.xs, borderRadius: RADIUS.round },
  words: { flex: 1, gap: SPACE.xxs },
}));
