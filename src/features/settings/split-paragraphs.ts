/** A shorter line ends on purpose, like a heading or a copyright line. */
const MIN_WRAPPED_LINE_LENGTH = 56;
const WRAPPED_LINE_END = new RegExp(`^(.{${MIN_WRAPPED_LINE_LENGTH},})\\n`, 'gm');
const HORIZONTAL_RULE = /^[-=]{3,}$/;

/** Splits hard-wrapped plain `text` into paragraphs that can wrap at any width. */
export function splitParagraphs(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim().replace(HORIZONTAL_RULE, ''))
    .join('\n')
    .trim()
    .split(/\n{2,}/)
    .map((paragraph) => paragraph.replace(WRAPPED_LINE_END, '$1 '));
}
