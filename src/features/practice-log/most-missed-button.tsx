import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenCharacterSheet } from '@/queries/use-open-character-sheet';
import { useUserQuery } from '@/queries/use-user-query';
import { listMostMissedCharacters } from '@/storage/trace-attempts';
import { TextButton } from '@/ui/text-button';

/** Fits one page in the default layout. */
const MAX_CHARACTER_COUNT = 8;

/** Opens the editor with the most-missed characters. It is hidden while there are none. */
export function MostMissedButton(): ReactElement | null {
  const { t } = useTranslation('practiceLog');
  const { data: characters = [] } = useUserQuery(
    ['mostMissedCharacters'],
    (database) => listMostMissedCharacters(database, MAX_CHARACTER_COUNT),
    { showsErrorToast: true },
  );
  const message = t('history.sheetFailed');
  const sheetMutation = useOpenCharacterSheet({ unprintable: message, readFailed: message });

  if (characters.length === 0) return null;
  return (
    <TextButton
      text={t('history.makeSheet')}
      isDisabled={sheetMutation.isPending}
      onPress={() => sheetMutation.mutate({ title: t('history.sheetTitle'), characters })}
    />
  );
}
