import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER } from '@/constants/scales';
import { useFirstPaintHandover } from '@/hooks/ui/use-first-paint-handover';

type StatePageProps = { isInFront?: boolean; children: ReactNode };

/** Centres a state card where a topic would be, and scrolls if large text makes it too tall. */
export function StatePage({ isInFront, children }: StatePageProps): ReactNode {
  const scrollRef = useFirstPaintHandover(isInFront);
  return (
    <ScrollView ref={scrollRef} tabIndex={0} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: GUTTER },
});
