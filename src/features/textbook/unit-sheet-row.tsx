import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { loadThumbnail } from '@/content/sheet-pages';
import { formatLessonNumber } from '@/i18n/format-textbook';
import { useContentQuery } from '@/queries/use-content-query';
import { ThumbnailView } from '@/render/thumbnail-view';
import { Text } from '@/ui/text';

import type { LessonDraft } from './use-unit-drafts';

const THUMBNAIL_WIDTH = 96;

export const UnitSheetRow = memo(function UnitSheetRow({
  lesson,
  draft,
}: LessonDraft): ReactElement {
  const { t } = useTranslation(['textbook', 'common']);
  const { data: thumbnail } = useContentQuery(
    ['lessonThumbnail', lesson.id, draft.layout],
    (database) => loadThumbnail(database, draft),
    { keepsPreviousData: true, showsErrorToast: true },
  );
  const hasWords = draft.layout.exercise === 'dictation' && lesson.words.length > 0;
  const itemCount = hasWords
    ? t('unit.wordCount', { count: lesson.words.length })
    : t('common:characterCount', { count: [...lesson.writeChars].length });
  return (
    <View className="flex-row items-center gap-3 p-3">
      <View
        aria-hidden
        className="overflow-hidden rounded-[10px] border border-border bg-surfaceMuted"
        style={{ width: THUMBNAIL_WIDTH, height: (THUMBNAIL_WIDTH * 3) / 4 }}
      >
        {thumbnail && <ThumbnailView thumbnail={thumbnail} width={THUMBNAIL_WIDTH} />}
      </View>
      <View className="flex-1 gap-0.5">
        <Text isBold>{lesson.title}</Text>
        <Text size="caption" tone="textMuted">
          {`${formatLessonNumber(lesson)} · ${itemCount}`}
        </Text>
      </View>
    </View>
  );
});
