import { annotateText } from '@/pinyin/annotate-text';
import { listHanCharacters } from '@/pinyin/han-characters';
import { findPolyphones, type PolyphoneOccurrence } from '@/pinyin/polyphones';
import type { HanContent } from '@/sheet/sheet-content';

import { listCharacterReadings } from './characters';
import type { ContentDatabase } from './content-database';
import { loadLexicon } from './phrases';

/** Returns one reading per Han code point of normalised `text`, chosen from its context. */
export async function listReadings(database: ContentDatabase, text: string): Promise<string[]> {
  return annotateText(text, await loadLexicon(database, text));
}

/** Returns each occurrence whose reading the user can change with `setReading`. */
export async function listPolyphones(
  database: ContentDatabase,
  content: HanContent,
): Promise<PolyphoneOccurrence[]> {
  const characters = [content, ...content.words].flatMap(({ text }) => listHanCharacters(text));
  return findPolyphones(content, await listCharacterReadings(database, characters));
}
