import { delay } from 'es-toolkit';

import type { ImagePicker, TextRecognizer } from '@/services/services';

import { hasFault, throwIfFault } from './faults';

const SAMPLE_LINES = ['春眠不觉晓，', '处处闻啼鸟。', '夜来风雨声，', '花落知多少。'];
const RECOGNITION_DURATION_MS = 800;

function createSamplePhotoUri(): string {
  const lines = SAMPLE_LINES.map(
    (line, index) => `<text x="190" y="${120 + index * 90}">${line}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="480" font-size="60"
    font-family="serif"><rect width="720" height="480" fill="#f4efe2"/>${lines.join('')}</svg>`;
  return `data:image/svg+xml;charset=utf-8,${encodeURIComponent(svg)}`;
}

/** Both sources return a drawing of `SAMPLE_LINES`. */
export const previewImagePicker: ImagePicker = {
  async isPermissionDenied() {
    return hasFault('permissionDenied');
  },

  async pickImage() {
    throwIfFault('imagePick');
    if (hasFault('permissionDenied')) return { status: 'denied' };
    return { status: 'picked', imageUri: createSamplePhotoUri() };
  },
};

export const previewTextRecognizer: TextRecognizer = {
  async recognize() {
    await delay(RECOGNITION_DURATION_MS);
    throwIfFault('recognition');
    return hasFault('recognitionEmpty') ? '' : SAMPLE_LINES.join('\n');
  },
};
