import type { PathProps } from 'react-native-svg';

/** The line that a finger leaves, in em-box units. */
export const INK_PROPS = {
  fill: 'none',
  strokeWidth: 44,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} satisfies PathProps;
