import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useLayoutSize } from '@/ui/use-layout-size';

const MIN_BOARD_SIZE = 168;

interface BoardFrameProps {
  /** Receives the side of the square, in points. */
  children: (size: number) => ReactNode;
}

/** The largest square that fits the free space of a column. */
export function BoardFrame({ children }: BoardFrameProps): ReactElement {
  const { width, height, onLayout } = useLayoutSize();
  const size = Math.floor(Math.min(width, height));
  return (
    <View
      testID="board-frame"
      onLayout={onLayout}
      style={{ flexGrow: 1, flexBasis: MIN_BOARD_SIZE, maxHeight: width || undefined }}
    >
      {size > 0 && (
        <View className="absolute" style={{ width: size, height: size, left: (width - size) / 2 }}>
          {children(size)}
        </View>
      )}
    </View>
  );
}
