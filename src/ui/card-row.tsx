import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface CardRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a card, so that the rows of a virtualised list form a single card. */
export function CardRow({ isFirst, isLast, children }: CardRowProps): ReactElement {
  const topClasses = isFirst ? 'rounded-t-2xl border-t' : '';
  const bottomClasses = isLast ? 'rounded-b-2xl' : '';
  return (
    <View
      className={`overflow-hidden border-x border-b border-border bg-surface ${topClasses} ${bottomClasses}`}
    >
      {children}
    </View>
  );
}
