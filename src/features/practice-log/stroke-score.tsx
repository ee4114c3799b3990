import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { TraceAttempt } from '@/storage/trace-attempts';
import { useColors } from '@/ui/use-colors';

/** In points, like the two constants below. Bars become narrower to fit this width. */
const MAX_WIDTH = 72;
const MAX_BAR_PITCH = 8;
const HEIGHT = 16;
const BAR_WIDTH_PER_PITCH = 0.7;

/** One bar per stroke, green for each correct one. The text beside it states the same score. */
export function StrokeScore({
  strokesCorrect,
  strokesTotal,
}: Pick<TraceAttempt, 'strokesCorrect' | 'strokesTotal'>): ReactElement {
  const colors = useColors();
  const pitch = Math.min(MAX_BAR_PITCH, MAX_WIDTH / strokesTotal);
  const barWidth = pitch * BAR_WIDTH_PER_PITCH;

  function drawBars(startIndex: number, endIndex: number, color: string): ReactElement {
    const path = range(startIndex, endIndex)
      .map((index) => `M${(index + 0.5) * pitch} ${barWidth / 2}V${HEIGHT - barWidth / 2}`)
      .join('');
    return <Path d={path} stroke={color} strokeWidth={barWidth} strokeLinecap="round" />;
  }

  return (
    <View aria-hidden>
      <Svg width={pitch * strokesTotal} height={HEIGHT}>
        {drawBars(0, strokesCorrect, colors.success)}
        {drawBars(strokesCorrect, strokesTotal, colors.strokePlaceholder)}
      </Svg>
    </View>
  );
}
