import { type Category, categoryLabel, type Picture } from '@opinion-spectrum/contract';

import { type DraftValues, type FactValues, fieldsOf, type SlotValues } from './draft-values';
import { dateTimeLabel } from './local-time';

/** In the form's order. A field that the contract gains does not compile until it is named here. */
const TOPIC_LABELS: Record<keyof DraftValues, string> = {
  title: 'Title',
  category: 'Category',
  summary: 'Summary',
  picture: 'Picture',
  facts: 'Fact',
  opinions: 'Opinion',
  leftLabel: 'Left end',
  rightLabel: 'Right end',
  correction: 'Correction note',
  publishAt: 'Date and time',
};

const PART_LABELS: Record<
  keyof Picture | keyof FactValues | Exclude<keyof SlotValues, 'id'>,
  string
> = {
  fileId: '',
  alt: 'description',
  credit: 'credit',
  text: '',
  sourceUrl: 'source link',
  url: 'link',
  headline: 'headline',
  publication: 'publication',
  byline: 'byline',
  paywalled: 'paywall',
  bullets: 'bullet',
  position: 'position',
};

const LABELS: Record<string, string> = { ...TOPIC_LABELS, ...PART_LABELS };

/** "Opinion 2 bullet 1" for `opinions.1.bullets.0`. */
export function fieldLabel(path: string): string {
  const words = path.split('.').map((key) => LABELS[key] ?? Number(key) + 1);
  return words.join(' ').trim();
}

const REMOVALS: Record<string, string> = { facts: 'Fewer facts', opinions: 'Fewer opinions' };

/** "Title, Opinion 2 bullets" for the paths that `changedFields` gives. */
export function changeLabels(paths: string[]): string {
  return paths
    .map((path) => REMOVALS[path] ?? fieldLabel(path).replace(/bullet$/, 'bullets'))
    .join(', ');
}

/** A field's value in words. A whole fact or opinion has a line for each of its fields. */
export function fieldText(path: string, value: unknown): string {
  const lines = fieldsOf(value, path).map(([field, content]) => {
    if (content === null || content === undefined) return '';
    if (field === 'picture.fileId') return 'A picture';
    if (field === 'category') return categoryLabel(content as Category);
    if (field === 'publishAt') return dateTimeLabel(content as string);
    if (field.endsWith('paywalled')) return content ? 'Behind a paywall' : 'No paywall';
    return field.endsWith('position') ? `Position ${content}` : String(content).trim();
  });
  return lines.filter(Boolean).join('\n');
}

/** Every field of the form from top to bottom, by the path that the server's errors also use. */
export function fieldPaths(values: DraftValues): string[] {
  const keys = Object.keys(TOPIC_LABELS) as (keyof DraftValues)[];
  return keys.flatMap((key) => fieldsOf(values[key], key).map(([path]) => path));
}
