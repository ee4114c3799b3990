import { COMMAND_POINT_COUNTS } from '@/sheet/geometry/outline';
import { PathCommand, type Outline } from '@/sheet/glyph';
import type { Shape } from '@/sheet/page/page';

/** Indexed by `PathCommand`. */
const RELATIVE_COMMANDS = ['m', 'l', 'q', 'c', 'z'];
/** Length of the `move` command that starts every outline. */
const FIRST_COMMAND_LENGTH = 3;

const relativePaths = new WeakMap<Outline, string>();

/** Returns the commands after the first `move`. They are relative, so they suit any offset. */
function formatRelativePath(outline: Outline): string {
  let startX = outline[1] ?? 0;
  let startY = outline[2] ?? 0;
  let x = startX;
  let y = startY;
  let path = '';
  let index = FIRST_COMMAND_LENGTH;
  while (index < outline.length) {
    const command = outline[index++] ?? PathCommand.close;
    const originX = x;
    const originY = y;
    path += RELATIVE_COMMANDS[command];
    for (let pointIndex = 0; pointIndex < (COMMAND_POINT_COUNTS[command] ?? 0); pointIndex++) {
      x = outline[index++] ?? 0;
      y = outline[index++] ?? 0;
      path += `${pointIndex === 0 ? '' : ' '}${x - originX} ${y - originY}`;
    }
    if (command === PathCommand.move) {
      startX = x;
      startY = y;
    } else if (command === PathCommand.close) {
      x = startX;
      y = startY;
    }
  }
  return path;
}

/**
 * Returns SVG path data for `outline`, cached by its identity. The data starts with an absolute
 * `M`, so that several results can be concatenated into one path.
 */
export function formatSvgPath(outline: Outline): string {
  return formatTranslatedSvgPath(outline, 0, 0);
}

/** Like `formatSvgPath`, translated by `offsetX` and `offsetY` in outline units. */
export function formatTranslatedSvgPath(
  outline: Outline,
  offsetX: number,
  offsetY: number,
): string {
  const [, startX, startY] = outline;
  if (startX === undefined || startY === undefined) return '';
  const relativePath = relativePaths.get(outline) ?? formatRelativePath(outline);
  relativePaths.set(outline, relativePath);
  return `M${startX + offsetX} ${startY + offsetY}${relativePath}`;
}

export function formatShapesPath(shapes: readonly Shape[]): string {
  return shapes
    .map(({ outline, offsetX, offsetY }) => formatTranslatedSvgPath(outline, offsetX, offsetY))
    .join('');
}

export function formatStrokesPath(strokes: readonly Outline[]): string {
  return strokes.map(formatSvgPath).join('');
}
