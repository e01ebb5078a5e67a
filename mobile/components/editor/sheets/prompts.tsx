import type { EditorTopic, ReactionsChoice } from '@opinion-spectrum/contract';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { ChangedLink } from '@/lib/editor/changed-links';
import { fieldLabel, fieldText } from '@/lib/editor/draft-fields';
import type { SlotValues } from '@/lib/editor/draft-values';
import { dateTimeLabel } from '@/lib/editor/local-time';
import type { Conflict, Side } from '@/lib/editor/merge-drafts';

import type { Prompt } from './use-prompt';

export function conflictPrompt({ path, mine, theirs }: Conflict): Prompt<Side> {
  const textOf = (value: unknown): string =>
    value === undefined ? '(removed)' : fieldText(path, value) || '(empty)';
  return {
    title: 'Changed elsewhere',
    body: (
      <>
        <Text>This was also changed while you were editing. Your choice affects nothing else.</Text>
        <Card>
          <Text variant="label" heading={3}>
            {fieldLabel(path)}
          </Text>
          <Text selectable>Yours: {textOf(mine)}</Text>
          <Text selectable>Theirs: {textOf(theirs)}</Text>
        </Card>
      </>
    ),
    choices: [
      { label: 'Save my version', answer: 'mine' },
      { label: 'Use their version', answer: 'theirs', kind: 'secondary' },
    ],
  };
}

/** `slot` is what the opinion becomes in the form, if the answer changes it. */
type LinkAnswer = { reactions: ReactionsChoice; slot?: SlotValues };

export function changedLinkPrompt(link: ChangedLink, wasLive: boolean): Prompt<LinkAnswer> {
  const newArticle = (label: string, slot?: SlotValues): Prompt<LinkAnswer>['choices'][number] => ({
    label: `New article: ${label}`,
    answer: { reactions: 'discard', slot },
    kind: 'secondary',
    destructive: wasLive,
  });
  return {
    title: `Is opinion ${link.index + 1} the same article?`,
    body: (
      <>
        <Card>
          <Text selectable>Old link: {link.from}</Text>
          <Text selectable>New link: {link.to || '(empty)'}</Text>
        </Card>
        {link.cleared && <Text>It still has bullets that were written for the old link.</Text>}
        {wasLive && <Text>A new article discards any reactions to the old one, for good.</Text>}
      </>
    ),
    choices: [
      {
        label: wasLive ? 'Same article: keep reactions' : 'Same article',
        answer: { reactions: 'keep' },
      },
      ...(link.cleared
        ? [newArticle('clear old bullets', link.cleared), newArticle('the bullets fit')]
        : [newArticle('discard reactions')]),
    ],
  };
}

export function replaceArticlePrompt(index: number, headline: string): Prompt<true> {
  return {
    title: `Replace opinion ${index + 1}?`,
    body: <Text>Its bullets and paywall mark will be cleared, to make way for “{headline}”.</Text>,
    choices: [{ label: 'Replace the article', answer: true, destructive: true }],
  };
}

export function removalPrompt(): Prompt<'discard'> {
  return {
    title: 'Readers have reacted',
    body: (
      <Text>This save removes an opinion that has reactions. They cannot be brought back.</Text>
    ),
    choices: [
      { label: 'Discard its reactions', answer: 'discard', kind: 'secondary', destructive: true },
    ],
  };
}

/** For a topic that was scheduled or published while this editor was working on it. */
export function noLongerDraftPrompt({ state, publishAt }: EditorTopic): Prompt<true> {
  const when = fieldText('publishAt', publishAt);
  const isScheduled = state === 'scheduled';
  return {
    title: isScheduled ? 'This topic is now scheduled' : 'This topic is now live',
    body: (
      <Text>
        {isScheduled
          ? `It was scheduled for ${when} while you were editing. What you save will go out with it.`
          : `It was published while you were editing, and keeps the date ${when}. Readers will see what you save at once.`}
      </Text>
    ),
    choices: [
      {
        label: isScheduled ? 'Save to the scheduled topic' : 'Save to the live topic',
        answer: true,
      },
    ],
  };
}

/** `pastDate` is kept by a topic that was live, and offered to any other for filling the archive. */
export function publishPrompt(
  wasLive: boolean,
  pastDate: string | null,
): Prompt<{ publishAt: string | null }> {
  const choices: Prompt<{ publishAt: string | null }>['choices'] = [
    { label: 'Publish now', answer: { publishAt: wasLive ? pastDate : null } },
  ];
  if (pastDate && !wasLive) {
    const label = `Publish dated ${dateTimeLabel(pastDate)}`;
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
