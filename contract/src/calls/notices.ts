import { cursorQuerySchema, noticeListSchema, noticePageSchema } from '../schemas';
import type { Calls } from './call';

export const noticeCalls = {
  'GET /me/notices': {
    summary: "The reader's notices after a cursor, or since this sign-in",
    access: 'reader',
    query: cursorQuerySchema,
    answer: noticePageSchema,
  },
  'POST /me/notices/collect': {
    summary: "Hands over the reader's waiting notices, each once to a session",
    access: 'reader',
    answer: noticeListSchema,
  },
} satisfies Calls;
