import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useHanGlyphs } from '@/queries/use-han-glyphs';
import { EM_UNITS } from '@/sheet/glyph';
import { useColors } from '@/ui/use-colors';

import { formatGlyphPath } from './format-glyph-path';

const CHARACTER = '习';
/** In em units, like the two constants below. */
const MARGIN = 150;
const FACE_SIZE = EM_UNITS + 2 * MARGIN;
const CORNER_RADIUS = 260;

/** The app's 习 seal, `size` points wide. It is decorative, and hidden from screen readers. */
export function Seal({ size }: { size: number }): ReactElement {
  const colors = useColors();
  const glyphs = useHanGlyphs(CHARACTER);
  return (
    <View aria-hidden style={{ width: size, height: size, transform: [{ rotate: '-5deg' }] }}>
      <Svg width={size} height={size} viewBox={`0 0 ${FACE_SIZE} ${FACE_SIZE}`}>
        <Rect width={FACE_SIZE} height={FACE_SIZE} rx={CORNER_RADIUS} fill={colors.accent} />
        <Path
          d={formatGlyphPath(glyphs?.get(CHARACTER), MARGIN, MARGIN)}
          fill={colors.onAccent}
          stroke={colors.onAccent}
          strokeWidth={16}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
