import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createTextContent } from '@/content/text-content';
import { useDatabases } from '@/queries/databases-context';
import { createLayout } from '@/sheet/controls/layout-changes';
import { useDefaultLayout } from '@/stores/use-default-layout';
import { useOpenEditor } from '@/stores/use-open-editor';
import { showToast } from '@/ui/toast-store';

/** Returns a function that opens the Layout editor with a sheet of one character. */
export function useMakeSheet(): (character: string) => void {
  const { t } = useTranslation(['strokeOrder', 'common']);
  const { contentDatabase } = useDatabases();
  const defaultLayout = useDefaultLayout();
  const openEditor = useOpenEditor();
  const { mutate } = useMutation({
    mutationFn: (character: string) => createTextContent(contentDatabase, 'han', character),
    onSuccess: (result, character) => {
      if (result.status !== 'ok') {
        showToast({ variant: 'error', message: t('unprintable') });
        return;
      }
      const { content } = result;
      const layout = createLayout(content, defaultLayout);
      openEditor({ title: character, sourceType: 'freeText', sourceRef: null, content, layout });
    },
    onError: () => showToast({ variant: 'error', message: t('common:readFailed.title') }),
  });
  return mutate;
}
