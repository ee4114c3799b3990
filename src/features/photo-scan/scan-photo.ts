import { attemptAsync, isEqual } from 'es-toolkit';

import type { CropRegion, Services } from '@/services/services';

import { FULL_REGION } from './crop-geometry';

export interface Scan {
  /** The part of the photo that was recognised. */
  imageUri: string;
  text: string;
}

/** Resolves to null if recognition fails or finds no text. Rejects if cropping fails. */
export async function scanPhoto(
  { imagePicker, textRecognizer }: Services,
  photoUri: string,
  region: CropRegion,
): Promise<Scan | null> {
  const imageUri = isEqual(region, FULL_REGION)
    ? photoUri
    : await imagePicker.cropImage(photoUri, region);
  const [, text] = await attemptAsync(() => textRecognizer.recognize(imageUri));
  return text?.trim() ? { imageUri, text } : null;
}
