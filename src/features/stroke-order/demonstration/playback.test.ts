import { createPlayback, reducePlayback } from './playback';

const PAINTED = 'strokePainted';

/** Applies `actionTypes` to a playing character of 3 strokes. */
function applyActions(actionTypes) {
  return actionTypes.reduce(
    (playback, type) => reducePlayback(playback, { type, paintId: playback.paintId }),
    createPlayback(3, true),
  );
}

test.each([
  { input: [PAINTED], expected: { strokeIndex: 1, status: 'playing' } },
  { input: [PAINTED, PAINTED, PAINTED], expected: { strokeIndex: 2, status: 'finished' } },
  { input: ['pause', PAINTED], expected: { strokeIndex: 0, status: 'paused' } },
  { input: ['stepForward', PAINTED], expected: { strokeIndex: 1, status: 'paused' } },
  { input: [PAINTED, 'stepBackward'], expected: { strokeIndex: 0, status: 'stepping' } },
  { input: ['stepBackward'], expected: { strokeIndex: 0, status: 'stepping' } },
  { input: [PAINTED, 'pause', 'replay'], expected: { strokeIndex: 0, status: 'playing' } },
  { input: [PAINTED, PAINTED, 'stepForward'], expected: { strokeIndex: 2, status: 'finished' } },
])('$input gives $expected', ({ input, expected }) => {
  expect(applyActions(input)).toMatchObject(expected);
});

test.each([
  { input: 'play', expected: { strokeIndex: 0, status: 'playing' } },
  { input: 'stepForward', expected: { strokeIndex: 0, status: 'stepping' } },
  { input: 'pause', expected: { strokeIndex: 2, status: 'finished' } },
])('$input after the last stroke gives $expected', ({ input, expected }) => {
  expect(reducePlayback(createPlayback(3, false), { type: input })).toMatchObject(expected);
});

test('play after a pause continues the same painting', () => {
  expect(applyActions(['pause', 'play'])).toMatchObject({ paintId: 0, status: 'playing' });
});

test('a late report from an earlier painting is ignored', () => {
  const playback = applyActions(['replay']);

  expect(reducePlayback(playback, { type: PAINTED, paintId: 0 })).toBe(playback);
});
