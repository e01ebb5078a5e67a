import { MINUTE_MS } from '@opinion-spectrum/contract';

export async function saveJson(name: string, json: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // A browser may ask the reader first, and read the address only then.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}

/** A browser keeps no copy for the app. */
export const removeCachedJson: (name: string) => void = () => undefined;
