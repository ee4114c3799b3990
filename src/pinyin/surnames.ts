/** The characters that have another reading as a surname than as a word. */
const SURNAME_READINGS = new Map(
  Object.entries({
    单: 'shàn',
    曾: 'zēng',
    解: 'xiè',
    仇: 'qiú',
    区: 'ōu',
    查: 'zhā',
    朴: 'piáo',
    盖: 'gě',
    任: 'rén',
    华: 'huà',
    纪: 'jǐ',
    燕: 'yān',
    乐: 'yuè',
    宁: 'nìng',
    缪: 'miào',
    覃: 'qín',
    召: 'shào',
    应: 'yīng',
  }),
);

/** `_` stands for the character in its clause. */
const AS_SURNAME =
  /姓_|(^|[的是叫和给向跟问请位们])_(老师|先生|女士|小姐|同学|校长|主任|医生|大夫|教授|师傅|经理|教练|警官|叔叔|阿姨|爷爷|奶奶|伯伯|大[爷妈叔娘伯]|[小晓][明红华刚丽军芳强龙东])/;

/** Returns the surname reading of `character` if `clause` has 姓 before it or a title after it. */
export function findSurnameReading(character: string, clause: string): string | null {
  const reading = SURNAME_READINGS.get(character);
  return reading && AS_SURNAME.test(clause) ? reading : null;
}
