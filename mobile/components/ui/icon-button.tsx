import type { Palette } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';

import type { IconSource } from '@/constants/glyphs';
import { BORDER, RADIUS, SIZE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';

import { Icon } from './icon';
import { Touchable, type TouchableProps } from './touchable';

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconSource;
  color?: keyof Palette;
  /** Draws a tinted disc behind the icon. */
  tinted?: boolean;
};

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, color = 'accent', tinted, style, ...rest } = props;
  const styles = useStyles();
  return (
    <Touchable {...rest} style={[styles.button, tinted && styles.tinted, style]}>
      <Icon source={icon} size="lg" color={color} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    borderRadius: RADIUS.round,
  },
  tinted: {
    backgroundColor: colors.accentSoft,
    borderColor: colors.cardBorder,
    borderWidth: BORDER.thin,
  },
}));
