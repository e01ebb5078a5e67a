import { deviceStorage } from '@/lib/device/device-storage';
import type { BulletLinks } from '@/lib/editor/changed-links';
import { draftValues } from '@/lib/editor/draft-values';
import type { Edit } from '@/lib/editor/merge-drafts';
import type { TopicKey } from '@/lib/editor/topic-writes';
import { completeTopic } from '@/lib/topics/stored-topic';

import { createDeviceStore } from '@/stores/device-store';

/** What an editor has typed into one topic, and the server is not known to have. */
export type UnsavedWork = TopicKey & Edit & { bulletLinks?: BulletLinks };

function completeWork({ base, values, sent, ...work }: UnsavedWork): UnsavedWork {
  const blank = draftValues(null);
  return {
    ...work,
    base: base && completeTopic(base),
    values: { ...blank, ...values },
    sent: sent && { ...blank, ...sent },
  };
}

/** Most recently changed first. */
export const useUnsavedWorkStore = createDeviceStore<{ works: UnsavedWork[] }>(
  'unsaved-work',
  { works: [] },
  deviceStorage,
  ({ works }) => ({ works: works.map(completeWork) }),
);

function matches(work: UnsavedWork, { editorId, topicId }: TopicKey): boolean {
  return work.editorId === editorId && work.topicId === topicId;
}

export function findWork(key: TopicKey): UnsavedWork | undefined {
  return useUnsavedWorkStore.getState().works.find((work) => matches(work, key));
}

/** Takes in what another tab has written but not yet announced, as any change to the store does. */
export function rereadWork(): void {
  useUnsavedWorkStore.setState((state) => state);
}

export function keepWork(work: UnsavedWork): void {
  useUnsavedWorkStore.setState(({ works }) => ({
    works: [work, ...works.filter((other) => !matches(other, work))],
  }));
}

export function forgetWork(key: TopicKey): void {
  useUnsavedWorkStore.setState(({ works }) => ({
    works: works.filter((work) => !matches(work, key)),
  }));
}

export function forgetWorkOf(editorId: string): void {
  useUnsavedWorkStore.setState(({ works }) => ({
    works: works.filter((work) => work.editorId !== editorId),
  }));
}
