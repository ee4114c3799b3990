import { clamp } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { CharacterCells } from '@/components/character-cells';
import { PinyinText } from '@/components/pinyin-text';
import { SelectionMark } from '@/ui/selection-mark';
import { Touchable } from '@/ui/touchable';

import type { VerseLine } from './list-verse-lines';

const MIN_CELL_SIZE = 24;
const MAX_CELL_SIZE = 56;
const CLAUSE_GAP = 8;
/** Screen padding, card border, row padding and the selection mark with its gap. */
const RESERVED_WIDTH = 2 * 16 + 2 + 2 * 12 + 22 + 10;
const PINYIN_SIZE_PER_CELL = 0.32;
const MIN_PINYIN_SIZE = 10;

/** Returns the largest cell size at which each of `lines` fits a screen of `screenWidth`. */
export function getLineCellSize(lines: readonly VerseLine[], screenWidth: number): number {
  const cellSizes = lines.map(
    ({ clauses }) =>
      (screenWidth - RESERVED_WIDTH - (clauses.length - 1) * CLAUSE_GAP) / clauses.flat().length,
  );
  return clamp(Math.floor(Math.min(...cellSizes)), MIN_CELL_SIZE, MAX_CELL_SIZE);
}

interface LineOptionProps {
  line: VerseLine;
  index: number;
  cellSize: number;
  isSelected: boolean;
  onToggle: (index: number) => void;
}

export const LineOption = memo(function LineOption({
  line,
  index,
  cellSize,
  isSelected,
  onToggle,
}: LineOptionProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      label={line.text}
      onPress={() => onToggle(index)}
      className="flex-row items-center gap-[10px] px-[12px] pb-3 pt-2"
    >
      <SelectionMark isSelected={isSelected} />
      <View
        className="flex-1 flex-row justify-center"
        style={{ gap: CLAUSE_GAP, opacity: isSelected ? 1 : 0.4 }}
      >
        {line.clauses.map((tokens, clauseIndex) => (
          <View key={clauseIndex} className="gap-0.5">
            <View className="flex-row">
              {tokens.map(({ reading }, tokenIndex) => (
                <View key={tokenIndex} className="items-center px-px" style={{ width: cellSize }}>
                  <PinyinText
                    text={reading}
                    size={Math.max(MIN_PINYIN_SIZE, cellSize * PINYIN_SIZE_PER_CELL)}
                    tone="textMuted"
                  />
                </View>
              ))}
            </View>
            <CharacterCells
              text={tokens.map(({ character }) => character).join('')}
              cellSize={cellSize}
            />
          </View>
        ))}
      </View>
    </Touchable>
  );
});
