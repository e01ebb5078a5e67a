import type { User } from '@opinion-spectrum/contract';

import type { Config } from '../lib/config';
import type { Mailer } from '../mail/mailer';
import type { Storage } from '../storage/storage';

export type Caller = User;

export type Accounts = { identify: (token: string) => Promise<Caller | null> };

export async function createAccounts(
  _config: Config,
  _storage: Storage,
  _mailer: Mailer,
): Promise<Accounts> {
  return { identify: async () => null };
}
