import { categoryLabel } from '@opinion-spectrum/contract';

import type { DraftValues, SlotValues } from './draft-values';

/** `path` is the name that both the form and the server's errors use. */
export type DraftField = { path: string; label: string; text: string };

type Row = [path: string, label: string, text?: string];

function slotRows(slot: SlotValues): Row[] {
  return [
    ['url', 'link', slot.url],
    ['headline', 'headline', slot.headline],
    ['publication', 'publication', slot.publication],
    ['byline', 'byline', slot.byline],
    ['paywalled', 'behind a paywall', slot.paywalled ? 'Yes' : 'No'],
    ...slot.bullets.map((text, at): Row => [`bullets.${at}`, `bullet ${at + 1}`, text]),
    ['position', 'position', slot.position?.toString()],
  ];
}

/** Every field of the form, from top to bottom. */
export function draftFields(values: DraftValues): DraftField[] {
  const rows: Row[] = [
    ['title', 'Title', values.title],
    ['category', 'Category', values.category ? categoryLabel(values.category) : ''],
    ['summary', 'Summary', values.summary],
    ...values.facts.flatMap((fact, at): Row[] => [
      [`facts.${at}.text`, `Fact ${at + 1}`, fact.text],
      [`facts.${at}.sourceUrl`, `Fact ${at + 1} source link`, fact.sourceUrl],
    ]),
    ...values.opinions.flatMap((slot, at) =>
      slotRows(slot).map(([path, label, text]): Row => [
        `opinions.${at}.${path}`,
        `Opinion ${at + 1} ${label}`,
        text,
      ]),
    ),
    ['leftLabel', 'Left end', values.leftLabel],
    ['rightLabel', 'Right end', values.rightLabel],
    ['correction', 'Correction note', values.correction],
    ['publishAt', 'Date and time'],
  ];
  return rows.map(([path, label, text = '']) => ({ path, label, text: text.trim() }));
}

export type Difference = { label: string; mine: string; theirs: string };

export function differences(mine: DraftValues, theirs: DraftValues): Difference[] {
  const textsOf = (values: DraftValues): Map<string, string> =>
    new Map(draftFields(values).map(({ label, text }) => [label, text]));
  const myTexts = textsOf(mine);
  const theirTexts = textsOf(theirs);
  return [...new Set([...myTexts.keys(), ...theirTexts.keys()])]
    .map((label) => ({
      label,
      mine: myTexts.get(label) ?? '',
      theirs: theirTexts.get(label) ?? '',
    }))
    .filter((field) => field.mine !== field.theirs);
}
