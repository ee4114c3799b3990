import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StrokeData } from '@/content/stroke-data';
import { useServices } from '@/services/services-context';
import { matchStroke, type StrokeVerdict } from '@/strokes/match-stroke';
import type { Polyline } from '@/strokes/polyline';
import { isHintVisible, type TraceSession } from '@/strokes/trace-session';

import { InkSurface } from './ink-surface';
import { MissFlash } from './miss-flash';
import { StrokeHint } from './stroke-hint';
import { Board } from '../board/board';

interface TraceCanvasProps {
  strokeData: StrokeData;
  size: number;
  /** A session that is not finished. */
  session: TraceSession;
  onAttempt: (verdict: StrokeVerdict) => void;
}

export function TraceCanvas({
  strokeData: { character, strokes, medians },
  size,
  session,
  onAttempt,
}: TraceCanvasProps): ReactElement {
  const { t } = useTranslation('strokeOrder');
  const { system } = useServices();
  const [lastMiss, setLastMiss] = useState<{ id: number; points: Polyline } | null>(null);
  const { strokeIndex } = session;
  const median = medians[strokeIndex];

  function evaluateStroke(points: Polyline, isDeliberate: boolean): void {
    const verdict = matchStroke(points, medians, strokeIndex);
    const isMatch = verdict === 'match';
    if (!isMatch && !isDeliberate) return;
    system.playHaptic(isMatch ? 'success' : 'error');
    setLastMiss((miss) => (isMatch ? null : { id: (miss?.id ?? 0) + 1, points }));
    onAttempt(verdict);
  }

  return (
    <Board
      label={t('trace.canvas', { character })}
      size={size}
      strokes={strokes}
      getStrokeTone={(index) => (index < strokeIndex ? 'success' : 'strokePlaceholder')}
    >
      {isHintVisible(session) && median && <StrokeHint median={median} />}
      {lastMiss && <MissFlash key={lastMiss.id} points={lastMiss.points} />}
      <InkSurface size={size} onStroke={evaluateStroke} />
    </Board>
  );
}
