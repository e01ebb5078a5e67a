import type { EditorTopic } from '@opinion-spectrum/contract';

import type { DraftValues } from '@/lib/editor/draft-values';

import { createDeviceStore } from './device-store';

/** What an editor has typed into one topic, and the server is not known to have. */
export type UnsavedWork = {
  editorId: string;
  topicId: string;
  values: DraftValues;
  /** The saved version that the values were typed over. Null if there is none yet. */
  base: EditorTopic | null;
  /** The wording of saves that got no answer. */
  unanswered: string[];
  changedAt: number;
};

type WorkKey = Pick<UnsavedWork, 'editorId' | 'topicId'>;

/** Most recently changed first. */
export const useUnsavedWorkStore = createDeviceStore<{ works: UnsavedWork[] }>('unsaved-work', {
  works: [],
});

function matches(work: UnsavedWork, { editorId, topicId }: WorkKey): boolean {
  return work.editorId === editorId && work.topicId === topicId;
}

export function findWork(key: WorkKey): UnsavedWork | undefined {
  return useUnsavedWorkStore.getState().works.find((work) => matches(work, key));
}

export function keepWork(work: UnsavedWork): void {
  useUnsavedWorkStore.setState(({ works }) => ({
    works: [work, ...works.filter((other) => !matches(other, work))],
  }));
}

export function forgetWork(key: WorkKey): void {
  useUnsavedWorkStore.setState(({ works }) => ({
    works: works.filter((work) => !matches(work, key)),
  }));
}

export function forgetWorkOf(editorId: string): void {
  useUnsavedWorkStore.setState(({ works }) => ({
    works: works.filter((work) => work.editorId !== editorId),
  }));
}
