import { PRODUCT_NAME } from '@opinion-spectrum/contract';

import { useOverview } from '@/hooks/topics/topics';

export function usePublicationName(): string {
  return useOverview()?.name ?? PRODUCT_NAME;
}
