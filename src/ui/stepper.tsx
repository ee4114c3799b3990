import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldRow } from './field-row';
import { IconButton } from './icon-button';
import { Text } from './text';

interface StepperProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, minimum, maximum, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldRow label={label}>
      <View role="group" aria-label={label} className="flex-row items-center">
        <IconButton
          icon={Minus}
          iconSize={18}
          label={t('decrease', { label })}
          isDisabled={value <= minimum}
          onPress={() => onChange(value - 1)}
          className="rounded-xl bg-surfaceMuted"
        />
        <Text size="body" isBold aria-live="polite" className="min-w-11 text-center">
          {value}
        </Text>
        <IconButton
          icon={Plus}
          iconSize={18}
          label={t('increase', { label })}
          isDisabled={value >= maximum}
          onPress={() => onChange(value + 1)}
          className="rounded-xl bg-surfaceMuted"
        />
      </View>
    </FieldRow>
  );
}
