import type { ReactElement } from 'react';
import Svg, { Path, Rect, type PathProps } from 'react-native-svg';

import { PAPER_COLOR } from '@/sheet/marks/palette';
import type { Box, Mark } from '@/sheet/page/page';

import { formatShapesPath } from './format-svg-path';

interface MarksViewProps {
  marks: readonly Mark[];
  /** The part of the page to show. */
  viewBox: Box;
  /** In points. The height follows from `viewBox`. */
  width: number;
}

function getPaintProps({ color, pen, scaleX }: Mark): PathProps {
  if (!pen) return { fill: color };
  return {
    fill: 'none',
    stroke: color,
    strokeWidth: pen.widthMm / scaleX,
    strokeDasharray: pen.dashMm?.map((lengthMm) => lengthMm / scaleX),
    strokeLinecap: pen.dashMm ? 'butt' : 'round',
    strokeLinejoin: 'round',
  };
}

/** Returns an id such as `model:两:kai`, `guide:rice` or `trace:spiral`. */
function getTestId({ role, text, fontFamily }: Mark): string {
  return [role, text, fontFamily].filter(Boolean).join(':');
}

function renderMark(mark: Mark, index: number): ReactElement {
  return (
    <Path
      key={index}
      testID={getTestId(mark)}
      d={formatShapesPath(mark.shapes)}
      transform={[mark.scaleX, 0, 0, mark.scaleY, mark.xMm, mark.yMm]}
      {...getPaintProps(mark)}
    />
  );
}

/**
 * Draws each mark as one `Path` on white paper. It avoids `Use`, which on Android rebuilds its
 * template at every draw, and whose ids are global across `Svg` roots in a browser.
 */
export function MarksView({
  marks,
  viewBox: { xMm, yMm, widthMm, heightMm },
  width,
}: MarksViewProps): ReactElement {
  const height = (width * heightMm) / widthMm;
  return (
    <Svg
      width={width}
      height={height}
      // Native `Svg` truncates its size to whole points, which would shrink a PNG or a zoomed page.
      style={{ minWidth: width, minHeight: height }}
      viewBox={`${xMm} ${yMm} ${widthMm} ${heightMm}`}
    >
      <Rect x={xMm} y={yMm} width={widthMm} height={heightMm} fill={PAPER_COLOR} />
      {marks.map(renderMark)}
    </Svg>
  );
}
