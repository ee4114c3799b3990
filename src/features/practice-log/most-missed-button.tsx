import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createTextContent } from '@/content/text-content';
import { useDatabases } from '@/queries/databases-context';
import { useUserQuery } from '@/queries/use-user-query';
import { createLayout } from '@/sheet/controls/layout-changes';
import { listMostMissedCharacters } from '@/storage/trace-attempts';
import { useDefaultLayout } from '@/stores/use-default-layout';
import { useOpenEditor } from '@/stores/use-open-editor';
import { TextButton } from '@/ui/text-button';
import { showToast } from '@/ui/toast-store';

/** Fits one page in the default layout. */
const MAX_CHARACTER_COUNT = 8;

/** Opens the editor with the most-missed characters. It is hidden while there are none. */
export function MostMissedButton(): ReactElement | null {
  const { t } = useTranslation('practiceLog');
  const { contentDatabase } = useDatabases();
  const defaultLayout = useDefaultLayout();
  const openEditor = useOpenEditor();
  const { data: characters = [] } = useUserQuery(
    ['mostMissedCharacters'],
    (database) => listMostMissedCharacters(database, MAX_CHARACTER_COUNT),
    { showsErrorToast: true },
  );
  const contentMutation = useMutation({
    mutationFn: async () => {
      // Spaces make it a list, in which each character takes its standalone reading.
      const result = await createTextContent(contentDatabase, 'han', characters.join(' '));
      if (result.status !== 'ok') throw new Error(`createTextContent returned ${result.status}`);
      return result.content;
    },
    onSuccess: (content) =>
      openEditor({
        title: t('history.sheetTitle'),
        sourceType: 'freeText',
        sourceRef: null,
        content,
        layout: createLayout(content, defaultLayout),
      }),
    onError: () => showToast({ variant: 'error', message: t('history.sheetFailed') }),
  });

  if (characters.length === 0) return null;
  return (
    <TextButton
      text={t('history.makeSheet')}
      isDisabled={contentMutation.isPending}
      onPress={() => contentMutation.mutate()}
    />
  );
}
