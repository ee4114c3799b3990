import type { UseQueryResult } from '@tanstack/react-query';

import { getSheet, type SheetResult } from '@/storage/sheets/get-sheet';

import { useUserQuery } from './use-user-query';

export function useSheet(sheetId: string): UseQueryResult<SheetResult> {
  return useUserQuery(['sheet', sheetId], (database) => getSheet(database, sheetId));
}
