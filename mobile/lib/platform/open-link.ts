import { openBrowserAsync } from 'expo-web-browser';

/** Opens a web page in the system browser. */
export async function openLink(url: string): Promise<void> {
  await openBrowserAsync(url);
}
