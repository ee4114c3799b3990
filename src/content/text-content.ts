import { compact } from 'es-toolkit';

import { joinErhua } from '@/pinyin/erhua';
import { HAN_RUNS, listHanCharacters } from '@/pinyin/han-characters';
import { countTextLength } from '@/sheet/parse/count-text-length';
import { normalizeText } from '@/sheet/parse/normalize-text';
import { parseHanText } from '@/sheet/parse/parse-han-text';
import { parsePinyinText } from '@/sheet/parse/parse-pinyin-text';
import type { ParseResult } from '@/sheet/parse/parse-result';
import { parseText, type TextContent, type TextKind } from '@/sheet/parse/parse-text';
import { MAX_TEXT_LENGTH } from '@/sheet/sheet';
import type { HanContent, PinyinContent } from '@/sheet/sheet-content';

import type { ContentDatabase } from './content-database';
import { getGlyphCoverage } from './glyphs';
import { listReadings } from './readings';

async function createHanContent(
  database: ContentDatabase,
  text: string,
): Promise<ParseResult<HanContent>> {
  const characters = listHanCharacters(text);
  const coverage = await getGlyphCoverage(database, 'kai', characters);
  const missingCharacters = new Set(coverage.missingCharacters);
  const result = parseHanText(text, missingCharacters);
  if (result.status !== 'ok') return result;
  // Readings come from the text before removal, because a digit is context: 3只.
  const allReadings = await listReadings(database, text);
  const readings = characters.flatMap((character, index) =>
    missingCharacters.has(character) ? [] : (allReadings[index] ?? ''),
  );
  return { ...result, content: { ...result.content, readings } };
}

async function createPinyinContent(
  database: ContentDatabase,
  text: string,
): Promise<ParseResult<PinyinContent>> {
  const readings = await listReadings(database, text);
  const pinyinText = text.replace(HAN_RUNS, (clause) => {
    // A character with no reading stays in the text, so that the parser removes and names it.
    const syllables = [...clause].map((character) => readings.shift() || character);
    return ` ${compact(joinErhua(syllables)).join(' ')} `;
  });
  return parsePinyinText(pinyinText);
}

/** Parses typed `text`, adds readings, and removes the characters that no typeface has. */
export async function createTextContent(
  database: ContentDatabase,
  kind: TextKind,
  text: string,
): Promise<ParseResult<TextContent>> {
  if (kind === 'english' || kind === 'numbers') return parseText(kind, text);
  const length = countTextLength(text);
  if (length > MAX_TEXT_LENGTH) return { status: 'tooLong', length };
  const createContent = kind === 'han' ? createHanContent : createPinyinContent;
  return createContent(database, normalizeText(text));
}
