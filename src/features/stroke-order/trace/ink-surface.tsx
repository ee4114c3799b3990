import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedProps, useSharedValue } from 'react-native-reanimated';

import { useColors } from '@/ui/use-colors';

import { createInkGesture, type StrokeListener } from './create-ink-gesture';
import { INK_PROPS } from './ink-props';
import type { TouchTrack } from './touch-tracks';
import { AnimatedPath } from '../board/animated-path';
import { formatPolylinePath } from '../board/board-geometry';
import { BoardLayer } from '../board/board-layer';

interface InkSurfaceProps {
  /** Side in points. */
  size: number;
  onStroke: StrokeListener;
}

/** Covers a `Board`, and draws ink under each finger on the UI thread. */
export function InkSurface({ size, onStroke }: InkSurfaceProps): ReactElement {
  const colors = useColors();
  const tracks = useSharedValue<TouchTrack[]>([]);

  const animatedProps = useAnimatedProps(() => ({
    d: tracks
      .get()
      .map(({ points }) => formatPolylinePath(points))
      .join(''),
  }));

  return (
    <GestureDetector gesture={createInkGesture(tracks, size, onStroke)}>
      <View collapsable={false} className="absolute inset-0">
        <BoardLayer>
          <AnimatedPath
            testID="ink"
            {...INK_PROPS}
            stroke={colors.text}
            animatedProps={animatedProps}
          />
        </BoardLayer>
      </View>
    </GestureDetector>
  );
}
