import { sum } from 'es-toolkit';

import type { MissReason } from './get-miss-reason';
import type { StrokeVerdict } from './match-stroke';

const HINT_MISS_COUNT = 3;

export interface TraceSession {
  /** The stroke to draw next. Equals the stroke count once the session is finished. */
  strokeIndex: number;
  /** One count per stroke of the character. */
  missCounts: readonly number[];
  /** The reason for the latest miss of the current stroke, if it has any. */
  lastMissReason: MissReason | null;
}

type TraceAction =
  { type: 'attempt'; verdict: StrokeVerdict } | { type: 'skip' } | { type: 'restart' };

export interface TraceResult {
  strokesTotal: number;
  /** Strokes that matched on the first attempt. */
  strokesCorrect: number;
  misses: number;
  missedStrokeIndexes: number[];
}

export function createTraceSession(strokeCount: number): TraceSession {
  return { strokeIndex: 0, missCounts: Array<number>(strokeCount).fill(0), lastMissReason: null };
}

export function isTraceFinished({ strokeIndex, missCounts }: TraceSession): boolean {
  return strokeIndex >= missCounts.length;
}

/** While the hint is visible, the current stroke can also be skipped. */
export function isHintVisible({ strokeIndex, missCounts }: TraceSession): boolean {
  return (missCounts[strokeIndex] ?? 0) >= HINT_MISS_COUNT;
}

export function getTotalMissCount({ missCounts }: TraceSession): number {
  return sum(missCounts);
}

/** Returns null until `session` is finished. */
export function getTraceResult(session: TraceSession): TraceResult | null {
  if (!isTraceFinished(session)) return null;
  const { missCounts } = session;
  const missedStrokeIndexes = missCounts.flatMap((count, index) => (count > 0 ? [index] : []));
  return {
    strokesTotal: missCounts.length,
    strokesCorrect: missCounts.length - missedStrokeIndexes.length,
    misses: getTotalMissCount(session),
    missedStrokeIndexes,
  };
}

function advanceStroke(session: TraceSession): TraceSession {
  return { ...session, strokeIndex: session.strokeIndex + 1, lastMissReason: null };
}

function recordMiss(session: TraceSession, reason: MissReason): TraceSession {
  const missCounts = session.missCounts.map((count, index) =>
    index === session.strokeIndex ? count + 1 : count,
  );
  return { ...session, missCounts, lastMissReason: reason };
}

/** Returns `session` itself for an action that does not apply, such as an early skip. */
export function reduceTraceSession(session: TraceSession, action: TraceAction): TraceSession {
  switch (action.type) {
    case 'attempt':
      if (isTraceFinished(session)) return session;
      if (action.verdict === 'match') return advanceStroke(session);
      return recordMiss(session, action.verdict);
    case 'skip':
      return isHintVisible(session) ? advanceStroke(session) : session;
    case 'restart':
      return createTraceSession(session.missCounts.length);
  }
}
