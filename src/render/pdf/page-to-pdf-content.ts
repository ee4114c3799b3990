import { PDFHexString } from '@cantoo/pdf-lib';
import { memoize, round } from 'es-toolkit';

import type { Outline } from '@/sheet/glyph';
import type { Mark, Page } from '@/sheet/page/page';

export const POINTS_PER_MM = 72 / 25.4;

/** The PDF operators that fill a path with the nonzero rule and that stroke it. */
export type PaintOperator = 'f' | 'S';

/** Returns the resource name of the form XObject that paints `outline`. */
export type GetFormName = (outline: Outline, paintOperator: PaintOperator) => string;

const formatColor = memoize((color: string): string =>
  [1, 3, 5].map((index) => round(parseInt(color.slice(index, index + 2), 16) / 255, 3)).join(' '),
);

function formatPaint({ color, pen, scaleX }: Mark): string {
  if (!pen) return `${formatColor(color)} rg`;
  const dashes = pen.dashMm?.map((lengthMm) => round(lengthMm / scaleX, 2));
  const lineStyle = dashes ? `[${dashes.join(' ')}] 0 d` : '1 J';
  return `${formatColor(color)} RG ${round(pen.widthMm / scaleX, 2)} w ${lineStyle}`;
}

function formatShapes({ shapes, pen }: Mark, getFormName: GetFormName): string {
  const operators: string[] = [];
  let x = 0;
  let y = 0;
  for (const { outline, offsetX, offsetY } of shapes) {
    if (offsetX !== x || offsetY !== y) operators.push(`1 0 0 1 ${offsetX - x} ${offsetY - y} cm`);
    operators.push(`${getFormName(outline, pen ? 'S' : 'f')} Do`);
    x = offsetX;
    y = offsetY;
  }
  return operators.join(' ');
}

/** The marked-content tag names the role and text, which the paths alone do not tell a reader. */
function formatMark(mark: Mark, getFormName: GetFormName): string {
  const { role, text, scaleX, scaleY, xMm, yMm } = mark;
  const tag = `/${role}<</Text${PDFHexString.fromText(text).toString()}>>BDC`;
  const transform = `${round(scaleX, 7)} 0 0 ${round(scaleY, 7)} ${round(xMm, 3)} ${round(yMm, 3)} cm`;
  return `${tag} q ${transform} ${formatPaint(mark)} ${formatShapes(mark, getFormName)} Q EMC`;
}

/** Returns the content stream of `page`, in millimetres from the top left corner. */
export function pageToPdfContent(page: Page, getFormName: GetFormName): string {
  const scale = round(POINTS_PER_MM, 7);
  const pageTransform = `${scale} 0 0 ${-scale} 0 ${round(page.heightMm * POINTS_PER_MM, 2)} cm`;
  const marks = page.marks.map((mark) => formatMark(mark, getFormName));
  return [`${pageTransform} 1 j`, ...marks].join('\n');
}
