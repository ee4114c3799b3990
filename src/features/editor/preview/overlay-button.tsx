import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/ui/icon';
import { Touchable } from '@/ui/touchable';

interface OverlayButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** The position within the preview. */
  className: string;
}

/** An icon on a disc, which stays legible over both the paper and the background around it. */
export function OverlayButton({ icon, className, ...props }: OverlayButtonProps): ReactElement {
  return (
    <Touchable className={`absolute h-11 w-11 items-center justify-center ${className}`} {...props}>
      <View className="h-8 w-8 items-center justify-center rounded-full border border-border bg-surface">
        <Icon icon={icon} size={16} />
      </View>
    </Touchable>
  );
}
