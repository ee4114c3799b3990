import { LegendList } from '@legendapp/list/react-native';
import { chunk } from 'es-toolkit';
import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import type { CharacterMatch } from '@/content/characters';
import { LIST_KEYBOARD_PROPS } from '@/ui/list-keyboard-props';
import { SectionHeader } from '@/ui/section-header';
import { useContentPadding } from '@/ui/use-content-padding';
import { useLayoutSize } from '@/ui/use-layout-size';

import { CharacterTile } from './character-tile';

const MIN_TILE_SIZE = 60;
/** Makes the tiles larger on a tablet. */
const MAX_COLUMN_COUNT = 6;
const TILE_GAP = 10;
const HORIZONTAL_PADDING = 16;
const ESTIMATED_ROW_HEIGHT = 96;

export interface GridSection {
  title: string;
  matches: readonly CharacterMatch[];
  /** Whether "Next character" follows the order of `matches`. */
  isSequence: boolean;
}

interface Row {
  key: string;
  section: GridSection;
  isFirst: boolean;
  matches: CharacterMatch[];
}

function listRows(sections: readonly GridSection[], columnCount: number): Row[] {
  return sections.flatMap((section) =>
    chunk(section.matches, columnCount).map((matches, rowIndex) => ({
      key: `${section.title}:${matches.map(({ character }) => character).join('')}`,
      section,
      isFirst: rowIndex === 0,
      matches,
    })),
  );
}

/** A virtualised grid, whose tiles open the demonstration. An empty section is left out. */
export function CharacterGrid({ sections }: { sections: readonly GridSection[] }): ReactElement {
  const navigation = useNavigation();
  const padding = useContentPadding();
  const { width, onLayout } = useLayoutSize();
  const rowWidth = width - 2 * HORIZONTAL_PADDING + TILE_GAP;
  const columnCount = Math.min(Math.floor(rowWidth / (MIN_TILE_SIZE + TILE_GAP)), MAX_COLUMN_COUNT);
  const tileSize = Math.floor(rowWidth / columnCount) - TILE_GAP;

  function openCharacter(character: string, { matches, isSequence }: GridSection): void {
    // The second tap of a double tap arrives during the transition.
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    const characters = isSequence ? matches.map((match) => match.character).join('') : '';
    router.push({ pathname: '/stroke-order', params: { character, characters } });
  }

  return (
    <View testID="character-grid" className="flex-1" onLayout={onLayout}>
      {columnCount > 0 && (
        <LegendList
          data={listRows(sections, columnCount)}
          extraData={tileSize}
          keyExtractor={(row) => row.key}
          estimatedItemSize={ESTIMATED_ROW_HEIGHT}
          recycleItems={false}
          {...LIST_KEYBOARD_PROPS}
          style={{ flex: 1 }}
          contentContainerStyle={padding}
          renderItem={({ item: { section, isFirst, matches } }) => (
            <View className="pb-3">
              {isFirst && <SectionHeader title={section.title} />}
              <View className="flex-row" style={{ gap: TILE_GAP }}>
                {matches.map((match) => (
                  <CharacterTile
                    key={match.character}
                    {...match}
                    size={tileSize}
                    onPress={() => openCharacter(match.character, section)}
                  />
                ))}
              </View>
            </View>
          )}
        />
      )}
    </View>
  );
}
