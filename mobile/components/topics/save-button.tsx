import type { Topic } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { deviceStorage } from '@/lib/device/device-storage';
import { haptics } from '@/lib/platform/haptics';
import { addBookmark, removeBookmark, useBookmarks } from '@/stores/topics/bookmarks';
import { showMessage } from '@/stores/ui/messages';

import { BOOKMARK_GLYPHS } from './bookmark-glyphs';

async function save(topic: Topic): Promise<string> {
  if (!addBookmark(topic)) return 'Saved is full. Remove a topic from it first.';
  return (await deviceStorage.flush())
    ? 'Saved for offline reading. Find it under Search.'
    : "This device's storage is full or blocked, so the topic may not stay saved.";
}

export function SaveButton({ topic }: { topic: Topic }): ReactNode {
  const isSaved = useBookmarks(({ copies }) => topic.id in copies);

  function toggle(): void {
    haptics.tick();
    if (isSaved) removeBookmark(topic.id);
    else void save(topic).then(showMessage);
  }

  return (
    <IconButton
      icon={isSaved ? BOOKMARK_GLYPHS.filled : BOOKMARK_GLYPHS.outline}
      label={isSaved ? 'Remove from Saved' : 'Save topic'}
      onPress={toggle}
    />
  );
}
