import path from 'node:path';
import { z } from 'zod';
import type { ContentDatabase } from '@/content/content-database';
import { simplifiedForms } from '@/content/schema';
import { PACKAGES_DIRECTORY } from '../content-paths';
import { insertRows } from '../insert-rows';
import { readJsonFile } from '../sources/read-json-file';
import { readStandardCharacters } from '../sources/read-standard-characters';

/** Omits a traditional form that is also a standard character, such as 乾 and 著. */
export async function insertSimplifiedForms(database: ContentDatabase): Promise<void> {
  const formsPath = path.join(PACKAGES_DIRECTORY, '@pinyin-pro/data/json/traditional.json');
  const standardCharacters = readStandardCharacters();
  const rows = Object.entries(readJsonFile(formsPath, z.record(z.string(), z.string())))
    .filter(([traditional]) => !standardCharacters.has(traditional))
    .map(([traditional, simplified]) => ({ traditional, simplified }));
  await insertRows(database, simplifiedForms, rows);
}
