import { randomUUID } from 'node:crypto';

import { API_PREFIX } from '@opinion-spectrum/contract';
import sharp from 'sharp';

import { type Answer, succeeded } from './client';
import type { Newsroom } from './newsroom';

export const plainImage = (width = 300, height = 200, background = 'purple') =>
  sharp({ create: { width, height, background, channels: 4 } });

export async function upload(
  newsroom: Newsroom,
  file,
  topicId: string = randomUUID(),
): Promise<Answer> {
  const response = await fetch(`${newsroom.url}${API_PREFIX}/editor/pictures?topicId=${topicId}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${(await newsroom.editor()).token}` },
    body: file,
  });
  return { status: response.status, headers: response.headers, body: await response.json() };
}

/** An uploaded picture, as a draft names it. */
export async function uploadedPicture(newsroom: Newsroom, topicId?: string) {
  const { fileId } = await succeeded(
    upload(newsroom, await plainImage().jpeg().toBuffer(), topicId),
  );
  return { fileId, alt: 'A "purple" <wall>', credit: 'Picture desk & co' };
}
