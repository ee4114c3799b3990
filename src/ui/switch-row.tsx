import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldRow } from './field-row';
import { Touchable } from './touchable';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactElement {
  const trackClasses = isOn ? 'items-end bg-accent' : 'items-start bg-controlBorder';
  return (
    <Touchable role="switch" aria-checked={isOn} label={label} onPress={() => onChange(!isOn)}>
      <FieldRow label={label}>
        <View className={`w-12 rounded-full p-[3px] ${trackClasses}`}>
          <View className="h-[22px] w-[22px] rounded-full bg-white" />
        </View>
      </FieldRow>
    </Touchable>
  );
}
