import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useContentPadding } from './use-content-padding';

interface ScrollContentProps {
  /** Vertical space between children, in points. */
  gap?: number;
  children: ReactNode;
}

/** The scrolling body of a screen. */
export function ScrollContent({ gap = 12, children }: ScrollContentProps): ReactElement {
  const padding = useContentPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[padding, { flexGrow: 1, gap }]}
    >
      {children}
    </ScrollView>
  );
}
