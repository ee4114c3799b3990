import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PageView } from '@/render/page-view';

import type { LoadedPage } from './page-loader';
import { FITTED_ZOOM, panZoom, scaleZoom } from './zoom';
import { ZoomedRegion } from './zoomed-region';

const DOUBLE_TAP_SCALE = 3;
const DOUBLE_TAP_DURATION_MS = 180;
/** In points. A finger that moves further is swiping or panning. */
const MAX_TAP_DISTANCE = 20;

interface ZoomablePageProps extends LoadedPage {
  onZoomChange: (isZoomed: boolean) => void;
}

/** A page with pinch, pan and double-tap zoom. */
export function ZoomablePage({
  page,
  pageWidth,
  viewport,
  label,
  onZoomChange,
}: ZoomablePageProps): ReactElement {
  const zoom = useSharedValue({ ...FITTED_ZOOM });
  const [settledZoom, setSettledZoom] = useState(FITTED_ZOOM);
  const isZoomed = settledZoom.scale > 1;
  const pageSize = { width: pageWidth, height: (pageWidth * page.heightMm) / page.widthMm };
  const frame = { viewport, pageSize };

  useEffect(() => {
    if (!isZoomed) return;
    onZoomChange(true);
    // Also runs when a page turn or a rotation unmounts a zoomed page.
    return (): void => onZoomChange(false);
  }, [isZoomed, onZoomChange]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, frame));
    })
    .onEnd(() => scheduleOnRN(setSettledZoom, zoom.get()));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, frame));
    })
    .onEnd(() => scheduleOnRN(setSettledZoom, zoom.get()));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x, y }) => {
      const targetZoom = isZoomed
        ? FITTED_ZOOM
        : scaleZoom(FITTED_ZOOM, DOUBLE_TAP_SCALE, { x, y }, frame);
      zoom.set(withTiming({ ...targetZoom }, { duration: DOUBLE_TAP_DURATION_MS }));
      scheduleOnRN(setSettledZoom, targetZoom);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      <View
        collapsable={false}
        className="items-center justify-center overflow-hidden"
        style={viewport}
      >
        <Animated.View style={animatedStyle}>
          <PageView page={page} width={pageWidth} label={label} />
          {isZoomed && <ZoomedRegion page={page} zoom={settledZoom} frame={frame} />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
