import { useQuery } from '@tanstack/react-query';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { loadThumbnail } from '@/content/sheet-pages';
import { useDatabases } from '@/queries/databases-context';
import { ThumbnailView } from '@/render/thumbnail-view';
import { getSheet } from '@/storage/sheets/get-sheet';
import type { SheetSummary } from '@/storage/sheets/list-sheet-summaries';
import { Icon } from '@/ui/icon';

export const THUMBNAIL_QUERY_KEY = ['thumbnail'];

const BORDER_WIDTH = 1;
const CACHE_TIME_MS = 30_000;

interface SheetThumbnailProps {
  sheet: Pick<SheetSummary, 'id' | 'updatedAt'>;
  /** In points. The height is three quarters of it. */
  width: number;
}

/** The first characters of a saved sheet, or an icon if the sheet is unreadable. */
export const SheetThumbnail = memo(function SheetThumbnail({
  sheet,
  width,
}: SheetThumbnailProps): ReactElement {
  const { contentDatabase, userDatabase } = useDatabases();
  // The key changes with each save of this sheet, so other writes need not invalidate it.
  const { data: thumbnail, isPending } = useQuery({
    queryKey: [...THUMBNAIL_QUERY_KEY, sheet.id, sheet.updatedAt],
    queryFn: async () => {
      const result = await getSheet(userDatabase, sheet.id);
      return result.status === 'found' ? loadThumbnail(contentDatabase, result.sheet) : null;
    },
    gcTime: CACHE_TIME_MS,
  });
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-[10px] border border-border bg-surfaceMuted"
      style={{ width, height: (width * 3) / 4 }}
    >
      {thumbnail && <ThumbnailView thumbnail={thumbnail} width={width - BORDER_WIDTH} />}
      {!thumbnail && !isPending && <Icon icon={FileQuestionMark} tone="textMuted" size={24} />}
    </View>
  );
});
