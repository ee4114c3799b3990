import { splitSyllables } from '@/pinyin/syllables';
import type { HanContent } from '@/sheet/sheet-content';

import type { ClassicPiece } from './classics';
import type { CollectionId } from './content-enums';

/** The title of a primer's part is only its opening words or its chapter. */
const PRIMER_NAMES: Partial<Record<CollectionId, string>> = {
  threeCharacterClassic: '三字经',
  hundredFamilySurnames: '百家姓',
  thousandCharacterClassic: '千字文',
  standardsForStudents: '弟子规',
};

/** Returns the title of a sheet made from `piece`. */
export function getClassicTitle({ collection, title }: ClassicPiece): string {
  const primerName = PRIMER_NAMES[collection];
  return primerName ? `${primerName}·${title}` : title;
}

export function getAttribution({ collection, dynasty, author }: ClassicPiece): string {
  const source = collection === 'bookOfSongs' ? '诗经' : author;
  return source ? `${dynasty}·${source}` : dynasty;
}

/** Returns the lines at `lineIndexes`, or every line, in the order of the piece. */
export function createClassicContent(
  piece: ClassicPiece,
  lineIndexes?: readonly number[],
): HanContent {
  const isSelected = (_line: string, index: number): boolean =>
    lineIndexes?.includes(index) ?? true;
  return {
    kind: 'han',
    text: piece.lines.filter(isSelected).join('\n'),
    readings: piece.pinyin.filter(isSelected).flatMap(splitSyllables),
    words: [],
    isVerse: true,
    attribution: getAttribution(piece),
  };
}
