import Maximize from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { QueryView } from '@/components/query-view';
import { loadLatinFaces } from '@/content/glyphs';
import { useContentQuery } from '@/queries/use-content-query';
import { PageView } from '@/render/page-view';
import type { PaginationResult } from '@/sheet/page/paginate-sheet';
import { ScrollContent } from '@/ui/scroll-content';

import { FullScreenPreview } from './full-screen-preview';
import { OverlayButton } from './overlay-button';
import { PageLimitView } from './page-limit-view';
import { PagePager } from './page-pager';
import { PageTurnButtons } from './page-turn-buttons';

/** Keeps the page clear of the overlay buttons and the page indicator, in points. */
const SIDE_MARGIN = 46;
const PAGE_STYLE = { boxShadow: '0 1px 6px rgba(0, 0, 0, 0.14)' };

interface PreviewPaneProps {
  /** From `usePagination`. */
  paginationResult: PaginationResult | undefined;
  pageIndex: number;
  onPageIndexChange: (pageIndex: number) => void;
}

/** The loading and error states of the query that `usePagination` waits for. */
function PendingPreview(): ReactElement {
  const query = useContentQuery(['latinFaces'], loadLatinFaces);
  return (
    <ScrollContent>
      <QueryView query={query}>{() => null}</QueryView>
    </ScrollContent>
  );
}

export function PreviewPane({ paginationResult, ...pageProps }: PreviewPaneProps): ReactElement {
  const { t } = useTranslation('editor');
  const [isFullScreen, setIsFullScreen] = useState(false);

  if (!paginationResult) return <PendingPreview />;
  if (paginationResult.status === 'tooManyPages') {
    return <PageLimitView pageCount={paginationResult.pageCount} />;
  }
  const pagerProps = { pagination: paginationResult.pagination, ...pageProps };
  return (
    <View className="flex-1">
      <PagePager
        {...pagerProps}
        sideMargin={SIDE_MARGIN}
        renderPage={({ page, pageWidth, label }) => (
          // A screen reader reaches the page itself, and opens full screen with the button below.
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => setIsFullScreen(true)}
            style={PAGE_STYLE}
          >
            <PageView page={page} width={pageWidth} label={label} />
          </Pressable>
        )}
      />
      <PageTurnButtons {...pagerProps} />
      <OverlayButton
        icon={Maximize}
        label={t('preview.fullScreen')}
        onPress={() => setIsFullScreen(true)}
        className="right-0 top-1"
      />
      {isFullScreen && <FullScreenPreview {...pagerProps} onClose={() => setIsFullScreen(false)} />}
    </View>
  );
}
