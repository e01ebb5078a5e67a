import type { Article } from '@opinion-spectrum/contract';
import type { Path } from 'react-hook-form';

import { fieldPaths } from './draft-fields';
import { type DraftValues, fieldsOf, type SlotValues } from './draft-values';

export type SlotProgress = 'empty' | 'begun' | 'finished';

/** The position does not count, since the blind board sets it afterwards. */
export function slotProgress({ url, headline, publication, bullets }: SlotValues): SlotProgress {
  const written = [url, headline, publication, ...bullets].map((text) => text.trim() !== '');
  if (written.every(Boolean)) return 'finished';
  return written.some(Boolean) ? 'begun' : 'empty';
}

/** The slot holding another article, without the old one's bullets and paywall mark. */
export function withArticle(slot: SlotValues, article: Article): SlotValues {
  const { url, headline, publication, byline } = article;
  const bullets = slot.bullets.map(() => '');
  return { ...slot, url, headline, publication, byline: byline ?? '', paywalled: false, bullets };
}

/** 2 for `opinions.2.url`, and null for a field outside the opinions. */
export function slotIndexOf(path: string): number | null {
  const [list, index] = path.split('.');
  return list === 'opinions' ? Number(index) : null;
}

const REQUIRED_TEXT = /^(title|summary)$|\.(text|url|headline|publication|bullets\.\d+)$/;

/** The texts that publishing needs and that are still empty, from top to bottom. */
export function emptyFields(values: DraftValues, below?: string): Path<DraftValues>[] {
  const texts = new Map(fieldsOf(values));
  const paths = fieldPaths(values) as Path<DraftValues>[];
  return paths
    .slice(paths.findIndex((path) => path === below) + 1)
    .filter((path) => REQUIRED_TEXT.test(path) && !String(texts.get(path)).trim());
}
