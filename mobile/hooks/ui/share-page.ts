import { SERVER_URL } from '@/lib/platform/app-settings';
import { shareLink } from '@/lib/platform/share-link';
import { showMessage } from '@/stores/ui/messages';

/** Shares the web address of one of the app's screens, and says so if it was copied instead. */
export async function sharePage(title: string, path: string): Promise<void> {
  const url = SERVER_URL + path;
  try {
    if ((await shareLink(title, url)) === 'copied') showMessage('Link copied');
  } catch {
    showMessage(`Couldn't share it. The link is ${url}`);
  }
}
