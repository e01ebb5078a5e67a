import { publicationChangeSchema, publicationSchema } from '../schemas';
import type { Calls } from './call';

export const publicationCalls = {
  'GET /publication': {
    summary: "The newsroom's name, addresses and pages, as plain text",
    access: 'public',
    answer: publicationSchema,
  },
  'PUT /editor/publication': {
    summary: 'Changes the given fields. An empty page goes back to its default text',
    access: 'editor',
    body: publicationChangeSchema,
    answer: publicationSchema,
  },
} satisfies Calls;
