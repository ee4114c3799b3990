import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useHanGlyphs } from '@/queries/use-han-glyphs';
import { CELL_UNITS } from '@/sheet/geometry/grid-outlines';
import { HAN_EM_PER_CELL } from '@/sheet/glyph';
import type { GridType } from '@/sheet/layout';
import { useColors, type ColorName } from '@/ui/use-colors';

import { glyphToSvgPath } from './glyph-to-svg-path';
import { GridLines } from './grid-lines';

const GLYPH_INSET = (CELL_UNITS * (1 - HAN_EM_PER_CELL)) / 2;

interface CharacterCellsProps {
  /** One character a cell. A space leaves its cell empty. */
  text: string;
  /** Side of a cell, in points. */
  cellSize: number;
  gridType?: GridType;
  hasBorder?: boolean;
  gridTone?: ColorName;
  /** The colour of each cell's character, by index. The default is `text`. */
  tones?: readonly ColorName[];
}

/** A row of regular-script characters in practice grids. Its parent supplies the label. */
export const CharacterCells = memo(function CharacterCells({
  text,
  cellSize,
  gridType = 'field',
  hasBorder,
  gridTone,
  tones = [],
}: CharacterCellsProps): ReactElement {
  const colors = useColors();
  const glyphs = useHanGlyphs(text);
  const characters = [...text];
  // One point of margin keeps the outer half of the border inside the view.
  const margin = CELL_UNITS / cellSize;
  const viewWidth = characters.length * CELL_UNITS + 2 * margin;
  const viewHeight = CELL_UNITS + 2 * margin;
  const width = characters.length * cellSize;
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * viewHeight) / viewWidth}
        viewBox={`${-margin} ${-margin} ${viewWidth} ${viewHeight}`}
      >
        <GridLines
          gridType={gridType}
          cellSize={cellSize}
          cellCount={characters.length}
          hasBorder={hasBorder}
          tone={gridTone}
        />
        {characters.map((character, index) => (
          <Path
            key={index}
            d={glyphToSvgPath(glyphs?.get(character))}
            fill={colors[tones[index] ?? 'text']}
            transform={`translate(${index * CELL_UNITS + GLYPH_INSET} ${GLYPH_INSET}) scale(${HAN_EM_PER_CELL})`}
          />
        ))}
      </Svg>
    </View>
  );
});
