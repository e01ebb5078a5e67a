import type { FieldErrors } from '@opinion-spectrum/contract';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { differences } from '@/lib/editor/draft-fields';
import type { DraftValues } from '@/lib/editor/draft-values';
import { momentInWords } from '@/lib/editor/local-time';
import type { ReactionsChoice } from '@/lib/editor/save-draft';

import type { Question } from './use-question';

export function conflictQuestion(
  mine: DraftValues,
  theirs: DraftValues,
): Question<'mine' | 'theirs'> {
  return {
    title: 'Changed elsewhere',
    body: (
      <>
        <Text>
          Another version was saved after you opened this topic. Choose one, or close this to go on
          editing yours.
        </Text>
        {differences(mine, theirs).map((field) => (
          <Card key={field.label}>
            <Text variant="label" heading={3}>
              {field.label}
            </Text>
            <Text selectable>Yours: {field.mine || '(empty)'}</Text>
            <Text selectable>Theirs: {field.theirs || '(empty)'}</Text>
          </Card>
        ))}
      </>
    ),
    choices: [
      { label: 'Save my version', answer: 'mine' },
      { label: 'Use their version', answer: 'theirs', kind: 'secondary' },
    ],
  };
}

/** `fields` names each changed link, and `opinions` if one was dropped altogether. */
export function reactionsQuestion(fields: FieldErrors): Question<ReactionsChoice> {
  const numbers = Object.keys(fields).map((path) => Number(path.split('.')[1]) + 1);
  const discard = { answer: 'discard', kind: 'secondary', destructive: true } as const;
  const title = 'Readers have reacted';
  if (fields.opinions) {
    const choices = [{ ...discard, label: 'Discard its reactions' }];
    return { title, body: <Text>{fields.opinions}</Text>, choices };
  }
  return {
    title,
    body: (
      <Text>
        You changed the link of opinion {numbers.join(' and opinion ')}. Reactions belong to the
        article that readers saw. Discarding them cannot be undone.
      </Text>
    ),
    choices: [
      { label: 'Same article: keep reactions', answer: 'keep' },
      { ...discard, label: 'New article: discard reactions' },
    ],
  };
}

/** `pastDate` is offered for filling the archive. */
export function publishQuestion(
  wasLive: boolean,
  pastDate: string | null,
): Question<{ publishAt: string | null }> {
  const choices: Question<{ publishAt: string | null }>['choices'] = [
    { label: 'Publish now', answer: { publishAt: null } },
  ];
  if (pastDate) {
    const label = `Publish dated ${momentInWords(pastDate)}`;
    choices.push({ label, answer: { publishAt: pastDate }, kind: 'secondary' });
  }
  return {
    title: 'Publish this topic?',
    body: (
      <Text>
        {wasLive
          ? 'Readers will see it again, with its reactions.'
          : 'Readers will see it at once. After that it can be corrected or withdrawn, but not deleted.'}
      </Text>
    ),
    choices,
  };
}
