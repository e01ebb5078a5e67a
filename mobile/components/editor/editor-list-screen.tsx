import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';

export function EditorListScreen(): ReactNode {
  return <Screen title="Editor" />;
}
