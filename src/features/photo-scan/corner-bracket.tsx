import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Corner } from './crop-geometry';

export const CORNERS: readonly Corner[] = [
  { horizontalEdge: 'left', verticalEdge: 'top' },
  { horizontalEdge: 'right', verticalEdge: 'top' },
  { horizontalEdge: 'left', verticalEdge: 'bottom' },
  { horizontalEdge: 'right', verticalEdge: 'bottom' },
];

const BORDER_CLASSES = {
  left: 'border-l-4',
  right: 'border-r-4',
  top: 'border-t-4',
  bottom: 'border-b-4',
} as const;

interface CornerBracketProps {
  corner: Corner;
  /** Distance from the two edges of the parent that meet at `corner`, in points. */
  inset: number;
}

/** The L-shaped mark of a viewfinder. */
export function CornerBracket({ corner, inset }: CornerBracketProps): ReactElement {
  const { horizontalEdge, verticalEdge } = corner;
  return (
    <View
      className={`absolute h-6 w-6 rounded-sm border-accent ${BORDER_CLASSES[horizontalEdge]} ${BORDER_CLASSES[verticalEdge]}`}
      style={{ [horizontalEdge]: inset, [verticalEdge]: inset }}
    />
  );
}
