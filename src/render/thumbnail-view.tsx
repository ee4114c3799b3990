import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Thumbnail } from '@/sheet/page/page';

import { MarksView } from './marks-view';

interface ThumbnailViewProps {
  thumbnail: Thumbnail;
  /** In points. The height is three quarters of it. */
  width: number;
}

/** Hidden from screen readers: the title beside a thumbnail names its sheet. */
export const ThumbnailView = memo(function ThumbnailView({
  thumbnail,
  width,
}: ThumbnailViewProps): ReactElement {
  return (
    <View aria-hidden style={{ width }}>
      <MarksView marks={thumbnail.marks} viewBox={thumbnail.crop} width={width} />
    </View>
  );
});
