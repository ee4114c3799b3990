import { joinErhua } from '@/pinyin/erhua';
import { isHanCharacter } from '@/pinyin/han-characters';

import type { AnnotatedText } from '../sheet-content';

/** One code point of Han text. */
export interface HanToken {
  kind: 'character' | 'punctuation' | 'space' | 'lineBreak';
  character: string;
  /** Empty unless `kind` is `character`. */
  reading: string;
}

const tokenCache = new WeakMap<AnnotatedText, readonly HanToken[]>();

function getTokenKind(character: string): HanToken['kind'] {
  if (character === '\n') return 'lineBreak';
  if (character === ' ') return 'space';
  return isHanCharacter(character) ? 'character' : 'punctuation';
}

/** Cached by the identity of `annotatedText`, which a layout change leaves as it is. */
export function listHanTokens(annotatedText: AnnotatedText): readonly HanToken[] {
  const cachedTokens = tokenCache.get(annotatedText);
  if (cachedTokens) return cachedTokens;
  let readingIndex = 0;
  const tokens = [...annotatedText.text].map((character) => {
    const kind = getTokenKind(character);
    const reading = kind === 'character' ? (annotatedText.readings[readingIndex++] ?? '') : '';
    return { kind, character, reading };
  });
  tokenCache.set(annotatedText, tokens);
  return tokens;
}

/** Moves the `r` of each erhua 儿 to the syllable before it: huì r becomes huìr and nothing. */
export function moveErhuaReadings(tokens: readonly HanToken[]): HanToken[] {
  const readings = joinErhua(tokens.map(({ reading }) => reading));
  return tokens.map((token, index) => ({ ...token, reading: readings[index] ?? '' }));
}

/** Returns the non-empty runs of `tokens` between separators. */
export function splitTokens(
  tokens: readonly HanToken[],
  isSeparator: (token: HanToken) => boolean,
): HanToken[][] {
  const runs: HanToken[][] = [[]];
  for (const token of tokens) {
    if (isSeparator(token)) runs.push([]);
    else runs[runs.length - 1]?.push(token);
  }
  return runs.filter((run) => run.length > 0);
}
