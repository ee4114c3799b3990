import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Polyline } from '@/strokes/polyline';
import { useColors } from '@/ui/use-colors';

import { INK_PROPS } from './ink-props';
import { extendTrack, isDeliberateTrack, startTrack, type TouchTrack } from './touch-tracks';
import { AnimatedPath } from '../board/animated-path';
import { polylineToSvgPath, toEmPoint } from '../board/board-geometry';
import { BoardLayer } from '../board/board-layer';

interface InkSurfaceProps {
  /** Side in points. */
  size: number;
  /** Called for each touch that lifts, with `points` in em-box units. */
  onStroke: (points: Polyline, isDeliberate: boolean) => void;
}

/** Covers a `Board`, and draws ink under each finger on the UI thread. */
export function InkSurface({ size, onStroke }: InkSurfaceProps): ReactElement {
  const colors = useColors();
  const tracks = useSharedValue<TouchTrack[]>([]);

  // A pan gesture would report the centroid of all touches, and only after they have moved.
  const gesture = Gesture.Manual()
    .withTestId('ink')
    .onTouchesDown(({ changedTouches }, stateManager) => {
      for (const { id, x, y } of changedTouches) {
        tracks.set(startTrack(tracks.get(), id, toEmPoint(x, y, size), Date.now()));
      }
      stateManager.activate();
    })
    .onTouchesMove(({ changedTouches }) => {
      for (const { id, x, y } of changedTouches) {
        tracks.set(extendTrack(tracks.get(), id, toEmPoint(x, y, size)));
      }
    })
    .onTouchesUp(({ changedTouches, numberOfTouches }, stateManager) => {
      for (const { id, x, y } of changedTouches) {
        const extendedTracks = extendTrack(tracks.get(), id, toEmPoint(x, y, size));
        const endedTrack = extendedTracks.find((track) => track.id === id);
        tracks.set(extendedTracks.filter((track) => track !== endedTrack));
        if (!endedTrack) continue;
        scheduleOnRN(onStroke, endedTrack.points, isDeliberateTrack(endedTrack, Date.now()));
      }
      if (numberOfTouches === 0) stateManager.end();
    })
    .onTouchesCancelled(() => {
      tracks.set([]);
    });

  const animatedProps = useAnimatedProps(() => ({
    d: tracks
      .get()
      .map(({ points }) => polylineToSvgPath(points))
      .join(''),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="absolute inset-0">
        <BoardLayer>
          <AnimatedPath
            testID="ink"
            {...INK_PROPS}
            stroke={colors.text}
            animatedProps={animatedProps}
          />
        </BoardLayer>
      </View>
    </GestureDetector>
  );
}
