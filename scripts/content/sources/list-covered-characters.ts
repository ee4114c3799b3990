import { range } from 'es-toolkit';

import { listHanCharacters } from '@/pinyin/han-characters';

import { readClassicPieces } from './read-classic-pieces';
import { readStandardCharacters } from './read-standard-characters';
import { readStrokeSources } from './read-stroke-sources';
import { readVolumes } from './read-volumes';

function decodeGb2312Characters(): string {
  const bytes = range(0xb0, 0xf8).flatMap((row) =>
    range(0xa1, 0xff).flatMap((cell) => [row, cell]),
  );
  return new TextDecoder('gb2312').decode(Uint8Array.from(bytes));
}

/** Returns the Han characters that the database covers, sorted. */
export function listCoveredCharacters(): string[] {
  const text = [
    '〇',
    ...readStandardCharacters().keys(),
    ...readStrokeSources().keys(),
    decodeGb2312Characters(),
    JSON.stringify([readVolumes(), readClassicPieces()]),
  ].join('');
  return [...new Set(listHanCharacters(text))].sort();
}
