import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { BORDER, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';

type SettingsGroupProps = { title: string; note?: string; children: ReactNode };

/** A capital heading over a card whose children are divided by hairlines. */
export function SettingsGroup({ title, note, children }: SettingsGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <Text variant="overline" color="muted" heading={2} style={styles.aside}>
        {title}
      </Text>
      <Card style={styles.card}>
        {Children.map(children, (row, index) =>
          row ? (
            <Fragment>
              {index > 0 && <View style={styles.rule} />}
              <View style={styles.row}>{row}</View>
            </Fragment>
          ) : null,
        )}
      </Card>
      {note ? (
        <Text variant="hint" color="muted" style={styles.aside}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { gap: SPACE.sm, marginBottom: SPACE.sm },
  aside: { paddingHorizontal: SPACE.xs },
  card: { gap: 0, paddingVertical: 0 },
  row: { paddingVertical: SPACE.sm },
  rule: { height: BORDER.thin, backgroundColor: colors.cardBorder },
}));
