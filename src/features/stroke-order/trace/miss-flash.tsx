import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import type { Polyline } from '@/strokes/polyline';
import { useColors } from '@/ui/use-colors';

import { INK_PROPS } from './ink-props';
import { formatPolylinePath } from '../board/board-geometry';
import { BoardLayer } from '../board/board-layer';

/** A fade moves nothing, and reduce-motion would otherwise hide the flash entirely. */
const FADE_TIMING = {
  duration: 900,
  easing: Easing.in(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};

/** Shows a missed stroke in red, and fades. Change its `key` to flash again. */
export function MissFlash({ points }: { points: Polyline }): ReactElement {
  const colors = useColors();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withTiming(0, FADE_TIMING)), [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View testID="miss-flash" style={[StyleSheet.absoluteFill, animatedStyle]}>
      <BoardLayer>
        <Path d={formatPolylinePath(points)} {...INK_PROPS} stroke={colors.strokeActive} />
      </BoardLayer>
    </Animated.View>
  );
}
