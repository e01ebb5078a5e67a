import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GUTTER, RADIUS, SIZE, SPACE } from '@/constants/scales';
import { useFirstPaintHandover } from '@/hooks/ui/use-first-paint-handover';
import { themedStyles } from '@/hooks/ui/use-theme';

const TITLE_LINES = ['92%', '64%'] as const;
const SUMMARY_LINES = ['100%', '96%', '72%'] as const;

/** The outline of a topic, shown while it loads. */
export function TopicSkeleton(): ReactNode {
  const styles = useStyles();
  useFirstPaintHandover();
  return (
    <View role="progressbar" aria-label="Loading" accessible style={styles.page}>
      <View style={[styles.line, styles.tall, styles.tag]} />
      {TITLE_LINES.map((width) => (
        <View key={width} style={[styles.line, styles.tall, { width }]} />
      ))}
      {SUMMARY_LINES.map((width) => (
        <View key={width} style={[styles.line, { width }]} />
      ))}
      <View style={styles.facts} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, gap: SPACE.md, padding: GUTTER },
  line: { height: SPACE.lg, borderRadius: RADIUS.chip, backgroundColor: colors.accentSoft },
  tall: { height: SPACE.xl, backgroundColor: colors.card },
  tag: { width: SIZE.textArea },
  facts: {
    flex: 1,
    marginTop: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentSoft,
  },
}));
