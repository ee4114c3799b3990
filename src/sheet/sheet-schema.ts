import { z } from 'zod';

import {
  CELL_SIZES_MM,
  EXERCISES,
  FONT_FAMILIES,
  GRID_COLORS,
  GRID_TYPES,
  type Layout,
  MAX_REPEATS,
  MIN_REPEATS,
  PAPERS,
  TRACE_MODES,
} from './layout';
import {
  MAX_ROWS_PER_PATTERN,
  MIN_ROWS_PER_PATTERN,
  NUMBER_PRESETS,
  PEN_PATTERN_IDS,
  type SheetContent,
} from './sheet-content';

export const layoutSchema = z.object({
  exercise: z.enum(EXERCISES),
  gridType: z.enum(GRID_TYPES),
  gridColor: z.enum(GRID_COLORS),
  fontFamily: z.enum(FONT_FAMILIES),
  cellSizeMm: z.literal(CELL_SIZES_MM),
  repeats: z.int().min(MIN_REPEATS).max(MAX_REPEATS),
  traceMode: z.enum(TRACE_MODES),
  fadeCount: z.int().min(0).max(MAX_REPEATS),
  showPinyin: z.boolean(),
  showStrokeOrder: z.boolean(),
  showPunctuation: z.boolean(),
  paper: z.enum(PAPERS),
  showTitle: z.boolean(),
  showDate: z.boolean(),
}) satisfies z.ZodType<Layout>;

const annotatedTextSchema = z.object({ text: z.string(), readings: z.array(z.string()) });

export const sheetContentSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('han'),
    ...annotatedTextSchema.shape,
    words: z.array(annotatedTextSchema),
    isVerse: z.boolean(),
    attribution: z.string().nullable(),
  }),
  z.object({ kind: z.literal('pinyin'), syllables: z.array(z.string()) }),
  z.object({ kind: z.literal('english'), lines: z.array(z.string()) }),
  z.object({
    kind: z.literal('numbers'),
    lines: z.array(z.string()),
    preset: z.enum(NUMBER_PRESETS).nullable(),
  }),
  z.object({
    kind: z.literal('penControl'),
    patternIds: z.array(z.enum(PEN_PATTERN_IDS)),
    rowsPerPattern: z.int().min(MIN_ROWS_PER_PATTERN).max(MAX_ROWS_PER_PATTERN),
  }),
]) satisfies z.ZodType<SheetContent>;
