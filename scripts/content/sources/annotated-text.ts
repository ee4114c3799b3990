import { zip } from 'es-toolkit';

/** Text with one space-separated syllable per Han character. */
export interface AnnotatedText {
  text: string;
  pinyin: string;
}

export function listHanCharacters(text: string): string[] {
  return text.match(/\p{Script=Han}/gu) ?? [];
}

function listSyllables(pinyin: string): string[] {
  return pinyin.match(/\S+/g) ?? [];
}

export function hasSyllablePerCharacter(texts: string[], pinyins: string[]): boolean {
  return (
    texts.length === pinyins.length &&
    zip(texts, pinyins).every(
      ([text, pinyin]) => listHanCharacters(text).length === listSyllables(pinyin).length,
    )
  );
}

export function pairSyllables({ text, pinyin }: AnnotatedText): [string, string][] {
  return zip(listHanCharacters(text), listSyllables(pinyin));
}
