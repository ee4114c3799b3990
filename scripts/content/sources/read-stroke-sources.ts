import { readdirSync } from 'node:fs';
import path from 'node:path';

import { at, once } from 'es-toolkit';
import { z } from 'zod';

import type { Median } from '@/content/median-codec';

import { CONTENT_DIRECTORY, PACKAGES_DIRECTORY } from '../content-paths';
import { readJsonFile } from './read-json-file';

interface StrokeSource {
  /** SVG paths in the source's coordinates, where y points up from `SOURCE_BASELINE_Y`. */
  paths: string[];
  /** In the em box, with y down. */
  medians: Median[];
}

/** A source point (x, y) is (x, SOURCE_BASELINE_Y - y) in the em box. */
export const SOURCE_BASELINE_Y = 900;

const DATA_DIRECTORY = path.join(PACKAGES_DIRECTORY, 'hanzi-writer-data');

const characterDataSchema = z.object({
  strokes: z.array(z.string()),
  medians: z.array(z.array(z.tuple([z.number(), z.number()]))),
});

const correctionSchema = z
  .object({
    character: z.string(),
    permutation: z.array(z.int()),
    reversedMedianIndexes: z.array(z.int()),
  })
  .refine(
    ({ permutation }) => permutation.every((_, index) => permutation.includes(index)),
    'Expected permutation to contain each stroke index once',
  );

function readStrokeSource(character: string): StrokeSource {
  const data = readJsonFile(path.join(DATA_DIRECTORY, `${character}.json`), characterDataSchema);
  return {
    paths: data.strokes,
    medians: data.medians.map((median) =>
      median.map(([x, y]) => [Math.round(x), Math.round(SOURCE_BASELINE_Y - y)]),
    ),
  };
}

function applyCorrection(
  source: StrokeSource,
  { character, permutation, reversedMedianIndexes }: z.infer<typeof correctionSchema>,
): StrokeSource {
  if (permutation.length !== source.paths.length) {
    throw new Error(`Expected ${source.paths.length} indexes in the permutation of ${character}`);
  }
  const medians = source.medians.map((median, index) =>
    reversedMedianIndexes.includes(index) ? [...median].reverse() : median,
  );
  return { paths: at(source.paths, permutation), medians: at(medians, permutation) };
}

/** Returns the corrected strokes of each character in hanzi-writer-data that is not excluded. */
export const readStrokeSources = once((): ReadonlyMap<string, StrokeSource> => {
  const { corrections, excludedCharacters } = readJsonFile(
    path.join(CONTENT_DIRECTORY, 'stroke-order-corrections.json'),
    z.object({ corrections: z.array(correctionSchema), excludedCharacters: z.string() }),
  );
  const characters = readdirSync(DATA_DIRECTORY)
    .flatMap((fileName) => fileName.match(/^.(?=\.json$)/u) ?? [])
    .filter((character) => !excludedCharacters.includes(character))
    .sort();
  return new Map(
    characters.map((character) => {
      const source = readStrokeSource(character);
      const correction = corrections.find((candidate) => candidate.character === character);
      return [character, correction ? applyCorrection(source, correction) : source];
    }),
  );
});
