/** In order from basic to advanced. */
export const PEN_PATTERN_IDS = [
  'horizontal',
  'vertical',
  'wave',
  'zigzag',
  'spiral',
  'nestedSquare',
  'crossDiagonal',
] as const;
export const NUMBER_PRESETS = ['digits', 'addition', 'subtraction', 'timesTables'] as const;

export const MIN_ROWS_PER_PATTERN = 1;
export const MAX_ROWS_PER_PATTERN = 20;

export type PenPatternId = (typeof PEN_PATTERN_IDS)[number];
export type NumberPreset = (typeof NUMBER_PRESETS)[number];

/** Han text with its readings. */
export interface AnnotatedText {
  text: string;
  /**
   * One tone-marked syllable per Han code point of `text`. An erhua 儿 is `r`, and a character
   * with no known reading is the empty string.
   */
  readings: string[];
}

/**
 * `text` holds Han characters, full-width punctuation, single spaces and `\n`. A character list,
 * such as that of a lesson, separates its characters with spaces.
 */
export interface HanContent extends AnnotatedText {
  kind: 'han';
  /** The lesson's words for the chosen characters. Empty for every other source. */
  words: AnnotatedText[];
  /** Whether a passage centres each line of `text` on its own row. */
  isVerse: boolean;
  /** Dynasty and author, printed above a passage. */
  attribution: string | null;
}

export interface PinyinContent {
  kind: 'pinyin';
  /** Lower-case NFC syllables, initials or finals; one per row. */
  syllables: string[];
}

export interface EnglishContent {
  kind: 'english';
  /** Each line is a letter pair (`Aa`), a word or a sentence. */
  lines: string[];
}

export interface NumbersContent {
  kind: 'numbers';
  /** Each line is a number (`7`, `3.14`) or an expression with spaced operators (`3 × 4 =`). */
  lines: string[];
  /** The preset that generated `lines`, or null for typed text. */
  preset: NumberPreset | null;
}

export interface PenControlContent {
  kind: 'penControl';
  patternIds: PenPatternId[];
  rowsPerPattern: number;
}

/** Everything that a sheet prints. It is stored whole, so a sheet outlives a content update. */
export type SheetContent =
  HanContent | PinyinContent | EnglishContent | NumbersContent | PenControlContent;
