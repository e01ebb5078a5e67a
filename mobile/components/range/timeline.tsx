import type { ReaderRange } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { countLabel } from '@/components/reactions/tally-words';
import { Text } from '@/components/ui/text';
import { BORDER, SPACE } from '@/constants/scales';
import { useToday } from '@/hooks/topics/use-today';
import { themedStyles } from '@/hooks/ui/use-theme';
import { type Week, weeksOf } from '@/lib/reactions/weeks';
import { dateLabel } from '@/lib/ui/dates';

const CHART_HEIGHT = 72;
/** Keeps a first debate from filling the chart's height. */
const SHORTEST_SCALE = 3;
/** Eight columns fit a small phone only if their figures stop growing here. */
const LARGEST_FIGURE_SCALE = 1.3;

function Column({ week, scale }: { week: Week; scale: number }): ReactNode {
  const styles = useStyles();
  const { debates, completed } = week;
  return (
    <View style={styles.column}>
      {debates > 0 && (
        <>
          <Text variant="chip" centered maxFontSizeMultiplier={LARGEST_FIGURE_SCALE}>
            {debates}
          </Text>
          <View style={[styles.stack, { minHeight: (CHART_HEIGHT * debates) / scale }]}>
            {debates > completed && (
              <View style={[styles.begun, { flexGrow: debates - completed }]} />
            )}
            {completed > 0 && (
              <View style={[styles.begun, styles.completed, { flexGrow: completed }]} />
            )}
          </View>
        </>
      )}
    </View>
  );
}

/** The reader's debates week by week. Solid parts had all four reactions, and outlined ones fewer. */
export function Timeline({ debates }: { debates: ReaderRange['recent'] }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const weeks = weeksOf(debates, today);
  const names = weeks.map(({ start }) => dateLabel(start, new Date(start)));
  const scale = Math.max(SHORTEST_SCALE, ...weeks.map((week) => week.debates));
  const description = weeks.map((week, index) => {
    const figures = `${countLabel(week.debates, 'debate')}, ${week.completed} from all four sides`;
    return `Week of ${names[index]}: ${week.debates > 0 ? figures : 'none'}.`;
  });

  return (
    <View
      accessible
      role="img"
      aria-label={`Your weeks, newest first. ${description.reverse().join(' ')}`}
      style={styles.timeline}
    >
      <View style={styles.line}>
        <Text variant="overline" color="muted">
          Your weeks
        </Text>
        <View style={styles.key}>
          <View style={[styles.begun, styles.completed, styles.swatch]} />
          <Text variant="chip" color="muted" style={styles.firstKey}>
            All four
          </Text>
          <View style={[styles.begun, styles.swatch]} />
          <Text variant="chip" color="muted">
            Begun
          </Text>
        </View>
      </View>
      <View style={styles.columns}>
        {weeks.map((week) => (
          <Column key={week.start} week={week} scale={scale} />
        ))}
      </View>
      <View style={styles.axis}>
        <View style={styles.rule} />
        {weeks.map((week) => (
          <View key={week.start} style={[styles.tick, week === weeks.at(-1) && styles.now]} />
        ))}
      </View>
      <View style={styles.line}>
        <Text variant="hint" color="muted">
          {names[0]}
        </Text>
        <Text variant="hintStrong" color="accent">
          This week
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  timeline: {
    gap: SPACE.xs,
    paddingTop: SPACE.md,
    borderTopWidth: BORDER.thin,
    borderTopColor: colors.cardBorder,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACE.xs },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  firstKey: { marginEnd: SPACE.xs },
  swatch: { width: SPACE.md, height: SPACE.md, borderRadius: SPACE.xs },
  columns: { flexDirection: 'row', alignItems: 'flex-end', marginTop: SPACE.sm },
  column: { flex: 1, alignItems: 'center', gap: SPACE.xxs },
  stack: { width: '60%', maxWidth: SPACE.xxl, gap: SPACE.xxs },
  begun: { borderRadius: SPACE.md / 2, borderWidth: BORDER.control, borderColor: colors.accent },
  completed: { backgroundColor: colors.accent },
  axis: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  rule: {
    position: 'absolute',
    width: '100%',
    height: BORDER.thick,
    backgroundColor: colors.cardBorder,
  },
  tick: {
    width: SPACE.sm,
    height: SPACE.sm,
    borderRadius: SPACE.xs,
    borderWidth: BORDER.control,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  now: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
