import { showMessage } from '@/stores/messages';

/** Opens the browser's share sheet, or copies the link where there is none. */
export async function shareLink(title: string, url: string): Promise<void> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    showMessage('Link copied');
    return;
  }
  try {
    await navigator.share({ title, url });
  } catch (error) {
    const wasDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!wasDismissed) throw error;
  }
}
