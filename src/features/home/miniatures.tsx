import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CharacterCells } from '@/components/character-cells';
import { PenPatternRow } from '@/components/pen-pattern-row';
import { ScriptText } from '@/components/script-text';
import { Icon } from '@/ui/icon';

export interface MiniatureProps {
  /** In points. A miniature is one cell high and about two cells wide. */
  cellSize: number;
}

const MODEL_AND_TRACE_TONES = ['text', 'trace'] as const;

export function PenControlMiniature({ cellSize }: MiniatureProps): ReactElement {
  return <PenPatternRow patternId="spiral" cellSize={cellSize} cellCount={2} />;
}

export function ClassicsMiniature({ cellSize }: MiniatureProps): ReactElement {
  const size = cellSize * 0.46;
  return (
    <View className="h-full justify-between">
      <ScriptText text="床前明月" size={size} />
      <View className="opacity-60">
        <ScriptText text="疑是地上" size={size} tone="accent" />
      </View>
    </View>
  );
}

export function FreeTextMiniature({ cellSize }: MiniatureProps): ReactElement {
  return <CharacterCells text="写写" cellSize={cellSize} tones={MODEL_AND_TRACE_TONES} />;
}

export function PhotoMiniature({ cellSize }: MiniatureProps): ReactElement {
  return (
    <View className="items-center justify-center">
      <Icon icon={Scan} tone="accent" size={cellSize * 1.26} strokeWidth={1} />
      <View className="absolute">
        <ScriptText text="字" size={cellSize * 0.62} />
      </View>
    </View>
  );
}
