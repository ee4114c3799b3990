import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScriptText } from '@/components/script-text';
import type { TraceResult } from '@/strokes/trace-session';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { TextButton } from '@/ui/text-button';

import { useSaveAttempt } from './use-save-attempt';

const MIN_GOOD_FRACTION = 0.6;
const MAX_LISTED_STROKE_COUNT = 5;
/** What a teacher stamps on homework: excellent, good, diligent. */
const SEAL_CHARACTERS = { perfect: '优', good: '好', finished: '勤' } as const;

interface ResultSummaryProps {
  character: string;
  result: TraceResult;
  /** Leaves out the seal, on a short screen. */
  isCompact: boolean;
}

function getGrade({ strokesCorrect, strokesTotal }: TraceResult): keyof typeof SEAL_CHARACTERS {
  if (strokesCorrect === strokesTotal) return 'perfect';
  return strokesCorrect / strokesTotal >= MIN_GOOD_FRACTION ? 'good' : 'finished';
}

/** States the result, and saves it. */
export function ResultSummary({ character, result, isCompact }: ResultSummaryProps): ReactElement {
  const { t } = useTranslation(['strokeOrder', 'common']);
  const { hasFailed, retry } = useSaveAttempt(character, result);
  const { strokesCorrect, strokesTotal, missedStrokeIndexes } = result;
  const grade = getGrade(result);

  function getAdvice(): string {
    const count = missedStrokeIndexes.length;
    if (count === 0) return t('result.noMisses');
    if (count > MAX_LISTED_STROKE_COUNT) return t('result.manyMissed');
    const numbers = missedStrokeIndexes.map((index) => index + 1).join(t('result.numberSeparator'));
    return t('result.missed', { count, numbers });
  }

  return (
    <View className="my-auto gap-2">
      <View role="status" aria-live="polite" className="items-center gap-0.5">
        {!isCompact && (
          <View
            aria-hidden
            className="mb-3 h-[72px] w-[72px] -rotate-6 items-center justify-center rounded-2xl bg-accent"
          >
            <ScriptText text={SEAL_CHARACTERS[grade]} size={52} tone="onAccent" />
          </View>
        )}
        <Text role="heading" size="title" isBold className="text-center">
          {t(`result.${grade}`)}
        </Text>
        <Text size="body" tone="success" isBold className="text-center">
          {t('result.score', { correct: strokesCorrect, count: strokesTotal })}
        </Text>
        <Text tone="textMuted" className="text-center">
          {getAdvice()}
        </Text>
      </View>
      {hasFailed && (
        <Notice
          variant="error"
          message={t('result.saveFailed')}
          action={<TextButton text={t('common:retry')} onPress={retry} />}
        />
      )}
    </View>
  );
}
