import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TraceResult } from '@/strokes/trace-session';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { TextButton } from '@/ui/text-button';

import { GradeSeal, type Grade } from './grade-seal';
import { useSaveAttempt } from './use-save-attempt';

const MIN_GOOD_FRACTION = 0.6;
const MAX_LISTED_STROKE_COUNT = 5;
const LAYOUTS = {
  regular: { sealSize: 80, containerClass: 'gap-4', textClass: 'text-center' },
  compact: { sealSize: 56, containerClass: 'flex-row justify-center gap-4', textClass: '' },
};

interface ResultSummaryProps {
  character: string;
  result: TraceResult;
  /** Puts the seal beside the text, on a short screen. */
  isCompact: boolean;
}

function getGrade({ strokesCorrect, strokesTotal }: TraceResult): Grade {
  if (strokesCorrect === strokesTotal) return 'perfect';
  return strokesCorrect / strokesTotal >= MIN_GOOD_FRACTION ? 'good' : 'finished';
}

/** States the result, and saves it. */
export function ResultSummary({ character, result, isCompact }: ResultSummaryProps): ReactElement {
  const { t } = useTranslation(['strokeOrder', 'common']);
  const { hasFailed, retry } = useSaveAttempt(character, result);
  const { strokesCorrect, strokesTotal, missedStrokeIndexes } = result;
  const grade = getGrade(result);
  const { sealSize, containerClass, textClass } = LAYOUTS[isCompact ? 'compact' : 'regular'];

  function getAdvice(): string {
    const count = missedStrokeIndexes.length;
    if (count === 0) return t('result.noMisses');
    if (count > MAX_LISTED_STROKE_COUNT) return t('result.manyMissed');
    const numbers = missedStrokeIndexes.map((index) => index + 1).join(t('result.numberSeparator'));
    return t('result.missed', { count, numbers });
  }

  return (
    <View className="my-auto gap-2">
      <View role="status" aria-live="polite" className={`items-center ${containerClass}`}>
        <GradeSeal grade={grade} size={sealSize} />
        <View className="shrink gap-0.5">
          <Text role="heading" size="title" isBold className={textClass}>
            {t(`result.${grade}`)}
          </Text>
          <Text size="body" tone="success" isBold className={textClass}>
            {t('result.score', { correct: strokesCorrect, count: strokesTotal })}
          </Text>
          <Text tone="textMuted" className={textClass}>
            {getAdvice()}
          </Text>
        </View>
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
