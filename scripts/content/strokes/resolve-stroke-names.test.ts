import { resolveStrokeNames } from './resolve-stroke-names';

const horizontal = [
  [100, 500],
  [900, 480],
];
const vertical = [
  [500, 100],
  [500, 900],
];

test.each([
  { title: 'codes that agree with the medians give names', input: 'jf', expected: ['横', '竖'] },
  { title: 'a different stroke count gives no names', input: 'jfj', expected: [null, null] },
  { title: 'one contradicted direction gives no names', input: 'jj', expected: [null, null] },
])('$title', ({ input, expected }) => {
  expect(resolveStrokeNames(input, [horizontal, vertical])).toEqual(expected);
});
