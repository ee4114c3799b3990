import { i18n } from './i18n';

/** Returns `title`, or a placeholder for a sheet whose title is blank. */
export function formatSheetTitle(title: string): string {
  return title.trim() || i18n.t('sheet:untitled');
}
