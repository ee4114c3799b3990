import { clamp } from 'es-toolkit';

import { DEFAULT_LAYOUT, MAX_REPEATS, MIN_REPEATS, type Exercise, type Layout } from '../layout';
import type { SheetContent } from '../sheet-content';

type CopySettings = Pick<Layout, 'repeats' | 'fadeCount' | 'traceMode'>;

const { repeats, fadeCount, traceMode } = DEFAULT_LAYOUT;
const EXERCISE_DEFAULTS: Record<Exercise, CopySettings> = {
  drill: { repeats, fadeCount, traceMode },
  passage: { repeats: 3, fadeCount: 1, traceMode: 'solid' },
  dictation: { repeats, fadeCount, traceMode },
};

/** These sheets fill their rows, so `repeats` only sets the upper limit of `fadeCount`. */
const FULL_ROW_FIELDS = { exercise: 'drill', repeats: MAX_REPEATS } as const;
const LOCKED_FIELDS: Record<SheetContent['kind'], Partial<Layout>> = {
  han: {},
  pinyin: FULL_ROW_FIELDS,
  english: FULL_ROW_FIELDS,
  numbers: { ...FULL_ROW_FIELDS, gridType: 'field' },
  penControl: { ...FULL_ROW_FIELDS, gridType: 'blank' },
};

/** Applies `changes`, and keeps `repeats` in its range and `fadeCount` in 0..`repeats`. */
export function updateLayout(layout: Layout, changes: Partial<Layout>): Layout {
  const updated = { ...layout, ...changes };
  const repeatCount = clamp(updated.repeats, MIN_REPEATS, MAX_REPEATS);
  return { ...updated, repeats: repeatCount, fadeCount: clamp(updated.fadeCount, 0, repeatCount) };
}

/** Switches to `exercise` with its default `repeats`, `fadeCount` and `traceMode`. */
export function applyExercise(layout: Layout, exercise: Exercise): Layout {
  return { ...layout, exercise, ...EXERCISE_DEFAULTS[exercise] };
}

/** Returns the layout of a new sheet: the user's `defaults`, except where `content` locks a field. */
export function createLayout(content: SheetContent, defaults: Partial<Layout>): Layout {
  return updateLayout(DEFAULT_LAYOUT, { ...defaults, ...LOCKED_FIELDS[content.kind] });
}
