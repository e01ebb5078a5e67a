import type { Config } from '../lib/config';
import type { Storage } from '../storage/storage';

export type NewsSource = { close: () => Promise<void> };

export function createNewsSource(_config: Config, _storage: Storage): NewsSource {
  return { close: async () => {} };
}
