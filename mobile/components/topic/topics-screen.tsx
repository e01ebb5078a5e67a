import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';

export function TopicsScreen(): ReactNode {
  return <Screen title="Topics" />;
}
