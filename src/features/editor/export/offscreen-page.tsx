import { useRef, type ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';

import { MarksView } from '@/render/marks-view';
import { PAPER_COLOR } from '@/sheet/marks/palette';
import type { Page } from '@/sheet/page/page';

const PNG_DOTS_PER_INCH = 300;
const MM_PER_INCH = 25.4;
const PIXELS_PER_MM = PNG_DOTS_PER_INCH / MM_PER_INCH;

export interface OffscreenPageProps {
  page: Page;
  onDrawn: (view: View) => void;
}

/** Lays `page` out beyond the screen's corner, with one physical pixel per dot of the PNG. */
export function OffscreenPage({ page, onDrawn }: OffscreenPageProps): ReactElement {
  const view = useRef<View>(null);
  const widthPx = Math.round(page.widthMm * PIXELS_PER_MM);
  const heightPx = Math.round(page.heightMm * PIXELS_PER_MM);
  const width = widthPx / PixelRatio.get();
  const height = heightPx / PixelRatio.get();
  const viewBox = {
    xMm: 0,
    yMm: 0,
    widthMm: widthPx / PIXELS_PER_MM,
    heightMm: heightPx / PIXELS_PER_MM,
  };

  function handleLayout(): void {
    // The layout event precedes the frame that mounts and draws the native views.
    requestAnimationFrame(() =>
      requestAnimationFrame(() => {
        if (view.current) onDrawn(view.current);
      }),
    );
  }

  return (
    <View
      ref={view}
      aria-hidden
      testID="offscreen-page"
      collapsable={false}
      onLayout={handleLayout}
      style={{
        position: 'absolute',
        left: -width,
        top: -height,
        width,
        height,
        backgroundColor: PAPER_COLOR,
      }}
    >
      <MarksView marks={page.marks} viewBox={viewBox} width={width} />
    </View>
  );
}
