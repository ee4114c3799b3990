import { median } from 'es-toolkit';

import { countHanCharacters } from '@/pinyin/han-characters';

/** Han characters. A longer line is prose, or does not fit a row of the default cell size. */
const MAX_VERSE_LINE_LENGTH = 12;
const MIN_MEDIAN_LINE_LENGTH = 3;
const MIN_POEM_CLAUSE_COUNT = 4;
const REGULAR_CLAUSE_LENGTHS = [5, 7];
const CLAUSE = /[^，。？！；\n ]+[，。？！；]?/g;

function listClauses(text: string): string[] {
  return text.match(CLAUSE) ?? [];
}

/** Splits a long `line` into its clauses if each has `clauseLength` characters. */
function splitRegularLine(line: string, clauseLength: number): string[] {
  const clauses = listClauses(line);
  const isRegular = clauses.every((clause) => countHanCharacters(clause) === clauseLength);
  return isRegular && countHanCharacters(line) > MAX_VERSE_LINE_LENGTH ? clauses : [line];
}

/** Returns the lines of `text`, with a run-on poem of 5 or 7 characters a clause split up. */
function splitLines(text: string): string[] {
  const clauseLengths = listClauses(text).map(countHanCharacters);
  const clauseLength = REGULAR_CLAUSE_LENGTHS.find(
    (length) => clauseLengths.filter((other) => other === length).length >= MIN_POEM_CLAUSE_COUNT,
  );
  const lines = text.split('\n');
  return clauseLength ? lines.flatMap((line) => splitRegularLine(line, clauseLength)) : lines;
}

/**
 * Decides whether Han `text` is verse: several short lines that are not a list of words. Verse is
 * returned with one line for each row of a passage, and other text is returned unchanged.
 */
export function detectVerse(text: string): { text: string; isVerse: boolean } {
  const lines = splitLines(text);
  const lineLengths = lines.map(countHanCharacters);
  const wordListLineCount = lines.filter((line) => /[ 、]/.test(line)).length;
  const isVerse =
    lines.length > 1 &&
    Math.max(...lineLengths) <= MAX_VERSE_LINE_LENGTH &&
    median(lineLengths) >= MIN_MEDIAN_LINE_LENGTH &&
    wordListLineCount < lines.length / 2;
  return { text: isVerse ? lines.join('\n') : text, isVerse };
}
