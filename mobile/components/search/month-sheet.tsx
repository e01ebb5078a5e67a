import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RadioChip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { SPACE } from '@/constants/scales';
import { useToday } from '@/hooks/topics/use-today';
import { monthStart, shortMonthLabel } from '@/lib/ui/dates';

type MonthSheetProps = {
  /** Undefined stands for the newest month, whichever that is by then. */
  chosen: Date | undefined;
  onPick: (month: Date | undefined) => void;
  onClose: () => void;
};

/** The past year touches thirteen months. Fifteen fill rows of three. */
const MONTHS_SHOWN = 15;
const NARROWEST_MONTH = 100;

/** Mount it to open it. */
export function MonthSheet({ chosen, onPick, onClose }: MonthSheetProps): ReactNode {
  const today = useToday();
  const [page, setPage] = useState(0);
  const ages = Array.from({ length: MONTHS_SHOWN }, (_, index) => page * MONTHS_SHOWN + index);
  return (
    <Sheet visible title="Go to a month" onClose={onClose}>
      <View role="radiogroup" aria-label="Months" style={styles.row}>
        {ages.map((age) => {
          const month = monthStart(today, -age);
          const label = shortMonthLabel(month);
          return (
            <View key={age} style={styles.cell}>
              <RadioChip
                label={label}
                selected={label === shortMonthLabel(chosen ?? today)}
                onPress={() => onPick(age === 0 ? undefined : month)}
              />
            </View>
          );
        })}
      </View>
      <View style={styles.row}>
        <Button
          label="Later"
          kind="quiet"
          compact
          icon="chevronLeft"
          disabled={page === 0}
          onPress={() => setPage(page - 1)}
        />
        <Button
          label="Earlier"
          kind="quiet"
          compact
          icon="chevronRight"
          iconAfter
          onPress={() => setPage(page + 1)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACE.sm },
  cell: { flexGrow: 1, flexBasis: '30%', minWidth: NARROWEST_MONTH },
});
