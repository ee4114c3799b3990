import type { ReactElement } from 'react';

import { Card } from '@/ui/card';

import { CharacterCells } from './character-cells';

const TONES = ['text', 'trace'] as const;

/** The illustration of an empty state: `character` as a model, a traced copy and an empty cell. */
export function PracticeStrip({ character }: { character: string }): ReactElement {
  return (
    <Card className="-rotate-2 p-3.5">
      <CharacterCells text={`${character}${character} `} cellSize={64} tones={TONES} />
    </Card>
  );
}
