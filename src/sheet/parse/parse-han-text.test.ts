import fc from 'fast-check';

import { normalizeText } from './normalize-text';
import { parseText } from './parse-text';

test.each([
  ['你好,世界!', '你好，世界！'],
  ['他说: "好."', '他说：“好。”'],
  ['等等...好--吧', '等等……好——吧'],
  ['读<<论语>>(上)', '读《论语》（上）'],
  ['春(chūn)天(tiān)', '春 天'],
  ['1.苹果 2、香蕉', '苹果 香蕉'],
  ['约3.14米', '约 米'],
  ['春天\n-----\nspring', '春天'],
  ['學隨', '學隨'],
])('the Han text of %j is %j', (input, expected) => {
  expect(parseText('han', input)).toMatchObject({ status: 'ok', content: { text: expected } });
});

test.each([
  ['春aab天', ['a', 'b']],
  ['春👨‍👩‍👧👍🏽🇨🇳1️⃣天', ['👨‍👩‍👧', '👍🏽', '🇨🇳', '1️⃣']],
  ['春@天\uDC00', ['@', '\uFFFD']],
  ['\uFEFF春，\r\n\u3000天\u200B。', []],
])('the removed characters of %j are %j', (input, expected) => {
  expect(parseText('han', input)).toMatchObject({ status: 'ok', removedCharacters: expected });
});

test.each([
  ['', []],
  [' \n，。!', []],
  ['😀', ['😀']],
])('%j is empty', (input, removedCharacters) => {
  expect(parseText('han', input)).toEqual({ status: 'empty', removedCharacters });
});

test.each([
  ['静夜思\n唐 李白\n床前明月光，疑是地上霜。\n举头望明月，低头思故乡。', true],
  ['弯弯的月儿小小的船，\n小小的船儿两头尖。', true],
  ['春天来了，小草从地下探出头来，到处一片生机。\n我们去公园玩。', false],
  ['苹果 香蕉 橘子\n白菜 萝卜 土豆', false],
  ['春天\n夏天\n秋天', false],
  ['春眠不觉晓', false],
])('isVerse of %j is %s', (input, isVerse) => {
  expect(parseText('han', input)).toMatchObject({ content: { isVerse } });
});

test('a poem pasted on one line gets one clause a line', () => {
  expect(parseText('han', '春眠不觉晓，处处闻啼鸟。夜来风雨声，花落知多少。')).toMatchObject({
    content: { text: '春眠不觉晓，\n处处闻啼鸟。\n夜来风雨声，\n花落知多少。', isVerse: true },
  });
});

test('2,000 characters are accepted whatever invisible characters they hold', () => {
  expect(parseText('han', '永\u200B\r\n'.repeat(2000)).status).toBe('ok');
});

test('2,001 characters are refused', () => {
  expect(parseText('han', '永'.repeat(2001))).toEqual({ status: 'tooLong', length: 2001 });
});

test('no Han character is lost or reordered', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'春眠不觉晓𬨎⼈，。"( \n1'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  const matchHanCharacters = (text) => text.match(/\p{Script=Han}/gu) ?? [];

  fc.assert(
    fc.property(fc.string({ unit, size: 'medium' }), (input) => {
      const result = parseText('han', input);
      expect(matchHanCharacters(result.content?.text ?? '')).toEqual(
        matchHanCharacters(normalizeText(input)),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
