import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/ui/icon';
import { Spinner } from '@/ui/spinner';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

interface ExportButtonProps {
  icon: LucideIcon;
  label: string;
  isDisabled: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy: boolean;
  onPress: () => void;
}

export function ExportButton({
  icon,
  label,
  isDisabled,
  isBusy,
  onPress,
}: ExportButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      className="min-h-12 min-w-16 max-w-[28%] items-center justify-center gap-0.5"
    >
      <View className="h-6 justify-center">
        {isBusy ? <Spinner /> : <Icon icon={icon} size={22} />}
      </View>
      <Text size="caption" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}
