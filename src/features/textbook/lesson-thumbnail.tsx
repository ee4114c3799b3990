import type { ReactElement } from 'react';
import { View } from 'react-native';

import { loadThumbnail } from '@/content/sheet-pages';
import { useContentQuery } from '@/queries/use-content-query';
import { ThumbnailView } from '@/render/thumbnail-view';
import type { SheetDefinition } from '@/sheet/sheet';

const THUMBNAIL_WIDTH = 96;

interface LessonThumbnailProps {
  lessonId: string;
  sheet: SheetDefinition;
}

/** The thumbnail of a lesson's sheet that is not saved yet. */
export function LessonThumbnail({ lessonId, sheet }: LessonThumbnailProps): ReactElement {
  const { data: thumbnail } = useContentQuery(
    ['lessonThumbnail', lessonId, sheet.layout],
    (database) => loadThumbnail(database, sheet),
    { keepsPreviousData: true, showsErrorToast: true },
  );
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-[10px] border border-border bg-surfaceMuted"
      style={{ width: THUMBNAIL_WIDTH, height: (THUMBNAIL_WIDTH * 3) / 4 }}
    >
      {thumbnail && <ThumbnailView thumbnail={thumbnail} width={THUMBNAIL_WIDTH} />}
    </View>
  );
}
