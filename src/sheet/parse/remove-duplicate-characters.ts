import { isHanCharacter } from '@/pinyin/han-characters';

import { normalizeText } from './normalize-text';
import { splitGraphemes } from './split-graphemes';

/**
 * Returns typed `text` with only the first occurrence of each Han character. Everything else stays
 * as it was typed.
 */
export function removeDuplicateCharacters(text: string): string {
  const seenCharacters = new Set<string>();
  return splitGraphemes(text)
    .filter((grapheme) => {
      if (!isHanCharacter(grapheme)) return true;
      const character = normalizeText(grapheme);
      const isFirst = !seenCharacters.has(character);
      seenCharacters.add(character);
      return isFirst;
    })
    .join('');
}
