/** The reading of a 儿 that is not a syllable of its own. */
export const ERHUA_READING = 'r';

/**
 * Moves each erhua to the non-empty reading before it, and leaves an empty reading at its index:
 * `['huì', 'r']` becomes `['huìr', '']`.
 */
export function joinErhua(readings: readonly string[]): string[] {
  return readings.map((reading, index) => {
    if (reading === ERHUA_READING && readings[index - 1]) return '';
    return reading && readings[index + 1] === ERHUA_READING ? reading + ERHUA_READING : reading;
  });
}
