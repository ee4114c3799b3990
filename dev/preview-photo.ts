import { delay } from 'es-toolkit';

import type { CropRegion, ImagePicker, ImageSource, TextRecognizer } from '@/services/services';

import { hasFault, throwIfFault } from './faults';

const SAMPLE_LINES = ['春眠不觉晓，', '处处闻啼鸟。', '夜来风雨声，', '花落知多少。'];
const RECOGNITION_DURATION_MS = 800;
const PHOTO_WIDTH = 720;
const PHOTO_HEIGHT = 960;

function drawSamplePhoto({ left, top, right, bottom }: CropRegion): string {
  const width = (right - left) * PHOTO_WIDTH;
  const height = (bottom - top) * PHOTO_HEIGHT;
  const lines = SAMPLE_LINES.map(
    (line, index) => `<text x="170" y="${320 + index * 120}">${line}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="${left * PHOTO_WIDTH} ${top * PHOTO_HEIGHT} ${width} ${height}">
    <rect width="${PHOTO_WIDTH}" height="${PHOTO_HEIGHT}" fill="#8a6f55"/>
    <g transform="rotate(-2 360 480)" font-size="72" font-family="serif">
    <rect x="50" y="60" width="620" height="840" fill="#f4efe2"/>${lines.join('')}</g></svg>`;
  return `data:image/svg+xml;charset=utf-8,${encodeURIComponent(svg)}`;
}

function isSourceDenied(source: ImageSource): boolean {
  return hasFault('permissionDenied') || (source === 'camera' && hasFault('cameraDenied'));
}

/** Both sources return a drawing of `SAMPLE_LINES`. */
export const previewImagePicker: ImagePicker = {
  async isPermissionDenied(source) {
    return isSourceDenied(source);
  },

  async pickImage(source) {
    throwIfFault('imagePick');
    if (isSourceDenied(source)) return { status: 'denied' };
    const imageUri = drawSamplePhoto({ left: 0, top: 0, right: 1, bottom: 1 });
    return { status: 'picked', image: { imageUri, aspectRatio: PHOTO_WIDTH / PHOTO_HEIGHT } };
  },

  async cropImage(_imageUri, region) {
    throwIfFault('imageCrop');
    return drawSamplePhoto(region);
  },
};

export const previewTextRecognizer: TextRecognizer = {
  async recognize() {
    do await delay(RECOGNITION_DURATION_MS);
    while (hasFault('recognitionPending'));
    throwIfFault('recognition');
    return hasFault('recognitionEmpty') ? '' : SAMPLE_LINES.join('\n');
  },
};
