import { LegendList } from '@legendapp/list/react-native';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CalendarDay } from '@/calendar/calendar-day';
import { CharacterCells } from '@/components/character-cells';
import type { CharacterHistory } from '@/storage/trace-attempts';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { CardRow } from '@/ui/card-row';
import { SectionHeader } from '@/ui/section-header';
import { Text } from '@/ui/text';
import { useContentPadding } from '@/ui/use-content-padding';

import { AttemptsDialog } from './attempts-dialog';
import { MostMissedButton } from './most-missed-button';
import { TraceHistoryRow } from './trace-history-row';

const ESTIMATED_ROW_HEIGHT = 67;
const ESTIMATED_HEADER_HEIGHT = 460;
const TRACE_TONES = ['trace'] as const;

function EmptyHistory(): ReactElement {
  const { t } = useTranslation('practiceLog');
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3.5">
        <CharacterCells text="永" cellSize={56} tones={TRACE_TONES} />
        <View className="flex-1 gap-0.5">
          <Text isBold>{t('history.emptyTitle')}</Text>
          <Text size="caption" tone="textMuted">
            {t('history.emptyMessage')}
          </Text>
        </View>
      </View>
      <Button
        variant="secondary"
        label={t('history.emptyAction')}
        onPress={() => router.navigate('/stroke-order')}
      />
    </Card>
  );
}

interface TraceHistoryListProps {
  history: CharacterHistory[];
  today: CalendarDay;
  /** Scrolls with the list, above its heading. */
  children: ReactNode;
}

export function TraceHistoryList({
  history,
  today,
  children,
}: TraceHistoryListProps): ReactElement {
  const { t } = useTranslation('practiceLog');
  const padding = useContentPadding();
  const [openHistory, setOpenHistory] = useState<CharacterHistory | null>(null);
  return (
    <>
      <LegendList
        recycleItems
        data={history}
        extraData={`${today} ${history.length}`}
        keyExtractor={({ character }) => character}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        estimatedHeaderSize={ESTIMATED_HEADER_HEIGHT}
        style={{ flex: 1 }}
        contentContainerStyle={padding}
        ListHeaderComponent={
          <View className="gap-2">
            {children}
            <SectionHeader title={t('history.title')} action={<MostMissedButton />} />
          </View>
        }
        ListEmptyComponent={EmptyHistory}
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === history.length - 1}>
            <TraceHistoryRow history={item} today={today} onPress={setOpenHistory} />
          </CardRow>
        )}
      />
      {openHistory && (
        <AttemptsDialog history={openHistory} today={today} onClose={() => setOpenHistory(null)} />
      )}
    </>
  );
}
