import { sumBy } from 'es-toolkit';

interface Point {
  x: number;
  y: number;
}

/** Image pixels with y pointing down, clockwise from the top-left corner of the text. */
type CornerPoints = readonly [Point, Point, Point, Point];

export interface RecognizedLine {
  text: string;
  /** ML Kit declares the corners optional. */
  cornerPoints?: CornerPoints;
}

/** A line with its frame, in coordinates in which the text runs horizontally. */
export interface FramedLine {
  text: string;
  left: number;
  right: number;
  top: number;
  bottom: number;
  height: number;
}

/** Returns the mean direction of the top edges in radians, weighted by their length. */
function getSkewAngle(lines: readonly Required<RecognizedLine>[]): number {
  return Math.atan2(
    sumBy(lines, ({ cornerPoints: [topLeft, topRight] }) => topRight.y - topLeft.y),
    sumBy(lines, ({ cornerPoints: [topLeft, topRight] }) => topRight.x - topLeft.x),
  );
}

/** Rotates `lines` by the skew of the photo, so that the lines of one row share their y range. */
export function deskewLines(lines: readonly Required<RecognizedLine>[]): FramedLine[] {
  const angle = getSkewAngle(lines);
  const getX = ({ x, y }: Point): number => x * Math.cos(angle) + y * Math.sin(angle);
  const getY = ({ x, y }: Point): number => y * Math.cos(angle) - x * Math.sin(angle);

  return lines.map(({ text, cornerPoints }) => {
    const [topLeft, topRight, bottomRight, bottomLeft] = cornerPoints;
    // Edge midpoints keep the true height of a line that perspective tilts more than the others.
    const top = (getY(topLeft) + getY(topRight)) / 2;
    const bottom = (getY(bottomLeft) + getY(bottomRight)) / 2;
    return { text, left: getX(topLeft), right: getX(topRight), top, bottom, height: bottom - top };
  });
}
