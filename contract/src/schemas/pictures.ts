import * as z from 'zod';

import { idSchema } from './fields';

export const pictureSchema = z.object({
  /** Names the uploaded file, which is served at /pictures/FILE_ID/large.webp. */
  fileId: idSchema,
  alt: z.string(),
  credit: z.string(),
});

/** The topic need not have been saved yet. */
export const uploadQuerySchema = z.object({ topicId: idSchema });
export const uploadSchema = pictureSchema.pick({ fileId: true });

export type Picture = z.infer<typeof pictureSchema>;
