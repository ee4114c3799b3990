import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useLatinFaces } from '@/queries/use-latin-faces';
import { formatSvgPath } from '@/render/format-svg-path';
import { useColors } from '@/ui/use-colors';

import type { MiniatureProps } from './miniatures';

/** View units. Each of the ruling's three spaces is one x-height. */
const WIDTH = 80;
const HEIGHT = 40;
const SPACE_HEIGHT = 12;
const BASELINE_Y = 26;
const LINE_WIDTH = 0.9;
const RULING_PATH = [-2, -1, 0, 1]
  .map((lineIndex) => `M0 ${BASELINE_Y + lineIndex * SPACE_HEIGHT}h${WIDTH}`)
  .join('');
const SAMPLES = [
  { letter: 'ā', faceName: 'pinyin', x: 5, tone: 'text' },
  { letter: 'B', faceName: 'english', x: 24, tone: 'text' },
  { letter: 'b', faceName: 'english', x: 40, tone: 'text' },
  { letter: '3', faceName: 'english', x: 60, tone: 'strokeActive' },
] as const;

export function RulingMiniature({ cellSize }: MiniatureProps): ReactElement {
  const colors = useColors();
  const faces = useLatinFaces();
  return (
    <Svg width={2 * cellSize} height={cellSize} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Path d={RULING_PATH} stroke={colors.gridLine} strokeWidth={LINE_WIDTH} />
      {faces &&
        SAMPLES.map(({ letter, faceName, x, tone }) => (
          <Path
            key={letter}
            d={formatSvgPath(faces[faceName].glyphs.get(letter)?.outline ?? [])}
            fill={colors[tone]}
            transform={`translate(${x} ${BASELINE_Y}) scale(${SPACE_HEIGHT / faces[faceName].xHeight})`}
          />
        ))}
    </Svg>
  );
}
