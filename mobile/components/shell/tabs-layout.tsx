import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Inert } from '@/components/ui/inert';
import { useLayout } from '@/hooks/ui/use-layout';

import { TabBar } from './tab-bar';

export function TabsLayout(): ReactNode {
  const { isWide } = useLayout();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={() => !isWide && <TabBar />}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}

/** Tabs stay mounted behind the one in front. */
function TabScene({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <Inert when={!isFocused} style={[styles.scene, !isFocused && styles.covered]}>
      {children}
    </Inert>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 }, covered: { display: 'none' } });
