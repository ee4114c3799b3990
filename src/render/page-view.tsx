import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Page } from '@/sheet/page/page';

import { MarksView } from './marks-view';

interface PageViewProps {
  page: Page;
  /** In points. The height follows from the paper. */
  width: number;
  /** The accessibility label. It defaults to `page.text`, which is empty for pen control. */
  label?: string;
}

export const PageView = memo(function PageView({
  page,
  width,
  label = page.text,
}: PageViewProps): ReactElement {
  const viewBox = { xMm: 0, yMm: 0, widthMm: page.widthMm, heightMm: page.heightMm };
  return (
    <View accessible role="img" aria-label={label} style={{ width }}>
      <MarksView marks={page.marks} viewBox={viewBox} width={width} />
    </View>
  );
});
