import { clamp } from 'es-toolkit';

import type { CropRegion } from '@/services/services';
import type { Size } from '@/ui/use-layout-size';

export const FULL_REGION: CropRegion = { left: 0, top: 0, right: 1, bottom: 1 };
/** In points. It is also the minimum side of a region, so that handles never overlap. */
export const HANDLE_SIZE = 44;

export interface Corner {
  horizontalEdge: 'left' | 'right';
  verticalEdge: 'top' | 'bottom';
}

/** The distance of a drag from its start, in points. */
export interface Translation {
  translationX: number;
  translationY: number;
}

/** Returns the largest size of `aspectRatio` that fits inside `bounds`. */
export function fitSize(aspectRatio: number, bounds: Size): Size {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Moves `corner` of `region`, on an image that is displayed at `imageSize` points. */
export function moveCorner(
  region: CropRegion,
  { horizontalEdge, verticalEdge }: Corner,
  { translationX, translationY }: Translation,
  imageSize: Size,
): CropRegion {
  const x = region[horizontalEdge] + translationX / imageSize.width;
  const y = region[verticalEdge] + translationY / imageSize.height;
  const minWidth = HANDLE_SIZE / imageSize.width;
  const minHeight = HANDLE_SIZE / imageSize.height;
  const limitedEdges = {
    left: Math.min(x, region.right - minWidth),
    right: Math.max(x, region.left + minWidth),
    top: Math.min(y, region.bottom - minHeight),
    bottom: Math.max(y, region.top + minHeight),
  };
  return {
    ...region,
    [horizontalEdge]: clamp(limitedEdges[horizontalEdge], 0, 1),
    [verticalEdge]: clamp(limitedEdges[verticalEdge], 0, 1),
  };
}

/** Moves `region` without resizing it, and stops at the edges of the image. */
export function moveRegion(
  { left, top, right, bottom }: CropRegion,
  { translationX, translationY }: Translation,
  imageSize: Size,
): CropRegion {
  const offsetX = clamp(translationX / imageSize.width, -left, 1 - right);
  const offsetY = clamp(translationY / imageSize.height, -top, 1 - bottom);
  return {
    left: left + offsetX,
    top: top + offsetY,
    right: right + offsetX,
    bottom: bottom + offsetY,
  };
}
