import { LARGEST_PICTURE_BYTES } from '../limits';
import { uploadQuerySchema, uploadSchema } from '../schemas';
import type { Calls } from './call';

export const pictureCalls = {
  'POST /editor/pictures': {
    summary: "Upload a picture. Saving its fileId in the topic's picture puts it to use",
    access: 'editor',
    query: uploadQuerySchema,
    file: { largestBytes: LARGEST_PICTURE_BYTES },
    answer: uploadSchema,
    status: 201,
  },
} satisfies Calls;
