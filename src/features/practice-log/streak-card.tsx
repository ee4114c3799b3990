import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Seal } from '@/components/seal';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

const STAMP_TIMING = { duration: 320, easing: Easing.in(Easing.cubic) };
/** How much larger the seal is at the start of the stamp animation. */
const STAMP_EXTRA_SCALE = 0.6;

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
  const stampProgress = useSharedValue(1);
  const sealStyle = useAnimatedStyle(() => ({
    opacity: 0.3 + 0.7 * stampProgress.get(),
    transform: [{ scale: 1 + STAMP_EXTRA_SCALE * (1 - stampProgress.get()) }],
  }));

  useEffect(() => {
    if (stampCount === 0) return;
    stampProgress.set(0);
    stampProgress.set(withTiming(1, STAMP_TIMING));
  }, [stampCount, stampProgress]);

  return (
    <Card className="flex-row flex-wrap items-center gap-3 p-4">
      <View
        accessible
        role="img"
        aria-label={t('streak.label', { count: streak })}
        className="grow-[8] flex-row items-center gap-3.5"
      >
        <Animated.View style={sealStyle}>
          <Seal size={50} />
        </Animated.View>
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
        icon={isCheckedIn ? Check : undefined}
        label={t(isCheckedIn ? 'checkIn.edit' : 'checkIn.start')}
        onPress={onCheckIn}
        className="min-w-[120px] grow"
      />
    </Card>
  );
}
