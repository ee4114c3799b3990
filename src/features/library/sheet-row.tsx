import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toCalendarDay, type CalendarDay } from '@/calendar/calendar-day';
import { SheetThumbnail } from '@/components/sheet-thumbnail';
import { formatDay } from '@/i18n/format-day';
import { formatSheetTitle } from '@/i18n/format-sheet-title';
import { formatLessonNumber, formatVolume } from '@/i18n/format-textbook';
import { useSheetPreview } from '@/queries/use-sheet-preview';
import type { SheetSummary } from '@/storage/sheets/list-sheet-summaries';
import { openSavedSheet } from '@/stores/use-open-editor';
import { IconButton } from '@/ui/icon-button';
import { SelectionMark } from '@/ui/selection-mark';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { SwipeToDelete } from './swipe-to-delete';
import type { DeleteSheet } from './use-delete-sheet';

const THUMBNAIL_WIDTH = 96;

interface SheetRowProps {
  sheet: SheetSummary;
  today: CalendarDay;
  isSelecting: boolean;
  /** 1-based; undefined for a sheet that is not selected. */
  selectionOrder: number | undefined;
  onToggle: (sheet: SheetSummary) => void;
  onOpenMenu: (sheet: SheetSummary) => void;
  onDelete: DeleteSheet;
}

export const SheetRow = memo(function SheetRow({
  sheet,
  today,
  isSelecting,
  selectionOrder,
  onToggle,
  onOpenMenu,
  onDelete,
}: SheetRowProps): ReactElement {
  const { t } = useTranslation(['library', 'common', 'sheet']);
  const { data: preview } = useSheetPreview(sheet);

  const title = formatSheetTitle(sheet.title);
  const problem = preview && preview.status !== 'ok' && t(`status.${preview.status}`);
  // Many lessons share a title, such as 语文园地 and 古诗三首.
  const lesson = preview?.status === 'unreadable' ? null : preview?.lesson;
  const volumeText = lesson && formatVolume(lesson);
  const details = [
    lesson ? formatLessonNumber(lesson) : t(`sheet:sourceType.${sheet.sourceType}`),
    preview?.status === 'ok' && t('common:pageCount', { count: preview.pageCount }),
    formatDay(toCalendarDay(sheet.updatedAt), today),
  ].filter((detail) => detail !== false);
  const isSelected = selectionOrder !== undefined;
  const orderText = isSelected && t('selection.order', { order: selectionOrder });

  function handlePress(): void {
    if (isSelecting) onToggle(sheet);
    else if (preview?.status === 'unreadable') onOpenMenu(sheet);
    else openSavedSheet(sheet.id);
  }

  return (
    <SwipeToDelete isEnabled={!isSelecting} onDelete={() => onDelete(sheet)}>
      {/* A pointer that is released after a swipe also reports a press. */}
      {(isSwiping) => (
        <View className="flex-row items-center bg-surface">
          <Touchable
            role={isSelecting ? 'checkbox' : 'button'}
            aria-checked={isSelecting ? isSelected : undefined}
            label={[title, details.join(' · '), volumeText, problem, orderText]
              .filter(Boolean)
              .join(', ')}
            onPress={() => !isSwiping && handlePress()}
            onLongPress={() => !isSwiping && onToggle(sheet)}
            className="flex-1 flex-row items-center py-2.5 pl-3"
          >
            <SheetThumbnail sheet={sheet} width={THUMBNAIL_WIDTH} />
            <View className="flex-1 gap-0.5 pl-3">
              <Text isBold numberOfLines={2}>
                {title}
              </Text>
              {volumeText && (
                <Text size="caption" tone="textMuted">
                  {volumeText}
                </Text>
              )}
              {/* Separate texts wrap between the details, and never inside a Chinese date. */}
              <View className="flex-row flex-wrap gap-x-1">
                {details.map((detail, index) => (
                  <Text key={index} size="caption" tone="textMuted">
                    {index < details.length - 1 ? `${detail} ·` : detail}
                  </Text>
                ))}
              </View>
              {problem && (
                <Text size="caption" tone="accent">
                  {problem}
                </Text>
              )}
            </View>
            {isSelecting && (
              <View className="w-11 items-center">
                <SelectionMark isSelected={isSelected} order={selectionOrder} />
              </View>
            )}
          </Touchable>
          {!isSelecting && (
            <IconButton
              icon={Ellipsis}
              iconSize={20}
              tone="textMuted"
              label={t('menu.open', { title })}
              onPress={() => !isSwiping && onOpenMenu(sheet)}
            />
          )}
        </View>
      )}
    </SwipeToDelete>
  );
});
