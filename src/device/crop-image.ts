import {
  type ActionCrop,
  ImageManipulator,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

import type { CropRegion } from '@/services/services';

const JPEG_QUALITY = 0.95;

/** Rounds outwards, so that the rectangle is never empty and never exceeds `image`. */
function toPixelRectangle(region: CropRegion, image: ImageRef): ActionCrop['crop'] {
  const originX = Math.floor(region.left * image.width);
  const originY = Math.floor(region.top * image.height);
  return {
    originX,
    originY,
    width: Math.ceil(region.right * image.width) - originX,
    height: Math.ceil(region.bottom * image.height) - originY,
  };
}

export async function cropImage(imageUri: string, region: CropRegion): Promise<string> {
  const context = ImageManipulator.manipulate(imageUri);
  const renderedImages: ImageRef[] = [];
  try {
    // Decoding applies the EXIF orientation, so this size is the one that `region` refers to.
    const uprightImage = await context.renderAsync();
    renderedImages.push(uprightImage);
    const croppedImage = await context.crop(toPixelRectangle(region, uprightImage)).renderAsync();
    renderedImages.push(croppedImage);
    const { uri } = await croppedImage.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return uri;
  } finally {
    // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
    for (const sharedObject of [context, ...renderedImages]) sharedObject.release();
  }
}
