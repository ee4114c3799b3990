import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { CharacterCells } from '@/components/character-cells';
import { QueryView } from '@/components/query-view';
import { SheetThumbnail } from '@/components/sheet-thumbnail';
import { formatSheetTitle } from '@/i18n/format-sheet-title';
import { useUserQuery } from '@/queries/use-user-query';
import { listSheetSummaries, type SheetSummary } from '@/storage/sheets/list-sheet-summaries';
import { openSavedSheet } from '@/stores/use-open-editor';
import { SectionHeader } from '@/ui/section-header';
import { Text } from '@/ui/text';
import { TextButton } from '@/ui/text-button';
import { Touchable } from '@/ui/touchable';
import { useLayoutSize } from '@/ui/use-layout-size';

const RECENT_SHEET_COUNT = 5;
const GAP = 10;
/** On a phone, this leaves part of a thumbnail visible at the edge, to show that the row scrolls. */
const MIN_THUMBNAIL_WIDTH = 104;
const EMPTY_TONES = ['trace'] as const;

function EmptyState(): ReactElement {
  const { t } = useTranslation('home');
  return (
    <View className="flex-row items-center gap-3.5 rounded-2xl border border-dashed border-gridLine p-4">
      <CharacterCells text="帖" cellSize={44} tones={EMPTY_TONES} />
      <Text tone="textMuted" className="flex-1">
        {t('recent.empty')}
      </Text>
    </View>
  );
}

function ThumbnailRow({ sheets, width }: { sheets: SheetSummary[]; width: number }): ReactElement {
  const thumbnailWidth = Math.max(
    MIN_THUMBNAIL_WIDTH,
    Math.floor((width + GAP) / RECENT_SHEET_COUNT - GAP),
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerStyle={{ gap: GAP, paddingHorizontal: 16 }}
    >
      {sheets.map((sheet) => {
        const title = formatSheetTitle(sheet.title);
        return (
          <Touchable
            key={sheet.id}
            label={title}
            onPress={() => openSavedSheet(sheet.id)}
            className="gap-1.5"
            style={{ width: thumbnailWidth }}
          >
            <SheetThumbnail sheet={sheet} width={thumbnailWidth} />
            <Text size="caption" numberOfLines={1}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

export function RecentSheets(): ReactElement {
  const { t } = useTranslation('home');
  const { width, onLayout } = useLayoutSize();
  const query = useUserQuery(['recentSheets'], (database) =>
    listSheetSummaries(database, { limit: RECENT_SHEET_COUNT }),
  );
  const hasSheets = query.isSuccess && query.data.length > 0;
  return (
    <View role="group" aria-label={t('recent.title')} onLayout={onLayout}>
      <SectionHeader
        title={t('recent.title')}
        action={
          hasSheets && (
            <TextButton
              text={t('recent.showAll')}
              tone="textMuted"
              trailingIcon={ChevronRight}
              onPress={() => router.navigate('/library')}
            />
          )
        }
      />
      <QueryView query={query}>
        {(sheets) => (hasSheets ? <ThumbnailRow sheets={sheets} width={width} /> : <EmptyState />)}
      </QueryView>
    </View>
  );
}
