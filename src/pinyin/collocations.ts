import { maxBy, minBy } from 'es-toolkit';

import patternsByKey from '../../content/readings/collocations.json';

interface Collocation {
  /** Adjacent text (`_垃圾`, `很_`, `个_$`), or without `_`, a word anywhere in the clause. */
  pattern: string;
  reading: string;
}

/**
 * Keyed by the character and its neighbour in the pattern: `倒_垃`, `长很_`. A word's key is the
 * character alone.
 */
const COLLOCATIONS = new Map<string, Collocation[]>();
for (const [key, patterns] of Object.entries(patternsByKey)) {
  const [character = '', reading = ''] = key.split(' ');
  for (const pattern of patterns.split(' ')) {
    const indexKey = character + (/_.|._$/.exec(pattern)?.[0] ?? '');
    COLLOCATIONS.set(indexKey, [...(COLLOCATIONS.get(indexKey) ?? []), { pattern, reading }]);
  }
}

const POLYPHONES = new Set(Object.keys(patternsByKey).map((key) => key.charAt(0)));

function listMatches(indexKey: string, clause: string): Collocation[] {
  return COLLOCATIONS.get(indexKey)?.filter(({ pattern }) => clause.includes(pattern)) ?? [];
}

/** Returns the length of the text between `_` and the nearest occurrence of `word`. */
function getDistance(word: string, clause: string): number {
  const [before = '', after = ''] = clause.split('_');
  return Math.min(
    before.includes(word) ? before.length - before.lastIndexOf(word) - word.length : Infinity,
    after.includes(word) ? after.indexOf(word) : Infinity,
  );
}

/**
 * Returns the reading of the longest adjacent pattern in `clause`, or else of the nearest word.
 * In `clause`, `_` stands for `character`. Returns null if no collocation occurs.
 */
export function findCollocationReading(character: string, clause: string): string | null {
  if (!POLYPHONES.has(character)) return null;
  const text = `^${clause}$`;
  const index = text.indexOf('_');
  // Of two patterns of equal length, the preceding text decides: 太长了.
  const adjacentMatches = [
    ...listMatches(character + text.slice(index - 1, index + 1), text),
    ...listMatches(character + text.slice(index, index + 2), text),
  ];
  const bestMatch =
    maxBy(adjacentMatches, ({ pattern }) => pattern.length) ??
    minBy(listMatches(character, text), ({ pattern }) => getDistance(pattern, clause));
  return bestMatch?.reading ?? null;
}
