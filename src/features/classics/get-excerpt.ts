import { normalizeSearchText } from '@/content/normalize-search-text';

const EXCERPT_LINE_COUNT = 2;

/** Returns two lines: from the line in which `searchText` starts, or else from the first. */
export function getExcerpt(lines: readonly string[], searchText: string): string {
  const normalizedLines = lines.map(normalizeSearchText);
  const matchOffset = normalizedLines.join('').indexOf(normalizeSearchText(searchText));
  const startIndex = normalizedLines.findIndex(
    (_line, index) => normalizedLines.slice(0, index + 1).join('').length > matchOffset,
  );
  return lines.slice(startIndex, startIndex + EXCERPT_LINE_COUNT).join('');
}
