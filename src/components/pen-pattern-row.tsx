import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { formatTranslatedSvgPath } from '@/render/format-svg-path';
import { CELL_UNITS } from '@/sheet/geometry/grid-outlines';
import { getPenPatternOutline } from '@/sheet/geometry/pen-patterns';
import type { PenPatternId } from '@/sheet/sheet-content';
import { useColors } from '@/ui/use-colors';

const LINE_WIDTH = 1.4;

interface PenPatternRowProps {
  patternId: PenPatternId;
  /** Side of a cell, in points. */
  cellSize: number;
  cellCount: number;
}

/** A miniature of a pen-control row: the model, then copies that fade. */
export function PenPatternRow({
  patternId,
  cellSize,
  cellCount,
}: PenPatternRowProps): ReactElement {
  const colors = useColors();
  const outline = getPenPatternOutline(patternId);
  return (
    <View aria-hidden>
      <Svg
        width={cellSize * cellCount}
        height={cellSize}
        viewBox={`0 0 ${CELL_UNITS * cellCount} ${CELL_UNITS}`}
      >
        {range(cellCount).map((index) => (
          <Path
            key={index}
            d={formatTranslatedSvgPath(outline, index * CELL_UNITS, 0)}
            fill="none"
            stroke={index === 0 ? colors.text : colors.strokeActive}
            strokeOpacity={1 - index / cellCount}
            strokeWidth={(LINE_WIDTH * CELL_UNITS) / cellSize}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
