import { type Topic, WORDING } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';
import { dateLabel } from '@/lib/ui/dates';

type CorrectionsProps = Pick<Topic, 'corrections'> & { style?: StyleProp<ViewStyle> };

/** Every note with its date, oldest first. */
export function Corrections({ corrections, style }: CorrectionsProps): ReactNode {
  const styles = useStyles();
  if (corrections.length === 0) return null;
  return (
    <View style={[styles.notes, style]}>
      {corrections.map(({ text, at }, index) => (
        <View key={index} role="note" style={styles.note}>
          <Text variant="hintStrong" color="warning">
            {`${WORDING.correction}, ${dateLabel(at)}`}
          </Text>
          <Text variant="hint">{text}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notes: { gap: SPACE.md },
  note: {
    gap: SPACE.xxs,
    padding: SPACE.md,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.warningSoft,
  },
}));
