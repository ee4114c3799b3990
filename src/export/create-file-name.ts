import sanitizeFilename from 'sanitize-filename';

import { normalizeText } from '@/sheet/parse/normalize-text';

/** Keeps the longest name under the 255-byte limit of phone file systems. */
const MAX_STEM_LENGTH = 50;
const FALLBACK_STEM = '字帖';

/** Returns a readable file name for `title` that is valid on phones and on desktop systems. */
export function createFileName(title: string, suffix: string): string {
  // Native modules decode `%` and `#` as part of a file URI, and a leading dot hides a file.
  const text = sanitizeFilename(normalizeText(title), { replacement: ' ' })
    .replace(/[%#\s]+/g, ' ')
    .replace(/^[. ]+/, '');
  const stem = [...text].slice(0, MAX_STEM_LENGTH).join('').trim();
  return `${stem || FALLBACK_STEM}${suffix}`;
}
