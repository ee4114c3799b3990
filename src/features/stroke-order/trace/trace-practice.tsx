import { useReducer, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StrokeData } from '@/content/stroke-data';
import {
  createTraceSession,
  getTotalMissCount,
  getTraceResult,
  isHintVisible,
  reduceTraceSession,
} from '@/strokes/trace-session';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { TextButton } from '@/ui/text-button';
import { useLayoutSize } from '@/ui/use-layout-size';

import { InlineDemonstration } from './inline-demonstration';
import { ResultBar, type ResultAction } from './result-bar';
import { ResultBoard } from './result-board';
import { ResultSummary } from './result-summary';
import { TraceCanvas } from './trace-canvas';
import { TraceFeedback } from './trace-feedback';
import { TracingBar } from './tracing-bar';
import { BoardFrame } from '../board/board-frame';
import { CharacterHeading } from '../character-heading';
import { StepStrip } from '../step-strip';
import { useMakeSheet } from '../use-make-sheet';

/** The strip shows only where the body is this much taller than wide, or on a tablet. */
const MIN_EXTRA_HEIGHT_FOR_STRIP = 190;
const MAX_HEIGHT_WITHOUT_STRIP = 640;

interface TracePracticeProps {
  title: string;
  strokeData: StrokeData;
  /** The primary action of the result. Undefined for a character outside a sequence. */
  sequenceAction: ResultAction | undefined;
}

/** One character's tracing and its result. A vertical scroll view would cancel strokes. */
export function TracePractice({
  title,
  strokeData,
  sequenceAction,
}: TracePracticeProps): ReactElement {
  const { t } = useTranslation('strokeOrder');
  const { character, strokes } = strokeData;
  const makeSheet = useMakeSheet();
  const [session, dispatch] = useReducer(reduceTraceSession, strokes.length, createTraceSession);
  const [isWatching, setIsWatching] = useState(false);
  const { width, height, onLayout } = useLayoutSize();
  const result = getTraceResult(session);
  const canFitStrip =
    height >= Math.min(width + MIN_EXTRA_HEIGHT_FOR_STRIP, MAX_HEIGHT_WITHOUT_STRIP);

  function restartTrace(): void {
    setIsWatching(false);
    dispatch({ type: 'restart' });
  }

  function renderBoard(size: number): ReactElement {
    const props = { strokeData, size };
    if (result) return <ResultBoard {...props} missedStrokeIndexes={result.missedStrokeIndexes} />;
    if (isWatching)
      return <InlineDemonstration {...props} onFinished={() => setIsWatching(false)} />;
    return (
      <TraceCanvas
        {...props}
        session={session}
        onAttempt={(verdict) => dispatch({ type: 'attempt', verdict })}
      />
    );
  }

  const sheetAction = { label: t('makeSheet'), onPress: (): void => makeSheet(character) };
  const headerAction = result ? (
    sequenceAction && <TextButton text={sheetAction.label} onPress={sheetAction.onPress} />
  ) : (
    <TextButton text={t('trace.restart')} onPress={restartTrace} />
  );
  const footer = result ? (
    <ResultBar onAgain={restartTrace} primaryAction={sequenceAction ?? sheetAction} />
  ) : (
    <TracingBar
      isWatching={isWatching}
      canSkip={!isWatching && isHintVisible(session)}
      onWatchingChange={setIsWatching}
      onSkip={() => dispatch({ type: 'skip' })}
    />
  );

  return (
    <Screen header={<ScreenHeader title={title} action={headerAction} />} footer={footer}>
      <View className="flex-1 gap-2 px-4 pb-4" onLayout={onLayout}>
        {result ? (
          <ResultSummary character={character} result={result} isCompact={!canFitStrip} />
        ) : (
          <>
            <CharacterHeading
              strokeData={strokeData}
              strokeIndex={session.strokeIndex}
              detail={t('trace.missCount', { count: getTotalMissCount(session) })}
            />
            <View className="my-auto">
              {canFitStrip && (
                <StepStrip
                  strokeData={strokeData}
                  currentIndex={isWatching ? null : session.strokeIndex}
                />
              )}
            </View>
            <TraceFeedback session={session} isWatching={isWatching} />
          </>
        )}
        <BoardFrame>{renderBoard}</BoardFrame>
      </View>
    </Screen>
  );
}
