import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';

import type { TextbookLesson } from '@/content/lessons';
import { useAddedCharactersStore } from '@/stores/added-characters-store';

import { addCharacters, createSelection, type CharacterSelection } from './character-selection';

function restoreSelection(lesson: TextbookLesson): CharacterSelection {
  const selection = createSelection(lesson);
  const result = addCharacters(selection, useAddedCharactersStore.getState()[lesson.id] ?? []);
  return result.status === 'ok' ? result.selection : selection;
}

/** The selection of a lesson page. An added character returns with the page unless it is unticked. */
export function useCharacterSelection(
  lesson: TextbookLesson,
): [CharacterSelection, Dispatch<SetStateAction<CharacterSelection>>] {
  const [selection, setSelection] = useState(() => restoreSelection(lesson));

  useEffect(() => {
    const characters = selection.write.filter(({ isAdded, isSelected }) => isAdded && isSelected);
    useAddedCharactersStore.setState({ [lesson.id]: characters });
  }, [lesson.id, selection]);

  return [selection, setSelection];
}
