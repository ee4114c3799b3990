import { saveSheets } from '@/storage/sheets/save-sheet';

export function saveSheet(database, draft, now) {
  return saveSheets(database, [draft], now);
}
