import type { Storage } from './storage';

export type LiveTopics = object;

export async function createLiveTopics(_storage: Storage): Promise<LiveTopics> {
  return {};
}
