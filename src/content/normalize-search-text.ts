/** Keeps only letters, Han characters and digits, with compatibility forms folded. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKC').replace(/[^\p{L}\p{N}]/gu, '');
}
