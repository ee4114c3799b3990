import { COMMAND_POINT_COUNTS } from '@/sheet/geometry/outline';
import { PathCommand, type Outline } from '@/sheet/glyph';

/** The PDF operators that fill a path with the nonzero rule and that stroke it. */
export type PaintOperator = 'f' | 'S';

/** Indexed by `PathCommand`. */
const OPERATOR_CODES = [...'mlcch'].map((operator) => operator.charCodeAt(0));
const SPACE_CODE = 0x20;
const MINUS_CODE = 0x2d;
const ZERO_CODE = 0x30;
/** A quadratic's 5 values become 6 numbers of up to 7 bytes, and an operator. */
const MAX_BYTES_PER_VALUE = 9;

/** Writes an integer of at most five digits and a space. Returns the index after them. */
function writeInteger(bytes: Uint8Array, startIndex: number, integer: number): number {
  let index = startIndex;
  if (integer < 0) bytes[index++] = MINUS_CODE;
  const value = integer < 0 ? -integer : integer;
  // On Hermes, `| 0` is much faster than Math.trunc, and a subtraction is faster than `%`.
  const tens = (value / 10) | 0;
  const hundreds = (value / 100) | 0;
  const thousands = (value / 1000) | 0;
  if (thousands >= 10) bytes[index++] = ZERO_CODE + ((thousands / 10) | 0);
  if (thousands > 0) bytes[index++] = ZERO_CODE + (thousands % 10);
  if (hundreds > 0) bytes[index++] = ZERO_CODE + hundreds - 10 * thousands;
  if (tens > 0) bytes[index++] = ZERO_CODE + tens - 10 * hundreds;
  bytes[index++] = ZERO_CODE + value - 10 * tens;
  bytes[index++] = SPACE_CODE;
  return index;
}

/**
 * Returns the PDF operators that paint `outline`, written straight to bytes because a detour
 * through a string takes three times as long on Hermes. PDF has no quadratic curve, so each
 * becomes a cubic one; rounding its control points moves them by about 0.01 mm at most.
 */
export function encodePdfPath(outline: Outline, paintOperator: PaintOperator): Uint8Array {
  const bytes = new Uint8Array(outline.length * MAX_BYTES_PER_VALUE + 1);
  let length = 0;
  let x = 0;
  let y = 0;
  let index = 0;
  while (index < outline.length) {
    const command = outline[index++] ?? PathCommand.close;
    let pointCount = COMMAND_POINT_COUNTS[command] ?? 0;
    if (command === PathCommand.quadratic) {
      const doubledX = 2 * (outline[index++] ?? 0);
      const doubledY = 2 * (outline[index++] ?? 0);
      length = writeInteger(bytes, length, Math.round((x + doubledX) / 3));
      length = writeInteger(bytes, length, Math.round((y + doubledY) / 3));
      length = writeInteger(bytes, length, Math.round(((outline[index] ?? 0) + doubledX) / 3));
      length = writeInteger(bytes, length, Math.round(((outline[index + 1] ?? 0) + doubledY) / 3));
      pointCount--;
    }
    for (; pointCount > 0; pointCount--) {
      x = outline[index++] ?? 0;
      y = outline[index++] ?? 0;
      length = writeInteger(bytes, writeInteger(bytes, length, x), y);
    }
    bytes[length++] = OPERATOR_CODES[command] ?? SPACE_CODE;
    bytes[length++] = SPACE_CODE;
  }
  bytes[length++] = paintOperator.charCodeAt(0);
  return bytes.slice(0, length);
}
