import type { EditorTopic } from '@opinion-spectrum/contract';

export type Stage = 'draft' | 'scheduled' | 'published' | 'archived' | 'withdrawn';

/** A topic's state, with a withdrawn one told apart from a draft. One never saved is a draft. */
export function stageOf(topic: EditorTopic | null): Stage {
  if (!topic) return 'draft';
  return topic.state === 'draft' && topic.wasLive ? 'withdrawn' : topic.state;
}

export function isLive(stage: Stage): boolean {
  return stage === 'published' || stage === 'archived';
}

/** Readers see it, or will without another step, so every save must leave it complete. */
export function isCommitted(stage: Stage): boolean {
  return stage === 'scheduled' || isLive(stage);
}
