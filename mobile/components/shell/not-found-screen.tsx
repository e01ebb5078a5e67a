import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { StateCard } from '@/components/ui/state-card';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Not found" backTo="/">
      <StateCard
        icon="search"
        title="There is no page here"
        message="The link may be mistyped or cut short."
        action={{ label: "Go to today's topic", onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
