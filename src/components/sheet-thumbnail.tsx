import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useSheetPreview, type SheetVersion } from '@/queries/use-sheet-preview';
import { ThumbnailView } from '@/render/thumbnail-view';
import { Icon } from '@/ui/icon';

const BORDER_WIDTH = 1;

interface SheetThumbnailProps {
  sheet: SheetVersion;
  /** In points. The height is three quarters of it. */
  width: number;
}

/** The first characters of a saved sheet, or an icon if the sheet is unreadable. */
export const SheetThumbnail = memo(function SheetThumbnail({
  sheet,
  width,
}: SheetThumbnailProps): ReactElement {
  const { data: preview, isPending } = useSheetPreview(sheet);
  const thumbnail = preview?.status === 'unreadable' ? undefined : preview?.thumbnail;
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-[10px] border border-border bg-surfaceMuted"
      style={{ width, height: (width * 3) / 4 }}
    >
      {thumbnail && <ThumbnailView thumbnail={thumbnail} width={width - BORDER_WIDTH} />}
      {!thumbnail && !isPending && <Icon icon={FileQuestionMark} tone="textMuted" size={24} />}
    </View>
  );
});
