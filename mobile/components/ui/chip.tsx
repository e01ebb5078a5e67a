import type { ReactNode } from 'react';
import { Chip as PaperChip } from 'react-native-paper';

import type { IconSource } from '@/constants/glyphs';
import { BORDER, RADIUS, SIZE } from '@/constants/scales';
import { TYPE } from '@/constants/type';
import { themedStyles } from '@/hooks/ui/use-theme';

import { Icon } from './icon';
import { Inert } from './inert';
import { Touchable } from './touchable';
import { WRAPPING_LABEL } from './wrapping-label';

type ChipProps = {
  label: string;
  onPress: () => void;
  spokenLabel?: string;
  /** A checkbox or a radio tells assistive technology whether it is selected. */
  role?: 'button' | 'checkbox' | 'radio';
  selected?: boolean;
  icon?: IconSource;
  disabled?: boolean;
};

/** Paper draws the chip. The wrapper adds the thumb-sized target and state that it lacks on web. */
export function Chip(props: ChipProps): ReactNode {
  const { label, role = 'button', selected = false, icon } = props;
  const styles = useStyles();
  const ink = selected ? 'onAccent' : 'accent';
  return (
    <Touchable
      label={props.spokenLabel ?? label}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={props.onPress}
      disabled={props.disabled}
      style={styles.target}
    >
      <Inert when style={styles.drawing}>
        <PaperChip
          accessibilityRole="none"
          icon={icon && (() => <Icon source={icon} size="sm" color={ink} />)}
          style={[styles.chip, selected && styles.selected]}
          textStyle={[styles.label, selected && styles.selectedLabel]}
        >
          {label}
        </PaperChip>
      </Inert>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { maxWidth: '100%', borderRadius: RADIUS.chip },
  drawing: { pointerEvents: 'none' },
  chip: {
    minHeight: SIZE.chip,
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
    borderWidth: BORDER.thin,
    borderColor: colors.cardBorder,
    backgroundColor: colors.accentSoft,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { ...TYPE.hintStrong, ...WRAPPING_LABEL, color: colors.accent },
  selectedLabel: { color: colors.onAccent },
}));
