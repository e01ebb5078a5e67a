import {
  LARGEST_PICTURE,
  PALETTES,
  PICTURE_SIZES,
  type PictureSize,
} from '@opinion-spectrum/contract';
import sharp from 'sharp';

import { createMutex } from '../lib/mutex';
import { Refusal } from '../lib/refusal';
import type { PictureFiles } from '../storage/pictures/pictures';

/**
 * How a JPEG, PNG, GIF, WebP or HEIF file starts. No other decoder may see an upload: an SVG, for
 * one, can take minutes to draw however small it is.
 */
const KNOWN_START = /^(\xFF\xD8|\x89PNG|GIF8|RIFF.{4}WEBP|\0.{3}ftyp)/s;

// Uploads do not repeat, so the cache would only hold memory.
sharp.cache(false);

/** Sharp works in Node's thread pool, which passwords and files need too. */
const oneAtATime = createMutex();

function notAPicture(message: string): never {
  throw new Refusal(422, 'not_a_picture', message);
}

/** Reads only the header. */
async function checkPicture(file: Uint8Array): Promise<void> {
  const unknownKind = (): never =>
    notAPicture('This file cannot be read as a picture. Choose a JPEG, PNG, WebP, AVIF or GIF.');
  if (!KNOWN_START.test(String.fromCharCode(...file.subarray(0, 12)))) unknownKind();
  const { width, height, compression } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(unknownKind);
  if (compression === 'hevc') notAPicture('This is a HEIC picture. Export it as a JPEG first.');
  const { megapixels } = LARGEST_PICTURE;
  if (width * height > megapixels * 1e6) {
    const message = `This picture is ${width} × ${height}, which is over ${megapixels} megapixels. Choose a smaller one.`;
    throw new Refusal(413, 'too_large', message);
  }
}

/** Sharp writes sRGB with no metadata, so the camera's orientation is applied to the pixels. */
function encodeSize(file: Uint8Array, size: PictureSize): Promise<Uint8Array> {
  const { width, height, format } = PICTURE_SIZES[size];
  // Many cameras write files that draw a warning and are whole.
  return sharp(file, { autoOrient: true, failOn: 'error' })
    .resize(width, height, size === 'preview' ? {} : { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: PALETTES.light.canvas })
    .toFormat(format)
    .toBuffer()
    .catch(() => notAPicture('This picture is cut off or damaged. Choose another copy of it.'));
}

export async function encodePicture(file: Uint8Array): Promise<PictureFiles> {
  await checkPicture(file);
  return oneAtATime(async () => ({
    small: await encodeSize(file, 'small'),
    large: await encodeSize(file, 'large'),
    preview: await encodeSize(file, 'preview'),
  }));
}
