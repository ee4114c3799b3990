/** The classics collections, in display order. */
export const COLLECTION_IDS = [
  'tang',
  'song',
  'bookOfSongs',
  'threeCharacterClassic',
  'hundredFamilySurnames',
  'thousandCharacterClassic',
  'standardsForStudents',
] as const;
export const EDITIONS = ['2024', '2019'] as const;
export const LESSON_KINDS = ['literacy', 'pinyin', 'reading', 'garden'] as const;

export type CollectionId = (typeof COLLECTION_IDS)[number];
