import { batched } from '../../lib/batcher';
import type { Storage } from '../storage';
import { claimMail, type MailKind, pauseMail, type QueuedMail, removeMail } from './outbox';

/** One kind of mail in the outbox. Senders that ask at the same moment share one statement. */
export type MailQueue = {
  claim: (sender: number) => Promise<QueuedMail | undefined>;
  removeSent: (id: string) => Promise<unknown>;
  pause: (id: string) => Promise<unknown>;
};

export function openMailQueue(storage: Storage, kind: MailKind): MailQueue {
  return {
    claim: batched(async (senders) => {
      const claimed = await claimMail(storage, kind, senders.length);
      return senders.map((_, index) => claimed[index]);
    }),
    removeSent: batched((ids) => removeMail(storage.db, ids, 'sent').then(() => ids)),
    pause: batched((ids) => pauseMail(storage.db, ids).then(() => ids)),
  };
}
