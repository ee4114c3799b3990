import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { BOARD_MARGIN, BOARD_UNITS } from './board-geometry';

const VIEW_BOX = `${-BOARD_MARGIN} ${-BOARD_MARGIN} ${BOARD_UNITS} ${BOARD_UNITS}`;

/**
 * An SVG in em-box units that covers a `Board`. Native code redraws a whole SVG when one prop
 * changes, so each animated path has its own layer.
 */
export function BoardLayer({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        {children}
      </Svg>
    </View>
  );
}
