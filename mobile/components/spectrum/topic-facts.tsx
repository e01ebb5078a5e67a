import type { Topic } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';

import { Corrections } from '@/components/topics/corrections';
import { PlacementClaim } from '@/components/topics/placement-claim';
import { QuickFacts } from '@/components/topics/quick-facts';
import { Text } from '@/components/ui/text';
import { useHiddenSources } from '@/hooks/spectrum/use-hidden-sources';

/** The facts beside an opinion, under the whole title, which the header may have cut short. */
export function TopicFacts({ topic }: { topic: Topic }): ReactNode {
  const { hide, facts, corrections } = useHiddenSources(topic);
  return (
    <>
      <Text variant="label" color="muted">
        {hide(topic.title)}
      </Text>
      <Corrections corrections={corrections} />
      <QuickFacts facts={facts} />
      <PlacementClaim topic={topic} />
    </>
  );
}
