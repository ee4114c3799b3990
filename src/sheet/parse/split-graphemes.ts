const GRAPHEME =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[\d#*]\uFE0F?\u20E3|\p{Extended_Pictographic}(?:[\uFE0F\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D\p{Extended_Pictographic})*|[^]/gu;

/**
 * Splits `text` into code points, except that an emoji sequence (a flag, a keycap, or pictographs
 * with their modifiers and joiners) stays whole. Hermes has no `Intl.Segmenter`.
 */
export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME) ?? [];
}
