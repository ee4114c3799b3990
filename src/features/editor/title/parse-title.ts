import { normalizeText } from '@/sheet/parse/normalize-text';

/** In code points. */
export const MAX_TITLE_LENGTH = 200;

type TitleResult =
  { status: 'ok'; title: string; length: number } | { status: 'tooLong'; length: number };

/** Returns `text` as one trimmed line, or `defaultTitle` if it has no visible character. */
export function parseTitle(text: string, defaultTitle: string): TitleResult {
  const title = text.replace(/\p{Cc}+/gu, ' ').trim();
  const { length } = [...title];
  if (length > MAX_TITLE_LENGTH) return { status: 'tooLong', length };
  return { status: 'ok', title: normalizeText(title) === '' ? defaultTitle : title, length };
}
