import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/query-view';
import { TabHeader } from '@/components/tab-header';
import { useToday } from '@/queries/use-today';
import { useUserQuery } from '@/queries/use-user-query';
import { useServices } from '@/services/services-context';
import { getCheckIn, getStreak } from '@/storage/check-ins';
import { listTraceHistory } from '@/storage/trace-attempts';
import { Screen } from '@/ui/screen';

import { CheckInDialog } from './check-in-dialog';
import { MonthCalendar } from './month-calendar';
import { StreakCard } from './streak-card';
import { TraceHistoryList } from './trace-history-list';
import type { CheckInTarget } from './use-save-check-in';

export function PracticeLogScreen(): ReactElement {
  const { t } = useTranslation('practiceLog');
  const { system } = useServices();
  const today = useToday();
  const [dialogTarget, setDialogTarget] = useState<CheckInTarget | null>(null);
  const [stampCount, setStampCount] = useState(0);
  const logQuery = useUserQuery(
    ['practiceLog', today],
    async (database) => ({
      streak: await getStreak(database, today),
      checkIn: await getCheckIn(database, today),
      history: await listTraceHistory(database),
    }),
    { keepsPreviousData: true },
  );

  function finishCheckIn(): void {
    if (!dialogTarget?.checkIn) {
      system.playHaptic('success');
      setStampCount(stampCount + 1);
    }
    setDialogTarget(null);
  }

  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <QueryView query={logQuery}>
        {({ streak, checkIn, history }) => (
          <TraceHistoryList history={history} today={today}>
            <View className="gap-3">
              <StreakCard
                streak={streak}
                isCheckedIn={checkIn !== null}
                stampCount={stampCount}
                onCheckIn={() => setDialogTarget({ openedDay: today, checkIn })}
              />
              {/* A new check-in returns the calendar to today. */}
              <MonthCalendar key={stampCount} today={today} />
            </View>
          </TraceHistoryList>
        )}
      </QueryView>
      {dialogTarget && (
        <CheckInDialog
          target={dialogTarget}
          today={today}
          onSaved={finishCheckIn}
          onClose={() => setDialogTarget(null)}
        />
      )}
    </Screen>
  );
}
