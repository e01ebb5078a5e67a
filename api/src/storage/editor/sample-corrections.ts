import type { EditorTopic } from '@opinion-spectrum/contract';
import { eq } from 'drizzle-orm';

import { topics } from '../schema/topics';
import type { Storage } from '../storage';

/** For the demo, which moves its samples' dates forward. No call can change a note's date. */
export function redateSampleCorrections(storage: Storage, topic: EditorTopic): Promise<void> {
  return storage.write(async (tx, signal) => {
    const at = storage.clock().toISOString();
    const corrections = topic.corrections.map(({ text }) => ({ text, at }));
    await tx.update(topics).set({ corrections }).where(eq(topics.id, topic.id));
    signal('topic', topic.id);
  });
}
