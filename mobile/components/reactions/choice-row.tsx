import { type Choice, CHOICE_LABELS } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER, RADIUS, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';

import { CHOICE_ICONS } from './choice-icons';
import { ShareBar } from './share-bar';

type ChoiceRowProps = {
  choice: Choice;
  isChosen: boolean;
  /** Null until there is a breakdown to show. */
  percent: number | null;
  /** Stands in the bar's place, to say why there is none. */
  note?: string;
  /** The same for every row, so that a tap draws only the rows that it changes. */
  onChoose: (choice: Choice) => void;
};

// Toggle buttons rather than radios, whose arrow keys belong to the spectrum here.
const CHOSEN_STATE = Platform.select({ web: 'aria-pressed', default: 'aria-selected' });

const BAR_HEIGHT = 6;

/** A choice that becomes its own bar of the chart, so the result appears under the finger. */
export function ChoiceRow({
  choice,
  isChosen,
  percent,
  note,
  onChoose,
}: ChoiceRowProps): ReactNode {
  const styles = useStyles();
  const label = CHOICE_LABELS[choice];
  const ink = isChosen ? 'accent' : 'ink';

  return (
    <Touchable
      label={[label, percent !== null && `${percent}%`, note].filter(Boolean).join(' ')}
      {...{ [CHOSEN_STATE]: isChosen }}
      onPress={() => onChoose(choice)}
      style={[styles.row, isChosen && styles.chosenRow]}
    >
      <View style={[styles.badge, isChosen && styles.chosenBadge]}>
        <Icon source={CHOICE_ICONS[choice]} size="sm" color={isChosen ? 'onAccent' : 'accent'} />
      </View>
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="hintStrong" color={ink} style={styles.label}>
            {label}
          </Text>
          {isChosen && <Icon source="checkCircle" size="sm" color="accent" />}
          {percent !== null && (
            <Text variant="hintStrong" color={ink} style={styles.figure}>
              {` ${percent}%`}
            </Text>
          )}
        </View>
        {percent !== null && (
          <ShareBar percent={percent} color={isChosen ? 'accent' : 'outline'} height={BAR_HEIGHT} />
        )}
        {note && (
          <Text variant="chip" color="muted" style={styles.note}>
            {note}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.xs - BORDER.thin,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.tile,
    borderWidth: BORDER.control,
    borderColor: colors.cardBorder,
    backgroundColor: colors.raised,
  },
  chosenRow: { borderColor: colors.accent },
  badge: { padding: BAR_HEIGHT, borderRadius: RADIUS.round, backgroundColor: colors.card },
  chosenBadge: { backgroundColor: colors.accent },
  body: { flex: 1, gap: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  note: { marginTop: -SPACE.xs },
  figure: { flexShrink: 0, fontVariant: ['tabular-nums'] },
}));
