import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { queryClient } from '@/lib/api/query-client';
import { useConfirmationStore } from '@/stores/ui/confirmation';

import { MessageBar } from './message-bar';
import { ThemeProvider } from './theme-provider';

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const question = useConfirmationStore((state) => state.open);
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider>
          {children}
          <MessageBar />
          {question && <ConfirmDialog {...question} />}
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
