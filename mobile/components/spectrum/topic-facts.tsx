import type { Topic } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';

import { QuickFacts } from '@/components/topics/quick-facts';
import { Text } from '@/components/ui/text';
import { useHiddenSources } from '@/hooks/spectrum/use-hidden-sources';

/** The facts beside an opinion, under the whole title, which the header may have cut short. */
export function TopicFacts({ topic }: { topic: Topic }): ReactNode {
  const { hide, facts } = useHiddenSources(topic);
  return (
    <>
      <Text variant="label" color="muted">
        {hide(topic.title)}
      </Text>
      <QuickFacts facts={facts} />
    </>
  );
}
