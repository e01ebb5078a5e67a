import { type Choice, CHOICE_LABELS } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER, RADIUS, SIZE, SPACE } from '@/constants/scales';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles } from '@/hooks/ui/use-theme';

import { ChoiceBar } from './choice-bar';
import { CHOICE_ICONS } from './choice-icons';

type ChoiceButtonProps = {
  choice: Choice;
  isChosen: boolean;
  /** Null until there is a breakdown to show. */
  percent: number | null;
  largest: number;
  /** The same for every choice, so that a tap draws only the ones that it changes. */
  onChoose: (choice: Choice) => void;
};

// Toggle buttons rather than radios, whose arrow keys belong to the spectrum here.
const CHOSEN_STATE = Platform.select({ web: 'aria-pressed', default: 'aria-selected' });

/** A choice whose tile becomes its bar of the chart, so the result appears under the finger. */
export function ChoiceButton(props: ChoiceButtonProps): ReactNode {
  const { choice, isChosen, percent, largest, onChoose } = props;
  const styles = useStyles();
  const { isRoomy, isShort, isSideways, hasLargeText } = useLayout();
  const isBeside = isSideways || hasLargeText;
  const height = isShort ? SIZE.target : SIZE.chart;
  const label = CHOICE_LABELS[choice];

  return (
    <Touchable
      label={percent === null ? label : `${label} ${percent}%`}
      {...{ [CHOSEN_STATE]: isChosen }}
      onPress={() => onChoose(choice)}
      style={[isBeside ? styles.beside : styles.stacked, !hasLargeText && styles.fill]}
    >
      <Text
        variant={isShort && !hasLargeText ? 'caption' : 'chip'}
        color={isChosen ? 'accent' : 'ink'}
        centered={!isBeside}
        style={isBeside ? styles.fill : isRoomy && styles.spaced}
      >
        {label}
      </Text>
      <View style={isBeside ? styles.figureBeside : styles.figureAbove}>
        {percent === null ? (
          <View style={[styles.tile, isChosen && styles.chosenTile, { height }]}>
            <Icon
              source={CHOICE_ICONS[choice]}
              size={isShort ? 'lg' : 'xl'}
              color={isChosen ? 'onAccent' : 'accent'}
            />
          </View>
        ) : (
          <ChoiceBar percent={percent} largest={largest} isChosen={isChosen} height={height} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  stacked: { flexDirection: 'column-reverse', justifyContent: 'flex-end', gap: SPACE.xs },
  beside: { flexDirection: 'row-reverse', alignItems: 'center', gap: SPACE.xs },
  figureBeside: { width: '40%' },
  figureAbove: { marginHorizontal: SPACE.xs },
  spaced: { paddingHorizontal: SPACE.sm },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: BORDER.control,
    borderColor: colors.cardBorder,
    backgroundColor: colors.accentSoft,
  },
  chosenTile: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
