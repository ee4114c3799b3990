import { splitGraphemes } from './split-graphemes';
import { unifyRadicals } from './unify-radicals';

const LINE_BREAK = /[\r\v\f\u0085\u2028\u2029]/g;
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\0-\x08\x0E-\x1F\x7F-\x9F\uFFFC]/gu;
const SURROGATE_PAIR_OR_HALF = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
/** NFKC would change the meaning of these: 2² to 22, ① to 1, … to three full stops, ㊗ to 祝. */
const EXEMPT_FROM_NFKC = /[\p{No}\p{Extended_Pictographic}\u20E3…]/u;
/** ASCII and the basic block of ideographs, which need no normalisation. */
const PLAIN = /^[\n -~\u4E00-\u9FFF]$/;

function normalizeGrapheme(grapheme: string): string {
  if (PLAIN.test(grapheme) || EXEMPT_FROM_NFKC.test(grapheme)) return grapheme;
  return unifyRadicals(grapheme)
    .replace(INVISIBLE, '')
    .replace('ɑ', 'a')
    .replace('ɡ', 'g')
    .normalize('NFKC');
}

/** Returns `text` with single spaces, and trimmed non-empty lines. */
export function collapseWhitespace(text: string): string {
  return text
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n\s*/g, '\n')
    .trim();
}

/**
 * Returns the clean form of typed or pasted `text`: compatibility forms folded (full-width
 * punctuation becomes ASCII), no invisible characters, single spaces, and trimmed non-empty lines
 * separated by `\n`. Emoji sequences and letter case are kept.
 */
export function normalizeText(text: string): string {
  const unifiedText = text
    .replace(SURROGATE_PAIR_OR_HALF, (match) => (match.length === 2 ? match : '\uFFFD'))
    .replace(LINE_BREAK, '\n')
    .replace(/([a-zａ-ｚ])[‘’ʼ´`′](?=[a-zａ-ｚ\u00C0-\u0251])/gi, "$1'");
  return collapseWhitespace(
    splitGraphemes(unifiedText).map(normalizeGrapheme).join('').normalize('NFC'),
  );
}
