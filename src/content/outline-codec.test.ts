import fc from 'fast-check';

import { decodeMedians, encodeMedians } from './median-codec';
import { decodeOutlines, encodeOutlines } from './outline-codec';

const coordinate = fc.integer({ min: -5000, max: 5000 });
const segment = fc.oneof(
  ...[2, 2, 4, 6, 0].map((coordinateCount, command) =>
    fc
      .array(coordinate, { minLength: coordinateCount, maxLength: coordinateCount })
      .map((coordinates) => [command, ...coordinates]),
  ),
);
const outline = fc.array(segment).map((segments) => segments.flat());

test('decoding returns the outlines that were encoded', () => {
  fc.assert(
    fc.property(fc.array(outline), (outlines) => {
      expect(decodeOutlines(encodeOutlines(outlines))).toEqual(outlines);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('decoding returns the medians that were encoded', () => {
  fc.assert(
    fc.property(fc.array(fc.array(fc.tuple(coordinate, coordinate))), (medians) => {
      expect(decodeMedians(encodeMedians(medians))).toEqual(medians);
    }),
    { seed: 1 },
  );
});

test.each([
  { input: [0, 1.5, 2], expected: 'Expected an integer, got 1.5' },
  { input: [7, 1, 2], expected: 'Unknown path command: 7' },
  { input: [0, 1], expected: 'Outline is truncated at index 1' },
])('encoding $input throws "$expected"', ({ input, expected }) => {
  expect(() => encodeOutlines([input])).toThrow(expected);
});

test('decoding truncated data throws', () => {
  const bytes = encodeOutlines([[0, 100, 100, 1, 900, 900, 4]]);

  expect(() => decodeOutlines(bytes.slice(0, 4))).toThrow('Outline length 7 does not fit');
});
