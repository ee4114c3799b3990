import { isHanCharacter } from '@/pinyin/han-characters';

import { normalizeText } from './normalize-text';

/**
 * Returns typed `text` with only the first occurrence of each Han character. Everything else stays
 * as it was typed.
 */
export function removeDuplicateCharacters(text: string): string {
  const seenCharacters = new Set<string>();
  return [...text]
    .filter((typedCharacter) => {
      if (!isHanCharacter(typedCharacter)) return true;
      const character = normalizeText(typedCharacter);
      const isFirst = !seenCharacters.has(character);
      seenCharacters.add(character);
      return isFirst;
    })
    .join('');
}
