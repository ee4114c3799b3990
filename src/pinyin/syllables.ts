/** Splits whitespace-separated `pinyin`, which can be empty. */
export function splitSyllables(pinyin: string): string[] {
  return pinyin.match(/\S+/g) ?? [];
}

/** 声母, in the order taught at school. */
export const INITIALS = splitSyllables('b p m f d t n l g k h j q x zh ch sh r z c s y w');

/** 韵母, in the order taught at school. */
export const FINALS = splitSyllables(
  'a o e i u ü ai ei ui ao ou iu ie üe er an en in un ün ang eng ing ong',
);

/** 整体认读音节, in the order taught at school. */
export const WHOLE_SYLLABLES = splitSyllables(
  'zhi chi shi ri zi ci si yi wu yu ye yue yuan yin yun ying',
);

/** Finals with a medial, and interjections without a vowel. Each is valid only on its own. */
const OTHER_FRAGMENTS = splitSyllables(
  'ia iao ian iang iong ua uo uai uan uang ueng üan ê m n ng hm hng',
);

const FINALS_BY_INITIAL = {
  '': 'a ai an ang ao e ei en eng er o ou',
  b: 'a ai an ang ao ei en eng i ian iao ie in ing o u',
  p: 'a ai an ang ao ei en eng i ian iao ie in ing o ou u',
  m: 'a ai an ang ao e ei en eng i ian iao ie in ing iu o ou u',
  f: 'a an ang ei en eng iao o ou u',
  d: 'a ai an ang ao e ei en eng i ia ian iao ie ing iu ong ou u uan ui un uo',
  t: 'a ai an ang ao e ei eng i ian iao ie ing ong ou u uan ui un uo',
  n: 'a ai an ang ao e ei en eng i ian iang iao ie in ing iu ong ou u uan un uo ü üe',
  l: 'a ai an ang ao e ei eng i ia ian iang iao ie in ing iu o ong ou u uan un uo ü üe',
  g: 'a ai an ang ao e ei en eng ong ou u ua uai uan uang ui un uo',
  k: 'a ai an ang ao e ei en eng ong ou u ua uai uan uang ui un uo',
  h: 'a ai an ang ao e ei en eng ong ou u ua uai uan uang ui un uo',
  j: 'i ia ian iang iao ie in ing iong iu u uan ue un',
  q: 'i ia ian iang iao ie in ing iong iu u uan ue un',
  x: 'i ia ian iang iao ie in ing iong iu u uan ue un',
  zh: 'a ai an ang ao e ei en eng i ong ou u ua uai uan uang ui un uo',
  ch: 'a ai an ang ao e en eng i ong ou u ua uai uan uang ui un uo',
  sh: 'a ai an ang ao e ei en eng i ou u ua uai uan uang ui un uo',
  r: 'an ang ao e en eng i ong ou u ua uan ui un uo',
  z: 'a ai an ang ao e ei en eng i ong ou u uan ui un uo',
  c: 'a ai an ang ao e ei en eng i ong ou u uan ui un uo',
  s: 'a ai an ang ao e en eng i ong ou u uan ui un uo',
  y: 'a an ang ao e i in ing o ong ou u uan ue un',
  w: 'a ai an ang ei en eng o u',
};

/** Every Mandarin syllable, without its tone. */
export const SYLLABLES: ReadonlySet<string> = new Set(
  Object.entries(FINALS_BY_INITIAL).flatMap(([initial, finals]) =>
    splitSyllables(finals).map((final) => initial + final),
  ),
);

/** The parts of a syllable that can carry a tone when they are written on their own. */
export const BARE_FINALS: ReadonlySet<string> = new Set([...FINALS, ...OTHER_FRAGMENTS]);
