import { siteOf } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ExternalLink } from '@/components/ui/external-link';
import { Text } from '@/components/ui/text';
import { BORDER, RADIUS, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';

export type ShownFact = { text: string; sourceUrl?: string | null };

/** The numbered list alone. Whoever shows it gives it its heading. */
export function QuickFacts({ facts }: { facts: readonly ShownFact[] }): ReactNode {
  const styles = useStyles();
  return (
    <Card role="list" style={styles.list}>
      {facts.map(({ text, sourceUrl }, index) => (
        <View key={index} role="listitem" style={[styles.fact, index > 0 && styles.divided]}>
          <View aria-hidden style={styles.number}>
            <Text variant="chip" color="onAccent">
              {index + 1}
            </Text>
          </View>
          <View style={styles.words}>
            <Text>{text}</Text>
            {sourceUrl ? (
              <View style={styles.source}>
                <ExternalLink
                  url={sourceUrl}
                  label={siteOf(sourceUrl)}
                  spokenLabel={`Source of fact ${index + 1}: ${siteOf(sourceUrl)}`}
                  variant="hintStrong"
                />
              </View>
            ) : null}
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { gap: 0, padding: 0 },
  fact: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  divided: { borderTopWidth: BORDER.thin, borderTopColor: colors.cardBorder },
  number: {
    minWidth: SPACE.xl,
    minHeight: SPACE.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
  words: { flex: 1 },
  // The link's thumb-sized target overlaps the padding around it.
  source: { marginTop: -SPACE.sm, marginBottom: -SPACE.md },
}));
