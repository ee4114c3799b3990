import { COMMAND_POINT_COUNTS } from '@/sheet/geometry/outline';
import { type Outline, PathCommand } from '@/sheet/glyph';

import { decodeVarints, encodeVarints } from './varint-stream';

// Format: a varint stream with each outline's length, followed by the outline. A point is stored
// as its difference from a prediction, which is normally the previous point.

/** Converts the coordinates of `values`, in place, to differences or back to absolute values. */
function convertCoordinates(values: number[], target: 'differences' | 'absolute'): number[] {
  const isDecoding = target === 'absolute';
  let previousX = 0;
  let previousY = 0;
  let stepX = 0;
  let stepY = 0;
  let previousCommand: number = PathCommand.close;
  let index = 0;
  while (index < values.length) {
    const command = values[index++] ?? NaN;
    const pointCount = COMMAND_POINT_COUNTS[command];
    if (pointCount === undefined) throw new Error(`Unknown path command: ${command}`);
    // Consecutive TrueType curves usually meet halfway between their control points, so that the
    // step to the control point repeats the previous step.
    let repeatsStep = command === PathCommand.quadratic && previousCommand === command;
    for (const endIndex = index + 2 * pointCount; index < endIndex; index += 2) {
      const inputX = values[index];
      const inputY = values[index + 1];
      if (inputX === undefined || inputY === undefined) {
        throw new Error(`Outline is truncated at index ${index}`);
      }
      const predictedX = repeatsStep ? previousX + stepX : previousX;
      const predictedY = repeatsStep ? previousY + stepY : previousY;
      const x = isDecoding ? predictedX + inputX : inputX;
      const y = isDecoding ? predictedY + inputY : inputY;
      values[index] = isDecoding ? x : x - predictedX;
      values[index + 1] = isDecoding ? y : y - predictedY;
      stepX = x - previousX;
      stepY = y - previousY;
      previousX = x;
      previousY = y;
      repeatsStep = false;
    }
    previousCommand = command;
  }
  return values;
}

export function encodeOutlines(outlines: readonly Outline[]): Uint8Array {
  const values = outlines.map((outline) => convertCoordinates([...outline], 'differences'));
  return encodeVarints(values.reduce((all, next) => all.concat(next.length, next), []));
}

export function decodeOutlines(bytes: Uint8Array): Outline[] {
  const values = decodeVarints(bytes);
  const outlines: Outline[] = [];
  let index = 0;
  for (let length = values[index++]; length !== undefined; length = values[index++]) {
    if (length < 0 || index + length > values.length) {
      throw new Error(`Outline length ${length} does not fit the data at index ${index}`);
    }
    outlines.push(convertCoordinates(values.slice(index, index + length), 'absolute'));
    index += length;
  }
  return outlines;
}
