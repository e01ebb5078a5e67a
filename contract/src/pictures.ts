import { LARGEST_PICTURE } from './limits';
import { PREVIEW_IMAGE } from './page-data';
import type { Picture } from './schemas';

/**
 * The app's two sizes hold the whole picture within these bounds. `preview` is cropped to exactly
 * its own, in the format that every mail client and link preview reads.
 */
export const PICTURE_SIZES = {
  small: { width: 640, height: 1280, format: 'webp' },
  large: { width: 1280, height: 2560, format: 'webp' },
  preview: { width: PREVIEW_IMAGE.width, height: PREVIEW_IMAGE.height, format: 'jpeg' },
} as const;

export type PictureSize = keyof typeof PICTURE_SIZES;

export const PICTURE_TOO_LARGE = `This file is over ${LARGEST_PICTURE.megabytes} MB. Choose a smaller picture.`;

export function picturePath({ fileId }: Pick<Picture, 'fileId'>, size: PictureSize): string {
  return `/pictures/${fileId}/${size}.${PICTURE_SIZES[size].format}`;
}
