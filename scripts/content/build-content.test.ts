import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { listCharacterReadings } from '@/content/characters';
import { getGlyphCoverage } from '@/content/glyphs';
import { listHanCharacters } from '@/pinyin/han-characters';
import { SYLLABLES, splitSyllables } from '@/pinyin/syllables';
import { addToneMark, getTone, removeToneMark } from '@/pinyin/tones';

import { DATABASE_PATH } from './content-paths';
import { openContentDatabase } from './open-content-database';
import { readClassicPieces } from './sources/read-classic-pieces';
import { readStandardCharacters } from './sources/read-standard-characters';
import { readVolumes } from './sources/read-volumes';

const bundledCharacters = new Set([
  ...listHanCharacters(JSON.stringify([readVolumes(), readClassicPieces()])),
  ...readStandardCharacters().keys(),
]);

let database;
beforeAll(async () => {
  database = await openContentDatabase();
});

test('the database is at most 30 MB', () => {
  expect(readFileSync(DATABASE_PATH).length).toBeLessThanOrEqual(30_000_000);
});

test('the manifest has the hash of the database', () => {
  const hash = createHash('sha256').update(readFileSync(DATABASE_PATH)).digest('hex');

  expect(require('../../generated/content-manifest.json')).toEqual({ hash: hash.slice(0, 16) });
});

test('every bundled and standard character has a glyph', async () => {
  const coverage = await getGlyphCoverage(database, 'kai', bundledCharacters);

  expect(coverage.missingCharacters).toEqual([]);
});

test('every bundled and standard character has a reading', async () => {
  const readings = await listCharacterReadings(database, bundledCharacters);

  expect([...bundledCharacters].filter((character) => !readings.has(character))).toEqual([]);
});

test('every syllable of the classics is legal and has its tone mark on the correct vowel', () => {
  const syllables = readClassicPieces().flatMap((piece) => piece.pinyin.flatMap(splitSyllables));

  const invalidSyllables = syllables.filter((syllable) => {
    const letters = removeToneMark(syllable);
    return !SYLLABLES.has(letters) || addToneMark(letters, getTone(syllable)) !== syllable;
  });

  expect(invalidSyllables).toEqual([]);
});
