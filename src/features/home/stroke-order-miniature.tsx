import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { GridLines } from '@/components/grid-lines';
import { useHanGlyphs } from '@/queries/use-han-glyphs';
import { outlineToSvgPath } from '@/render/outline-to-svg-path';
import { CELL_UNITS } from '@/sheet/geometry/grid-outlines';
import { HAN_EM_PER_CELL } from '@/sheet/glyph';
import { useColors } from '@/ui/use-colors';

import type { MiniatureProps } from './miniatures';

const CHARACTER = '永';
/** The stroke that each cell highlights. */
const ACTIVE_STROKE_INDEXES = [1, 4];
const GLYPH_INSET = (CELL_UNITS * (1 - HAN_EM_PER_CELL)) / 2;

export function StrokeOrderMiniature({ cellSize }: MiniatureProps): ReactElement {
  const colors = useColors();
  const strokePaths = useHanGlyphs(CHARACTER)?.get(CHARACTER)?.outlines.map(outlineToSvgPath) ?? [];
  const cellCount = ACTIVE_STROKE_INDEXES.length;
  const margin = CELL_UNITS / cellSize;
  const viewWidth = cellCount * CELL_UNITS + 2 * margin;
  const viewHeight = CELL_UNITS + 2 * margin;
  const width = cellCount * cellSize;
  return (
    <Svg
      width={width}
      height={(width * viewHeight) / viewWidth}
      viewBox={`${-margin} ${-margin} ${viewWidth} ${viewHeight}`}
    >
      <GridLines gridType="field" cellSize={cellSize} cellCount={cellCount} />
      {ACTIVE_STROKE_INDEXES.map((strokeIndex, cellIndex) => (
        <G
          key={strokeIndex}
          transform={`translate(${cellIndex * CELL_UNITS + GLYPH_INSET} ${GLYPH_INSET}) scale(${HAN_EM_PER_CELL})`}
        >
          <Path d={strokePaths.slice(strokeIndex).join('')} fill={colors.strokePlaceholder} />
          <Path d={strokePaths.slice(0, strokeIndex).join('')} fill={colors.text} />
          <Path d={strokePaths[strokeIndex] ?? ''} fill={colors.strokeActive} />
        </G>
      ))}
    </Svg>
  );
}
