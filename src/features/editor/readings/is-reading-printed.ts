import type { ReadingLocation } from '@/pinyin/polyphones';
import type { Layout } from '@/sheet/layout';
import type { HanContent } from '@/sheet/sheet-content';

/** A dictation prints the readings of the word table if there is one; all else, those of the text. */
export function isReadingPrinted(
  { wordIndex }: ReadingLocation,
  content: HanContent,
  layout: Layout,
): boolean {
  const isInText = wordIndex === null;
  if (layout.exercise !== 'dictation') return layout.showPinyin && isInText;
  return content.words.length > 0 ? !isInText : isInText;
}
