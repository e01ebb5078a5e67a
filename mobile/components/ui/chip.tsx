import type { ReactNode } from 'react';
import { Chip as PaperChip } from 'react-native-paper';

import type { IconSource } from '@/constants/glyphs';
import { BORDER, RADIUS, SIZE, SPACE } from '@/constants/scales';
import { TYPE } from '@/constants/type';
import { themedStyles, useTheme } from '@/hooks/ui/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { WRAPPING_LABEL } from './wrapping-label';

type ChipProps = { label: string; onPress: () => void; selected?: boolean };

export function Chip(props: ChipProps & { icon?: IconSource }): ReactNode {
  const { label, onPress, selected, icon } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = selected ? 'onAccent' : 'accent';
  return (
    <PaperChip
      accessibilityLabel={label}
      onPress={() => onPress()}
      selected={selected}
      showSelectedCheck={false}
      selectedColor={colors[ink]}
      icon={icon && (() => <Icon source={icon} size="sm" color={ink} />)}
      style={[styles.chip, selected && styles.selected]}
      textStyle={styles.label}
    >
      {label}
    </PaperChip>
  );
}

/** One option of a radio group. Paper's chip has no way to report a checked state. */
export function RadioChip({ label, onPress, selected }: Required<ChipProps>): ReactNode {
  const styles = useStyles();
  const style = [styles.chip, styles.radio, selected && styles.selected];
  return (
    <Touchable label={label} role="radio" aria-checked={selected} onPress={onPress} style={style}>
      <Text variant="hintStrong" color={selected ? 'onAccent' : 'accent'}>
        {label}
      </Text>
    </Touchable>
  );
}

// Paper's touch target is as tall as the label and its margins, and browsers ignore `hitSlop`.
const LABEL_MARGIN = (SIZE.target - TYPE.hintStrong.lineHeight) / 2;

const useStyles = themedStyles(({ accent, accentSoft, cardBorder }) => ({
  chip: {
    maxWidth: '100%',
    borderRadius: RADIUS.chip,
    borderWidth: 0,
    backgroundColor: accentSoft,
  },
  radio: { paddingHorizontal: SPACE.lg, borderWidth: BORDER.thin, borderColor: cardBorder },
  selected: { backgroundColor: accent },
  label: { ...TYPE.hintStrong, ...WRAPPING_LABEL, marginVertical: LABEL_MARGIN },
}));
