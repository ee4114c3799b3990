import { clamp, range } from 'es-toolkit';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import type { Pagination } from '@/sheet/page/paginate-sheet';
import { useLayoutSize } from '@/ui/use-layout-size';

import { PageIndicator } from './page-indicator';
import { PageLoader, type LoadedPage } from './page-loader';

/** Scroll offsets are rounded to pixels, so a page at rest can be this many points off. */
const REST_TOLERANCE = 2;
const DEFAULT_SIDE_MARGIN = 10;

export interface PageSelection {
  pagination: Pagination;
  pageIndex: number;
  onPageIndexChange: (pageIndex: number) => void;
}

interface PagePagerProps extends PageSelection {
  isScrollEnabled?: boolean;
  /** Minimum space on each side of a page, in points. */
  sideMargin?: number;
  renderPage: (loadedPage: LoadedPage) => ReactNode;
}

/** Pages sideways. Only the current page, and during a swipe its neighbour, is composed. */
export function PagePager({
  isScrollEnabled = true,
  sideMargin = DEFAULT_SIDE_MARGIN,
  renderPage,
  pagination,
  pageIndex,
  onPageIndexChange,
}: PagePagerProps): ReactElement {
  const { width, height, onLayout } = useLayoutSize();
  const scrollView = useRef<ScrollView>(null);
  const scrolledIndex = useRef(pageIndex);
  const [neighborIndex, setNeighborIndex] = useState<number | null>(null);

  useEffect(() => {
    if (scrolledIndex.current === pageIndex) return;
    scrolledIndex.current = pageIndex;
    scrollView.current?.scrollTo({ x: pageIndex * width, animated: false });
  }, [pageIndex, width]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.x;
    const nearestIndex = clamp(Math.round(offset / width), 0, pagination.pageCount - 1);
    const distance = offset - nearestIndex * width;
    scrolledIndex.current = nearestIndex;
    setNeighborIndex(
      Math.abs(distance) > REST_TOLERANCE ? nearestIndex + Math.sign(distance) : null,
    );
    onPageIndexChange(nearestIndex);
  }

  return (
    <View onLayout={onLayout} className="flex-1">
      {width > 0 && (
        <ScrollView
          // An offset from before a rotation would select another page.
          key={width}
          ref={scrollView}
          horizontal
          pagingEnabled
          scrollEnabled={isScrollEnabled && pagination.pageCount > 1}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={handleScroll}
          onContentSizeChange={() =>
            scrollView.current?.scrollTo({ x: pageIndex * width, animated: false })
          }
          className="absolute inset-0"
        >
          {range(pagination.pageCount).map((index) => (
            <View key={index} style={{ width, height }}>
              {(index === pageIndex || index === neighborIndex) && (
                <PageLoader
                  pagination={pagination}
                  pageIndex={index}
                  viewport={{ width, height }}
                  sideMargin={sideMargin}
                >
                  {renderPage}
                </PageLoader>
              )}
            </View>
          ))}
        </ScrollView>
      )}
      <PageIndicator pageNumber={pageIndex + 1} pageCount={pagination.pageCount} />
    </View>
  );
}
