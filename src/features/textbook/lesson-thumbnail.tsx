import type { ReactElement } from 'react';

import { ThumbnailFrame } from '@/components/thumbnail-frame';
import { loadThumbnail } from '@/content/sheet-pages';
import { useContentQuery } from '@/queries/use-content-query';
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
  return <ThumbnailFrame thumbnail={thumbnail} width={THUMBNAIL_WIDTH} />;
}
