import { countHanCharacters } from '@/pinyin/han-characters';
import type { FramedLine } from './deskew-lines';

/** Textbook pinyin is about half as tall as its characters. A higher ratio removes more. */
const MAX_ANNOTATION_HEIGHT_RATIO = 0.7;
/** The gap above a Han line in which pinyin lies, as a multiple of that line's height. */
const MAX_ANNOTATION_GAP_RATIO = 0.8;
/** Recognizers misread an occasional syllable as a Han character. A lower ratio removes more. */
const MIN_LETTERS_PER_MISREAD_HAN = 8;
/** The syllable count from which a run inside a Han line is pinyin even without tone marks. */
const MIN_TONELESS_SYLLABLE_COUNT = 3;

const LETTER_PATTERN = /\p{Script=Latin}/gu;
const WORD_PATTERN = /[\p{Script=Latin}\p{M}\d]+/gu;
/** Consecutive words with the spaces around them. */
const WORD_RUN_PATTERN = /[\p{Script=Latin}\p{M}\d ]+/gu;
const EMPTY_BRACKETS_PATTERN = /[(（][)）]/g;

const INITIAL = '(?:[zcs]h|[bpmfdtnlgkhjqxrzcsyw])';
// Recognizers read a vowel with a tone mark as a digit (ó as 6), or add or change its diacritic.
const FINAL = '[aɑeiıouv\\d]{1,3}(?:n[gɡ]?|r)?';
const SYLLABLES_PATTERN = new RegExp(`^${INITIAL}?${FINAL}(?:${INITIAL}${FINAL})*$`);

function hasDiacritic(text: string): boolean {
  return /[a-zɑ]\p{M}/u.test(text.normalize('NFD'));
}

/** Numbers and capitals are the page's own text, as in 第3课 and 维生素A. */
function isNumberOrAcronym(word: string): boolean {
  return /^[\dA-Z]+$/.test(word);
}

function listCandidateWords(text: string): string[] {
  return (text.match(WORD_PATTERN) ?? []).filter((word) => !isNumberOrAcronym(word));
}

function isPinyinWord(word: string): boolean {
  const baseLetters = word.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  return hasDiacritic(word) || SYLLABLES_PATTERN.test(baseLetters);
}

function isMostlyPinyin(text: string): boolean {
  const words = listCandidateWords(text);
  return words.filter(isPinyinWord).length > words.length / 2;
}

function isDirectlyAbove(line: FramedLine, baseLine: FramedLine): boolean {
  const overlapsHorizontally = line.left < baseLine.right && baseLine.left < line.right;
  const gap = baseLine.top - line.bottom;
  return (
    overlapsHorizontally &&
    gap > -line.height / 2 &&
    gap <= MAX_ANNOTATION_GAP_RATIO * baseLine.height
  );
}

function isAnnotationLine(line: FramedLine, hanLines: readonly FramedLine[]): boolean {
  const letterCount = line.text.match(LETTER_PATTERN)?.length ?? 0;
  const hanCount = countHanCharacters(line.text);
  if (letterCount === 0 || letterCount < hanCount * MIN_LETTERS_PER_MISREAD_HAN) return false;

  const baseLines = hanLines.filter((hanLine) => isDirectlyAbove(line, hanLine));
  // Size and position identify pinyin that is too garbled to be identified by its spelling.
  if (baseLines.some(({ height }) => line.height <= MAX_ANNOTATION_HEIGHT_RATIO * height)) {
    return true;
  }
  if (hanCount > 0 || !isMostlyPinyin(line.text)) return false;
  return baseLines.length > 0 || hasDiacritic(line.text);
}

function keepNumbersAndAcronyms(run: string): string {
  return run.split(' ').filter(isNumberOrAcronym).join(' ');
}

function removeInlinePinyin(text: string, isAnnotatedPage: boolean): string {
  const syllableCount = listCandidateWords(text).filter(isPinyinWord).length;
  if (!isAnnotatedPage && syllableCount < MIN_TONELESS_SYLLABLE_COUNT) return text;
  return text
    .replace(WORD_RUN_PATTERN, (run) => (isMostlyPinyin(run) ? keepNumbersAndAcronyms(run) : run))
    .replace(EMPTY_BRACKETS_PATTERN, '');
}

/** Removes the pinyin above or within Han lines. A page without Han characters is unchanged. */
export function removePinyin(lines: readonly FramedLine[]): readonly FramedLine[] {
  const hanLines = lines.filter((line) => countHanCharacters(line.text) > 0);
  if (hanLines.length === 0) return lines;

  const isAnnotatedPage = lines.some((line) => hasDiacritic(line.text));
  return lines
    .filter((line) => !isAnnotationLine(line, hanLines))
    .map((line) =>
      hanLines.includes(line)
        ? { ...line, text: removeInlinePinyin(line.text, isAnnotatedPage) }
        : line,
    );
}
