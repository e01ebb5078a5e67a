import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';

export function TopicFormScreen(): ReactNode {
  return <Screen title="Topic" backTo="/editor" />;
}
