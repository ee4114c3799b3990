import { collapseWhitespace } from './normalize-text';
import { splitGraphemes } from './split-graphemes';

/**
 * Replaces each grapheme of normalised `text` that fails `isKept` with a space, so that the words
 * on either side stay apart. Whitespace is always kept.
 */
export function removeGraphemes(
  text: string,
  isKept: (grapheme: string) => boolean,
): { text: string; removedCharacters: string[] } {
  const removedCharacters: string[] = [];
  const graphemes = splitGraphemes(text).map((grapheme) => {
    if (grapheme === ' ' || grapheme === '\n' || isKept(grapheme)) return grapheme;
    removedCharacters.push(grapheme);
    return ' ';
  });
  return { text: collapseWhitespace(graphemes.join('')), removedCharacters };
}
