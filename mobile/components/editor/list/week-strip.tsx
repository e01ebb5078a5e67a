import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER, RADIUS, SIZE, SPACE } from '@/constants/scales';
import { useCalendar } from '@/hooks/editor/editor-topics';
import { themedStyles } from '@/hooks/ui/use-theme';
import { type WeekDay, weekDays, weekSpan } from '@/lib/editor/week';

/** Mount it anew on each visit, so that today moves on. No day is a gap until the server says so. */
export function WeekStrip(): ReactNode {
  const styles = useStyles();
  const [now] = useState(() => new Date());
  const topics = useCalendar(weekSpan(now));
  const days = weekDays(now, topics ?? []);

  return (
    <View role="group" aria-label="This week" style={styles.week}>
      <View style={styles.days}>
        {days.map((day, daysLater) => (
          <Day key={daysLater} {...day} isKnown={topics !== undefined} />
        ))}
      </View>
      {topics && !days[1]?.topic ? (
        <Text variant="hintStrong" color="warning">
          Tomorrow has no topic yet.
        </Text>
      ) : (
        <Text variant="hint" color="muted">
          Choose a day to open or start its topic.
        </Text>
      )}
    </View>
  );
}

function Day({ startAt, topic, isKnown }: WeekDay & { isKnown: boolean }): ReactNode {
  const styles = useStyles();
  const weekday = startAt.toLocaleDateString(undefined, { weekday: 'short' });
  const date = `${weekday} ${startAt.getDate()}`;
  const label = topic ? `${date}: ${topic.title}` : `Start a topic for ${date}`;

  function open(): void {
    router.push(topic ? `/editor/${topic.id}` : `/editor/new?at=${startAt.toISOString()}`);
  }

  return (
    <Touchable
      label={isKnown ? label : date}
      disabled={!isKnown}
      onPress={open}
      style={[styles.day, topic ? styles.taken : isKnown && styles.gap]}
    >
      <Text variant="hint" color="muted">
        {weekday}
      </Text>
      <Text variant="section">{String(startAt.getDate())}</Text>
      <Icon source={topic ? 'checkCircle' : isKnown ? 'add' : 'more'} size="sm" color="accent" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  week: { gap: SPACE.sm },
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  day: {
    flexGrow: 1,
    flexBasis: SIZE.target,
    alignItems: 'center',
    gap: SPACE.xxs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.tile,
    borderWidth: BORDER.thin,
    borderColor: colors.hairline,
  },
  taken: { backgroundColor: colors.card, borderColor: colors.cardBorder },
  gap: { borderStyle: 'dashed', borderColor: colors.outline },
}));
