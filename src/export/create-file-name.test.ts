import { createFileName } from './create-file-name';

test.each([
  { input: '小蝌蚪找妈妈', expected: '小蝌蚪找妈妈.pdf' },
  { input: 'a/b: <c> 100% "x" (1)\\', expected: 'a b c 100 x (1).pdf' },
  { input: '../../secret', expected: 'secret.pdf' },
  { input: 'line\nbreak', expected: 'line break.pdf' },
  { input: '???', expected: '字帖.pdf' },
  { input: 'CON', expected: '字帖.pdf' },
  { input: '𬨎'.repeat(200), expected: `${'𬨎'.repeat(50)}.pdf` },
])('the title $input gives the file name $expected', ({ input, expected }) => {
  expect(createFileName(input, '.pdf')).toBe(expected);
});
