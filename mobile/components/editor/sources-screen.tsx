import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';

export function SourcesScreen(): ReactNode {
  return <Screen title="Feeds" backTo="/editor" />;
}
