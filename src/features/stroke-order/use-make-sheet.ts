import { useTranslation } from 'react-i18next';

import { useOpenCharacterSheet } from '@/queries/use-open-character-sheet';

/** Returns a function that opens the Layout editor with a sheet of one character. */
export function useMakeSheet(): (character: string) => void {
  const { t } = useTranslation(['strokeOrder', 'common']);
  const { mutate } = useOpenCharacterSheet({
    unprintable: t('unprintable'),
    readFailed: t('common:readFailed.title'),
  });
  return (character) => mutate({ title: character, characters: [character] });
}
