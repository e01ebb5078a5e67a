import { type Picture, PICTURE_SIZES, picturePath } from '@opinion-spectrum/contract';
import { PixelRatio } from 'react-native';

import { SERVER_URL } from '@/lib/platform/app-settings';

/** The smallest size that is sharp at this width in points. */
export function pictureUrl(picture: Picture, width: number): string {
  const fitsSmall = PixelRatio.getPixelSizeForLayoutSize(width) <= PICTURE_SIZES.small.width;
  return SERVER_URL + picturePath(picture, fitsSmall ? 'small' : 'large');
}
