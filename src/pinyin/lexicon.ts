export interface Phrase {
  /** One syllable per character. */
  readings: string[];
  /** Occurrences in a corpus of `CORPUS_WORD_COUNT` words. */
  frequency: number;
}

export const CORPUS_WORD_COUNT = 60_000_000;

/** The part of the dictionary that one text needs. */
export interface Lexicon {
  /** Keyed by simplified text. It includes single characters, for their frequency. */
  phrases: ReadonlyMap<string, Phrase>;
  /** Each list starts with the citation reading. */
  characterReadings: ReadonlyMap<string, string[]>;
  /** The simplified form of each traditional character. */
  simplifiedForms: ReadonlyMap<string, string>;
}

export function simplifyCharacters(
  text: string,
  simplifiedForms: Lexicon['simplifiedForms'],
): string[] {
  return [...text].map((character) => simplifiedForms.get(character) ?? character);
}
