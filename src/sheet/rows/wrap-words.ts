/** Absorbs floating-point error in a sum of widths that exactly fills a line. */
export const WIDTH_TOLERANCE = 1e-6;

/**
 * Fills lines of at most `maxWidth` with `words`, in order. A word is split only if it is wider
 * than a whole line.
 */
export function wrapWords<Item>(
  words: readonly (readonly Item[])[],
  maxWidth: number,
  getWidth: (item: Item) => number,
): Item[][] {
  const lines: Item[][] = [];
  let line: Item[] = [];
  let lineWidth = 0;

  function wrapIfOverflowing(width: number): void {
    if (line.length === 0 || lineWidth + width <= maxWidth + WIDTH_TOLERANCE) return;
    lines.push(line);
    line = [];
    lineWidth = 0;
  }

  for (const word of words) {
    wrapIfOverflowing(word.reduce((width, item) => width + getWidth(item), 0));
    for (const item of word) {
      wrapIfOverflowing(getWidth(item));
      line.push(item);
      lineWidth += getWidth(item);
    }
  }
  return line.length > 0 ? [...lines, line] : lines;
}
