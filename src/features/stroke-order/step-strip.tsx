import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { StrokeData } from '@/content/stroke-data';
import { useLayoutSize } from '@/ui/use-layout-size';

import { STEP_WIDTH, StrokeStep } from './stroke-step';

interface StepStripProps {
  strokeData: StrokeData;
  currentIndex: number | null;
  /** Makes each step a button. Keep its identity stable, so that other steps do not render. */
  onSelect?: (strokeIndex: number) => void;
}

/** One picture per stroke. It scrolls to keep the current step in the centre. */
export function StepStrip({ strokeData, currentIndex, onSelect }: StepStripProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const { width, onLayout } = useLayoutSize();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (currentIndex === null || width === 0) return;
    const x = Math.max((currentIndex + 0.5) * STEP_WIDTH - width / 2, 0);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [currentIndex, isMotionReduced, width]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      onLayout={onLayout}
      showsHorizontalScrollIndicator={false}
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="grow justify-center px-4"
    >
      {strokeData.strokes.map((_, strokeIndex) => (
        <StrokeStep
          key={strokeIndex}
          strokeData={strokeData}
          strokeIndex={strokeIndex}
          isCurrent={strokeIndex === currentIndex}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
}
