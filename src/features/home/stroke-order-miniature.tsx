import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { CellRow, getGlyphTransform } from '@/components/cell-row';
import { StrokeProgress } from '@/components/stroke-progress';
import { useHanGlyphs } from '@/queries/use-han-glyphs';

import type { MiniatureProps } from './miniatures';

const CHARACTER = '永';
/** The stroke that each cell highlights. */
const ACTIVE_STROKE_INDEXES = [1, 4];

export function StrokeOrderMiniature({ cellSize }: MiniatureProps): ReactElement {
  const strokes = useHanGlyphs(CHARACTER)?.get(CHARACTER)?.outlines ?? [];
  return (
    <CellRow gridType="field" cellSize={cellSize} cellCount={ACTIVE_STROKE_INDEXES.length}>
      {ACTIVE_STROKE_INDEXES.map((strokeIndex, cellIndex) => (
        <G key={strokeIndex} transform={getGlyphTransform(cellIndex)}>
          <StrokeProgress strokes={strokes} strokeIndex={strokeIndex} />
        </G>
      ))}
    </CellRow>
  );
}
