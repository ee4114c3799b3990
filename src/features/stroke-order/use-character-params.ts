import { useLocalSearchParams } from 'expo-router';

import { parseCharacterQuery } from '@/sheet/parse/parse-character-query';

interface CharacterParams {
  character: string | undefined;
  /** The list that "Next character" follows, such as a lesson's characters. */
  characters: string[];
}

function parseCharacters(parameter: string | string[] | undefined): string[] {
  const query = parseCharacterQuery(String(parameter ?? ''));
  return query.kind === 'characters' ? query.characters : [];
}

/** Reads the route's parameters. One that holds no Han character counts as missing. */
export function useCharacterParams(): CharacterParams {
  const params = useLocalSearchParams();
  return {
    character: parseCharacters(params.character)[0],
    characters: parseCharacters(params.characters),
  };
}
