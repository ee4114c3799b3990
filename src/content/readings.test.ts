import { setReading } from '@/pinyin/polyphones';

import { listPolyphones, listReadings } from './readings';
import { openContentDatabase } from '../../scripts/content/open-content-database';

let database;
beforeAll(async () => {
  database = await openContentDatabase();
});

test.each([
  ['朝辞白帝彩云间，千里江陵一日还', 'zhāo cí bái dì cǎi yún jiān qiān lǐ jiāng líng yí rì huán'],
  ['山重水复', 'shān chóng shuǐ fù'],
  ['小鸡长出了羽毛', 'xiǎo jī zhǎng chū le yǔ máo'],
  ['卷卷的头发', 'juǎn juǎn de tóu fa'],
  ['我受不了了', 'wǒ shòu bù liǎo le'],
  ['他开心地笑了', 'tā kāi xīn de xiào le'],
  ['写得真好', 'xiě de zhēn hǎo'],
  ['土地 得到', 'tǔ dì dé dào'],
  ['小姑娘背着书包', 'xiǎo gū niang bēi zhe shū bāo'],
  ['再等一会儿', 'zài děng yí huì r'],
  ['女儿 儿童', 'nǚ ér ér tóng'],
  ['了', 'le'],
  ['一 不 地 儿', 'yī bù dì ér'],
  ['一个 一天 不去 不来', 'yí gè yì tiān bú qù bù lái'],
  ['第一天 一二三 统一了', 'dì yī tiān yī èr sān tǒng yī le'],
  ['试一试 一步一步', 'shì yi shì yí bù yí bù'],
  ['有3只', 'yǒu zhī'],
  ['銀行 長大', 'yín háng zhǎng dà'],
  ['𬨎测试', 'yóu cè shì'],
  ['获得了', 'huò dé le'],
  ['渐渐地，天黑了', 'jiàn jiàn de tiān hēi le'],
  ['太长了', 'tài cháng le'],
  ['拉着手', 'lā zhe shǒu'],
  ['全国都有', 'quán guó dōu yǒu'],
  ['姓单 单老师', 'xìng shàn shàn lǎo shī'],
])('reads %s as %s', async (text, expected) => {
  expect((await listReadings(database, text)).join(' ')).toBe(expected);
});

describe('polyphones', () => {
  const content = {
    kind: 'han',
    text: '𬨎，我长高 长',
    readings: ['yóu', 'wǒ', 'zhǎng', 'gāo', 'cháng'],
    words: [{ text: '你长', readings: ['nǐ', 'zhǎng'] }],
    isVerse: false,
    attribution: null,
  };

  test('are listed for the text and then the word table', async () => {
    expect(await listPolyphones(database, content)).toMatchObject([
      { wordIndex: null, index: 2, contextBefore: '我', contextAfter: '高', reading: 'zhǎng' },
      { wordIndex: null, index: 4, contextBefore: '', contextAfter: '', reading: 'cháng' },
      { wordIndex: 0, index: 1, contextBefore: '你', contextAfter: '', reading: 'zhǎng' },
    ]);
  });

  test('offer every reading of the character', async () => {
    const [{ options }] = await listPolyphones(database, content);

    expect(options).toEqual(['cháng', 'zhǎng']);
  });

  test('setReading changes one occurrence in the text', () => {
    expect(setReading(content, { wordIndex: null, index: 4 }, 'zhǎng')).toEqual({
      ...content,
      readings: ['yóu', 'wǒ', 'zhǎng', 'gāo', 'zhǎng'],
    });
  });

  test('setReading changes one occurrence in the word table', () => {
    expect(setReading(content, { wordIndex: 0, index: 1 }, 'cháng')).toEqual({
      ...content,
      words: [{ text: '你长', readings: ['nǐ', 'cháng'] }],
    });
  });
});
