import { LARGEST_PICTURE_BYTES, PICTURE_TOO_LARGE } from '@opinion-spectrum/contract';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

type Picked = { file: ArrayBuffer } | { problem: string };

/** Opens the system's picker, which needs no permission. Null if the editor chooses nothing. */
export async function pickPicture(): Promise<Picked | null> {
  try {
    // The server cannot read HEIC. The first option has iOS convert it, and the second Android.
    const { assets } = await launchImageLibraryAsync({
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      quality: 0.9,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = await (asset.file ?? (await fetch(asset.uri))).arrayBuffer();
    return file.byteLength > LARGEST_PICTURE_BYTES ? { problem: PICTURE_TOO_LARGE } : { file };
  } catch {
    return { problem: 'This file cannot be read as a picture. Choose another.' };
  }
}
