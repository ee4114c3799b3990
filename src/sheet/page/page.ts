import type { Outline } from '../glyph';
import type { FontFamily, Paper } from '../layout';

/** A rectangle measured from the top left corner of the page. */
export interface Box {
  xMm: number;
  yMm: number;
  widthMm: number;
  heightMm: number;
}

/** An outline at an integer offset, in outline units. */
export interface Shape {
  outline: Outline;
  offsetX: number;
  offsetY: number;
}

/** Joins are round. Caps are round on a solid line and flat on a dashed one. */
export interface Pen {
  widthMm: number;
  /** Lengths of a dash and of a gap. */
  dashMm?: readonly [number, number];
}

export type MarkRole =
  | 'title'
  | 'label'
  | 'pageNumber'
  | 'border'
  | 'guide'
  | 'unusedCell'
  | 'ruling'
  | 'baseline'
  | 'model'
  | 'trace'
  | 'traceInterior'
  | 'direction'
  | 'pinyin'
  | 'previousStrokes'
  | 'newestStrokes'
  | 'words';

/** The point (x, y) of a shape is at (`xMm` + x × `scaleX`, `yMm` + y × `scaleY`) on the page. */
export interface MarkGeometry {
  /** What the shapes depict: characters, a grid type or a pen pattern id. */
  text: string;
  /** The typeface that supplied a Han glyph in a cell. */
  fontFamily?: FontFamily;
  shapes: readonly Shape[];
  xMm: number;
  yMm: number;
  scaleX: number;
  scaleY: number;
  /** Strokes the shapes, and requires `scaleX` to equal `scaleY`. Without it they are filled. */
  pen?: Pen;
}

/** Shapes painted in one opaque colour. */
export interface Mark extends MarkGeometry {
  role: MarkRole;
  /** `#RRGGBB` */
  color: string;
}

export interface Page {
  paper: Paper;
  widthMm: number;
  heightMm: number;
  /** What the page asks the user to write, in reading order, for an accessibility label. */
  text: string;
  /** In painting order. */
  marks: readonly Mark[];
}

/** The part of a first page that `crop` encloses. */
export interface Thumbnail {
  crop: Box;
  marks: readonly Mark[];
}
