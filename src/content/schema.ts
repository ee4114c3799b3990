import { customType, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { LatinFaces, Outline } from '@/sheet/glyph';
import { FONT_FAMILIES } from '@/sheet/layout';

import { COLLECTION_IDS, EDITIONS, LESSON_KINDS } from './content-enums';
import { decodeMedians, encodeMedians, type Median } from './median-codec';
import { decodeOutlines, encodeOutlines } from './outline-codec';
import { STROKE_NAMES, type StrokeName } from './stroke-names';

const outlinesBlob = customType<{ data: Outline[]; driverData: Uint8Array }>({
  dataType: () => 'blob',
  toDriver: encodeOutlines,
  fromDriver: decodeOutlines,
});

const mediansBlob = customType<{ data: Median[]; driverData: Uint8Array }>({
  dataType: () => 'blob',
  toDriver: encodeMedians,
  fromDriver: decodeMedians,
});

/** One byte per stroke: its index in `STROKE_NAMES`, or an index past the end for null. */
const strokeNamesBlob = customType<{ data: (StrokeName | null)[]; driverData: Uint8Array }>({
  dataType: () => 'blob',
  toDriver: (names) =>
    Uint8Array.from(names, (name) => (name ? STROKE_NAMES.indexOf(name) : STROKE_NAMES.length)),
  fromDriver: (bytes) => Array.from(bytes, (nameIndex) => STROKE_NAMES[nameIndex] ?? null),
});

export const volumes = sqliteTable(
  'volumes',
  {
    grade: integer('grade').notNull(),
    semester: integer('semester').notNull(),
    edition: text('edition', { enum: EDITIONS }).notNull(),
    printing: text('printing').notNull(),
    printedWriteCount: integer('printed_write_count'),
    printedRecogniseCount: integer('printed_recognise_count'),
    printedWordCount: integer('printed_word_count'),
  },
  (table) => [primaryKey({ columns: [table.grade, table.semester] })],
);

export const lessons = sqliteTable('lessons', {
  id: text('id').primaryKey(),
  /** Book order across all volumes. */
  sortIndex: integer('sort_index').notNull(),
  grade: integer('grade').notNull(),
  semester: integer('semester').notNull(),
  edition: text('edition', { enum: EDITIONS }).notNull(),
  unit: integer('unit').notNull(),
  kind: text('kind', { enum: LESSON_KINDS }).notNull(),
  /** Null for a `garden`. */
  lessonNo: integer('lesson_no'),
  title: text('title').notNull(),
  writeChars: text('write_chars').notNull(),
  /** One space-separated syllable per character of `writeChars`. */
  writePinyin: text('write_pinyin').notNull(),
  recogniseChars: text('recognise_chars').notNull(),
  recognisePinyin: text('recognise_pinyin').notNull(),
  /** The subset of `recogniseChars` that the lesson teaches with a new reading. */
  polyphoneChars: text('polyphone_chars').notNull(),
  words: text('words', { mode: 'json' }).$type<string[]>().notNull(),
  wordPinyin: text('word_pinyin', { mode: 'json' }).$type<string[]>().notNull(),
});

export const classicPieces = sqliteTable('classic_pieces', {
  id: text('id').primaryKey(),
  /** Display order across all collections. */
  sortIndex: integer('sort_index').notNull(),
  collection: text('collection', { enum: COLLECTION_IDS }).notNull(),
  title: text('title').notNull(),
  author: text('author'),
  dynasty: text('dynasty').notNull(),
  lines: text('lines', { mode: 'json' }).$type<string[]>().notNull(),
  /** Parallel to `lines`: one space-separated syllable per Han character. */
  pinyin: text('pinyin', { mode: 'json' }).$type<string[]>().notNull(),
  searchText: text('search_text').notNull(),
});

export const hanGlyphs = sqliteTable(
  'han_glyphs',
  {
    fontFamily: text('font_family', { enum: FONT_FAMILIES }).notNull(),
    character: text('character').notNull(),
    hasStrokeOrder: integer('has_stroke_order', { mode: 'boolean' }).notNull(),
    outlines: outlinesBlob('outlines').notNull(),
  },
  (table) => [primaryKey({ columns: [table.fontFamily, table.character] })],
);

/** Each list is parallel to the outlines of the character's `kai` glyph. */
export const strokeOrders = sqliteTable('stroke_orders', {
  character: text('character').primaryKey(),
  medians: mediansBlob('medians').notNull(),
  strokeNames: strokeNamesBlob('stroke_names').notNull(),
});

export const latinGlyphs = sqliteTable('latin_glyphs', {
  face: text('face').$type<keyof LatinFaces>().notNull(),
  character: text('character').notNull(),
  advanceWidth: integer('advance_width').notNull(),
  outlines: outlinesBlob('outlines').notNull(),
});

export const characterReadings = sqliteTable(
  'character_readings',
  {
    character: text('character').notNull(),
    /** 0 is the citation reading. */
    readingIndex: integer('reading_index').notNull(),
    pinyin: text('pinyin').notNull(),
    /** `pinyin` without its tone mark; ü is kept. */
    letters: text('letters').notNull(),
    /** 1-4, or 5 for the neutral tone. */
    tone: integer('tone').notNull(),
    /** Search order across all rows; 0 is the most common. */
    rank: integer('rank').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.character, table.readingIndex] }),
    index('character_readings_letters').on(table.letters),
  ],
);

export const licences = sqliteTable('licences', {
  sortIndex: integer('sort_index').primaryKey(),
  category: text('category', { enum: ['data', 'font', 'library'] }).notNull(),
  name: text('name').notNull(),
  version: text('version').notNull(),
  licenceName: text('licence_name').notNull(),
  /** Copyright lines and a description of this project's modifications, where they apply. */
  notice: text('notice'),
  /** The Chinese translation of `notice`, where it is more than a copyright line. */
  chineseNotice: text('chinese_notice'),
  text: text('text').notNull(),
});

/** Words, clauses of verse and single characters, for the readings of typed text. */
export const phrases = sqliteTable('phrases', {
  text: text('text').primaryKey(),
  /** One space-separated syllable per character of `text`. */
  pinyin: text('pinyin').notNull(),
  frequency: integer('frequency').notNull(),
});

/** Maps a traditional character to the form under which `phrases` stores it. */
export const simplifiedForms = sqliteTable('simplified_forms', {
  traditional: text('traditional').primaryKey(),
  simplified: text('simplified').notNull(),
});
