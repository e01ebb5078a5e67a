import { BORDER, RADIUS, SIZE, SPACE } from '@/constants/scales';
import { TYPE } from '@/constants/type';
import { themedStyles } from '@/hooks/ui/use-theme';

/** Styles the platform's own pickers like a text field. */
export const useFieldBox = themedStyles((colors) => ({
  box: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: BORDER.control,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  refused: { borderColor: colors.warning },
  control: {
    ...TYPE.body,
    minHeight: SIZE.control,
    marginHorizontal: SPACE.md,
    borderWidth: 0,
    color: colors.ink,
    backgroundColor: colors.raised,
  },
  wheelItem: { color: colors.ink },
}));
