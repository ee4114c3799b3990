import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StrokeData } from '@/content/stroke-data';
import { getPoint } from '@/strokes/polyline';
import { Text } from '@/ui/text';

import { Board } from '../board/board';
import { BOARD_MARGIN, BOARD_UNITS } from '../board/board-geometry';

const BADGE_SIZE = 22;

interface ResultBoardProps {
  strokeData: StrokeData;
  size: number;
  missedStrokeIndexes: readonly number[];
}

/** The traced character. Each missed stroke is red, with its number at its start. */
export function ResultBoard({
  strokeData: { character, strokes, medians },
  size,
  missedStrokeIndexes,
}: ResultBoardProps): ReactElement {
  const { t } = useTranslation('strokeOrder');
  const getBadgeOffset = (coordinate: number): number =>
    ((coordinate + BOARD_MARGIN) * size) / BOARD_UNITS - BADGE_SIZE / 2;
  return (
    <Board
      label={t('result.board', { character })}
      size={size}
      strokes={strokes}
      getStrokeTone={(index) => (missedStrokeIndexes.includes(index) ? 'strokeActive' : 'success')}
    >
      {medians.map((median, index) => {
        if (!missedStrokeIndexes.includes(index)) return null;
        const [x, y] = getPoint(median, 0);
        return (
          <View
            key={index}
            className="absolute items-center justify-center rounded-full border border-surface bg-text"
            style={{
              left: getBadgeOffset(x),
              top: getBadgeOffset(y),
              width: BADGE_SIZE,
              height: BADGE_SIZE,
            }}
          >
            <Text size="footnote" tone="background" isBold>
              {index + 1}
            </Text>
          </View>
        );
      })}
    </Board>
  );
}
