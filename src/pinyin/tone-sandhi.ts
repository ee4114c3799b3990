import { getTone, NEUTRAL_TONE } from './tones';

/** In each pattern, `_` stands for 一 or 不 in its clause. */
const YI_AS_NUMBER =
  /[第初十零〇之期周一]_|^万_|[二三四五六七八九]_(?![个只条张])|_([一二三四五六七八九零〇]|十|年级|月|号|班|楼|单元|等[奖于]|[加减乘除是和]|.?到[二三四五六七八九十一])|月_日|[加减乘除于]_$/;
/** Between two copies of a verb: 试一试, 去不去. The 一 of 一步一步 is not. */
const INSIDE_REPETITION = /(?:^|[^一不])(.)_\1/;

/** Returns the spoken tone of 一 or 不 in `clause`, before the syllable `nextReading`. */
export function getSandhiReading(
  character: '一' | '不',
  clause: string,
  nextReading: string,
): string {
  if (character === '一' && YI_AS_NUMBER.test(clause)) return 'yī';
  if (INSIDE_REPETITION.test(clause)) return character === '一' ? 'yi' : 'bu';
  const nextTone = getTone(nextReading);
  if (character === '不') return nextTone === 4 ? 'bú' : 'bù';
  // The neutral syllable after 一 is 个, whose own tone is the fourth.
  return nextTone === 4 || nextTone === NEUTRAL_TONE ? 'yí' : 'yì';
}
