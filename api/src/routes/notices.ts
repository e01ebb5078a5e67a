import {
  cursorQuerySchema,
  noticeListSchema,
  noticePageSchema,
} from '@opinion-spectrum/contract/schemas';

import type { Endpoint } from '../http/endpoint';
import type { Services } from '../services';
import { collectNotices, readNotices } from '../storage/notices/notices';

export function noticeRoutes(endpoint: Endpoint, { storage }: Services): void {
  endpoint(
    {
      method: 'get',
      path: '/me/notices',
      summary: "The reader's notices after a cursor, or since this sign-in",
      access: 'reader',
      query: cursorQuerySchema,
      answer: noticePageSchema,
    },
    ({ caller, query }) => readNotices(storage, caller, query.cursor),
  );

  endpoint(
    {
      method: 'post',
      path: '/me/notices/collect',
      summary: "Hands over the reader's waiting notices, each once to a session",
      access: 'reader',
      answer: noticeListSchema,
    },
    async ({ caller }) => ({ notices: await collectNotices(storage, caller) }),
  );
}
