import { BULLET_COUNT, type CleanDraft, FACT_COUNT, POSITIONS } from '@opinion-spectrum/contract';

/** The contract's fields, with the `Optional` texts as a form holds them: empty rather than null. */
type AsTyped<Fields, Optional extends keyof Fields> = Omit<Fields, Optional> &
  Record<Optional, string>;

export type FactValues = AsTyped<CleanDraft['facts'][number], 'sourceUrl'>;
export type SlotValues = AsTyped<CleanDraft['opinions'][number], 'byline'>;

/** What the topic form holds, exactly as typed. It is also a `Draft` that the server accepts. */
export type DraftValues = AsTyped<
  Omit<Required<CleanDraft>, 'facts' | 'opinions'>,
  'leftLabel' | 'rightLabel' | 'correction'
> & { facts: FactValues[]; opinions: SlotValues[] };

export const blankFact = (): FactValues => ({ text: '', sourceUrl: '' });

function mapAtLeast<Item, Value>(
  fewest: number,
  items: Item[] = [],
  toValue: (item: Item | undefined) => Value,
): Value[] {
  return Array.from({ length: Math.max(fewest, items.length) }, (_, at) => toValue(items[at]));
}

function slotValues(opinion: CleanDraft['opinions'][number] | undefined): SlotValues {
  return {
    id: opinion?.id ?? null,
    position: opinion?.position ?? null,
    url: opinion?.url ?? '',
    headline: opinion?.headline ?? '',
    publication: opinion?.publication ?? '',
    byline: opinion?.byline ?? '',
    paywalled: opinion?.paywalled ?? false,
    bullets: mapAtLeast(BULLET_COUNT, opinion?.bullets, (bullet) => bullet ?? ''),
  };
}

/** A saved topic, or a new one, with an empty field for whatever publishing will ask for. */
export function draftValues(topic: CleanDraft | null): DraftValues {
  return {
    title: topic?.title ?? '',
    category: topic?.category ?? null,
    summary: topic?.summary ?? '',
    picture: topic?.picture ?? null,
    publishAt: topic?.publishAt ?? null,
    leftLabel: topic?.leftLabel ?? '',
    rightLabel: topic?.rightLabel ?? '',
    correction: topic?.correction ?? '',
    facts: mapAtLeast(FACT_COUNT.fewest, topic?.facts, (fact) => ({
      text: fact?.text ?? '',
      sourceUrl: fact?.sourceUrl ?? '',
    })),
    opinions: mapAtLeast(POSITIONS.length, topic?.opinions, slotValues),
  };
}

type Leaf = [path: string, value: unknown];

export function isGroup(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

export const childPath = (path: string, key: string | number): string =>
  path ? `${path}.${key}` : `${key}`;

/** Each single value within a draft or a part of one, by its path, such as `facts.0.text`. */
export function leavesOf(value: unknown, path = ''): Leaf[] {
  if (!isGroup(value)) return [[path, value]];
  return Object.entries(value).flatMap(([key, inner]) => leavesOf(inner, childPath(path, key)));
}

/** The values that an editor sets, which is all but the opinions' ids. */
export function fieldsOf(value: unknown, path = ''): Leaf[] {
  return leavesOf(value, path).filter(([leaf]) => !/^(opinions\.\d+\.)?id$/.test(leaf));
}

/** True for two drafts, or parts of them, that differ at most in ids and stray spaces. */
export function hasSameContent(one: unknown, other: unknown): boolean {
  if (one === other) return true;
  const trimmed = (value: unknown): unknown => (typeof value === 'string' ? value.trim() : value);
  const fields = fieldsOf(one);
  const others = new Map(fieldsOf(other));
  return (
    fields.length === others.size &&
    fields.every(([path, value]) => trimmed(value) === trimmed(others.get(path)))
  );
}
