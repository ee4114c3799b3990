import Plus from 'lucide-react-native/icons/plus';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/ui/icon';
import { SectionHeader } from '@/ui/section-header';
import { Text } from '@/ui/text';
import { TextButton } from '@/ui/text-button';
import { Touchable } from '@/ui/touchable';
import { useLayoutSize } from '@/ui/use-layout-size';

import {
  setSelected,
  type CharacterOption,
  type CharacterSelection,
  type SectionName,
} from './character-selection';
import { CharacterTile } from './character-tile';

const GAP = 10;
const MIN_TILE_WIDTH = 60;
const MAX_COLUMN_COUNT = 8;

/** Returns the tile width with which whole columns fill `sectionWidth`. */
function getTileWidth(sectionWidth: number): number {
  const columnCount = Math.floor((sectionWidth + GAP) / (MIN_TILE_WIDTH + GAP));
  if (columnCount === 0) return MIN_TILE_WIDTH;
  return Math.floor((sectionWidth + GAP) / Math.min(columnCount, MAX_COLUMN_COUNT) - GAP);
}

function AddTile({ width, onPress }: { width: number; onPress: () => void }): ReactElement {
  const { t } = useTranslation('textbook');
  return (
    <Touchable
      label={t('add.title')}
      onPress={onPress}
      className="items-center justify-center gap-0.5 rounded-xl border border-dashed border-controlBorder"
      style={{ width, minHeight: width * 1.3 }}
    >
      <Icon icon={Plus} tone="textMuted" size={22} />
      <Text size="caption" tone="textMuted">
        {t('add.shortTitle')}
      </Text>
    </Touchable>
  );
}

interface CharacterSectionProps {
  name: SectionName;
  options: readonly CharacterOption[];
  onChange: (update: (selection: CharacterSelection) => CharacterSelection) => void;
  /** If set, the section ends with a tile that adds characters. */
  onAdd?: () => void;
}

export function CharacterSection({
  name,
  options,
  onChange,
  onAdd,
}: CharacterSectionProps): ReactElement {
  const { t } = useTranslation(['textbook', 'common']);
  const { width, onLayout } = useLayoutSize();
  const selectTexts = useCallback(
    (texts: readonly string[], isSelected: boolean): void =>
      onChange((selection) => setSelected(selection, name, texts, isSelected)),
    [name, onChange],
  );
  const tileWidth = getTileWidth(width);
  const texts = options.map(({ text }) => text);
  const isAllSelected = options.every(({ isSelected }) => isSelected);
  const section = t(`lesson.${name}`);
  const action = t(isAllSelected ? 'common:selectNone' : 'common:selectAll');
  return (
    <View role="group" aria-label={section} onLayout={onLayout} className="gap-1">
      <SectionHeader
        title={section}
        count={options.length}
        action={
          options.length > 0 && (
            <TextButton
              text={action}
              label={t('lesson.sectionAction', { action, section })}
              onPress={() => selectTexts(texts, !isAllSelected)}
            />
          )
        }
      />
      <View className="flex-row flex-wrap" style={{ gap: GAP }}>
        {options.map((option) => (
          <CharacterTile
            key={option.text}
            option={option}
            sectionText={texts.join('')}
            width={tileWidth}
            onSelect={selectTexts}
          />
        ))}
        {onAdd && <AddTile width={tileWidth} onPress={onAdd} />}
      </View>
    </View>
  );
}
