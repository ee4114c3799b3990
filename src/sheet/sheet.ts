import type { Layout } from './layout';
import type { SheetContent } from './sheet-content';

export const SOURCE_TYPES = [
  'textbook',
  'penControl',
  'classic',
  'pinyin',
  'english',
  'numbers',
  'freeText',
  'photo',
] as const;

export const MAX_PAGE_COUNT = 60;
/** Limit of typed text, as measured by `countTextLength`. */
export const MAX_TEXT_LENGTH = 2000;

export type SourceType = (typeof SOURCE_TYPES)[number];

/** The input of the layout engine. */
export interface SheetDefinition {
  title: string;
  content: SheetContent;
  layout: Layout;
}

/** A sheet as a picker creates it and the editor changes it. */
export interface SheetDraft extends SheetDefinition {
  /** Assigned when the draft is created, so that saving it twice writes one sheet. */
  id: string;
  sourceType: SourceType;
  /** The id of the lesson or classic piece. */
  sourceRef: string | null;
}

/** A saved sheet. */
export interface Sheet extends SheetDraft {
  createdAt: Date;
  updatedAt: Date;
}
