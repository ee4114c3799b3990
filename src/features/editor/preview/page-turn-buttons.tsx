import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OverlayButton } from './overlay-button';
import type { PageSelection } from './page-pager';

/** Floats at the middle of its parent's left and right edges. */
export function PageTurnButtons({
  pagination,
  pageIndex,
  onPageIndexChange,
}: PageSelection): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <>
      {pageIndex > 0 && (
        <OverlayButton
          icon={ChevronLeft}
          label={t('preview.previousPage')}
          onPress={() => onPageIndexChange(pageIndex - 1)}
          className="left-0 top-1/2 -mt-[22px]"
        />
      )}
      {pageIndex < pagination.pageCount - 1 && (
        <OverlayButton
          icon={ChevronRight}
          label={t('preview.nextPage')}
          onPress={() => onPageIndexChange(pageIndex + 1)}
          className="right-0 top-1/2 -mt-[22px]"
        />
      )}
    </>
  );
}
