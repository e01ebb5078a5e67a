import {
  type ChoiceCounts,
  CHOICES,
  POSITIONS,
  type ReaderRange,
} from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';

import { CardHeading } from '@/components/reactions/card-heading';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/topics/use-today';
import { weekStart } from '@/lib/reactions/weeks';
import { requestSignIn } from '@/stores/accounts/sign-in-return';

import { AllFourSides } from './all-four-sides';
import { BothHalves } from './both-halves';
import { ByPosition } from './by-position';

/** The same at both ends, so that the example takes no side. */
const EXAMPLE_COUNTS = {
  1: [1, 3, 4, 3, 2],
  2: [3, 6, 3, 1, 0],
  3: [3, 6, 3, 1, 0],
  4: [1, 3, 4, 3, 2],
};

/** How many weeks ago each of the example's debates was. */
const EXAMPLE_WEEKS = { completed: [7, 6, 5, 5, 3, 3, 2, 1, 1, 1, 0, 0], begun: [6, 2] };

function exampleDebates(today: Date): ReaderRange['recent'] {
  return Object.entries(EXAMPLE_WEEKS).flatMap(([state, weeks]) =>
    weeks.map((ago) => ({
      at: weekStart(today, ago).toISOString(),
      completed: state === 'completed',
    })),
  );
}

const EXAMPLE: ReaderRange = {
  debatesStarted: 14,
  debatesCompleted: 12,
  positions: POSITIONS.map((position) => {
    const counts = CHOICES.map((choice, row) => [choice, EXAMPLE_COUNTS[position][row]]);
    return { position, counts: Object.fromEntries(counts) as ChoiceCounts };
  }),
  recent: [],
  bothHalves: null,
  skipped: [],
};

export function GuestRange(): ReactNode {
  const recent = exampleDebates(useToday());
  return (
    <>
      <Card>
        <Text variant="cardTitle" heading={2}>
          See how widely you read
        </Text>
        <Text>Your reactions draw a private picture of the sides you have heard out.</Text>
        <Button
          label="Sign in"
          onPress={() => requestSignIn({ reason: 'Sign in to see your range.' })}
        />
      </Card>
      <Banner message="An example, with made-up figures." />
      <AllFourSides range={{ ...EXAMPLE, recent }} />
      <ByPosition range={EXAMPLE} />
      <BothHalves latest={null} />
      <Card>
        <CardHeading
          icon="hide"
          title="Opinions you skipped"
          hint="Links to the sides you haven't reacted to will show here."
        />
      </Card>
    </>
  );
}
