import { uniq } from 'es-toolkit';

import { normalizeText } from '@/sheet/parse/normalize-text';
import type { SheetContent } from '@/sheet/sheet-content';

const DIACRITIC_OR_WHITESPACE = /[\u0300-\u036F\s]/g;
const NON_HAN = /\P{Script=Han}/gu;

/** Returns the value of `sheets.search_text`. No search term contains its separator, `\n`. */
export function buildSearchText(title: string, content: SheetContent): string {
  return uniq([title, ...getSearchFields(content)].map(foldText)).join('\n');
}

/** Returns the spellings of `query`, one of which a matching search text contains; none if blank. */
export function buildSearchTerms(query: string): string[] {
  const literalTerm = foldText(query);
  if (literalTerm === '') return [];
  // A keyboard has no ü and no ×.
  const printedTerm = literalTerm.replace(/([ln])v/g, '$1u').replace(/(\d)[*x]/g, '$1×');
  return uniq([literalTerm, printedTerm]);
}

function getSearchFields(content: SheetContent): string[] {
  switch (content.kind) {
    case 'han':
      return [
        content.text,
        // Lets a query without punctuation match across clauses.
        content.text.replace(NON_HAN, ''),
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
