import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLatinFaces } from '@/queries/use-latin-faces';
import { formatTranslatedSvgPath } from '@/render/format-svg-path';
import { EM_UNITS } from '@/sheet/glyph';
import type { TextTone } from '@/ui/text';
import { useColors } from '@/ui/use-colors';

/** Extent above and below the baseline in em units, with room for the tone mark of ǚ. */
const ASCENT = 1000;
const DESCENT = 280;

interface PinyinTextProps {
  text: string;
  /** Font size in points. */
  size: number;
  tone?: TextTone;
}

/** Pinyin in the school letter forms, which system fonts lack. It shrinks to fit its parent. */
export const PinyinText = memo(function PinyinText({
  text,
  size,
  tone = 'text',
}: PinyinTextProps): ReactElement {
  const colors = useColors();
  const face = useLatinFaces()?.pinyin;
  let path = '';
  let width = 0;
  for (const letter of text) {
    const glyph = face?.glyphs.get(letter);
    if (!glyph) continue;
    path += formatTranslatedSvgPath(glyph.outline, width, ASCENT);
    width += glyph.advanceWidth;
  }
  const scale = size / EM_UNITS;
  return (
    <View
      accessible
      role="img"
      aria-label={text}
      aria-hidden={text === ''}
      style={{ width: width * scale, maxWidth: '100%', height: (ASCENT + DESCENT) * scale }}
    >
      {width > 0 && (
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${ASCENT + DESCENT}`}>
          <Path d={path} fill={colors[tone]} />
        </Svg>
      )}
    </View>
  );
});
