import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { FilterRow } from '@/components/filter/filter-row';
import { Icon } from '@/components/ui/icon';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER, GUTTER, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';
import { monthStart, shortMonthLabel } from '@/lib/ui/dates';
import { useFilter } from '@/stores/filter/filter';

import { PublishedTopics, SavedTopics } from './archive-views';
import { MonthSheet } from './month-sheet';

const VIEWS = ['All', 'Unread', 'Saved'] as const;
const LARGEST_LABEL_SCALE = 1.3;

/** What Search shows until there is a term: every debate by month, under the category filter. */
export function Archive(): ReactNode {
  const styles = useStyles();
  const filter = useFilter();
  const [view, setView] = useState<(typeof VIEWS)[number]>('All');
  const [month, setMonth] = useState<Date>();
  const [isPicking, setPicking] = useState(false);
  const scope = { filter, before: month && monthStart(month, 1).toISOString() };
  const listKey = [view, scope.before, ...filter].join();

  function pick(picked: Date | undefined): void {
    setMonth(picked);
    setPicking(false);
  }

  return (
    <>
      <View style={styles.filter}>
        <FilterRow />
      </View>
      <View style={styles.controls}>
        <View role="radiogroup" aria-label="Topics shown" style={styles.views}>
          {VIEWS.map((name) => (
            <Touchable
              key={name}
              role="radio"
              label={name}
              aria-checked={name === view}
              onPress={() => setView(name)}
              style={[styles.view, name === view && styles.currentView]}
            >
              <Text
                variant="label"
                color={name === view ? 'accent' : 'muted'}
                maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
                centered
              >
                {name}
              </Text>
            </Touchable>
          ))}
        </View>
        <Touchable
          label={month ? `Month: ${shortMonthLabel(month)}` : 'Month'}
          onPress={() => setPicking(true)}
          style={styles.month}
        >
          <Icon source="calendar" size="sm" color="accent" />
          <Text variant="hintStrong" color="accent" maxFontSizeMultiplier={LARGEST_LABEL_SCALE}>
            {month ? shortMonthLabel(month) : 'Month'}
          </Text>
        </Touchable>
      </View>
      <OfflineBanner offlineMessage="Search needs a connection. Showing the topics on this device." />
      {view === 'Saved' ? (
        <SavedTopics key={listKey} {...scope} />
      ) : (
        <PublishedTopics key={listKey} {...scope} onlyUnread={view === 'Unread'} />
      )}
      {isPicking && <MonthSheet chosen={month} onPick={pick} onClose={() => setPicking(false)} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  filter: { flexDirection: 'row' },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: SPACE.xs,
    paddingHorizontal: GUTTER,
    borderBottomWidth: BORDER.thin,
    borderBottomColor: colors.hairline,
  },
  views: { flexDirection: 'row' },
  view: {
    paddingHorizontal: SPACE.md,
    borderBottomWidth: BORDER.thick,
    borderBottomColor: colors.canvas,
  },
  currentView: { borderBottomColor: colors.accent },
  month: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
}));
