import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** In points. */
export interface Size {
  width: number;
  height: number;
}

/** The size is 0 until the first layout event. */
interface LayoutSize extends Size {
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Measures the view that receives `onLayout`. */
export function useLayoutSize(): LayoutSize {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback((event: LayoutChangeEvent): void => {
    const { width, height } = event.nativeEvent.layout;
    // A screen that is covered by another can report a zero size; its content stays as it is.
    if (width > 0) setSize({ width, height });
  }, []);
  return { ...size, onLayout };
}
