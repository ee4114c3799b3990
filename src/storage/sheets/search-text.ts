import { uniq } from 'es-toolkit';

import { listHanCharacters } from '@/pinyin/han-characters';
import { SYLLABLES } from '@/pinyin/syllables';
import { normalizeText } from '@/sheet/parse/normalize-text';
import type { SheetContent } from '@/sheet/sheet-content';

const DIACRITIC_OR_WHITESPACE = /[\u0300-\u036F\s]/g;
/** One letter is excluded, or a search for A4 would match every text that contains an a. */
const NUMBERED_SYLLABLE = /([a-z]{2,})[1-5]/g;
const FOLDED_SYLLABLES = new Set([...SYLLABLES].map((syllable) => syllable.replace('ü', 'u')));

/** Returns the value of `sheets.search_text`. No search term contains its separator, `\n`. */
export function buildSearchText(title: string, content: SheetContent): string {
  return uniq([title, ...getSearchFields(content)].map(foldText)).join('\n');
}

/** Returns the spellings of `query`, one of which a matching search text contains; none if blank. */
export function buildSearchTerms(query: string): string[] {
  const literalTerm = foldText(query);
  if (literalTerm === '') return [];
  return uniq([literalTerm, convertKeyboardSpelling(literalTerm)]);
}

/** Reads v as ü, a digit after a syllable as its tone, and * or x after a digit as ×. */
function convertKeyboardSpelling(term: string): string {
  return term
    .replace(/([ln])v/g, '$1u')
    .replace(NUMBERED_SYLLABLE, (match, letters: string) =>
      FOLDED_SYLLABLES.has(letters) ? letters : match,
    )
    .replace(/(\d)[*x](?![a-z])/g, '$1×');
}

function getSearchFields(content: SheetContent): string[] {
  switch (content.kind) {
    case 'han':
      return [
        content.text,
        // Lets a query without punctuation match across clauses.
        listHanCharacters(content.text).join(''),
        content.readings.join(''),
        content.attribution ?? '',
        ...content.words.map((word) => word.text),
      ];
    case 'pinyin':
      return [content.syllables.join('')];
    case 'english':
    case 'numbers':
      return [content.lines.join('')];
    case 'penControl':
      return [];
  }
}

/** Removes the differences of case, width, whitespace, tone marks and apostrophe style. */
function foldText(text: string): string {
  return normalizeText(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(DIACRITIC_OR_WHITESPACE, '')
    .replace(/[‘’]/g, "'");
}
