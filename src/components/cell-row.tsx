import type { ReactElement, ReactNode } from 'react';
import Svg from 'react-native-svg';

import { CELL_UNITS } from '@/sheet/geometry/grid-outlines';
import { HAN_EM_PER_CELL } from '@/sheet/glyph';

import { GridLines, type GridLinesProps } from './grid-lines';

const GLYPH_INSET = (CELL_UNITS * (1 - HAN_EM_PER_CELL)) / 2;

interface CellRowProps extends GridLinesProps {
  cellCount: number;
  /** SVG elements, positioned with `getGlyphTransform`. */
  children: ReactNode;
}

/** Returns the SVG transform that centres an em box in cell `cellIndex` of a `CellRow`. */
export function getGlyphTransform(cellIndex: number): string {
  return `translate(${cellIndex * CELL_UNITS + GLYPH_INSET} ${GLYPH_INSET}) scale(${HAN_EM_PER_CELL})`;
}

/** An SVG of a row of practice grids. */
export function CellRow({ children, ...gridProps }: CellRowProps): ReactElement {
  const { cellSize, cellCount } = gridProps;
  // One point of margin keeps the outer half of the border inside the view.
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
      <GridLines {...gridProps} />
      {children}
    </Svg>
  );
}
