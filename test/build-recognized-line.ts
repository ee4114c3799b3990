import type { RecognizedLine } from '@/device/recognition/deskew-lines';

type FramePx = readonly [left: number, top: number, width: number, height: number];

/** Returns the line that a recognizer reports for a page rotated clockwise by `skewDegrees`. */
export function buildRecognizedLine(
  text: string,
  [left, top, width, height]: FramePx,
  skewDegrees = 0,
): RecognizedLine {
  const angle = (skewDegrees * Math.PI) / 180;
  const rotatePoint = (x: number, y: number) => ({
    x: Math.round(x * Math.cos(angle) - y * Math.sin(angle)),
    y: Math.round(x * Math.sin(angle) + y * Math.cos(angle)),
  });
  return {
    text,
    cornerPoints: [
      rotatePoint(left, top),
      rotatePoint(left + width, top),
      rotatePoint(left + width, top + height),
      rotatePoint(left, top + height),
    ],
  };
}
