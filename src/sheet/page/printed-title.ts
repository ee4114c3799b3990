import { listHanCharacters } from '@/pinyin/han-characters';

import type { SheetDefinition } from '../sheet';

const DICTATION_TITLE = '词语练习';

/** The default title of typed text is its opening, which would give away a dictation's answers. */
function isTitleAnAnswer({ title, content, layout }: SheetDefinition): boolean {
  if (content.kind !== 'han' || layout.exercise !== 'dictation' || content.words.length > 0) {
    return false;
  }
  const titleCharacters = listHanCharacters(title).join('');
  return (
    titleCharacters !== '' && listHanCharacters(content.text).join('').includes(titleCharacters)
  );
}

export function getPrintedTitle(sheet: SheetDefinition): string {
  if (!sheet.layout.showTitle) return '';
  return isTitleAnAnswer(sheet) ? DICTATION_TITLE : sheet.title;
}
