import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useContentQuery } from '@/queries/use-content-query';
import type { TextContentState } from '@/queries/use-text-content';
import { MarksView } from '@/render/marks-view';
import { createLayout } from '@/sheet/controls/layout-changes';
import type { TextContent } from '@/sheet/parse/parse-text';
import type { AlphanumericMode } from '@/stores/alphanumeric-store';
import { useDefaultLayout } from '@/stores/use-default-layout';
import { Card } from '@/ui/card';
import { SectionHeader } from '@/ui/section-header';
import { useLayoutSize } from '@/ui/use-layout-size';

import { loadFirstRows } from './load-first-rows';

const EXAMPLES: Record<AlphanumericMode, TextContent> = {
  pinyin: { kind: 'pinyin', syllables: ['nǐ', 'hǎo', 'chūn', 'tiān'] },
  english: { kind: 'english', lines: ['Aa', 'apple', 'Good morning!'] },
  numbers: { kind: 'numbers', lines: ['8', '5', '3 + 4 =', '6 × 7 ='], preset: null },
};

interface RowsPreviewProps {
  mode: AlphanumericMode;
  state: TextContentState;
}

/** The first rows of the sheet, or of an example while the field has nothing to print. */
export function RowsPreview({ mode, state }: RowsPreviewProps): ReactElement | null {
  const { t } = useTranslation('alphanumeric');
  const defaultLayout = useDefaultLayout();
  const { width, onLayout } = useLayoutSize();
  const { result, isComplete } = state;
  const isExample = result.status !== 'ok';
  const content = isExample ? EXAMPLES[mode] : result.content;
  // Han characters have placeholder syllables until the result is complete.
  const isDrawable = result.status === 'ok' && (isComplete || content.kind !== 'pinyin');
  const { data } = useContentQuery(
    ['firstRows', result.status, content, isDrawable, defaultLayout],
    async (database) => {
      const sheet = { title: '', content, layout: createLayout(content, defaultLayout) };
      return { ...(await loadFirstRows(database, sheet)), isExample };
    },
    // The previous rows stay while a syllable or a sum is half typed.
    {
      isEnabled: isDrawable || result.status === 'empty',
      keepsPreviousData: true,
      cacheTimeMs: 0,
      showsErrorToast: true,
    },
  );
  if (!data) return null;
  const title = t(data.isExample ? 'example' : 'preview');
  return (
    <View>
      <SectionHeader title={title} />
      <Card accessible role="img" aria-label={`${title}: ${data.page.text}`}>
        <View onLayout={onLayout}>
          <MarksView marks={data.page.marks} viewBox={data.crop} width={width} />
        </View>
      </Card>
    </View>
  );
}
