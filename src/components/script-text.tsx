import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useHanGlyphs } from '@/queries/use-han-glyphs';
import { EM_UNITS } from '@/sheet/glyph';
import type { FontFamily } from '@/sheet/layout';
import { Text, type TextTone } from '@/ui/text';
import { useColors } from '@/ui/use-colors';

import { formatGlyphPath } from './format-glyph-path';

interface ScriptTextProps {
  text: string;
  /** Side of the em box, in points. */
  size: number;
  tone?: TextTone;
  fontFamily?: FontFamily;
  role?: 'img' | 'heading';
}

const ADVANCE_WIDTH = EM_UNITS + 48;

/** One line of Han text drawn from the bundled outlines. It shrinks to fit its parent's width. */
export const ScriptText = memo(function ScriptText({
  text,
  size,
  tone = 'text',
  fontFamily = 'kai',
  role = 'img',
}: ScriptTextProps): ReactElement {
  const colors = useColors();
  const glyphs = useHanGlyphs(text, fontFamily);
  const characters = [...text];
  const width = characters.length * ADVANCE_WIDTH;

  // Some lesson titles are Latin letters, which the Han typefaces do not have.
  if (glyphs && characters.some((character) => character !== ' ' && !glyphs.has(character))) {
    return (
      <Text
        role={role}
        aria-label={text}
        tone={tone}
        style={{ fontSize: size, lineHeight: size * 1.3 }}
      >
        {text}
      </Text>
    );
  }
  const path = characters
    .map((character, index) => formatGlyphPath(glyphs?.get(character), index * ADVANCE_WIDTH))
    .join('');
  return (
    <View
      accessible
      role={role}
      aria-label={text}
      style={{ width: (size * width) / EM_UNITS, maxWidth: '100%', height: size }}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${EM_UNITS}`}
        preserveAspectRatio="xMinYMid meet"
      >
        <Path d={path} fill={colors[tone]} />
      </Svg>
    </View>
  );
});
