import { isHanCharacter } from './han-characters';
import { type Lexicon, simplifyCharacters } from './lexicon';
import { segmentText } from './segment-text';

/** Returns one reading per Han code point of `text`. */
export function annotateText(text: string, lexicon: Lexicon): string[] {
  const characters = simplifyCharacters(text, lexicon.simplifiedForms);
  return segmentText(characters, lexicon.phrases)
    .filter(isHanCharacter)
    .flatMap(
      (word) =>
        lexicon.phrases.get(word)?.readings ?? lexicon.characterReadings.get(word)?.[0] ?? '',
    );
}
