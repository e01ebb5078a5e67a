import { useIsFocused } from 'expo-router';
import { type ReactNode, useLayoutEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { Text } from '@/components/ui/text';
import { GUTTER, SIZE, SPACE } from '@/constants/scales';

type RailProps = { title: string; children: ReactNode };

const useRailStore = create<{ shown: RailProps | null }>(() => ({ shown: null }));

/** Fills the window's right rail, where it has one, while this screen is in front. */
export function RailContent({ title, children }: RailProps): ReactNode {
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    if (!isFocused) return;
    useRailStore.setState({ shown: { title, children } });
    return () => useRailStore.setState({ shown: null });
  }, [isFocused, title, children]);
  return null;
}

/** Keeps its width when empty, so that the column stays put from screen to screen. */
export function Rail(): ReactNode {
  const shown = useRailStore((state) => state.shown);
  return (
    <View style={styles.rail}>
      {shown && (
        <ScrollView
          role="complementary"
          aria-label={shown.title}
          tabIndex={0}
          contentContainerStyle={styles.content}
        >
          <Text variant="section" heading={2}>
            {shown.title}
          </Text>
          {shown.children}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: SIZE.rail },
  content: { gap: SPACE.md, padding: GUTTER },
});
