import { chunk, clamp } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CARD_CLASSES } from '@/ui/card';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { useLayoutSize } from '@/ui/use-layout-size';

import {
  ClassicsMiniature,
  FreeTextMiniature,
  PenControlMiniature,
  PhotoMiniature,
} from './miniatures';
import { RulingMiniature } from './ruling-miniature';
import { StrokeOrderMiniature } from './stroke-order-miniature';

const TILES = [
  { name: 'penControl', route: '/pen-control', Miniature: PenControlMiniature },
  { name: 'strokeOrder', route: '/stroke-order', Miniature: StrokeOrderMiniature },
  { name: 'classics', route: '/classics', Miniature: ClassicsMiniature },
  { name: 'alphanumeric', route: '/alphanumeric', Miniature: RulingMiniature },
  { name: 'freeText', route: '/free-text', Miniature: FreeTextMiniature },
  { name: 'photo', route: '/photo-scan', Miniature: PhotoMiniature },
] as const;

const COLUMN_COUNT = 3;
const CELL_SIZE_PER_WIDTH = 0.12;
const MIN_CELL_SIZE = 34;
const MAX_CELL_SIZE = 68;
/** In a narrower row, in points, the longest Chinese label would break inside a word. */
const MIN_CAPTION_WIDTH = 320;

export function SourceTiles(): ReactElement {
  const { t } = useTranslation('home');
  const { width, onLayout } = useLayoutSize();
  const cellSize = clamp(Math.round(width * CELL_SIZE_PER_WIDTH), MIN_CELL_SIZE, MAX_CELL_SIZE);
  const labelSize = width > 0 && width < MIN_CAPTION_WIDTH ? 'footnote' : 'caption';
  return (
    <View onLayout={onLayout} className="gap-2.5">
      {chunk(TILES, COLUMN_COUNT).map((row, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-2.5">
          {row.map(({ name, route, Miniature }) => (
            <Touchable
              key={name}
              label={t(`tiles.${name}`)}
              onPress={() => router.navigate(route)}
              className={`flex-1 items-center px-1 ${CARD_CLASSES}`}
              style={{ paddingTop: cellSize * 0.36, paddingBottom: cellSize * 0.1 }}
            >
              <View aria-hidden className="justify-center" style={{ height: cellSize }}>
                <Miniature cellSize={cellSize} />
              </View>
              <View className="min-h-9 grow justify-center pt-1">
                <Text size={labelSize} className="text-center">
                  {t(`tiles.${name}`)}
                </Text>
              </View>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}
