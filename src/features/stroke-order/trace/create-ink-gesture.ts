import { Gesture, type ManualGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Polyline } from '@/strokes/polyline';

import { extendTrack, isDeliberateTrack, startTrack, type TouchTrack } from './touch-tracks';
import { toEmPoint } from '../board/board-geometry';

/** Called for each touch that lifts, with `points` in em-box units. */
export type StrokeListener = (points: Polyline, isDeliberate: boolean) => void;

/** Returns a gesture that records every touch on a board of `size` points in `tracks`. */
export function createInkGesture(
  tracks: SharedValue<TouchTrack[]>,
  size: number,
  onStroke: StrokeListener,
): ManualGesture {
  // A pan gesture would report the centroid of all touches, and only after they have moved.
  return Gesture.Manual()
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
}
