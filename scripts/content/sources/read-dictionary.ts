import path from 'node:path';

import { z } from 'zod';

import { ERHUA_READING } from '@/pinyin/erhua';
import type { Phrase } from '@/pinyin/lexicon';
import { splitSyllables } from '@/pinyin/syllables';

import { PACKAGES_DIRECTORY } from '../content-paths';
import { readJsonFile } from './read-json-file';

/** A dictionary stores each word's corpus count divided by this. */
const FREQUENCY_SCALE = 1e12;

const dictionarySchema = z.record(z.string(), z.tuple([z.string(), z.number()]));

/** Reads a dictionary of `@pinyin-pro/data`, which spells an erhua `er`. */
export function readDictionary(name: 'modern' | 'complete'): Map<string, Phrase> {
  const dictionaryPath = path.join(PACKAGES_DIRECTORY, `@pinyin-pro/data/json/${name}.json`);
  const entries = Object.entries(readJsonFile(dictionaryPath, dictionarySchema));
  return new Map(
    entries.map(([text, [pinyin, probability]]) => [
      text,
      {
        readings: splitSyllables(pinyin.replace(/ er(?= |$)/g, ` ${ERHUA_READING}`)),
        frequency: Math.max(1, Math.round(probability * FREQUENCY_SCALE)),
      },
    ]),
  );
}
