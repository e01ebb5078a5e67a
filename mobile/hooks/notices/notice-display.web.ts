import { createListeners } from '@/lib/listeners';
import type { NoticeTarget, ShownNotice } from '@/lib/push/push-provider';
import { dismissMessage, showMessage, useMessageStore } from '@/stores/ui/messages';

const tapped = createListeners<[NoticeTarget]>();
const shownTexts = new Set<string>();

/** As a message in the page: phone browsers refuse `new Notification`, and the page is open anyway. */
export async function showNotice(notice: ShownNotice): Promise<void> {
  const text = `${notice.title}\n${notice.body}`;
  shownTexts.add(text);
  showMessage(
    text,
    notice.topicId ? { label: 'Open', onPress: () => tapped.call(notice) } : undefined,
  );
}

export function clearNotices(): void {
  for (const { id, text } of useMessageStore.getState().waiting) {
    if (shownTexts.has(text)) dismissMessage(id);
  }
  shownTexts.clear();
}

export const onNoticeTap = tapped.add;

export function openNotificationSettings(): void {
  showMessage("Allow notifications in your browser's settings for this site.");
}
