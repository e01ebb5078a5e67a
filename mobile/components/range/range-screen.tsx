import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';

export function RangeScreen(): ReactNode {
  return <Screen title="Your range" />;
}
