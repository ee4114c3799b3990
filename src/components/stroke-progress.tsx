import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { formatStrokesPath } from '@/render/format-svg-path';
import type { Outline } from '@/sheet/glyph';
import { useColors } from '@/ui/use-colors';

interface StrokeProgressProps {
  strokes: readonly Outline[];
  strokeIndex: number;
}

/** The SVG paths, in em-box units, of a character that is written up to `strokeIndex`. */
export function StrokeProgress({ strokes, strokeIndex }: StrokeProgressProps): ReactElement {
  const colors = useColors();
  const nextIndex = strokeIndex + 1;
  return (
    <>
      <Path d={formatStrokesPath(strokes.slice(nextIndex))} fill={colors.strokePlaceholder} />
      <Path d={formatStrokesPath(strokes.slice(0, strokeIndex))} fill={colors.text} />
      <Path
        d={formatStrokesPath(strokes.slice(strokeIndex, nextIndex))}
        fill={colors.strokeActive}
      />
    </>
  );
}
