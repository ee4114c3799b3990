import { type Outline, PathCommand } from '@/sheet/glyph';

// Format: each command is one byte, followed by its points. A coordinate is stored as the
// difference from the previous point, as a zigzag varint. END_OF_OUTLINE terminates an outline.
const END_OF_OUTLINE = 5;
const CONTINUATION_BIT = 0x80;
const PAYLOAD_MASK = 0x7f;
const PAYLOAD_BITS = 7;

const POINT_COUNTS: Readonly<Record<number, number>> = {
  [PathCommand.move]: 1,
  [PathCommand.line]: 1,
  [PathCommand.quadratic]: 2,
  [PathCommand.cubic]: 3,
  [PathCommand.close]: 0,
};

function getPointCount(command: number | undefined): number {
  const pointCount = command === undefined ? undefined : POINT_COUNTS[command];
  if (pointCount === undefined) throw new Error(`Unknown path command: ${command}`);
  return pointCount;
}

function writeVarint(bytes: number[], value: number): void {
  let remainder = (value << 1) ^ (value >> 31);
  while (remainder > PAYLOAD_MASK) {
    bytes.push((remainder & PAYLOAD_MASK) | CONTINUATION_BIT);
    remainder >>>= PAYLOAD_BITS;
  }
  bytes.push(remainder);
}

function getCoordinate(outline: Outline, index: number): number {
  const value = outline[index];
  if (value === undefined || !Number.isInteger(value)) {
    throw new Error(`Expected an integer coordinate at outline index ${index}, got ${value}`);
  }
  return value;
}

export function encodeOutlines(outlines: readonly Outline[]): Uint8Array {
  const bytes: number[] = [];
  let previousX = 0;
  let previousY = 0;
  for (const outline of outlines) {
    let index = 0;
    while (index < outline.length) {
      const command = getCoordinate(outline, index++);
      bytes.push(command);
      for (let remaining = getPointCount(command); remaining > 0; remaining--) {
        const x = getCoordinate(outline, index++);
        const y = getCoordinate(outline, index++);
        writeVarint(bytes, x - previousX);
        writeVarint(bytes, y - previousY);
        previousX = x;
        previousY = y;
      }
    }
    bytes.push(END_OF_OUTLINE);
  }
  return Uint8Array.from(bytes);
}

export function decodeOutlines(bytes: Uint8Array): Outline[] {
  let offset = 0;

  function readVarint(): number {
    let value = 0;
    for (let shift = 0; ; shift += PAYLOAD_BITS) {
      const byte = bytes[offset++];
      if (byte === undefined) throw new Error(`Outline data is truncated at byte ${bytes.length}`);
      value |= (byte & PAYLOAD_MASK) << shift;
      if (byte < CONTINUATION_BIT) return (value >>> 1) ^ -(value & 1);
    }
  }

  const outlines: Outline[] = [];
  let outline: number[] = [];
  let x = 0;
  let y = 0;
  for (let command = bytes[offset++]; command !== undefined; command = bytes[offset++]) {
    if (command === END_OF_OUTLINE) {
      outlines.push(outline);
      outline = [];
      continue;
    }
    outline.push(command);
    for (let remaining = getPointCount(command); remaining > 0; remaining--) {
      x += readVarint();
      y += readVarint();
      outline.push(x, y);
    }
  }
  if (outline.length > 0) throw new Error(`Outline data is truncated at byte ${bytes.length}`);
  return outlines;
}
