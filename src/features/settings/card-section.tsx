import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/ui/card';
import { SectionHeader } from '@/ui/section-header';

export function CardSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View>
      <SectionHeader title={title} />
      <Card>{children}</Card>
    </View>
  );
}
