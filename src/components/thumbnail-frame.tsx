import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ThumbnailView } from '@/render/thumbnail-view';
import type { Thumbnail } from '@/sheet/page/page';

const BORDER_WIDTH = 1;

interface ThumbnailFrameProps {
  thumbnail: Thumbnail | undefined;
  /** In points. The height is three quarters of it. */
  width: number;
  /** Shown while there is no `thumbnail`. */
  placeholder?: ReactNode;
}

export function ThumbnailFrame({
  thumbnail,
  width,
  placeholder,
}: ThumbnailFrameProps): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-[10px] border border-border bg-surfaceMuted"
      style={{ width, height: (width * 3) / 4 }}
    >
      {thumbnail ? (
        <ThumbnailView thumbnail={thumbnail} width={width - BORDER_WIDTH} />
      ) : (
        placeholder
      )}
    </View>
  );
}
