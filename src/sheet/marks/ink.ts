import { range } from 'es-toolkit';

import type { Layout } from '../layout';
import { flattenColor, MODEL_COLOR, PALETTES, PAPER_COLOR } from './palette';
import type { Mark, MarkGeometry } from '../page/page';

const MIN_GRADED_OPACITY = 0.15;
const SOLID_OPACITY = 0.3;
const OUTLINE_OPACITY = 0.8;
const OUTLINE_WIDTH_MM = 0.17;
/** Latin letters and digits have thicker or longer strokes than Han characters. */
const MAX_LATIN_OPACITY = 0.55;

/** How one copy of an item is painted. */
export interface Ink {
  role: 'model' | 'trace';
  color: string;
  isHollow: boolean;
}

export const MODEL_INK: Ink = { role: 'model', color: MODEL_COLOR, isHollow: false };

/** Returns the number of traced copies among `repeats`, which includes the model. */
export function getTraceCount({ fadeCount, repeats }: Layout): number {
  return Math.min(fadeCount, repeats - 1);
}

function createTraceInk({ traceMode, gridColor }: Layout, gradedOpacity: number): Ink {
  const opacities = { graded: gradedOpacity, solid: SOLID_OPACITY, outline: OUTLINE_OPACITY };
  return {
    role: 'trace',
    color: flattenColor(PALETTES[gridColor].trace, opacities[traceMode]),
    isHollow: traceMode === 'outline',
  };
}

/** Returns the inks of a Han character's model and traced copies. */
export function listHanInks(layout: Layout): Ink[] {
  const traceCount = getTraceCount(layout);
  const traceInks = range(1, traceCount + 1).map((traceIndex) =>
    createTraceInk(layout, 1 - ((1 - MIN_GRADED_OPACITY) * traceIndex) / traceCount),
  );
  return [MODEL_INK, ...traceInks];
}

/** Returns the inks of the model and `traceCount` traced copies of letters or digits. */
export function listLatinInks(layout: Layout, traceCount: number): Ink[] {
  const opacityStep = (MAX_LATIN_OPACITY - MIN_GRADED_OPACITY) / Math.max(1, traceCount - 1);
  const traceInks = range(traceCount).map((traceIndex) =>
    createTraceInk(layout, MAX_LATIN_OPACITY - opacityStep * traceIndex),
  );
  return [MODEL_INK, ...traceInks];
}

/**
 * Paints `geometry` in `ink`. A hollow copy is a wider stroke with the shape itself painted white
 * on top, which hides the lines where the strokes of a character cross.
 */
export function applyInk(geometry: MarkGeometry, { role, color, isHollow }: Ink): Mark[] {
  if (!isHollow) return [{ ...geometry, role, color }];
  const widthMm = (geometry.pen?.widthMm ?? 0) + 2 * OUTLINE_WIDTH_MM;
  return [
    { ...geometry, role, color, pen: { widthMm } },
    { ...geometry, role: 'traceInterior', color: PAPER_COLOR },
  ];
}
