export const NEUTRAL_TONE = 5;

export type Tone = 1 | 2 | 3 | 4 | typeof NEUTRAL_TONE;

const MARKED_TONES = [1, 2, 3, 4] as const;
const COMBINING_MARKS = { 1: '\u0304', 2: '\u0301', 3: '\u030C', 4: '\u0300', 5: '' };
const TONE_MARK = /[\u0304\u0301\u030C\u0300]/g;
/** The mark goes on a or e, on the o of ou, or else on the last vowel, or on a syllabic nasal. */
const MARKED_LETTER = /[aeê]|o(?=u)|[iouü](?![aeiouü])|[mn](?=g?$)/;

/** Returns the tone that `syllable` is marked with. */
export function getTone(syllable: string): Tone {
  const decomposed = syllable.normalize('NFD');
  return MARKED_TONES.find((tone) => decomposed.includes(COMBINING_MARKS[tone])) ?? NEUTRAL_TONE;
}

/** Returns `syllable` without its tone mark. The diaeresis of ü is kept. */
export function removeToneMark(syllable: string): string {
  return syllable.normalize('NFD').replace(TONE_MARK, '').normalize('NFC');
}

/** Returns the unmarked syllable `letters` with the mark of `tone`. */
export function addToneMark(letters: string, tone: Tone): string {
  return letters.replace(MARKED_LETTER, `$&${COMBINING_MARKS[tone]}`).normalize('NFC');
}
