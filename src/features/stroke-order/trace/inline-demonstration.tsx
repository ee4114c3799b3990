import { useEffect, useReducer, type ReactElement } from 'react';

import type { StrokeData } from '@/content/stroke-data';
import { useSettingsStore } from '@/stores/settings-store';

import { createPlayback, reducePlayback } from '../demonstration/playback';
import { PlaybackBoard } from '../demonstration/playback-board';

interface InlineDemonstrationProps {
  strokeData: StrokeData;
  size: number;
  onFinished: () => void;
}

/** Plays the whole character once, in the position of the tracing canvas. */
export function InlineDemonstration({
  strokeData,
  size,
  onFinished,
}: InlineDemonstrationProps): ReactElement {
  const speed = useSettingsStore((settings) => settings.animSpeed);
  const [playback, dispatch] = useReducer(
    reducePlayback,
    createPlayback(strokeData.strokes.length, true),
  );
  useEffect(() => {
    if (playback.status === 'finished') onFinished();
  }, [onFinished, playback.status]);
  return (
    <PlaybackBoard
      strokeData={strokeData}
      size={size}
      speed={speed}
      playback={playback}
      dispatch={dispatch}
    />
  );
}
