import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Seal } from '@/components/seal';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { StampAnimation } from '@/ui/stamp-animation';
import { Text } from '@/ui/text';

const SEAL_SIZE = 50;

interface StreakCardProps {
  streak: number;
  isCheckedIn: boolean;
  /** Each increase plays the stamp animation. */
  stampCount: number;
  onCheckIn: () => void;
}

export function StreakCard({
  streak,
  isCheckedIn,
  stampCount,
  onCheckIn,
}: StreakCardProps): ReactElement {
  const { t } = useTranslation('practiceLog');
  const seal = <Seal size={SEAL_SIZE} />;
  return (
    <Card className="flex-row flex-wrap items-center gap-3 p-4">
      <View
        accessible
        role="img"
        aria-label={t('streak.label', { count: streak })}
        className="grow-[8] flex-row items-center gap-3.5"
      >
        {stampCount === 0 ? seal : <StampAnimation key={stampCount}>{seal}</StampAnimation>}
        <View>
          <Text size="display" isBold>
            {streak}
            <Text>{` ${t('streak.unit', { count: streak })}`}</Text>
          </Text>
          <Text size="caption" tone="textMuted">
            {t('streak.caption')}
          </Text>
        </View>
      </View>
      <Button
        variant={isCheckedIn ? 'secondary' : 'primary'}
        label={t(isCheckedIn ? 'checkIn.edit' : 'checkIn.start')}
        onPress={onCheckIn}
        className="min-w-[120px] grow"
      />
    </Card>
  );
}
