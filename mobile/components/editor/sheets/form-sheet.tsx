import { useIsFocused } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { Sheet } from '@/components/ui/sheet';
import { useUser } from '@/stores/session';

/** Steps aside while Sign-in or Feeds covers the form, and comes back with it. */
export function FormSheet(props: Omit<ComponentProps<typeof Sheet>, 'visible'>): ReactNode {
  const isFocused = useIsFocused();
  const user = useUser();
  return <Sheet {...props} visible={isFocused && user !== null} />;
}
