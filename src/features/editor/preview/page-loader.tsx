import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/query-view';
import { loadPage } from '@/content/sheet-pages';
import { useContentQuery } from '@/queries/use-content-query';
import type { Page } from '@/sheet/page/page';
import { PAPER_SIZES } from '@/sheet/page/page-frame';
import type { Pagination } from '@/sheet/page/paginate-sheet';
import { ScrollContent } from '@/ui/scroll-content';
import type { Size } from '@/ui/use-layout-size';

/** Minimum space above and below a page, in points. */
const VERTICAL_MARGIN = 10;

export interface LoadedPage {
  page: Page;
  /** The width at which `page` fits `viewport`, in points. */
  pageWidth: number;
  viewport: Size;
  /** The accessibility label. */
  label: string;
}

interface PageLoaderProps {
  pagination: Pagination;
  pageIndex: number;
  viewport: Size;
  /** Minimum space on each side of the page, in points. */
  sideMargin: number;
  children: (loadedPage: LoadedPage) => ReactNode;
}

/** Composes one page and centres it. After an edit, the previous page stays until the next is ready. */
export function PageLoader({
  pagination,
  pageIndex,
  viewport,
  sideMargin,
  children,
}: PageLoaderProps): ReactElement {
  const { t } = useTranslation('editor');
  const { sheet, pageCount } = pagination;
  const query = useContentQuery(
    ['page', sheet, pageIndex],
    (database) => loadPage(database, pagination, pageIndex),
    { keepsPreviousData: true, cacheTimeMs: 0 },
  );
  if (query.isError) {
    return (
      <ScrollContent>
        <QueryView query={query}>{() => null}</QueryView>
      </ScrollContent>
    );
  }

  const page = query.data;
  const { widthMm, heightMm } = page ?? PAPER_SIZES[sheet.layout.paper];
  const aspectRatio = widthMm / heightMm;
  const maxHeight = Math.max(0, viewport.height - 2 * VERTICAL_MARGIN);
  const pageWidth = Math.floor(Math.min(viewport.width - 2 * sideMargin, maxHeight * aspectRatio));
  const position = t('preview.page', { pageNumber: pageIndex + 1, pageCount });
  return (
    <View aria-busy={query.isFetching} className="flex-1 items-center justify-center">
      {page ? (
        children({ page, pageWidth, viewport, label: `${position}: ${page.text || sheet.title}` })
      ) : (
        <View className="bg-white" style={{ width: pageWidth, aspectRatio }} />
      )}
    </View>
  );
}
