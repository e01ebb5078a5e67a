import type { Palette } from '@opinion-spectrum/contract';
import type { SwitchProps } from 'react-native';

export function switchLook(colors: Palette, isOn: boolean): Omit<SwitchProps, 'onValueChange'> {
  return {
    trackColor: { false: colors.outline, true: colors.accent },
    thumbColor: colors.marker,
    ios_backgroundColor: isOn ? colors.accent : colors.outline,
  };
}
