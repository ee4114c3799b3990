import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { getChord, getPoint, resamplePolyline, type Polyline } from '@/strokes/polyline';
import { useColors } from '@/ui/use-colors';

import { formatPolylinePath } from '../board/board-geometry';
import { BoardLayer } from '../board/board-layer';

/** Points along the x axis, from the origin. */
const ARROWHEAD_PATH = 'M-22 -30L34 0L-22 30Z';
/** The arrowhead follows the median from this fraction of its length to its end. */
const ARROW_START_FRACTION = 0.92;

/** A dot at the start of `median`, and a dotted line to an arrowhead at its end. */
export function StrokeHint({ median }: { median: Polyline }): ReactElement {
  const { accent } = useColors();
  const [startX, startY] = getPoint(median, 0);
  const [endX, endY] = getPoint(median, median.length - 1);
  const [directionX, directionY] = getChord(resamplePolyline(median, 2, ARROW_START_FRACTION));
  const angleDegrees = (Math.atan2(directionY, directionX) * 180) / Math.PI;
  return (
    <BoardLayer>
      <Path
        testID="stroke-hint"
        d={formatPolylinePath(median)}
        fill="none"
        stroke={accent}
        strokeWidth={14}
        strokeLinecap="round"
        strokeDasharray={[1, 30]}
      />
      <Circle cx={startX} cy={startY} r={50} fill={accent} fillOpacity={0.22} />
      <Circle cx={startX} cy={startY} r={26} fill={accent} />
      <Path
        d={ARROWHEAD_PATH}
        fill={accent}
        transform={`translate(${endX} ${endY}) rotate(${angleDegrees})`}
      />
    </BoardLayer>
  );
}
