import { getDefaultTitle } from './get-default-title';
import { parseText } from './parse-text';

test.each([
  ['han', '“春眠不觉晓，处处闻啼鸟。”', '春眠不觉晓'],
  ['han', '天\n地\n人', '天地人'],
  ['han', '一二三四五六七八九𬨎十', '一二三四五六七八九𬨎…'],
  ['han', '春天、朋友', '春天 朋友'],
  ['han', '春天 朋友 高兴 天空 一心一意', '春天 朋友 高兴 天空…'],
  ['pinyin', 'ni3hao3', 'nǐ hǎo'],
  ['english', 'The quick brown fox jumps over the dog', 'The quick brown fox…'],
  ['numbers', '3*4 1+2', '3×4, 1+2'],
])('the title of %s text %j is %j', (kind, input, expected) => {
  expect(getDefaultTitle(parseText(kind, input).content)).toBe(expected);
});
