const HAN_CHARACTERS = /\p{Script=Han}/gu;
const HAN_CHARACTER = /\p{Script=Han}/u;

export function isHanCharacter(character: string): boolean {
  return HAN_CHARACTER.test(character);
}

/** Returns the Han code points of `text` in order, which are parallel to its readings. */
export function listHanCharacters(text: string): string[] {
  return text.match(HAN_CHARACTERS) ?? [];
}
