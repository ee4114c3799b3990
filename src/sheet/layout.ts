export const GRID_TYPES = ['field', 'rice', 'nine', 'cross', 'square', 'blank'] as const;
export const FONT_FAMILIES = ['kai', 'song', 'hei', 'hand'] as const;
export const CELL_SIZES_MM = [12, 15, 20] as const;
export const TRACE_MODES = ['solid', 'graded', 'outline'] as const;
export const PAPERS = ['A4', 'Letter'] as const;
export const EXERCISES = ['drill', 'passage', 'dictation'] as const;
export const GRID_COLORS = ['green', 'red', 'gray'] as const;

export const MIN_REPEATS = 1;
export const MAX_REPEATS = 12;

export type GridType = (typeof GRID_TYPES)[number];
export type FontFamily = (typeof FONT_FAMILIES)[number];
export type CellSizeMm = (typeof CELL_SIZES_MM)[number];
export type TraceMode = (typeof TRACE_MODES)[number];
export type Paper = (typeof PAPERS)[number];
export type Exercise = (typeof EXERCISES)[number];
export type GridColor = (typeof GRID_COLORS)[number];

export interface Layout {
  exercise: Exercise;
  gridType: GridType;
  gridColor: GridColor;
  fontFamily: FontFamily;
  cellSizeMm: CellSizeMm;
  /** Copies of each item, including the model: cells in a drill, rows in a passage. */
  repeats: number;
  traceMode: TraceMode;
  /** Traced copies after the model, in the range 0..`repeats`. */
  fadeCount: number;
  showPinyin: boolean;
  showStrokeOrder: boolean;
  showPunctuation: boolean;
  paper: Paper;
  showTitle: boolean;
  showDate: boolean;
}

export const DEFAULT_LAYOUT: Layout = {
  exercise: 'drill',
  gridType: 'field',
  gridColor: 'green',
  fontFamily: 'kai',
  cellSizeMm: 15,
  repeats: 12,
  traceMode: 'graded',
  fadeCount: 4,
  showPinyin: true,
  showStrokeOrder: true,
  showPunctuation: false,
  paper: 'A4',
  showTitle: true,
  showDate: true,
};
