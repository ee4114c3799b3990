import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScriptText } from '@/components/script-text';
import { StampAnimation } from '@/ui/stamp-animation';

/** What a teacher stamps on homework: excellent, good, diligent. */
const SEAL_CHARACTERS = { perfect: '优', good: '好', finished: '勤' } as const;
const CHARACTER_FRACTION = 0.72;
const CORNER_RADIUS_FRACTION = 0.2;

export type Grade = keyof typeof SEAL_CHARACTERS;

/** A decorative seal, `size` points wide. */
export function GradeSeal({ grade, size }: { grade: Grade; size: number }): ReactElement {
  return (
    <StampAnimation>
      <View
        aria-hidden
        className="-rotate-6 items-center justify-center bg-accent"
        style={{ width: size, height: size, borderRadius: size * CORNER_RADIUS_FRACTION }}
      >
        <ScriptText
          text={SEAL_CHARACTERS[grade]}
          size={size * CHARACTER_FRACTION}
          tone="onAccent"
        />
      </View>
    </StampAnimation>
  );
}
