import { router } from 'expo-router';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Seal } from '@/components/seal';
import { useToday } from '@/queries/use-today';
import { useUserQuery } from '@/queries/use-user-query';
import { getCheckIn, getStreak } from '@/storage/check-ins';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

/** Today's check-in and the streak. It is absent until both are known. */
export function CheckInStatus(): ReactElement | null {
  const { t } = useTranslation('home');
  const today = useToday();
  const { data } = useUserQuery(
    ['checkInStatus', today],
    async (database) => ({
      isCheckedIn: (await getCheckIn(database, today)) !== null,
      dayCount: await getStreak(database, today),
    }),
    { keepsPreviousData: true, showsErrorToast: true },
  );
  if (!data) return null;

  const { isCheckedIn, dayCount } = data;
  const status = t(isCheckedIn ? 'checkIn.done' : 'checkIn.pending');
  const streak = dayCount > 0 ? t('checkIn.streak', { dayCount }) : null;
  const colorClasses = isCheckedIn
    ? 'border-accentMuted bg-accentMuted'
    : 'border-border bg-surface';
  return (
    <Touchable
      label={streak ? `${status} · ${streak}` : status}
      onPress={() => router.navigate('/practice-log')}
      className={`my-2 min-h-11 shrink flex-row items-center gap-2 rounded-[22px] border py-1 pl-3 pr-3.5 ${colorClasses}`}
    >
      <View className="hidden min-[360px]:flex">
        {isCheckedIn ? <Seal size={22} /> : <Icon icon={Stamp} tone="accent" size={18} />}
      </View>
      <View className="shrink">
        <Text size="caption" tone={isCheckedIn ? 'accent' : 'text'}>
          {status}
        </Text>
        {streak && (
          <Text size="footnote" tone={isCheckedIn ? 'accent' : 'textMuted'}>
            {streak}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
