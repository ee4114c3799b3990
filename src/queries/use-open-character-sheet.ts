import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createTextContent } from '@/content/text-content';
import { createLayout } from '@/sheet/controls/layout-changes';
import { useDefaultLayout } from '@/stores/use-default-layout';
import { useOpenEditor } from '@/stores/use-open-editor';
import { showToast } from '@/ui/toast-store';

import { useDatabases } from './databases-context';

interface CharacterSheet {
  title: string;
  characters: readonly string[];
}

interface ErrorMessages {
  /** Shown if no typeface has any of the characters. */
  unprintable: string;
  readFailed: string;
}

/** Opens the Layout editor with a drill of `characters`, or shows one of `errorMessages`. */
export function useOpenCharacterSheet(
  errorMessages: ErrorMessages,
): UseMutationResult<unknown, Error, CharacterSheet> {
  const { contentDatabase } = useDatabases();
  const defaultLayout = useDefaultLayout();
  const openEditor = useOpenEditor();
  return useMutation({
    // Spaces make it a list, in which each character takes its standalone reading.
    mutationFn: ({ characters }: CharacterSheet) =>
      createTextContent(contentDatabase, 'han', characters.join(' ')),
    onSuccess: (result, { title }) => {
      if (result.status !== 'ok') {
        showToast({ variant: 'error', message: errorMessages.unprintable });
        return;
      }
      const { content } = result;
      const layout = createLayout(content, defaultLayout);
      openEditor({ title, sourceType: 'freeText', sourceRef: null, content, layout });
    },
    onError: () => showToast({ variant: 'error', message: errorMessages.readFailed }),
  });
}
