import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/ui/text';

import { OverlayButton } from './overlay-button';

interface PageNavigationProps {
  pageIndex: number;
  pageCount: number;
  onPageIndexChange: (pageIndex: number) => void;
}

const BUTTON_CLASSES = 'top-1/2 -mt-[22px]';

/** The page count and the buttons that turn a page, over the edges of the preview. */
export function PageNavigation({
  pageIndex,
  pageCount,
  onPageIndexChange,
}: PageNavigationProps): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <>
      {pageIndex > 0 && (
        <OverlayButton
          icon={ChevronLeft}
          label={t('preview.previousPage')}
          onPress={() => onPageIndexChange(pageIndex - 1)}
          className={`${BUTTON_CLASSES} left-0`}
        />
      )}
      {pageIndex < pageCount - 1 && (
        <OverlayButton
          icon={ChevronRight}
          label={t('preview.nextPage')}
          onPress={() => onPageIndexChange(pageIndex + 1)}
          className={`${BUTTON_CLASSES} right-0`}
        />
      )}
      <View
        accessible
        role="status"
        aria-label={t('preview.page', { pageNumber: pageIndex + 1, pageCount })}
        className="absolute bottom-2.5 right-1.5 rounded-full border border-border bg-surface px-2 py-0.5"
      >
        <Text size="caption">{`${pageIndex + 1} / ${pageCount}`}</Text>
      </View>
    </>
  );
}
