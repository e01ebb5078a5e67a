import {
  type Ends,
  FLAG_REASONS,
  flagLabels,
  type OpinionResult,
} from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PositionTag } from '@/components/positions/position-tag';
import { SupportBar } from '@/components/reactions/support-bar';
import { countLabel, formatCount, TOO_FEW } from '@/components/reactions/tally-words';
import { Card } from '@/components/ui/card';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/scales';

type OpinionResultCardProps = { opinion: OpinionResult; ends: Ends };

export function OpinionResultCard({ opinion, ends }: OpinionResultCardProps): ReactNode {
  const { position, headline, publication, tally, flags } = opinion;
  const labels = flagLabels(ends);
  const reasons = FLAG_REASONS.filter((reason) => flags[reason] > 0).sort(
    (a, b) => flags[b] - flags[a],
  );

  return (
    <Card role="group" aria-label={headline} style={styles.card}>
      <View style={styles.row}>
        {position && <PositionTag position={position} ends={ends} />}
        <Text variant="hint" color="muted">
          {`${publication} · ${countLabel(tally.total, 'reaction')}`}
        </Text>
      </View>
      <Text variant="bodyStrong" heading={3}>
        {headline}
      </Text>
      {tally.counts ? (
        <SupportBar name={headline} counts={tally.counts} />
      ) : (
        <Text variant="hint" color="muted">
          {TOO_FEW}
        </Text>
      )}
      {reasons.length > 0 && (
        <View style={styles.row}>
          {reasons.map((reason) => (
            <Tag
              key={reason}
              icon="flag"
              label={`${labels[reason]}: ${formatCount(flags[reason])}`}
              color="warning"
              ground="warningSoft"
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
});
