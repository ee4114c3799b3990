import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toCalendarDay, type CalendarDay } from '@/calendar/calendar-day';
import { CharacterCells } from '@/components/character-cells';
import { formatDay } from '@/i18n/format-day';
import type { CharacterHistory } from '@/storage/trace-attempts';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { StrokeScore } from './stroke-score';

interface TraceHistoryRowProps {
  history: CharacterHistory;
  today: CalendarDay;
  onPress: (history: CharacterHistory) => void;
}

export const TraceHistoryRow = memo(function TraceHistoryRow({
  history,
  today,
  onPress,
}: TraceHistoryRowProps): ReactElement {
  const { t } = useTranslation('practiceLog');
  const { character, attemptCount, latestAttempt } = history;
  const { strokesCorrect, strokesTotal, createdAt } = latestAttempt;
  const score = t('history.score', { strokesCorrect, strokesTotal });
  const dayText = formatDay(toCalendarDay(createdAt), today);
  const detail = `${t('history.attemptCount', { count: attemptCount })} · ${dayText}`;
  return (
    <Touchable
      label={`${character}, ${score}, ${detail}`}
      onPress={() => onPress(history)}
      className="flex-row items-center gap-3 px-3.5 py-2.5"
    >
      <CharacterCells text={character} cellSize={46} />
      <View className="flex-1">
        <Text>{score}</Text>
        <Text size="caption" tone="textMuted">
          {detail}
        </Text>
      </View>
      <StrokeScore strokesCorrect={strokesCorrect} strokesTotal={strokesTotal} />
    </Touchable>
  );
});
