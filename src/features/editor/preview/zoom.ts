import type { Size } from '@/ui/use-layout-size';

/** In points, measured from the centre of the viewport. */
interface Offset {
  x: number;
  y: number;
}

/** A page scaled about its centre, which is then moved to the offset (`x`, `y`). */
export interface Zoom extends Offset {
  scale: number;
}

export interface ZoomFrame {
  viewport: Size;
  /** The size of the page at scale 1. */
  pageSize: Size;
}

export const FITTED_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;

/** A worklet cannot call `clamp` of es-toolkit. */
function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Moves the page by `delta`, as far as its edges allow. An axis that fits stays centred. */
export function panZoom(zoom: Zoom, delta: Offset, { viewport, pageSize }: ZoomFrame): Zoom {
  'worklet';
  const maxX = Math.max(0, (pageSize.width * zoom.scale - viewport.width) / 2);
  const maxY = Math.max(0, (pageSize.height * zoom.scale - viewport.height) / 2);
  return {
    scale: zoom.scale,
    x: clampNumber(zoom.x + delta.x, 0 - maxX, maxX),
    y: clampNumber(zoom.y + delta.y, 0 - maxY, maxY),
  };
}

/** Multiplies the scale by `factor`, around the point `focus` measured from the viewport's corner. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Offset, frame: ZoomFrame): Zoom {
  'worklet';
  const scale = clampNumber(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const delta = {
    x: (zoom.x + frame.viewport.width / 2 - focus.x) * growth,
    y: (zoom.y + frame.viewport.height / 2 - focus.y) * growth,
  };
  return panZoom({ ...zoom, scale }, delta, frame);
}

/** Returns the part of the page inside the viewport, in the page's points at scale 1. */
export function getVisibleRegion(
  { scale, x, y }: Zoom,
  { viewport, pageSize }: ZoomFrame,
): Size & { left: number; top: number } {
  const width = Math.min(pageSize.width, viewport.width / scale);
  const height = Math.min(pageSize.height, viewport.height / scale);
  return {
    left: (pageSize.width - width) / 2 - x / scale,
    top: (pageSize.height - height) / 2 - y / scale,
    width,
    height,
  };
}
