import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { G, Path } from 'react-native-svg';

import { GridLines } from '@/components/grid-lines';
import { formatStrokesPath } from '@/render/format-svg-path';
import { CELL_UNITS } from '@/sheet/geometry/grid-outlines';
import type { Outline } from '@/sheet/glyph';
import { useColors, type ColorName } from '@/ui/use-colors';

import { BOARD_MARGIN, BOARD_UNITS } from './board-geometry';
import { BoardLayer } from './board-layer';

const GRID_TRANSFORM = `translate(${-BOARD_MARGIN} ${-BOARD_MARGIN}) scale(${BOARD_UNITS / CELL_UNITS})`;
/** In drawing order, so that a coloured stroke covers the placeholder that it crosses. */
const STROKE_TONES = ['strokePlaceholder', 'text', 'success', 'strokeActive'] satisfies ColorName[];

interface BoardProps {
  label: string;
  /** Side in points. */
  size: number;
  strokes: readonly Outline[];
  getStrokeTone: (strokeIndex: number) => (typeof STROKE_TONES)[number];
  /** `BoardLayer`s above the character. */
  children?: ReactNode;
}

/** A large character on a rice grid. */
export function Board({ label, size, strokes, getStrokeTone, children }: BoardProps): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="flex-1 overflow-hidden rounded-2xl bg-surface"
    >
      <BoardLayer>
        <G transform={GRID_TRANSFORM}>
          <GridLines gridType="rice" cellSize={size} hasBorder={false} />
        </G>
        {STROKE_TONES.map((tone) => (
          <Path
            key={tone}
            testID={`strokes:${tone}`}
            d={formatStrokesPath(strokes.filter((_, index) => getStrokeTone(index) === tone))}
            fill={colors[tone]}
          />
        ))}
      </BoardLayer>
      {children}
      <View className="pointer-events-none absolute inset-0 rounded-2xl border border-border" />
    </View>
  );
}
