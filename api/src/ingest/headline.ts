import { LONGEST } from '@opinion-spectrum/contract';

import { oneLine } from './plain-text';

/** "Rents must fall - Harbour Post" without the name that an aggregator or a page's title adds. */
export function headlineWithout(title: string, ...publications: (string | null)[]): string {
  const line = oneLine(title, LONGEST.headline + LONGEST.publication);
  const names = publications.map((name) => name?.toLowerCase());
  const ending = [...line.matchAll(/ [-–—|·:]{1,2} /g)].find(({ 0: separator, index }) =>
    names.includes(line.slice(index + separator.length).toLowerCase()),
  );
  return oneLine(line.slice(0, ending?.index), LONGEST.headline);
}
