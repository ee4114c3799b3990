import {
  getCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { ImagePicker, ImagePickResult } from '@/services/services';

import { cropImage } from './crop-image';
import { hasErrorCode } from './has-error-code';

/** Before Android 10 the camera also requests storage access, and rejects if that is refused. */
const PERMISSION_REJECTED_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

// `allowsEditing` stays off: the iOS editor forces a square, which cuts lines off a page.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'] };

function toPickResult(result: ImagePickerResult): ImagePickResult {
  const asset = result.assets?.[0];
  if (!asset) return { status: 'cancelled' };
  // The picker reports a width and height of 0 or -1 when the system provides none.
  const aspectRatio = asset.width > 0 && asset.height > 0 ? asset.width / asset.height : 1;
  return { status: 'picked', image: { imageUri: asset.uri, aspectRatio } };
}

async function takePhoto(): Promise<ImagePickResult> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied' };
  try {
    return toPickResult(await launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    if (hasErrorCode(error, PERMISSION_REJECTED_CODE)) return { status: 'denied' };
    throw error;
  }
}

/** The system photo pickers run outside the app, so `library` needs no permission. */
export const imagePicker: ImagePicker = {
  async isPermissionDenied(source) {
    if (source === 'library') return false;
    const { status } = await getCameraPermissionsAsync();
    return status === PermissionStatus.DENIED;
  },

  async pickImage(source) {
    if (source === 'camera') return takePhoto();
    return toPickResult(await launchImageLibraryAsync(PICKER_OPTIONS));
  },

  cropImage,
};
