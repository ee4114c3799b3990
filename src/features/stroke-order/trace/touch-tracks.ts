import type { Point, Polyline } from '@/strokes/polyline';

/** A touch that stays this close to its first point, in em-box units, is not drawing. */
const MAX_REST_DISTANCE = 48;
/** A stationary touch that lasts longer than this is a resting hand, not a tap. */
const MAX_TAP_DURATION_MS = 500;

/** One finger, or a palm, that is on the canvas. */
export interface TouchTrack {
  id: number;
  startTimeMs: number;
  points: Polyline;
  hasMoved: boolean;
  /** Whether another touch was on the canvas at the same time. */
  hasOverlapped: boolean;
  /** Whether such a touch moved. */
  hasOtherMoved: boolean;
}

export function startTrack(
  tracks: readonly TouchTrack[],
  id: number,
  point: Point,
  timeMs: number,
): TouchTrack[] {
  'worklet';
  const newTrack = {
    id,
    startTimeMs: timeMs,
    points: [point],
    hasMoved: false,
    hasOverlapped: tracks.length > 0,
    hasOtherMoved: false,
  };
  return [...tracks.map((track) => ({ ...track, hasOverlapped: true })), newTrack];
}

export function extendTrack(tracks: readonly TouchTrack[], id: number, point: Point): TouchTrack[] {
  'worklet';
  const [startX, startY] = tracks.find((track) => track.id === id)?.points[0] ?? point;
  const isMoving = Math.hypot(point[0] - startX, point[1] - startY) > MAX_REST_DISTANCE;
  return tracks.map((track) =>
    track.id === id
      ? { ...track, points: [...track.points, point], hasMoved: track.hasMoved || isMoving }
      : { ...track, hasOtherMoved: track.hasOtherMoved || isMoving },
  );
}

/**
 * Returns whether `track`, which ended at `endTimeMs`, was clearly meant as a stroke: it was the
 * only touch that moved, or a short tap on its own. Any other touch may match, but never misses.
 */
export function isDeliberateTrack(track: TouchTrack, endTimeMs: number): boolean {
  'worklet';
  if (track.hasMoved) return !track.hasOtherMoved;
  return !track.hasOverlapped && endTimeMs - track.startTimeMs <= MAX_TAP_DURATION_MS;
}
