import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CharacterCells } from '@/components/character-cells';
import { PinyinText } from '@/components/pinyin-text';
import type { CharacterMatch } from '@/content/characters';
import { Touchable } from '@/ui/touchable';

interface CharacterTileProps extends CharacterMatch {
  /** Side of the character's cell, in points. */
  size: number;
  onPress: () => void;
}

export function CharacterTile({
  character,
  pinyin,
  size,
  onPress,
}: CharacterTileProps): ReactElement {
  return (
    <Touchable
      label={`${character} ${pinyin}`.trim()}
      onPress={onPress}
      className="items-center gap-0.5"
      style={{ width: size }}
    >
      <View aria-hidden className="max-w-full">
        <PinyinText text={pinyin} size={15} tone="textMuted" />
      </View>
      <View className="overflow-hidden rounded-xl border border-border bg-surface">
        <CharacterCells text={character} cellSize={size - 2} hasBorder={false} />
      </View>
    </Touchable>
  );
}
