import { PICTURE_SIZES, picturePath, type PictureSize } from '@opinion-spectrum/contract';
import type { pictureCalls } from '@opinion-spectrum/contract/calls';
import { idSchema } from '@opinion-spectrum/contract/schemas';

import type { App, Handlers } from '../http/endpoint';
import { notFound } from '../lib/refusal';
import type { Services } from '../services';
import { createPictureCache } from '../storage/pictures/picture-cache';
import { storePicture } from '../storage/pictures/pictures';

const SIZES = Object.keys(PICTURE_SIZES) as PictureSize[];

export function pictureRoutes({ storage }: Services): Handlers<typeof pictureCalls> {
  return {
    'POST /editor/pictures': async ({ caller, query: { topicId }, file }) => {
      // Sharp is large, and a server may run for a day without needing it.
      const { encodePicture } = await import('../pictures/encode-picture');
      const files = await encodePicture(file);
      return { fileId: await storePicture(storage, { editorId: caller.id, topicId }, files) };
    },
  };
}

export function pictureFileRoute(app: App, { storage }: Services): void {
  const read = createPictureCache(storage);
  app.get('/pictures/:id/:name', async (c) => {
    const { data: fileId } = idSchema.safeParse(c.req.param('id'));
    const size = fileId && SIZES.find((name) => picturePath({ fileId }, name) === c.req.path);
    const bytes = size && (await read(fileId, size));
    if (!bytes) throw notFound('picture');
    const headers = {
      'Content-Type': `image/${PICTURE_SIZES[size].format}`,
      'Cache-Control': 'public, max-age=31536000, immutable',
    };
    return new Response(bytes as Uint8Array<ArrayBuffer>, { headers });
  });
}
