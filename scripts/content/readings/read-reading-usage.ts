import path from 'node:path';

import { z } from 'zod';

import { PACKAGES_DIRECTORY } from '../content-paths';
import { pairSyllables } from '../sources/annotated-text';
import { readJsonFile } from '../sources/read-json-file';
import { readVolumes } from '../sources/read-volumes';

/** Each key is a character followed by one of its readings, as in `长zhǎng`. */
export interface ReadingUsage {
  /** The readings in the textbooks' character tables. */
  taughtReadings: ReadonlySet<string>;
  /** The summed frequency of the modern dictionary words that use the reading. */
  frequencies: ReadonlyMap<string, number>;
}

/** The dictionary's words have tone sandhi, which counts towards the citation reading. */
const SANDHI_CITATIONS: Readonly<Record<string, string>> = {
  一yí: '一yī',
  一yì: '一yī',
  不bú: '不bù',
};

function readTaughtReadings(): Set<string> {
  const pairs = readVolumes()
    .flatMap((volume) => volume.lessons)
    .flatMap((lesson) => [
      ...pairSyllables({ text: lesson.writeChars, pinyin: lesson.writePinyin }),
      ...pairSyllables({ text: lesson.recogniseChars, pinyin: lesson.recognisePinyin }),
    ]);
  return new Set(pairs.map((pair) => pair.join('')));
}

function readFrequencies(): Map<string, number> {
  const words = readJsonFile(
    path.join(PACKAGES_DIRECTORY, '@pinyin-pro/data/json/modern.json'),
    z.record(z.string(), z.tuple([z.string(), z.number()])),
  );
  const frequencies = new Map<string, number>();
  for (const [word, [pinyin, frequency]] of Object.entries(words)) {
    for (const [character, reading] of pairSyllables({ text: word, pinyin })) {
      const key = SANDHI_CITATIONS[character + reading] ?? character + reading;
      frequencies.set(key, (frequencies.get(key) ?? 0) + frequency);
    }
  }
  return frequencies;
}

export function readReadingUsage(): ReadingUsage {
  return { taughtReadings: readTaughtReadings(), frequencies: readFrequencies() };
}
