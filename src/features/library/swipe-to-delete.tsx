import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

/** In points. A drag that first moves this far vertically scrolls the list instead. */
const ACTIVATION_DISTANCE = 12;
/** In points. A row that is released after a shorter drag returns. */
const DELETE_DISTANCE = 96;
/** The motion completes the user's own drag, and the swipe must outlast the release's press. */
const SETTLE_TIMING = { duration: 160, reduceMotion: ReduceMotion.Never };

interface SwipeToDeleteProps {
  isEnabled: boolean;
  /** Resolves to whether the item was deleted. If it was not, the row returns. */
  onDelete: () => Promise<boolean>;
  /** Receives whether the row is being dragged or has yet to return. */
  children: (isSwiping: boolean) => ReactNode;
}

/** Deletes its row in one leftward swipe. Screen readers need another control for that. */
export function SwipeToDelete({ isEnabled, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation('library');
  const { width: windowWidth } = useWindowDimensions();
  const [isSwiping, setIsSwiping] = useState(false);
  const offsetX = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  async function finishSwipe(shouldDelete: boolean): Promise<void> {
    if (shouldDelete) {
      offsetX.set(withTiming(-windowWidth, SETTLE_TIMING));
      if (await onDelete()) return;
    }
    offsetX.set(
      withTiming(0, SETTLE_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(setIsSwiping, false);
      }),
    );
  }

  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => offsetX.set(Math.min(translationX, 0)))
    .onEnd(({ translationX }, isReleased) =>
      scheduleOnRN(finishSwipe, isReleased && translationX < -DELETE_DISTANCE),
    );

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && (
          <View aria-hidden className="absolute inset-0 items-end justify-center bg-accent">
            <View className="items-center gap-1" style={{ width: DELETE_DISTANCE }}>
              <Icon icon={Trash} tone="onAccent" />
              <Text size="caption" tone="onAccent" isBold>
                {t('menu.delete')}
              </Text>
            </View>
          </View>
        )}
        <Animated.View style={rowStyle}>{children(isSwiping)}</Animated.View>
      </View>
    </GestureDetector>
  );
}
