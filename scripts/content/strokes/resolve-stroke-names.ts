import { maxBy } from 'es-toolkit';

import type { Median } from '@/content/median-codec';
import type { StrokeName } from '@/content/stroke-names';

import { getDistance } from '@/strokes/polyline';
import { STROKE_CODE_RULES } from './stroke-code-rules';
import type { Point } from '../glyphs/path-segments';

/** The letter that 横撇 and 横钩 share. */
const HOOK_OR_SWEEP_CODE = 'e';
/** Length after the corner divided by length before it. Between the two, the name is uncertain. */
const MAX_HOOK_RATIO = 0.3;
const MIN_SWEEP_RATIO = 0.85;

/** Start-to-end direction in degrees, clockwise from the positive x axis. */
const DIRECTION_RANGES: Partial<Record<StrokeName, readonly [min: number, max: number]>> = {
  横: [-30, 10],
  竖: [55, 110],
  撇: [90, 180],
  捺: [0, 60],
  点: [5, 140],
  提: [-85, 0],
  竖钩: [80, 135],
  斜钩: [22, 80],
  卧钩: [-15, 28],
};

function getEndPoints(median: Median): [start: Point, end: Point] {
  const [start, end] = [median[0], median.at(-1)];
  if (!start || !end) throw new Error('Expected a median with at least one point');
  return [start, end];
}

function resolveHookOrSweep(median: Median): StrokeName | null {
  const [start, end] = getEndPoints(median);
  const corner = maxBy(median, ([x]) => x) ?? start;
  const ratio = getDistance(corner, end) / getDistance(start, corner);
  if (ratio < MAX_HOOK_RATIO) return '横钩';
  return ratio > MIN_SWEEP_RATIO ? '横撇' : null;
}

function resolveStrokeName(codes: string, strokeIndex: number, median: Median): StrokeName | null {
  for (const [pattern, name] of STROKE_CODE_RULES) {
    pattern.lastIndex = strokeIndex;
    if (pattern.test(codes)) return name;
  }
  return codes[strokeIndex] === HOOK_OR_SWEEP_CODE ? resolveHookOrSweep(median) : null;
}

function contradictsDirection(name: StrokeName | null | undefined, median: Median): boolean {
  const range = name ? DIRECTION_RANGES[name] : undefined;
  if (!range) return false;
  const [[startX, startY], [endX, endY]] = getEndPoints(median);
  const degrees = (Math.atan2(endY - startY, endX - startX) * 180) / Math.PI;
  return degrees < range[0] || degrees > range[1];
}

/**
 * Names each stroke from `codes`, cnchar-order's letters for the character. Every name is null if
 * the stroke counts or any direction disagree, since the two sources then differ in stroke order.
 */
export function resolveStrokeNames(
  codes: string,
  medians: readonly Median[],
): (StrokeName | null)[] {
  const names = medians.map((median, index) => resolveStrokeName(codes, index, median));
  const isConsistent =
    codes.length === medians.length &&
    !medians.some((median, index) => contradictsDirection(names[index], median));
  return isConsistent ? names : medians.map(() => null);
}
