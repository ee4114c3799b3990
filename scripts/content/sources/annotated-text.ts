import { zip } from 'es-toolkit';

import { countHanCharacters, listHanCharacters } from '@/pinyin/han-characters';
import { splitSyllables } from '@/pinyin/syllables';

/** Text with one space-separated syllable per Han character. */
interface TextWithPinyin {
  text: string;
  pinyin: string;
}

export function hasSyllablePerCharacter(texts: string[], pinyins: string[]): boolean {
  return (
    texts.length === pinyins.length &&
    zip(texts, pinyins).every(
      ([text, pinyin]) => countHanCharacters(text) === splitSyllables(pinyin).length,
    )
  );
}

export function pairSyllables({ text, pinyin }: TextWithPinyin): [string, string][] {
  return zip(listHanCharacters(text), splitSyllables(pinyin));
}
