import {
  BULLET_COUNT,
  type Category,
  type EditorTopic,
  FACT_COUNT,
  type Position,
  POSITIONS,
} from '@opinion-spectrum/contract';
import { tidyLink } from '@opinion-spectrum/contract/rules';

export type FactValues = { text: string; sourceUrl: string };

export type SlotValues = {
  id: string | null;
  position: Position | null;
  url: string;
  headline: string;
  publication: string;
  byline: string;
  paywalled: boolean;
  bullets: string[];
};

/** What the topic form holds, exactly as typed. It is also a `Draft` that the server accepts. */
export type DraftValues = {
  title: string;
  category: Category | null;
  summary: string;
  publishAt: string | null;
  leftLabel: string;
  rightLabel: string;
  correction: string;
  facts: FactValues[];
  opinions: SlotValues[];
};

export const blankFact = (): FactValues => ({ text: '', sourceUrl: '' });

function mapAtLeast<Item, Value>(
  fewest: number,
  items: Item[] = [],
  toValue: (item: Item | undefined) => Value,
): Value[] {
  return Array.from({ length: Math.max(fewest, items.length) }, (_, at) => toValue(items[at]));
}

function slotValues(opinion: EditorTopic['opinions'][number] | undefined): SlotValues {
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
export function draftValues(topic: EditorTopic | null): DraftValues {
  return {
    title: topic?.title ?? '',
    category: topic?.category ?? null,
    summary: topic?.summary ?? '',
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

/** Equal for two versions that say the same, whatever their ids, date and stray spaces. */
export function wordingOf(values: DraftValues): string {
  const trimmed = (...texts: string[]): string[] => texts.map((text) => text.trim());
  return JSON.stringify([
    values.category,
    trimmed(values.title, values.summary, values.leftLabel, values.rightLabel, values.correction),
    values.facts.map((fact) => [fact.text.trim(), tidyLink(fact.sourceUrl)]),
    values.opinions.map((slot) => [
      slot.position,
      slot.paywalled,
      tidyLink(slot.url),
      trimmed(slot.headline, slot.publication, slot.byline, ...slot.bullets),
    ]),
  ]);
}

export function differsFrom(topic: EditorTopic | null, values: DraftValues): boolean {
  const saved = draftValues(topic);
  const savesItsDate = !topic?.wasLive || topic.state === 'scheduled';
  if (savesItsDate && values.publishAt !== saved.publishAt) return true;
  return wordingOf(values) !== wordingOf(saved);
}
