import { composeFooter, composeHeader } from './compose-header';
import type { Page } from './page';
import type { PageElement } from './page-element';
import { PAPER_SIZES } from './page-frame';
import type { Pagination } from './paginate-sheet';

/** A page whose elements still need their Han glyphs. */
interface PageComposition extends Omit<Page, 'marks'> {
  elements: PageElement[];
}

export function composePage(pagination: Pagination, pageIndex: number): PageComposition {
  const plan = pagination.pagePlans[pageIndex];
  if (!plan) {
    throw new RangeError(`pageIndex ${pageIndex} is outside 0..${pagination.pageCount - 1}`);
  }
  const { paper } = pagination.sheet.layout;
  return {
    paper,
    ...PAPER_SIZES[paper],
    text: plan.flatMap(({ row }) => row.text || []).join(' '),
    elements: [
      ...composeHeader(pagination),
      ...plan.flatMap(({ row, ...position }) => row.compose(position)),
      composeFooter(pagination, pageIndex),
    ],
  };
}
