import path from 'node:path';

import { z } from 'zod';

import type { ContentDatabase } from '@/content/content-database';
import { phrases, simplifiedForms } from '@/content/schema';

import { PACKAGES_DIRECTORY } from '../content-paths';
import { insertRows } from '../insert-rows';
import { readJsonFile } from '../sources/read-json-file';
import { readPhrases } from '../sources/read-phrases';
import { readStandardCharacters } from '../sources/read-standard-characters';

export async function insertPhrases(database: ContentDatabase): Promise<void> {
  const rows = readPhrases().map(([text, { readings, frequency }]) => ({
    text,
    pinyin: readings.join(' '),
    frequency,
  }));
  await insertRows(database, phrases, rows);
}

/** Omits a traditional form that is also a standard character, such as 乾 and 著. */
export async function insertSimplifiedForms(database: ContentDatabase): Promise<void> {
  const formsPath = path.join(PACKAGES_DIRECTORY, '@pinyin-pro/data/json/traditional.json');
  const standardCharacters = readStandardCharacters();
  const rows = Object.entries(readJsonFile(formsPath, z.record(z.string(), z.string())))
    .filter(([traditional]) => !standardCharacters.has(traditional))
    .map(([traditional, simplified]) => ({ traditional, simplified }));
  await insertRows(database, simplifiedForms, rows);
}
