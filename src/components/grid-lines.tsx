import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { formatSvgPath, formatTranslatedSvgPath } from '@/render/format-svg-path';
import {
  CELL_UNITS,
  getBorderOutline,
  getGridCellOutlines,
  GUIDE_DASH_UNITS,
} from '@/sheet/geometry/grid-outlines';
import type { GridType } from '@/sheet/layout';
import { useColors, type ColorName } from '@/ui/use-colors';

export interface GridLinesProps {
  gridType: GridType;
  /** Side of a cell on screen, in points, which keeps the lines one point wide. */
  cellSize: number;
  cellCount?: number;
  hasBorder?: boolean;
  tone?: ColorName;
}

/** The lines of a row of cells, for an `Svg` in which a cell is `CELL_UNITS` wide. */
export function GridLines({
  gridType,
  cellSize,
  cellCount = 1,
  hasBorder = true,
  tone = 'gridLine',
}: GridLinesProps): ReactElement {
  const color = useColors()[tone];
  const lineWidth = CELL_UNITS / cellSize;
  const { guides } = getGridCellOutlines(gridType);
  const guidePath = range(cellCount)
    .map((index) => formatTranslatedSvgPath(guides, index * CELL_UNITS, 0))
    .join('');
  return (
    <>
      <Path
        d={guidePath}
        fill="none"
        stroke={color}
        strokeOpacity={0.65}
        strokeWidth={lineWidth * 0.8}
        strokeDasharray={GUIDE_DASH_UNITS}
      />
      {hasBorder && gridType !== 'blank' && (
        <Path
          d={formatSvgPath(getBorderOutline(cellCount, true))}
          fill="none"
          stroke={color}
          strokeWidth={lineWidth}
          strokeLinecap="square"
        />
      )}
    </>
  );
}
