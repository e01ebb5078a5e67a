import type { Config } from '../lib/config';
import type { Storage } from '../storage/storage';

export type Mailer = { close: () => Promise<void> };

export async function createMailer(_config: Config, _storage: Storage): Promise<Mailer> {
  return { close: async () => {} };
}
