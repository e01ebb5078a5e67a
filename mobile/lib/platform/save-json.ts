import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet, from which the reader saves or sends the file. */
export async function saveJson(name: string, json: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** Not done when the sheet closes, since the app that was chosen may read the file later. */
export function removeCachedJson(name: string): void {
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();
}
