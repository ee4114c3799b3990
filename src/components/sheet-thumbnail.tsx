import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { memo, type ReactElement } from 'react';

import { useSheetPreview, type SheetVersion } from '@/queries/use-sheet-preview';
import { Icon } from '@/ui/icon';

import { ThumbnailFrame } from './thumbnail-frame';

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
  const placeholder = !isPending && <Icon icon={FileQuestionMark} tone="textMuted" size={24} />;
  return <ThumbnailFrame thumbnail={thumbnail} width={width} placeholder={placeholder} />;
});
