import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/ui/text';

import { FullScreenModal } from '../full-screen-modal';
import { PagePager, type PageSelection } from './page-pager';
import { ZoomablePage } from './zoomable-page';

export function FullScreenPreview({
  onClose,
  onPageIndexChange,
  ...selection
}: PageSelection & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('editor');
  const insets = useSafeAreaInsets();
  const [isZoomed, setIsZoomed] = useState(false);

  function selectPage(pageIndex: number): void {
    // Each page opens at its fitted size.
    if (pageIndex !== selection.pageIndex) setIsZoomed(false);
    onPageIndexChange(pageIndex);
  }

  return (
    <FullScreenModal isFullWidth title={t('preview.label')} onClose={onClose}>
      <View className="flex-1 bg-surfaceMuted">
        <PagePager
          {...selection}
          onPageIndexChange={selectPage}
          isScrollEnabled={!isZoomed}
          renderPage={(loadedPage) => <ZoomablePage {...loadedPage} onZoomChange={setIsZoomed} />}
        />
      </View>
      <View style={{ paddingBottom: insets.bottom }}>
        <Text size="caption" tone="textMuted" className="py-3 text-center">
          {t('preview.zoomHint')}
        </Text>
      </View>
    </FullScreenModal>
  );
}
