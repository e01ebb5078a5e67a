import { useIsFocused } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { Sheet } from '@/components/ui/sheet';
import { useUser } from '@/stores/accounts/session';

/** A sheet that hides while another screen, such as Sign-in, covers the form. */
export function FormSheet(props: Omit<ComponentProps<typeof Sheet>, 'visible'>): ReactNode {
  const isFocused = useIsFocused();
  const user = useUser();
  return <Sheet {...props} visible={isFocused && user !== null} />;
}
