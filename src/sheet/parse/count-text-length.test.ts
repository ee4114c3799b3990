import { countTextLength } from './count-text-length';

test.each([
  ['春眠\r\n\r\n不觉晓', 5],
  ['\uFEFF\u3000春\u200B眠', 2],
  ['𬨎👨‍👩‍👧，', 3],
  ['', 0],
])('countTextLength(%j) is %i', (input, expected) => {
  expect(countTextLength(input)).toBe(expected);
});
