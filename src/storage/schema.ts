import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { SourceType } from '@/sheet/sheet';

export const layouts = sqliteTable('layouts', {
  id: text('id').primaryKey(),
  exercise: text('exercise').notNull(),
  gridType: text('grid_type').notNull(),
  gridColor: text('grid_color').notNull(),
  fontFamily: text('font_family').notNull(),
  cellSizeMm: integer('cell_size_mm').notNull(),
  repeats: integer('repeats').notNull(),
  traceMode: text('trace_mode').notNull(),
  fadeCount: integer('fade_count').notNull(),
  showPinyin: integer('show_pinyin', { mode: 'boolean' }).notNull(),
  showStrokeOrder: integer('show_stroke_order', { mode: 'boolean' }).notNull(),
  showPunctuation: integer('show_punctuation', { mode: 'boolean' }).notNull(),
  paper: text('paper').notNull(),
  showTitle: integer('show_title', { mode: 'boolean' }).notNull(),
  showDate: integer('show_date', { mode: 'boolean' }).notNull(),
});

export const sheets = sqliteTable(
  'sheets',
  {
    id: text('id').primaryKey(),
    title: text('title').notNull(),
    sourceType: text('source_type').$type<SourceType>().notNull(),
    sourceRef: text('source_ref'),
    layoutId: text('layout_id')
      .notNull()
      .unique()
      .references(() => layouts.id),
    createdAt: integer('created_at', { mode: 'timestamp_ms' }).notNull(),
    updatedAt: integer('updated_at', { mode: 'timestamp_ms' }).notNull(),
    /** Orders sheets with equal `updatedAt`: the highest value is listed first. */
    saveSequence: integer('save_sequence').notNull(),
    // The long columns come last, so that a listing reads none of their overflow pages.
    searchText: text('search_text').notNull(),
    /** `SheetContent` as JSON. */
    content: text('content').notNull(),
  },
  (table) => [index('sheets_recency_index').on(table.updatedAt, table.saveSequence)],
);

export const traceAttempts = sqliteTable(
  'trace_attempts',
  {
    id: text('id').primaryKey(),
    character: text('character').notNull(),
    strokesTotal: integer('strokes_total').notNull(),
    strokesCorrect: integer('strokes_correct').notNull(),
    misses: integer('misses').notNull(),
    createdAt: integer('created_at', { mode: 'timestamp_ms' }).notNull(),
  },
  (table) => [index('trace_attempts_character_index').on(table.character, table.createdAt)],
);

export const checkIns = sqliteTable(
  'check_ins',
  {
    /** Local calendar day, yyyy-MM-dd. */
    date: text('date').primaryKey(),
    note: text('note').notNull(),
    sheetId: text('sheet_id').references(() => sheets.id, { onDelete: 'set null' }),
  },
  (table) => [index('check_ins_sheet_index').on(table.sheetId)],
);

/** Holds at most one row. */
export const settings = sqliteTable('settings', {
  id: integer('id').primaryKey(),
  gridType: text('grid_type').notNull(),
  fontFamily: text('font_family').notNull(),
  paper: text('paper').notNull(),
  animSpeed: real('anim_speed').notNull(),
  language: text('language').notNull(),
  textbookGrade: integer('textbook_grade'),
  textbookSemester: integer('textbook_semester'),
  lastLessonId: text('last_lesson_id'),
  /** One code point per character, most recent first. */
  recentCharacters: text('recent_characters').notNull(),
});
