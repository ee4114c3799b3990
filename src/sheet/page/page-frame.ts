import type { Layout, Paper } from '../layout';
import type { Box } from './page';

export const PAPER_SIZES: Record<Paper, { widthMm: number; heightMm: number }> = {
  A4: { widthMm: 210, heightMm: 297 },
  Letter: { widthMm: 215.9, heightMm: 279.4 },
};

const SIDE_MARGIN_MM = 15;
const TOP_MARGIN_MM = 10;
const BODY_MARGIN_MM = 15;
const TITLE_HEIGHT_MM = 14;
/** Room for a letter that overhangs its advance, such as j. */
const TITLE_INSET_MM = 1;
const BLANKS_HEIGHT_MM = 8;
const SUBTITLE_HEIGHT_MM = 5;
const HEADER_GAP_MM = BODY_MARGIN_MM - TOP_MARGIN_MM;
const FOOTER_GAP_MM = 3;
const FOOTER_HEIGHT_MM = 4;

/** The regions of a page. A region that the sheet does not use has no height. */
export interface PageFrame {
  title: Box;
  blanks: Box;
  subtitle: Box;
  body: Box;
  footer: Box;
}

/** Returns the number of cells that fit between the side margins. */
export function getMaxColumnCount({ paper, cellSizeMm }: Layout): number {
  return Math.floor((PAPER_SIZES[paper].widthMm - 2 * SIDE_MARGIN_MM) / cellSizeMm);
}

/** Returns the horizontal extent of a centred row of `columnCount` cells. */
function getRowExtent(layout: Layout, columnCount: number): Pick<Box, 'xMm' | 'widthMm'> {
  const widthMm = columnCount * layout.cellSizeMm;
  return { xMm: (PAPER_SIZES[layout.paper].widthMm - widthMm) / 2, widthMm };
}

export function createPageFrame(
  layout: Layout,
  columnCount: number,
  hasSubtitle: boolean,
): PageFrame {
  const extent = getRowExtent(layout, columnCount);
  const createBox = (yMm: number, heightMm: number): Box => ({ ...extent, yMm, heightMm });

  const title = createBox(TOP_MARGIN_MM, layout.showTitle ? TITLE_HEIGHT_MM : 0);
  const blanks = createBox(title.yMm + title.heightMm, layout.showDate ? BLANKS_HEIGHT_MM : 0);
  const subtitle = createBox(
    blanks.yMm + blanks.heightMm + HEADER_GAP_MM / 2,
    hasSubtitle ? SUBTITLE_HEIGHT_MM : 0,
  );
  const bodyTopMm = subtitle.yMm + subtitle.heightMm + HEADER_GAP_MM / 2;
  const bodyBottomMm = PAPER_SIZES[layout.paper].heightMm - BODY_MARGIN_MM;
  return {
    title: {
      ...title,
      xMm: title.xMm + TITLE_INSET_MM,
      widthMm: title.widthMm - 2 * TITLE_INSET_MM,
    },
    blanks,
    subtitle,
    body: createBox(bodyTopMm, bodyBottomMm - bodyTopMm),
    footer: createBox(bodyBottomMm + FOOTER_GAP_MM, FOOTER_HEIGHT_MM),
  };
}
