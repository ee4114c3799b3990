import { useEffect, useId, useMemo, type ReactElement } from 'react';
import {
  cancelAnimation,
  clamp,
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { ClipPath, Defs, Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { formatSvgPath } from '@/render/format-svg-path';
import type { Outline } from '@/sheet/glyph';
import type { Polyline } from '@/strokes/polyline';
import { useColors } from '@/ui/use-colors';

import { createBrush } from './create-brush';
import { AnimatedPath } from '../board/animated-path';
import { formatPolylinePath } from '../board/board-geometry';
import { BoardLayer } from '../board/board-layer';

// Durations at a speed of 1.
const BASE_PAINT_MS = 260;
const PAINT_MS_PER_UNIT = 0.7;
const PAUSE_AFTER_STROKE_MS = 240;

interface PaintedStrokeProps {
  stroke: Outline;
  median: Polyline;
  speed: number;
  startDelayMs: number;
  isPaused: boolean;
  onPainted: () => void;
}

/** Paints one stroke along its median, on the UI thread. Change its `key` to paint again. */
export function PaintedStroke({
  stroke,
  median,
  speed,
  startDelayMs,
  isPaused,
  onPainted,
}: PaintedStrokeProps): ReactElement {
  const colors = useColors();
  const clipId = useId();
  const { points, length, width } = useMemo(() => createBrush(stroke, median), [stroke, median]);
  const paintMs = BASE_PAINT_MS + length * PAINT_MS_PER_UNIT;
  const elapsedMs = useSharedValue(-startDelayMs);

  useEffect(() => {
    if (isPaused) return;
    const totalMs = paintMs + PAUSE_AFTER_STROKE_MS;
    const timing = {
      duration: (totalMs - elapsedMs.get()) / speed,
      easing: Easing.linear,
      // The animation is essential content; by default, reduce-motion would show every stroke at once.
      reduceMotion: ReduceMotion.Never,
    };
    elapsedMs.set(
      withTiming(totalMs, timing, (isFinished) => {
        if (isFinished) scheduleOnRN(onPainted);
      }),
    );
    return (): void => cancelAnimation(elapsedMs);
  }, [elapsedMs, isPaused, onPainted, paintMs, speed]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - clamp(elapsedMs.get() / paintMs, 0, 1)),
  }));

  return (
    <BoardLayer>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={formatSvgPath(stroke)} />
        </ClipPath>
      </Defs>
      <AnimatedPath
        testID="painted-stroke"
        d={formatPolylinePath(points)}
        clipPath={`url(#${clipId})`}
        fill="none"
        stroke={colors.strokeActive}
        strokeWidth={width}
        strokeLinecap="round"
        strokeLinejoin="round"
        // The gap is longer than the path, so that no second dash starts at its end.
        strokeDasharray={[length, 2 * length]}
        animatedProps={animatedProps}
      />
    </BoardLayer>
  );
}
