import * as z from 'zod';

import { idSchema, positionSchema, timeSchema } from './fields';

export const noticeSchema = z.object({
  id: idSchema,
  kind: z.enum(['daily', 'milestone']),
  title: z.string(),
  body: z.string(),
  topicId: idSchema,
  /** The opinion that reached a milestone, and its position. Null for a new topic. */
  opinionId: idSchema.nullable(),
  position: positionSchema.nullable(),
  createdAt: timeSchema,
});

export const noticeListSchema = z.object({ notices: z.array(noticeSchema) });

/** A device keeps `cursor` and sends it with its next call, to get only what it has not had. */
export const noticePageSchema = noticeListSchema.extend({ cursor: z.string() });

export type Notice = z.infer<typeof noticeSchema>;
export type NoticePage = z.infer<typeof noticePageSchema>;
