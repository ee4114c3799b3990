import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CharacterCells } from '@/components/character-cells';
import type { ColorName } from '@/ui/use-colors';
import { useLayoutSize } from '@/ui/use-layout-size';

const MIN_COLUMN_COUNT = 8;
const MIN_CELL_SIZE = 30;
const MAX_CELL_SIZE = 60;

/** Prefers one row, and wraps where that would make a cell smaller than `MIN_CELL_SIZE`. */
function getColumnCount(characterCount: number, width: number): number {
  const defaultCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(width / MAX_CELL_SIZE));
  const fitsOneRow = characterCount * MIN_CELL_SIZE <= width;
  return fitsOneRow ? Math.max(characterCount, defaultCount) : defaultCount;
}

interface CharacterRowsProps {
  text: string;
  tones?: readonly ColorName[];
}

/** `text` in rows of field grids that fill the parent's width. */
export function CharacterRows({ text, tones }: CharacterRowsProps): ReactElement {
  const { width, onLayout } = useLayoutSize();
  const characters = [...text];
  const columnCount = getColumnCount(characters.length, width);
  return (
    <View onLayout={onLayout} className="min-h-8 gap-1.5">
      {width > 0 &&
        chunk(characters, columnCount).map((row, rowIndex) => (
          <CharacterCells
            key={rowIndex}
            text={row.join('') + ' '.repeat(columnCount - row.length)}
            cellSize={width / columnCount}
            tones={tones?.slice(rowIndex * columnCount)}
          />
        ))}
    </View>
  );
}
