import { useCallback, type Dispatch, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StrokeData } from '@/content/stroke-data';

import { PaintedStroke } from './painted-stroke';
import type { Playback, PlaybackAction } from './playback';
import { Board } from '../board/board';

/** Lets the screen's transition end before the first stroke starts. */
const START_DELAY_MS = 400;

interface PlaybackBoardProps {
  strokeData: StrokeData;
  size: number;
  speed: number;
  playback: Playback;
  dispatch: Dispatch<PlaybackAction>;
}

export function PlaybackBoard({
  strokeData: { character, strokes, medians },
  size,
  speed,
  playback: { strokeIndex, status, paintId },
  dispatch,
}: PlaybackBoardProps): ReactElement {
  const { t } = useTranslation('strokeOrder');
  const reportPainted = useCallback(
    () => dispatch({ type: 'strokePainted', paintId }),
    [dispatch, paintId],
  );
  const isFinished = status === 'finished';
  const stroke = strokes[strokeIndex];
  const median = medians[strokeIndex];
  return (
    <Board
      label={t('playback.board', { character })}
      size={size}
      strokes={strokes}
      getStrokeTone={(index) => (isFinished || index < strokeIndex ? 'text' : 'strokePlaceholder')}
    >
      {!isFinished && stroke && median && (
        <PaintedStroke
          key={paintId}
          stroke={stroke}
          median={median}
          speed={speed}
          startDelayMs={strokeIndex === 0 && status === 'playing' ? START_DELAY_MS : 0}
          isPaused={status === 'paused'}
          onPainted={reportPainted}
        />
      )}
    </Board>
  );
}
