export const HAN_CHARACTERS = /\p{Script=Han}/gu;
/** Matches each run of adjacent Han characters. */
export const HAN_RUNS = /\p{Script=Han}+/gu;
const HAN_CHARACTER = /\p{Script=Han}/u;

export function isHanCharacter(character: string): boolean {
  return HAN_CHARACTER.test(character);
}

/** Returns the Han code points of `text` in order, which are parallel to its readings. */
export function listHanCharacters(text: string): string[] {
  return text.match(HAN_CHARACTERS) ?? [];
}

export function countHanCharacters(text: string): number {
  return listHanCharacters(text).length;
}
