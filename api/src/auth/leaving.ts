import { eraseAccount } from '../storage/accounts/accounts';
import { endSession } from '../storage/accounts/sessions';
import type { Storage } from '../storage/storage';
import { writeAsCaller } from './context';
import type { Caller } from './identify';

export function signOut(storage: Storage, caller: Caller): Promise<void> {
  return writeAsCaller(storage, caller, async (tx, announce) => {
    await endSession(tx, caller.id, caller.sessionId);
    announce('account', caller.id);
  });
}

export function deleteAccount(storage: Storage, caller: Caller): Promise<void> {
  return writeAsCaller(storage, caller, async (tx, announce) => {
    await eraseAccount(tx, caller, storage.clock());
    announce('account', caller.id);
  });
}
