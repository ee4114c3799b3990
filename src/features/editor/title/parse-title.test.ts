import { parseTitle } from './parse-title';

test.each([
  { input: 'a/b: <c> 100% "x" (1)\\', expected: 'a/b: <c> 100% "x" (1)\\' },
  { input: '第１课：春天，来了', expected: '第１课：春天，来了' },
  { input: '\u3000春晓 \n', expected: '春晓' },
  { input: '春晓\r\n孟浩然', expected: '春晓 孟浩然' },
  { input: '', expected: 'Default' },
  { input: ' \u3000\u200B\uFEFF', expected: 'Default' },
])('the title of $input is $expected', ({ input, expected }) => {
  expect(parseTitle(input, 'Default')).toMatchObject({ status: 'ok', title: expected });
});

test('200 code points outside the basic plane are kept', () => {
  expect(parseTitle('𬨎'.repeat(200), 'Default')).toMatchObject({ title: '𬨎'.repeat(200) });
});

test('201 code points are refused', () => {
  expect(parseTitle('字'.repeat(201), 'Default')).toEqual({ status: 'tooLong', length: 201 });
});
