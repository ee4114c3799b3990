import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/ui/text';

import { FullScreenModal } from '../full-screen-modal';
import { PagePager, type PageSelection } from './page-pager';
import { PageTurnButtons } from './page-turn-buttons';
import { ZoomablePage } from './zoomable-page';

export function FullScreenPreview({
  onClose,
  ...selection
}: PageSelection & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('editor');
  const insets = useSafeAreaInsets();
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <FullScreenModal isFullWidth title={t('preview.label')} onClose={onClose}>
      <View className="flex-1 bg-surfaceMuted">
        <PagePager
          {...selection}
          isScrollEnabled={!isZoomed}
          renderPage={(loadedPage) => <ZoomablePage {...loadedPage} onZoomChange={setIsZoomed} />}
        />
      </View>
      <View className="mx-2.5 min-h-14 justify-center" style={{ marginBottom: insets.bottom }}>
        <Text size="caption" tone="textMuted" className="px-11 text-center">
          {t('preview.zoomHint')}
        </Text>
        <PageTurnButtons {...selection} />
      </View>
    </FullScreenModal>
  );
}
