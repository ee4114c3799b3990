import { createClassicContent } from '@/content/classic-content';
import type { ClassicPiece } from '@/content/classics';
import { listHanTokens, splitTokens, type HanToken } from '@/sheet/rows/han-tokens';

export interface VerseLine {
  text: string;
  /** The characters between punctuation marks, with their stored readings. */
  clauses: HanToken[][];
}

export function listVerseLines(piece: ClassicPiece): VerseLine[] {
  return piece.lines.map((text, index) => ({
    text,
    clauses: splitTokens(
      listHanTokens(createClassicContent(piece, [index])),
      (token) => token.kind !== 'character',
    ),
  }));
}
