import { takeWhile } from 'es-toolkit';

import { countHanCharacters, listHanCharacters } from '@/pinyin/han-characters';

import type { TextContent } from './parse-text';

const MAX_HAN_TITLE_LENGTH = 10;
const MAX_LATIN_TITLE_LENGTH = 24;

/** Returns the leading `words` that fit a title, or null if the first is too long. */
function getWordListTitle(words: readonly string[][]): string | null {
  const titleWords = takeWhile(
    words,
    (_word, index) => words.slice(0, index + 1).flat().length <= MAX_HAN_TITLE_LENGTH,
  );
  if (titleWords.length === 0) return null;
  const title = titleWords.map((word) => word.join('')).join(' ');
  return titleWords.length < words.length ? `${title}…` : title;
}

function getHanTitle(text: string): string {
  const [firstClause = ''] = text
    .split(/[，。；：？！\n]/)
    .filter((clause) => countHanCharacters(clause) > 1);
  const words = firstClause
    .split(/[ 、]/)
    .map((word) => listHanCharacters(word))
    .filter((word) => word.length > 0);
  if (words.length > 1 && words.some((word) => word.length > 1)) {
    const title = getWordListTitle(words);
    if (title) return title;
  }
  const characters = listHanCharacters(firstClause || text);
  const title = characters.slice(0, MAX_HAN_TITLE_LENGTH).join('');
  return characters.length > MAX_HAN_TITLE_LENGTH ? `${title}…` : title;
}

function getLatinTitle(text: string): string {
  if (text.length <= MAX_LATIN_TITLE_LENGTH) return text;
  return `${text.slice(0, MAX_LATIN_TITLE_LENGTH + 1).replace(/,? \S*$|.$/, '')}…`;
}

/** Returns the opening of `content` as a title: its first clause, or its first few items. */
export function getDefaultTitle(content: TextContent): string {
  switch (content.kind) {
    case 'han':
      return getHanTitle(content.text);
    case 'pinyin':
      return getLatinTitle(content.syllables.join(' '));
    case 'english':
      return getLatinTitle(content.lines.join(' '));
    case 'numbers':
      return getLatinTitle(content.lines.map((line) => line.replace(/[ =]/g, '')).join(', '));
  }
}
