import type { Comparison, Ends } from '@opinion-spectrum/contract';

import type { Prompt } from '@/components/editor/sheets/use-prompt';
import { Text } from '@/components/ui/text';
import type { Side } from '@/lib/editor/merge-drafts';

import { OrderComparison } from './order-comparison';

/** `isReordered` if the form no longer has the order that the colleague's was compared with. */
export function settlePrompt(
  comparison: Comparison,
  ends: Ends,
  isReordered: boolean,
): Prompt<Side> {
  return {
    title: 'Settle the placement',
    body: (
      <>
        <Text>Readers will be told that two editors differed and settled it.</Text>
        <OrderComparison comparison={comparison} ends={ends} viewer="author" />
      </>
    ),
    choices: [
      {
        label: isReordered ? 'Use my new order' : 'Keep my order',
        answer: 'mine',
        kind: 'secondary',
      },
      { label: 'Use their order', answer: 'theirs', kind: 'secondary' },
    ],
  };
}
