import { partition, uniqBy } from 'es-toolkit';

import { listLessonCharacters, type LessonCharacter } from '@/content/lesson-content';
import type { TextbookLesson } from '@/content/lessons';

export const MAX_ADDED_CHARACTER_COUNT = 50;

export type SectionName = 'write' | 'recognise';

export interface CharacterOption extends LessonCharacter {
  isSelected: boolean;
  isAdded: boolean;
}

/** A character occurs at most once in each section. Added characters end the write section. */
export type CharacterSelection = Record<SectionName, CharacterOption[]>;

export type AdditionResult =
  | { status: 'ok'; selection: CharacterSelection; added: string[]; existing: string[] }
  | { status: 'tooMany' };

/** Returns the lesson's tables, with the write characters selected. */
export function createSelection(lesson: TextbookLesson): CharacterSelection {
  const { write, recognise } = listLessonCharacters(lesson);
  return {
    write: write.map((character) => ({ ...character, isSelected: true, isAdded: false })),
    recognise: recognise.map((character) => ({ ...character, isSelected: false, isAdded: false })),
  };
}

/** Sets `isSelected` on the options of one section whose text is in `texts`. */
export function setSelected(
  selection: CharacterSelection,
  sectionName: SectionName,
  texts: readonly string[],
  isSelected: boolean,
): CharacterSelection {
  const options = selection[sectionName].map((option) =>
    texts.includes(option.text) ? { ...option, isSelected } : option,
  );
  return { ...selection, [sectionName]: options };
}

/** Appends the new `characters`, and selects those that the lesson already has. */
export function addCharacters(
  selection: CharacterSelection,
  characters: readonly LessonCharacter[],
): AdditionResult {
  const writeTexts = selection.write.map(({ text }) => text);
  const knownTexts = new Set([...writeTexts, ...selection.recognise.map(({ text }) => text)]);
  const [existingCharacters, newCharacters] = partition(
    uniqBy(characters, ({ text }) => text),
    ({ text }) => knownTexts.has(text),
  );
  const addedCount = selection.write.filter(({ isAdded }) => isAdded).length + newCharacters.length;
  if (addedCount > MAX_ADDED_CHARACTER_COUNT) return { status: 'tooMany' };

  const existing = existingCharacters.map(({ text }) => text);
  const recogniseOnlyTexts = existing.filter((text) => !writeTexts.includes(text));
  const { write } = setSelected(selection, 'write', existing, true);
  const { recognise } = setSelected(selection, 'recognise', recogniseOnlyTexts, true);
  const newOptions = newCharacters.map((entry) => ({ ...entry, isSelected: true, isAdded: true }));
  return {
    status: 'ok',
    selection: { write: [...write, ...newOptions], recognise },
    added: newCharacters.map(({ text }) => text),
    existing,
  };
}

/** Returns what the sheet prints. A character in both sections repeats only with another reading. */
export function listSelectedCharacters({
  write,
  recognise,
}: CharacterSelection): LessonCharacter[] {
  const selected = [...write, ...recognise].filter(({ isSelected }) => isSelected);
  return uniqBy(selected, ({ text, pinyin }) => text + pinyin);
}
