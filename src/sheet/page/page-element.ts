import type { FontFamily } from '../layout';
import type { Box, Mark, MarkRole } from './page';
import type { Ink } from '../marks/ink';

/** A Han character or punctuation mark whose cell is `box`. */
export interface CharacterElement {
  kind: 'character';
  box: Box;
  character: string;
  fontFamily: FontFamily;
  ink: Ink;
  /** `em` scales the em box to `box`; `bounds` centres the visible outline in it. */
  fit: 'em' | 'bounds';
}

export interface StrokeStepsElement {
  kind: 'strokeSteps';
  box: Box;
  character: string;
  newestStrokeColor: string;
}

/** Any mix of Han and Latin text, shrunk to fit `box`. */
export interface LabelElement {
  kind: 'label';
  box: Box;
  role: MarkRole;
  text: string;
  color: string;
  maxEmMm: number;
  align: 'left' | 'center' | 'right';
}

/** A finished mark, or the position of something that needs Han glyphs to become marks. */
export type PageElement = Mark | CharacterElement | StrokeStepsElement | LabelElement;

export function isMark(element: PageElement): element is Mark {
  return !('kind' in element);
}
