import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { useProblems } from '@/hooks/editor/use-problems';

export function ProblemBanners(): ReactNode {
  return useProblems().map(({ kind, message }) => (
    <Banner key={kind} tone="warning" message={message} />
  ));
}
