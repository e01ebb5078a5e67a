import type { Results } from '@opinion-spectrum/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AnswerGate } from '@/components/reactions/answer-gate';
import { CardHeading } from '@/components/reactions/card-heading';
import { SupportLegend } from '@/components/reactions/support-bar';
import { CommonGround } from '@/components/recap/common-ground';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useResults } from '@/hooks/results/use-results';

import { NewsletterFigures, TurnoutFigures } from './figures';
import { OpinionResultCard } from './opinion-result-card';

export function ResultsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useResults(id);
  const edit = (): void => router.push(`/editor/${id}`);
  return (
    <Screen
      title="Results"
      backTo="/editor"
      actions={<IconButton icon="edit" label="Edit this topic" onPress={edit} />}
    >
      <AnswerGate query={query} name="This report" queued={[]}>
        {(results) => <Report results={results} />}
      </AnswerGate>
    </Screen>
  );
}

function Report({ results }: { results: Results }): ReactNode {
  const placed = results.opinions.flatMap(({ opinionId: id, position, headline }) =>
    position ? { id, position, headline } : [],
  );
  return (
    <>
      <Text variant="cardTitle" color="accent" heading={2}>
        {results.title}
      </Text>
      <TurnoutFigures {...results} />
      <CardHeading
        icon="range"
        title="Reactions and flags"
        hint="Counts only, never names. A flag moves nothing by itself."
      />
      {results.opinions.some(({ tally }) => tally.counts) && <SupportLegend />}
      {results.opinions.map((opinion) => (
        <OpinionResultCard key={opinion.opinionId} opinion={opinion} ends={results} />
      ))}
      <CommonGround topic={{ ...results, opinions: placed }} recap={results} />
      <NewsletterFigures counts={results.newsletters} />
    </>
  );
}
