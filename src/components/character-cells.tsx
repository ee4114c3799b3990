import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { useHanGlyphs } from '@/queries/use-han-glyphs';
import type { GridType } from '@/sheet/layout';
import { useColors, type ColorName } from '@/ui/use-colors';

import { CellRow, getGlyphTransform } from './cell-row';
import { formatGlyphPath } from './format-glyph-path';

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
  return (
    <View aria-hidden>
      <CellRow
        gridType={gridType}
        cellSize={cellSize}
        cellCount={characters.length}
        hasBorder={hasBorder}
        tone={gridTone}
      >
        {characters.map((character, index) => (
          <Path
            key={index}
            d={formatGlyphPath(glyphs?.get(character))}
            fill={colors[tones[index] ?? 'text']}
            transform={getGlyphTransform(index)}
          />
        ))}
      </CellRow>
    </View>
  );
});
