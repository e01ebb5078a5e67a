import type { CleanDraft } from '../schemas';
import { tidyDraft } from './tidy-draft';

const asText = (value: unknown): string => JSON.stringify(value ?? null);

function changedKeys<Fields extends object>(before: Fields, after: Fields): string[] {
  const keys = Object.keys(after) as (keyof Fields & string)[];
  return keys.filter((key) => key !== 'id' && asText(before[key]) !== asText(after[key]));
}

/** Facts are matched by content, so that removing one does not count as changing those below it. */
function changedFacts(before: CleanDraft, after: CleanDraft): string[] {
  const textsOf = ({ facts }: CleanDraft): string[] =>
    facts.map(({ text, sourceUrl }) => asText([text, sourceUrl]));
  const [old, now] = [textsOf(before), textsOf(after)];
  const isChanged = (text: string, at: number): boolean =>
    old.length === now.length ? old[at] !== text : !old.includes(text);
  const paths = now.flatMap((text, at) => (isChanged(text, at) ? `facts.${at}` : []));
  return now.length < old.length ? [...paths, 'facts'] : paths;
}

function changedOpinions(before: CleanDraft, after: CleanDraft): string[] {
  const paths = after.opinions.flatMap((opinion, at) => {
    const old = before.opinions.find(({ id }) => id && id === opinion.id) ?? before.opinions[at];
    return old ? changedKeys(old, opinion).map((key) => `opinions.${at}.${key}`) : `opinions.${at}`;
  });
  return after.opinions.length < before.opinions.length ? [...paths, 'opinions'] : paths;
}

type Header = Record<Exclude<keyof CleanDraft, 'facts' | 'opinions'>, unknown>;

function headerOf(draft: CleanDraft): Header {
  const { title, category, summary, picture, leftLabel, rightLabel, correction, publishAt } = draft;
  return { title, category, summary, picture, leftLabel, rightLabel, correction, publishAt };
}

/** Paths such as `title`, `facts.0` and `opinions.2.position`. A bare list means a removal. */
export function changedFields(saved: CleanDraft, edited: CleanDraft): string[] {
  const [before, after] = [tidyDraft(saved), tidyDraft(edited)];
  return [
    ...changedKeys(headerOf(before), headerOf(after)),
    ...changedFacts(before, after),
    ...changedOpinions(before, after),
  ];
}
