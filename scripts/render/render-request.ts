import { z } from 'zod';

import {
  MAX_ROWS_PER_PATTERN,
  MIN_ROWS_PER_PATTERN,
  NUMBER_PRESETS,
  PEN_PATTERN_IDS,
} from '@/sheet/sheet-content';
import { layoutSchema } from '@/sheet/sheet-schema';

const DEFAULT_ROWS_PER_PATTERN = 2;

const commonFields = {
  title: z.string().optional(),
  layout: z.strictObject(layoutSchema.shape).partial().default({}),
};

function hasTextOrPreset(request: { text?: string; preset?: string }): boolean {
  return (request.text === undefined) !== (request.preset === undefined);
}
const TEXT_OR_PRESET_ERROR = 'Expected exactly one of "text" and "preset"';

const renderRequestSchema = z.discriminatedUnion('sourceType', [
  z.strictObject({ ...commonFields, sourceType: z.literal('textbook'), sourceRef: z.string() }),
  z.strictObject({
    ...commonFields,
    sourceType: z.literal('classic'),
    sourceRef: z.string(),
    lineIndexes: z.array(z.int().min(0)).min(1).optional(),
  }),
  z.strictObject({
    ...commonFields,
    sourceType: z.literal('penControl'),
    patternIds: z
      .array(z.enum(PEN_PATTERN_IDS))
      .min(1)
      .default([...PEN_PATTERN_IDS]),
    rowsPerPattern: z
      .int()
      .min(MIN_ROWS_PER_PATTERN)
      .max(MAX_ROWS_PER_PATTERN)
      .default(DEFAULT_ROWS_PER_PATTERN),
  }),
  z.strictObject({ ...commonFields, sourceType: z.enum(['freeText', 'photo']), text: z.string() }),
  z
    .strictObject({
      ...commonFields,
      sourceType: z.literal('pinyin'),
      text: z.string().optional(),
      preset: z.enum(['initials', 'finals', 'wholeSyllables']).optional(),
    })
    .refine(hasTextOrPreset, TEXT_OR_PRESET_ERROR),
  z
    .strictObject({
      ...commonFields,
      sourceType: z.literal('english'),
      text: z.string().optional(),
      preset: z.literal('alphabet').optional(),
    })
    .refine(hasTextOrPreset, TEXT_OR_PRESET_ERROR),
  z
    .strictObject({
      ...commonFields,
      sourceType: z.literal('numbers'),
      text: z.string().optional(),
      preset: z.enum(NUMBER_PRESETS).optional(),
    })
    .refine(hasTextOrPreset, TEXT_OR_PRESET_ERROR),
]);

export type RenderRequest = z.infer<typeof renderRequestSchema>;

/** Throws an error that names each invalid field of `json`. */
export function parseRenderRequest(json: unknown): RenderRequest {
  const result = renderRequestSchema.safeParse(json);
  if (!result.success) throw new Error(`Invalid request:\n${z.prettifyError(result.error)}`);
  return result.data;
}
