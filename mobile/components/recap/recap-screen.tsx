import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';

export function RecapScreen(): ReactNode {
  return <Screen title="Recap" backTo="/" />;
}
