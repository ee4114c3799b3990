import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MarksView } from '@/render/marks-view';
import type { Page } from '@/sheet/page/page';

import { getVisibleRegion, type Zoom, type ZoomFrame } from './zoom';

interface ZoomedRegionProps {
  page: Page;
  zoom: Zoom;
  frame: ZoomFrame;
}

/**
 * Redraws the visible part of a zoomed page at screen resolution, on top of that page. A native SVG
 * view is a bitmap of its layout size: a transform blurs it, and a whole page at the maximum zoom
 * exceeds Android's bitmap limit.
 */
export function ZoomedRegion({ page, zoom, frame }: ZoomedRegionProps): ReactElement {
  const { left, top, width, height } = getVisibleRegion(zoom, frame);
  const mmPerPoint = page.widthMm / frame.pageSize.width;
  const viewBox = {
    xMm: left * mmPerPoint,
    yMm: top * mmPerPoint,
    widthMm: width * mmPerPoint,
    heightMm: height * mmPerPoint,
  };
  return (
    <View
      aria-hidden
      style={{
        position: 'absolute',
        left: 0,
        top: 0,
        width: width * zoom.scale,
        transformOrigin: 'top left',
        // Layout offsets are rounded to pixels, and the zoom would magnify that error.
        transform: [{ translateX: left }, { translateY: top }, { scale: 1 / zoom.scale }],
      }}
    >
      <MarksView marks={page.marks} viewBox={viewBox} width={width * zoom.scale} />
    </View>
  );
}
