import { CORPUS_WORD_COUNT, type Lexicon } from './lexicon';

/** Code points. The longest stored clause of verse has 9. */
export const MAX_PHRASE_LENGTH = 9;

/** Returns the most probable division of `characters` into phrases and single characters. */
export function segmentText(characters: readonly string[], phrases: Lexicon['phrases']): string[] {
  // bestPaths[start] is the first word and the total cost of the best division from `start` on.
  const bestPaths = new Array<{ word: string; length: number; cost: number }>(characters.length);
  for (let start = characters.length - 1; start >= 0; start -= 1) {
    const maxLength = Math.min(MAX_PHRASE_LENGTH, characters.length - start);
    let word = '';
    for (let length = 1; length <= maxLength; length += 1) {
      word += characters[start + length - 1];
      const phrase = phrases.get(word);
      if (!phrase && length > 1) continue;
      const wordCost = Math.log(CORPUS_WORD_COUNT / (phrase?.frequency ?? 1));
      const cost = wordCost + (bestPaths[start + length]?.cost ?? 0);
      if (cost < (bestPaths[start]?.cost ?? Infinity)) bestPaths[start] = { word, length, cost };
    }
  }

  const words: string[] = [];
  for (let start = 0, path = bestPaths[0]; path; start += path.length, path = bestPaths[start]) {
    words.push(path.word);
  }
  return words;
}
