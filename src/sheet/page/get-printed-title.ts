import { listHanCharacters } from '@/pinyin/han-characters';

import { DICTATION_INSTRUCTION, listDictationWords } from '@/sheet/rows/dictation-rows';
import type { SheetDefinition } from '@/sheet/sheet';

const DICTATION_TITLE = '词语练习';

/**
 * A lesson's title can contain a word of its dictation, and the default title of typed text is the
 * opening of that text. A word of the instruction is on the page whatever the title.
 */
export function isAnswerInTitle({ title, content, layout }: SheetDefinition): boolean {
  if (content.kind !== 'han' || layout.exercise !== 'dictation') return false;
  const titleText = listHanCharacters(title).join('');
  if (titleText === '') return false;
  const answers = listDictationWords(content)
    .map((word) => word.map(({ character }) => character).join(''))
    .filter((answer) => !DICTATION_INSTRUCTION.includes(answer));
  return (
    answers.join('').includes(titleText) || answers.some((answer) => titleText.includes(answer))
  );
}

export function getPrintedTitle(sheet: SheetDefinition): string {
  if (!sheet.layout.showTitle) return '';
  return isAnswerInTitle(sheet) ? DICTATION_TITLE : sheet.title;
}
