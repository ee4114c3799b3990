export interface Playback {
  strokeCount: number;
  /** The stroke that is being painted, or that was painted last. */
  strokeIndex: number;
  /** `stepping` paints one stroke and then pauses; `playing` continues with the next. */
  status: 'playing' | 'stepping' | 'paused' | 'finished';
  /** Changes whenever painting starts from the beginning of a stroke. */
  paintId: number;
}

export type PlaybackAction =
  | { type: 'play' | 'pause' | 'replay' | 'stepForward' | 'stepBackward' }
  | { type: 'selectStroke'; strokeIndex: number }
  | { type: 'strokePainted'; paintId: number };

/** Returns a playback at the start of the first stroke, or else showing the whole character. */
export function createPlayback(strokeCount: number, isPlaying: boolean): Playback {
  return isPlaying
    ? { strokeCount, strokeIndex: 0, status: 'playing', paintId: 0 }
    : { strokeCount, strokeIndex: strokeCount - 1, status: 'finished', paintId: 0 };
}

function paintStroke(
  playback: Playback,
  strokeIndex: number,
  status: 'playing' | 'stepping',
): Playback {
  if (strokeIndex >= playback.strokeCount) return { ...playback, status: 'finished' };
  return { ...playback, strokeIndex, status, paintId: playback.paintId + 1 };
}

export function reducePlayback(playback: Playback, action: PlaybackAction): Playback {
  const { strokeIndex, status, paintId } = playback;
  const isFinished = status === 'finished';
  switch (action.type) {
    case 'play':
      return isFinished ? paintStroke(playback, 0, 'playing') : { ...playback, status: 'playing' };
    case 'pause':
      return isFinished ? playback : { ...playback, status: 'paused' };
    case 'replay':
      return paintStroke(playback, 0, 'playing');
    case 'stepForward':
      return paintStroke(playback, isFinished ? 0 : strokeIndex + 1, 'stepping');
    case 'stepBackward':
      return paintStroke(playback, Math.max(strokeIndex - 1, 0), 'stepping');
    case 'selectStroke':
      return paintStroke(playback, action.strokeIndex, 'stepping');
    case 'strokePainted':
      // The UI thread reports asynchronously, so the user may have chosen another stroke since.
      if (action.paintId !== paintId) return playback;
      if (status === 'playing') return paintStroke(playback, strokeIndex + 1, 'playing');
      return status === 'stepping' ? { ...playback, status: 'paused' } : playback;
  }
}
