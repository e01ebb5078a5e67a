import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';

export function SpectrumScreen(): ReactNode {
  return <Screen title="Opinion Spectrum" backTo="/" />;
}
