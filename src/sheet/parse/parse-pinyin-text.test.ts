import { parseText } from './parse-text';

test.each([
  ['nv3 hai2 lü4 liu2 gui4 ju3 ma5', 'nǚ hái lǜ liú guì jǔ ma'],
  ['nu:3 lue4 jv1 xüe2 ma0', 'nǚ lüè jū xué ma'],
  ['Běijīng, NI3 HAO3!', 'běi jīng nǐ hǎo'],
  ['nihao ni3hao3 zhongguoren keneng', 'ni hao nǐ hǎo zhong guo ren ke neng'],
  ["xian xi'an Xī’ān xīān xi1an1", 'xian xi an xī ān xī ān xī ān'],
  ['dàngāo fang1an4 tiananmen', 'dàn gāo fāng àn tian an men'],
  ['huār hua1r huar1 er2 nǚér', 'huār huār huār ér nǚ ér'],
  ['haǒ hăo gou3 jiong3', 'hǎo hǎo gǒu jiǒng'],
  ['ɡɑ\u0304 ｍａ１', 'gā mā'],
  ['b zh ü v3 ui1 ing ve', 'b zh ü ǚ uī ing üe'],
  ['1. ba\n2. pa', 'ba pa'],
])('the syllables of %j are %j', (input, expected) => {
  expect(parseText('pinyin', input)).toEqual({
    status: 'ok',
    content: { kind: 'pinyin', syllables: expected.split(' ') },
    removedCharacters: [],
  });
});

test.each([
  ['ni hello', 'hello', 'invalidSyllable'],
  ['ma6', 'ma6', 'invalidSyllable'],
  ['mā3', 'mā3', 'invalidSyllable'],
  ['b1', 'b1', 'invalidSyllable'],
  ['ma 3', '3', 'invalidSyllable'],
  ['fangan', 'fangan', 'ambiguousSyllable'],
])('%j names %j as %s', (input, token, reason) => {
  expect(parseText('pinyin', input)).toEqual({ status: 'invalid', token, reason });
});

test('an emoji is removed and named', () => {
  expect(parseText('pinyin', 'ma😀ba')).toMatchObject({
    content: { syllables: ['ma', 'ba'] },
    removedCharacters: ['😀'],
  });
});

test('a Han character counts as one syllable before it has a reading', () => {
  expect(parseText('pinyin', '你好 ma').content.syllables).toHaveLength(3);
});
