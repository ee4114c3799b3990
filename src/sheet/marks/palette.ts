import type { GridColor } from '../layout';

export const PAPER_COLOR = '#FFFFFF';
export const MODEL_COLOR = '#1A1A1A';
export const ANNOTATION_COLOR = '#333333';
export const LABEL_COLOR = '#555555';
export const BLANK_LINE_COLOR = '#8C8C8C';

const RED = '#D9483B';
const GUIDE_OPACITY = 0.55;
const UNUSED_CELL_OPACITY = 0.3;

interface Palette {
  border: string;
  guide: string;
  unusedCell: string;
  baseline: string;
  trace: string;
  newestStroke: string;
}

/** Returns the opaque colour that `color` has on white paper at `opacity`. */
export function flattenColor(color: string, opacity: number): string {
  const channels = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16);
    return Math.round(255 - (255 - channel) * opacity)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('').toUpperCase()}`;
}

function createLineColors(border: string): Pick<Palette, 'border' | 'guide' | 'unusedCell'> {
  return {
    border,
    guide: flattenColor(border, GUIDE_OPACITY),
    unusedCell: flattenColor(border, UNUSED_CELL_OPACITY),
  };
}

/** `gray` has no hue at all, for monochrome printers. */
export const PALETTES: Record<GridColor, Palette> = {
  green: { ...createLineColors('#3F9A62'), baseline: RED, trace: RED, newestStroke: RED },
  red: { ...createLineColors('#D4604F'), baseline: '#C2281B', trace: RED, newestStroke: RED },
  gray: {
    ...createLineColors('#7A7A7A'),
    baseline: '#404040',
    trace: '#666666',
    newestStroke: '#A0A0A0',
  },
};
