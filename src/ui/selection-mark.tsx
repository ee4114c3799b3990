import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

interface SelectionMarkProps {
  isSelected: boolean;
  /** The 1-based order of selection, shown in place of the tick. */
  order?: number;
}

/** The circle of a checkbox. The control around it has the role and the state. */
export function SelectionMark({ isSelected, order }: SelectionMarkProps): ReactElement {
  const colorClasses = isSelected ? 'border-accent bg-accent' : 'border-controlBorder bg-surface';
  return (
    <View
      className={`min-h-[22px] min-w-[22px] items-center justify-center rounded-full border ${colorClasses}`}
    >
      {isSelected && order === undefined && (
        <Icon icon={Check} tone="onAccent" size={14} strokeWidth={3} />
      )}
      {isSelected && order !== undefined && (
        <Text size="caption" tone="onAccent" isBold className="px-1.5">
          {order}
        </Text>
      )}
    </View>
  );
}
