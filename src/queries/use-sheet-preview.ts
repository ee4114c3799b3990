import {
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getLesson, type TextbookLesson } from '@/content/lessons';
import { loadPagination, loadThumbnail } from '@/content/sheet-pages';
import type { Thumbnail } from '@/sheet/page/page';
import { getSheet } from '@/storage/sheets/get-sheet';
import type { SheetSummary } from '@/storage/sheets/list-sheet-summaries';

import { useDatabases } from './databases-context';

const CACHE_TIME_MS = 30_000;

export type SheetVersion = Pick<SheetSummary, 'id' | 'updatedAt'>;

/** What a list shows of a saved sheet beyond its summary. */
type SheetPreview =
  | {
      status: 'ok' | 'tooManyPages';
      thumbnail: Thumbnail;
      pageCount: number;
      lesson: TextbookLesson | null;
    }
  | { status: 'unreadable' };

function createPreviewQuery(
  { contentDatabase, userDatabase }: ReturnType<typeof useDatabases>,
  { id, updatedAt }: SheetVersion,
): UseQueryOptions<SheetPreview> {
  return {
    // The key changes with each save of this sheet, so other writes need not invalidate it.
    queryKey: ['sheetPreview', id, updatedAt],
    queryFn: async () => {
      const stored = await getSheet(userDatabase, id);
      // An error is not cached, so a sheet that is restored later is read again.
      if (stored.status === 'missing') throw new Error(`Sheet ${id} does not exist`);
      if (stored.status === 'unreadable') return { status: 'unreadable' };
      const result = await loadPagination(contentDatabase, stored.sheet);
      const { pageCount } = result.status === 'ok' ? result.pagination : result;
      const thumbnail = await loadThumbnail(contentDatabase, stored.sheet);
      const { sourceType, sourceRef } = stored.sheet;
      const lesson =
        sourceType === 'textbook' && sourceRef ? await getLesson(contentDatabase, sourceRef) : null;
      return { status: result.status, thumbnail, pageCount, lesson };
    },
    gcTime: CACHE_TIME_MS,
    meta: { showsErrorToast: true },
  };
}

export function useSheetPreview(sheet: SheetVersion): UseQueryResult<SheetPreview> {
  return useQuery(createPreviewQuery(useDatabases(), sheet));
}

export function useSheetPreviews(sheets: readonly SheetVersion[]): UseQueryResult<SheetPreview>[] {
  const databases = useDatabases();
  return useQueries({ queries: sheets.map((sheet) => createPreviewQuery(databases, sheet)) });
}
