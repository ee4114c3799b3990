import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { FieldRow } from './field-row';
import { Touchable } from './touchable';

/** The track's inner width less the thumb's, in points. */
const THUMB_TRAVEL = 20;
const THUMB_TIMING = { duration: 140 };

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_TIMING) }],
  }));
  const trackClass = isOn ? 'bg-accent' : 'bg-controlBorder';
  return (
    <Touchable role="switch" aria-checked={isOn} label={label} onPress={() => onChange(!isOn)}>
      <FieldRow label={label}>
        <View className={`w-12 items-start rounded-full p-[3px] ${trackClass}`}>
          <Animated.View style={thumbStyle}>
            <View className="h-[22px] w-[22px] rounded-full bg-white" />
          </Animated.View>
        </View>
      </FieldRow>
    </Touchable>
  );
}
