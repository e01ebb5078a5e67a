import {
  type Choice,
  CHOICE_LABELS,
  type Opinion,
  positionLabel,
  spectrumPath,
  type Topic,
} from '@opinion-spectrum/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CHOICE_ICONS } from '@/components/reactions/choice-icons';
import { positionColor } from '@/components/positions/gradient-track';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER, SPACE } from '@/constants/scales';
import type { OwnChoices } from '@/hooks/reactions/reaction-cache';
import { useHiddenSources } from '@/hooks/spectrum/use-hidden-sources';
import { themedStyles } from '@/hooks/ui/use-theme';

type OpinionRowProps = { topic: Topic; opinion: Opinion; choice: Choice | undefined };

function OpinionRow({ topic, opinion, choice }: OpinionRowProps): ReactNode {
  const styles = useStyles();
  const { position } = opinion;
  const headline = useHiddenSources(topic).hide(opinion.headline);
  const place = positionLabel(position, topic);
  const reaction = choice ? `You: ${CHOICE_LABELS[choice]}` : 'No reaction yet';
  return (
    <Touchable
      role="link"
      label={`${place}. ${headline}. ${reaction}`}
      onPress={() => router.dismissTo(spectrumPath(topic.id, position))}
      style={[styles.row, position > 1 && styles.divided]}
    >
      <View style={styles.words}>
        <Text variant="overline" color={positionColor(position)}>
          {place}
        </Text>
        <Text variant="label">{headline}</Text>
        <View style={styles.reaction}>
          {choice && <Icon source={CHOICE_ICONS[choice]} size="sm" color="accent" />}
          <Text variant={choice ? 'hintStrong' : 'hint'} color={choice ? 'accent' : 'muted'}>
            {reaction}
          </Text>
        </View>
      </View>
      <Icon source="chevronRight" color="muted" />
    </Touchable>
  );
}

/** The debate's four opinions with the reader's own choices, each leading back to its card. */
export function OpinionList({ topic, choices }: { topic: Topic; choices: OwnChoices }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {topic.opinions.map((opinion) => (
        <OpinionRow key={opinion.id} topic={topic} opinion={opinion} choice={choices[opinion.id]} />
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { gap: 0, paddingVertical: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.md },
  divided: { borderTopWidth: BORDER.thin, borderTopColor: colors.cardBorder },
  words: { flex: 1, gap: SPACE.xs },
  reaction: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
}));
