import { extendTrack, isDeliberateTrack, startTrack } from './touch-tracks';

const FINGER_ID = 0;
const OTHER_ID = 1;
const ONE_TOUCH = startTrack([], FINGER_ID, [100, 100], 0);
const TWO_TOUCHES = startTrack(ONE_TOUCH, OTHER_ID, [800, 800], 0);

function listDeliberateFlags(tracks, endTimeMs = 100) {
  return tracks.map((track) => isDeliberateTrack(track, endTimeMs));
}

test('a track keeps the point at which the finger landed', () => {
  const [track] = extendTrack(ONE_TOUCH, FINGER_ID, [101, 100]);

  expect(track.points).toEqual([
    [100, 100],
    [101, 100],
  ]);
});

test('a short tap on its own is deliberate', () => {
  expect(listDeliberateFlags(ONE_TOUCH)).toEqual([true]);
});

test('a resting touch that drifts a little is not deliberate', () => {
  expect(listDeliberateFlags(extendTrack(ONE_TOUCH, FINGER_ID, [120, 110]), 2000)).toEqual([false]);
});

test('a slow stroke is deliberate', () => {
  expect(listDeliberateFlags(extendTrack(ONE_TOUCH, FINGER_ID, [300, 100]), 9000)).toEqual([true]);
});

test('neither touch of a two-finger tap is deliberate', () => {
  expect(listDeliberateFlags(TWO_TOUCHES)).toEqual([false, false]);
});

test('of two touches, only the one that moves is deliberate', () => {
  expect(listDeliberateFlags(extendTrack(TWO_TOUCHES, OTHER_ID, [500, 800]))).toEqual([
    false,
    true,
  ]);
});

test('neither touch is deliberate if both move', () => {
  const tracks = extendTrack(extendTrack(TWO_TOUCHES, OTHER_ID, [500, 800]), FINGER_ID, [300, 100]);

  expect(listDeliberateFlags(tracks)).toEqual([false, false]);
});
