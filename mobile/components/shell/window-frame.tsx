import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Rail } from '@/components/ui/rail';
import { BORDER } from '@/constants/scales';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles } from '@/hooks/ui/use-theme';

import { Sidebar } from './sidebar';

/** Holds every screen in one column, centred together with the sidebar and rail in a wide window. */
export function WindowFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { isRoomy, isWide, hasRail, columnWidth } = useLayout();
  return (
    <View style={styles.window}>
      {isWide && <Sidebar />}
      {isRoomy && <View style={styles.rule} />}
      <View role="main" style={[styles.column, { width: columnWidth }]}>
        {children}
      </View>
      {isRoomy && <View style={styles.rule} />}
      {hasRail && <Rail />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  window: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: colors.canvas,
  },
  column: { overflow: 'hidden' },
  rule: { width: BORDER.thin, backgroundColor: colors.hairline },
}));
