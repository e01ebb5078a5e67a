import { openBrowserAsync } from 'expo-web-browser';

import { showMessage } from '@/stores/messages';

/** Opens a web page in the system browser. */
export function openLink(url: string): void {
  openBrowserAsync(url).catch(() => showMessage("This link can't be opened."));
}
