import { useEffect } from 'react';
import {
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
  type WithTimingConfig,
} from 'react-native-reanimated';

/** Runs from 0 to 1 on mount, and stays at 1 under reduce-motion. `timing` must be a constant. */
export function useEntranceProgress(timing: WithTimingConfig): SharedValue<number> {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => progress.set(withTiming(1, timing)), [progress, timing]);
  return progress;
}
