import type { PageCapture } from '@/services/services';

import { throwIfFault } from './faults';

/** Rasterises the SVG element inside the view. */
export const previewPageCapture: PageCapture = {
  async capturePng(view) {
    throwIfFault('capture');
    const svg = view instanceof Element ? view.querySelector('svg') : null;
    if (!svg) throw new Error('view has no svg element');

    const image = new Image();
    const markup = new XMLSerializer().serializeToString(svg);
    image.src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
    await image.decode();

    const bounds = svg.getBoundingClientRect();
    const width = Math.round(bounds.width * devicePixelRatio);
    const height = Math.round(bounds.height * devicePixelRatio);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: 'image/png' });
    return new Uint8Array(await blob.arrayBuffer());
  },
};
