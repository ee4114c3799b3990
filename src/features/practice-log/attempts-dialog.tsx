import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toCalendarDay, type CalendarDay } from '@/calendar/calendar-day';
import { CharacterCells } from '@/components/character-cells';
import { QueryView } from '@/components/query-view';
import { formatDay } from '@/i18n/format-day';
import { useUserQuery } from '@/queries/use-user-query';
import { listTraceAttempts, type CharacterHistory } from '@/storage/trace-attempts';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { DialogButtonRow } from '@/ui/dialog-button-row';
import { Text } from '@/ui/text';

import { StrokeScore } from './stroke-score';

const MAX_ATTEMPT_COUNT = 50;

interface AttemptsDialogProps {
  history: CharacterHistory;
  today: CalendarDay;
  onClose: () => void;
}

/** The latest attempts at one character, newest first. */
export function AttemptsDialog({ history, today, onClose }: AttemptsDialogProps): ReactElement {
  const { t } = useTranslation(['practiceLog', 'common']);
  const { character, attemptCount } = history;
  const attemptsQuery = useUserQuery(['traceAttempts', character], (database) =>
    listTraceAttempts(database, character),
  );

  function openTrace(): void {
    onClose();
    router.navigate({ pathname: '/trace', params: { character } });
  }

  return (
    <Dialog
      title={`${character} · ${t('history.attemptCount', { count: attemptCount })}`}
      message={
        attemptCount > MAX_ATTEMPT_COUNT
          ? t('history.latestOnly', { limit: MAX_ATTEMPT_COUNT })
          : undefined
      }
      onClose={onClose}
      actions={
        <DialogButtonRow>
          <Button
            variant="secondary"
            label={t('common:close')}
            onPress={onClose}
            className="grow"
          />
          <Button label={t('history.practise')} onPress={openTrace} className="grow" />
        </DialogButtonRow>
      }
    >
      <View className="self-center bg-surface">
        <CharacterCells text={character} cellSize={96} />
      </View>
      <QueryView query={attemptsQuery}>
        {(attempts) =>
          attempts
            .slice(0, MAX_ATTEMPT_COUNT)
            .map(({ id, strokesCorrect, strokesTotal, misses, createdAt }) => (
              <View key={id} className="flex-row items-center gap-3">
                <View className="flex-1">
                  <Text>{t('history.score', { strokesCorrect, strokesTotal })}</Text>
                  <Text size="caption" tone="textMuted">
                    {`${formatDay(toCalendarDay(createdAt), today)} · ${t('history.missCount', { count: misses })}`}
                  </Text>
                </View>
                <StrokeScore strokesCorrect={strokesCorrect} strokesTotal={strokesTotal} />
              </View>
            ))
        }
      </QueryView>
    </Dialog>
  );
}
