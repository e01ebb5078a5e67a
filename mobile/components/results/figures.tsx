import { type NewsletterCounts, percentage, type Results } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardHeading } from '@/components/reactions/card-heading';
import { countLabel, formatCount } from '@/components/reactions/tally-words';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';

type Figure = [count: number, label: string, color?: 'warning'];

function Figures({ figures }: { figures: Figure[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {figures.map(([count, label, color]) => (
        <View
          key={label}
          accessible
          role="img"
          aria-label={`${formatCount(count)} ${label}`}
          style={styles.figure}
        >
          <Text variant="topicTitle" color={color ?? 'accent'}>
            {formatCount(count)}
          </Text>
          <Text variant="hint">{label}</Text>
        </View>
      ))}
    </View>
  );
}

export function TurnoutFigures({
  readers,
  reactions,
}: Pick<Results, 'readers' | 'reactions'>): ReactNode {
  const { total, fromNewAccounts } = reactions;
  return (
    <Card>
      <CardHeading icon="person" title="Readers" />
      <Figures
        figures={[
          [readers.started, 'reacted to one or more'],
          [readers.completed, 'to all four'],
        ]}
      />
      {total > 0 && (
        <Text variant="hint">
          {`${percentage(fromNewAccounts, total)}% of ${countLabel(total, 'reaction')} came from accounts under a day old.`}
        </Text>
      )}
    </Card>
  );
}

export function NewsletterFigures({ counts }: { counts: NewsletterCounts | null }): ReactNode {
  return (
    <Card>
      <CardHeading
        icon="mail"
        title="Newsletters"
        hint={counts ? undefined : 'No count was kept for this topic.'}
      />
      {counts && (
        <Figures
          figures={[
            [counts.sent, 'sent'],
            [counts.waiting, 'waiting'],
            [counts.failed, 'failed', counts.failed > 0 ? 'warning' : undefined],
          ]}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  figure: {
    flexGrow: 1,
    maxWidth: '100%',
    padding: SPACE.md,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.raised,
  },
}));
