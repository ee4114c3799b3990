import { PDFHexString } from '@cantoo/pdf-lib';
import { memoize, round } from 'es-toolkit';

import type { Outline } from '@/sheet/glyph';
import type { Mark, Page } from '@/sheet/page/page';

import type { PaintOperator } from './encode-pdf-path';

export const POINTS_PER_MM = 72 / 25.4;

/** Returns the operator that invokes the form XObject of `outline`, such as `/1f Do`. */
type GetFormInvocation = (outline: Outline, paintOperator: PaintOperator) => string;

const formatColor = memoize((color: string): string =>
  [1, 3, 5].map((index) => round(parseInt(color.slice(index, index + 2), 16) / 255, 3)).join(' '),
);

function formatPaint({ color, pen, scaleX }: Mark): string {
  if (!pen) return `${formatColor(color)} rg`;
  const dashes = pen.dashMm?.map((lengthMm) => round(lengthMm / scaleX, 2));
  const lineStyle = dashes ? `[${dashes.join(' ')}] 0 d` : '1 J';
  return `${formatColor(color)} RG ${round(pen.widthMm / scaleX, 2)} w ${lineStyle}`;
}

/** The marked-content tag names the role and text, which the paths alone do not tell a reader. */
function appendMark(tokens: string[], mark: Mark, getFormInvocation: GetFormInvocation): void {
  tokens.push(
    `/${mark.role}`,
    `<</Text${PDFHexString.fromText(mark.text).toString()}>>`,
    `BDC q ${round(mark.scaleX, 8)} 0 0 ${round(mark.scaleY, 8)}`,
    `${round(mark.xMm, 3)}`,
    `${round(mark.yMm, 3)} cm`,
    formatPaint(mark),
  );
  const paintOperator = mark.pen ? 'S' : 'f';
  let x = 0;
  let y = 0;
  for (const { outline, offsetX, offsetY } of mark.shapes) {
    if (offsetX !== x || offsetY !== y) tokens.push(`1 0 0 1 ${offsetX - x} ${offsetY - y} cm`);
    tokens.push(getFormInvocation(outline, paintOperator));
    x = offsetX;
    y = offsetY;
  }
  tokens.push('Q EMC\n');
}

/** Returns the content stream of `page`, which draws in millimetres from the top left corner. */
export function listPdfTokens(page: Page, getFormInvocation: GetFormInvocation): string[] {
  const scale = round(POINTS_PER_MM, 7);
  const tokens = [`${scale} 0 0 ${-scale} 0 ${round(page.heightMm * POINTS_PER_MM, 2)} cm`, '1 j'];
  for (const mark of page.marks) appendMark(tokens, mark, getFormInvocation);
  return tokens;
}
