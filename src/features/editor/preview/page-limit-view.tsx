import Files from 'lucide-react-native/icons/files';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { MAX_PAGE_COUNT } from '@/sheet/sheet';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

/** Replaces the preview of a sheet past the page limit. It fits the preview of a small phone. */
export function PageLimitView({ pageCount }: { pageCount: number }): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-2 px-6 py-3">
      <Icon icon={Files} tone="accent" size={36} strokeWidth={1.5} />
      <Text
        role="alert"
        aria-live="polite"
        size="body"
        isBold
        className="max-w-[320px] text-center"
      >
        {t('common:tooManyPages')}
      </Text>
      <Text tone="textMuted" className="max-w-[320px] text-center">
        {t('preview.pageLimit', { pageCount, maxPageCount: MAX_PAGE_COUNT })}
      </Text>
    </ScrollView>
  );
}
