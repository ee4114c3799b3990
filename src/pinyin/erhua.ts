/** The reading of a 儿 that is not a syllable of its own. */
export const ERHUA_READING = 'r';

/** Returns `readings` with each erhua appended to the syllable before it. */
export function joinErhua(readings: readonly string[]): string[] {
  return readings.flatMap((reading, index) => {
    if (reading === ERHUA_READING && index > 0) return [];
    return readings[index + 1] === ERHUA_READING ? reading + ERHUA_READING : reading;
  });
}
