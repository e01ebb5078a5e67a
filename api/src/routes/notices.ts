import type { noticeCalls } from '@opinion-spectrum/contract/calls';

import type { Handlers } from '../http/endpoint';
import type { Services } from '../services';
import { collectNotices, readNotices } from '../storage/notices/notices';

export function noticeRoutes({ storage }: Services): Handlers<typeof noticeCalls> {
  return {
    'GET /me/notices': ({ caller, query }) => readNotices(storage, caller, query.cursor),
    'POST /me/notices/collect': async ({ caller }) => ({
      notices: await collectNotices(storage, caller),
    }),
  };
}
