import { useMemo } from 'react';

import { paginateSheet, type PaginationResult } from '@/sheet/page/paginate-sheet';
import type { SheetDefinition } from '@/sheet/sheet';

import { useLatinFaces } from './use-latin-faces';

/** Paginates `sheet` during rendering. Returns undefined without a sheet or its Latin faces. */
export function usePagination(sheet: SheetDefinition | null): PaginationResult | undefined {
  const latinFaces = useLatinFaces();
  return useMemo(
    () => (sheet && latinFaces ? paginateSheet(sheet, latinFaces) : undefined),
    [sheet, latinFaces],
  );
}
