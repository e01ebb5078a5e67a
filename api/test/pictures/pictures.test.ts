import { randomBytes, randomUUID } from 'node:crypto';

import {
  DAY_MS,
  LARGEST_PICTURE_BYTES,
  picturePath,
  type PictureSize,
  UNUSED_PICTURE_DAYS,
} from '@opinion-spectrum/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { pictures } from '../../src/storage/schema/pictures';
import { succeeded } from '../support/client';
import { validDraft } from '../support/drafts';
import { plainImage, upload, uploadedPicture } from '../support/pictures';
import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom();
const editor = await newsroom.editor();

const request = (picture, size: PictureSize = 'large') =>
  fetch(newsroom.url + picturePath(picture, size));
const served = async (picture, size?: PictureSize) =>
  Buffer.from(await (await request(picture, size)).arrayBuffer());
const firstPixel = async (file: Buffer) => (await sharp(file).raw().toBuffer())[0];
const save = (topic, changes) => editor.put(`/editor/topics/${topic.id}`, { ...topic, ...changes });

test('a photo is served upright in three sizes, without its metadata', async () => {
  // Held upright, this camera's left is the picture's top.
  const photo = await plainImage(1500, 2000, 'white')
    .extend({ left: 1500, background: 'black' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'A confidential source' }, IFD3: { GPSLatitudeRef: 'N' } })
    .jpeg()
    .toBuffer();
  expect(photo.includes('confidential')).toBe(true);
  const picture = await succeeded(upload(newsroom, photo));

  for (const [size, format, width, height] of [
    ['small', 'webp', 640, 960],
    ['large', 'webp', 1280, 1920],
    ['preview', 'jpeg', 1200, 630],
  ] as const) {
    const file = await served(picture, size);
    const metadata = await sharp(file).metadata();
    expect(metadata).toMatchObject({ format, width, height });
    expect(metadata.exif).toBeUndefined();
    expect(file.includes('confidential')).toBe(false);
    expect(await firstPixel(file)).toBeLessThan(5);
    expect(Object.fromEntries((await request(picture, size)).headers)).toMatchObject({
      'content-type': `image/${format}`,
      'cache-control': 'public, max-age=31536000, immutable',
    });
  }
});

test.for(['png', 'webp', 'gif', 'avif'] as const)(
  'a transparent %s gets a white ground',
  async (format) => {
    const file = await plainImage(60, 40, '#00000000').toFormat(format).toBuffer();
    const large = await served(await succeeded(upload(newsroom, file)));
    expect(await sharp(large).metadata()).toMatchObject({ width: 60, hasAlpha: false });
    expect(await firstPixel(large)).toBeGreaterThan(250);
  },
);

test('a CMYK photo is taken, and so is a file of exactly the largest size', async () => {
  const photo = await plainImage(60, 40, 'white').toColourspace('cmyk').jpeg().toBuffer();
  const picture = await succeeded(upload(newsroom, Buffer.concat([photo], LARGEST_PICTURE_BYTES)));
  expect(await sharp(await served(picture, 'preview')).metadata()).toMatchObject({ space: 'srgb' });
});

async function firstHalf(format) {
  const noise = sharp(randomBytes(200 * 200 * 3), {
    raw: { width: 200, height: 200, channels: 3 },
  });
  const file = await noise.toFormat(format).toBuffer();
  return file.subarray(0, file.length / 2);
}

test.for([
  ['nothing', () => '', 422, /cannot be read as a picture/],
  ['a PDF', () => '%PDF-1.7', 422, /Choose a JPEG, PNG/],
  [
    'an SVG',
    () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    422,
    /Choose a JPEG, PNG/,
  ],
  ['half a JPEG', () => firstHalf('jpeg'), 422, /cut off/],
  ['half a PNG', () => firstHalf('png'), 422, /cut off/],
  ['half a WebP', () => firstHalf('webp'), 422, /cannot be read/],
  ['half a GIF', () => firstHalf('gif'), 422, /cannot be read/],
  ['one byte too many', () => Buffer.alloc(LARGEST_PICTURE_BYTES + 1), 413, /10 MB/],
  [
    'too many pixels',
    () => plainImage(8000, 5001).jpeg({ optimiseCoding: false }).toBuffer(),
    413,
    /8000 × 5001.*40 megapixels/,
  ],
] as const)('%s is refused with the reason', async ([, make, status, reason]) => {
  expect(await upload(newsroom, await make())).toMatchObject({
    status,
    body: { error: { message: expect.stringMatching(reason) } },
  });
});

test('a draft may lack the description, and a live topic may not', async () => {
  const picture = await uploadedPicture(newsroom);
  const draft = await succeeded(
    editor.post('/editor/topics', validDraft({ picture: { ...picture, alt: ' ' } })),
  );
  const refused = await editor.post(`/editor/topics/${draft.id}/publish`);
  expect(Object.keys(refused.body.error.fields)).toEqual(['picture.alt']);

  const unknown = await save(draft, { picture: { ...picture, fileId: randomUUID() } });
  expect(Object.keys(unknown.body.error.fields)).toEqual(['picture.fileId']);
});

test('an edit that leaves the picture out keeps it, and null takes it down', async () => {
  const picture = await uploadedPicture(newsroom);
  const topic = await newsroom.publish({ picture });
  const shown = async () => (await succeeded(newsroom.guest.get(`/topics/${topic.id}`))).picture;

  const edited = await succeeded(save(topic, { title: 'From an older app', picture: undefined }));
  expect(await shown()).toEqual(picture);
  expect((await request(picture)).status).toBe(200);

  await succeeded(save(edited, { picture: null }));
  expect(await shown()).toBeNull();
  expect((await request(picture)).status).toBe(404);
});

test('clean-up spares pictures in use, and any that unsaved work may name', async () => {
  const id = randomUUID();
  const uploadNext = async () => {
    await newsroom.advance(1000);
    return uploadedPicture(newsroom, id);
  };
  const passedOver = await uploadNext();
  const replaced = await uploadNext();
  const inUse = await uploadNext();
  const unsaved = await uploadNext();
  const draft = await succeeded(
    editor.post('/editor/topics', validDraft({ id, picture: replaced })),
  );
  await succeeded(save(draft, { picture: inUse }));

  const all = [passedOver, replaced, inUse, unsaved];
  async function stored() {
    const rows = await newsroom.services.storage.db.select({ id: pictures.id }).from(pictures);
    return all.filter(({ fileId }) => rows.some((row) => row.id === fileId));
  }
  await newsroom.advance((UNUSED_PICTURE_DAYS - 1) * DAY_MS);
  expect(await stored()).toEqual(all);
  await newsroom.advance(2 * DAY_MS);
  expect(await stored()).toEqual([inUse, unsaved]);
});
