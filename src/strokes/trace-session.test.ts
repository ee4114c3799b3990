import {
  createTraceSession,
  getTotalMissCount,
  getTraceResult,
  isHintVisible,
  isTraceFinished,
  reduceTraceSession,
} from './trace-session';

const MATCH = { type: 'attempt', verdict: 'match' };
const MISS = { type: 'attempt', verdict: 'offTarget' };
const REVERSED = { type: 'attempt', verdict: 'reversed' };
const SKIP = { type: 'skip' };
const RESTART = { type: 'restart' };

function applyActions(strokeCount, actions) {
  return actions.reduce(reduceTraceSession, createTraceSession(strokeCount));
}

test('a match advances to the next stroke', () => {
  expect(applyActions(3, [MATCH]).strokeIndex).toBe(1);
});

test('a miss counts against the current stroke and keeps its reason', () => {
  expect(applyActions(3, [MATCH, MISS, REVERSED])).toEqual({
    strokeIndex: 1,
    missCounts: [0, 2, 0],
    lastMissReason: 'reversed',
  });
});

test('a match clears the last miss reason', () => {
  expect(applyActions(3, [REVERSED, MATCH]).lastMissReason).toBeNull();
});

test('the total miss count covers every stroke', () => {
  expect(getTotalMissCount(applyActions(3, [MISS, MATCH, MISS, MISS]))).toBe(3);
});

test.each([
  { name: '2 misses', actions: [MISS, MISS], expected: false },
  { name: '3 misses', actions: [MISS, MISS, MISS], expected: true },
  { name: '4 misses', actions: [MISS, MISS, MISS, MISS], expected: true },
  { name: '3 misses over 2 strokes', actions: [MISS, MISS, MATCH, MISS], expected: false },
  { name: '3 misses and a match', actions: [MISS, MISS, MISS, MATCH], expected: false },
])('isHintVisible is $expected after $name', ({ actions, expected }) => {
  expect(isHintVisible(applyActions(3, actions))).toBe(expected);
});

test('a skip before the hint is ignored', () => {
  expect(applyActions(3, [MISS, MISS, SKIP]).strokeIndex).toBe(0);
});

test('a skip while the hint is visible advances one stroke, even if it is repeated', () => {
  expect(applyActions(3, [MISS, MISS, MISS, SKIP, SKIP]).strokeIndex).toBe(1);
});

test('skipping the last stroke finishes the session', () => {
  expect(isTraceFinished(applyActions(1, [MISS, MISS, MISS, SKIP]))).toBe(true);
});

test('an unfinished session has no result', () => {
  expect(getTraceResult(applyActions(2, [MATCH]))).toBeNull();
});

test('only strokes matched on the first attempt are correct', () => {
  const session = applyActions(4, [MATCH, MISS, MATCH, MISS, MISS, MISS, SKIP, MATCH]);

  expect(getTraceResult(session)).toEqual({
    strokesTotal: 4,
    strokesCorrect: 2,
    misses: 4,
    missedStrokeIndexes: [1, 2],
  });
});

test.each([MATCH, MISS, SKIP])('a finished session ignores %j', (action) => {
  const session = applyActions(1, [MISS, MISS, MISS, MATCH]);

  expect(reduceTraceSession(session, action)).toBe(session);
});

test('a restart returns to the first stroke with no misses', () => {
  expect(applyActions(2, [MATCH, MISS, RESTART])).toEqual({
    strokeIndex: 0,
    missCounts: [0, 0],
    lastMissReason: null,
  });
});
