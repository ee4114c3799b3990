import type { ReactElement, ReactNode } from 'react';
import Animated, { Easing, useAnimatedStyle } from 'react-native-reanimated';

import { useEntranceProgress } from './use-entrance-progress';

const TIMING = { duration: 320, easing: Easing.in(Easing.cubic) };
const INITIAL_OPACITY = 0.3;
/** How much larger the seal is at the start. */
const EXTRA_SCALE = 0.6;

/** Presses a seal onto the screen when it mounts. Change its `key` to play it again. */
export function StampAnimation({ children }: { children: ReactNode }): ReactElement {
  const progress = useEntranceProgress(TIMING);
  const style = useAnimatedStyle(() => ({
    opacity: INITIAL_OPACITY + (1 - INITIAL_OPACITY) * progress.get(),
    transform: [{ scale: 1 + EXTRA_SCALE * (1 - progress.get()) }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
