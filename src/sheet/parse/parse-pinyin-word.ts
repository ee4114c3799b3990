import { minBy } from 'es-toolkit';

import { BARE_FINALS, INITIALS, SYLLABLES } from '@/pinyin/syllables';
import { getTone, NEUTRAL_TONE, removeToneMark, type Tone } from '@/pinyin/tones';

import type { InvalidToken } from './parse-result';

export interface TypedSyllable {
  /** Lower case, with ü and without a tone mark. */
  letters: string;
  /** Null if neither a tone mark nor a tone number was typed. */
  tone: Tone | null;
}

/** One way to divide a word. The lowest `cost` is the most likely. */
interface Split {
  syllables: TypedSyllable[];
  cost: number;
  /** Whether another split has the same cost. */
  isAmbiguous: boolean;
}

/** The longest syllable with an erhua `r` and a tone number: `zhuangr4`. */
const MAX_SYLLABLE_LENGTH = 8;
const TONES_BY_DIGIT: Record<string, Tone> = { 0: 5, 1: 1, 2: 2, 3: 3, 4: 4, 5: 5 };
const SYLLABLE_COST = 10;
const ERHUA_COST = 2;
const MISSING_APOSTROPHE_COST = 1;

/** Applies the spelling rules of ü: it is written u after j, q, x and y, and kept in nüe and lüe. */
function spellLetters(letters: string): string {
  return letters
    .replace('v', 'ü')
    .replace(/^([jqxy])ü/, '$1u')
    .replace(/^([nl]?)ue(?!n)/, '$1üe');
}

/** Separates the letters of `text` from its tone. Returns null if it has more than one tone. */
function readSyllable(text: string): TypedSyllable | null {
  const tones = [...text].flatMap((character) => {
    const markedTone = getTone(character);
    return markedTone === NEUTRAL_TONE ? (TONES_BY_DIGIT[character] ?? []) : markedTone;
  });
  if (tones.length > 1) return null;
  const letters = spellLetters(removeToneMark(text).replace(/[0-5](?=r?$)/, ''));
  return { letters, tone: tones[0] ?? null };
}

/** Returns the cost of `syllable` in a split, or null if it is not Mandarin. */
function getCost({ letters, tone }: TypedSyllable, isWordStart: boolean): number | null {
  // Spelling requires an apostrophe before a, e or o, but people who type no tones omit it. Only
  // the rare syllables ei, en, eng and o can then be ruled out.
  const unlikelyStart = tone === null ? /^(e[in]|o$)/ : /^[aeo]/;
  const lacksApostrophe = !isWordStart && unlikelyStart.test(letters);
  const cost = SYLLABLE_COST + (lacksApostrophe ? MISSING_APOSTROPHE_COST : 0);
  if (SYLLABLES.has(letters)) return cost;
  return letters.endsWith('r') && SYLLABLES.has(letters.slice(0, -1)) ? cost + ERHUA_COST : null;
}

/** Returns the best split of `word` from `start`, given the best split from each later index. */
function findSplit(word: string, start: number, laterSplits: Map<number, Split>): Split | null {
  const candidates: Split[] = [];
  for (let end = start + 1; end <= start + MAX_SYLLABLE_LENGTH; end += 1) {
    const rest = laterSplits.get(end);
    const syllable = rest && readSyllable(word.slice(start, end));
    const cost = syllable && getCost(syllable, start === 0);
    if (!rest || !syllable || !cost) continue;
    candidates.push({ ...rest, syllables: [syllable, ...rest.syllables], cost: cost + rest.cost });
  }
  const best = minBy(candidates, ({ cost }) => cost);
  if (!best) return null;
  const hasTie = candidates.some((other) => other !== best && other.cost === best.cost);
  return { ...best, isAmbiguous: best.isAmbiguous || hasTie };
}

function isBareInitialOrFinal({ letters, tone }: TypedSyllable): boolean {
  return BARE_FINALS.has(letters) || (tone === null && INITIALS.includes(letters));
}

/** Parses lower-case `word`: one or more unspaced syllables, or a single initial or final. */
export function parsePinyinWord(
  word: string,
): { status: 'ok'; syllables: TypedSyllable[] } | InvalidToken {
  const wholeWord = readSyllable(word);
  if (wholeWord && (SYLLABLES.has(wholeWord.letters) || isBareInitialOrFinal(wholeWord))) {
    return { status: 'ok', syllables: [wholeWord] };
  }
  const splits = new Map<number, Split>([
    [word.length, { syllables: [], cost: 0, isAmbiguous: false }],
  ]);
  for (let start = word.length - 1; start >= 0; start -= 1) {
    const split = findSplit(word, start, splits);
    if (split) splits.set(start, split);
  }
  const split = splits.get(0);
  if (!split) return { status: 'invalid', token: word, reason: 'invalidSyllable' };
  if (split.isAmbiguous) return { status: 'invalid', token: word, reason: 'ambiguousSyllable' };
  return { status: 'ok', syllables: split.syllables };
}
