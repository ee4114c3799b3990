import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CharacterCells } from '@/components/character-cells';
import { PinyinText } from '@/components/pinyin-text';
import { SelectionMark } from '@/ui/selection-mark';
import { Touchable } from '@/ui/touchable';

import type { CharacterOption } from './character-selection';

const HORIZONTAL_INSET = 4;
const PINYIN_SIZE_PER_WIDTH = 0.23;
const STROKE_ORDER_ACTION = 'showStrokeOrder';

interface CharacterTileProps {
  option: CharacterOption;
  /** The section's characters, which "Next character" follows on the stroke-order screen. */
  sectionText: string;
  width: number;
  onSelect: (texts: readonly string[], isSelected: boolean) => void;
}

export const CharacterTile = memo(function CharacterTile({
  option: { text, pinyin, isSelected },
  sectionText,
  width,
  onSelect,
}: CharacterTileProps): ReactElement {
  const { t } = useTranslation('textbook');

  function openStrokeOrder(): void {
    router.navigate({
      pathname: '/stroke-order',
      params: { character: text, characters: sectionText },
    });
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      label={`${text} ${pinyin}`.trim()}
      onPress={() => onSelect([text], !isSelected)}
      onLongPress={openStrokeOrder}
      accessibilityActions={[{ name: STROKE_ORDER_ACTION, label: t('lesson.showStrokeOrder') }]}
      onAccessibilityAction={({ nativeEvent }) => {
        if (nativeEvent.actionName === STROKE_ORDER_ACTION) openStrokeOrder();
      }}
      className={`rounded-xl border bg-surface ${isSelected ? 'border-accent' : 'border-border'}`}
      style={{ width }}
    >
      <View aria-hidden className="items-center px-0.5 pb-1 pt-3">
        <PinyinText text={pinyin} size={width * PINYIN_SIZE_PER_WIDTH} tone="textMuted" />
        <CharacterCells text={text} cellSize={width - 2 * HORIZONTAL_INSET} hasBorder={false} />
      </View>
      <View className="absolute -right-1.5 -top-2">
        <SelectionMark isSelected={isSelected} />
      </View>
    </Touchable>
  );
});
