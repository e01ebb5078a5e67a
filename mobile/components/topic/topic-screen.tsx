import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';

export function TopicScreen(): ReactNode {
  return <Screen title="Topic" backTo="/" />;
}
