import { useColorScheme } from 'react-native';

import palette from './palette.json';

export type ColorName = keyof typeof palette.light;

/** Returns the colour tokens as values, for SVG and for props that take no class name. */
export function useColors(): Record<ColorName, string> {
  return useColorScheme() === 'dark' ? palette.dark : palette.light;
}
