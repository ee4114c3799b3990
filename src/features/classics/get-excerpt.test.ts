import { getExcerpt } from './get-excerpt';

const LINES = ['床前明月光，', '疑是地上霜。', '举头望明月，', '低头思故乡。'];

test.each([
  { searchText: '', expected: '床前明月光，疑是地上霜。' },
  { searchText: '李白', expected: '床前明月光，疑是地上霜。' },
  { searchText: '举头', expected: '举头望明月，低头思故乡。' },
  { searchText: '霜。举', expected: '疑是地上霜。举头望明月，' },
  { searchText: '故乡', expected: '低头思故乡。' },
])('the excerpt for "$searchText" is $expected', ({ searchText, expected }) => {
  expect(getExcerpt(LINES, searchText)).toBe(expected);
});
