import { noticeListSchema } from '@opinion-spectrum/contract/schemas';

import type { Services } from '../services';
import { collectNotices } from '../storage/notices/notices';
import type { Endpoint } from '../http/endpoint';

export function noticeRoutes(endpoint: Endpoint, { storage }: Services): void {
  endpoint(
    {
      method: 'post',
      path: '/me/notices/collect',
      summary: "Hands over the reader's waiting notices, each once",
      access: 'reader',
      answer: noticeListSchema,
    },
    async ({ caller }) => ({ notices: await collectNotices(storage.db, caller.id) }),
  );
}
