import { useMutation } from '@tanstack/react-query';
import { difference, union } from 'es-toolkit';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createTextContent } from '@/content/text-content';
import type { ParseResult } from '@/sheet/parse/parse-result';
import { parseText, type TextContent, type TextKind } from '@/sheet/parse/parse-text';
import { showToast } from '@/ui/toast-store';
import { useDebouncedValue } from '@/ui/use-debounced-value';

import { useDatabases } from './databases-context';
import { useContentQuery } from './use-content-query';

/** The database is read in a pause between keystrokes. */
const LOOKUP_DELAY_MS = 200;

export interface TextContentState {
  /** Follows every keystroke. It has no readings until `isComplete`. */
  result: ParseResult<TextContent>;
  isComplete: boolean;
  removedCharacters: string[];
  /** Passes the complete content of the current text to `onSubmit`. */
  submit: () => void;
  isSubmitting: boolean;
}

function listRemovedCharacters(result: ParseResult | undefined): string[] {
  return result && 'removedCharacters' in result ? result.removedCharacters : [];
}

/** Parses `text` while it is typed, then adds readings and glyph coverage from the database. */
export function useTextContent(
  kind: TextKind,
  text: string,
  onSubmit: (content: TextContent) => void,
): TextContentState {
  const { t } = useTranslation('textInput');
  const { contentDatabase } = useDatabases();
  const input = useMemo(() => ({ kind, text }), [kind, text]);
  const deferredInput = useDeferredValue(input);
  const parsedResult = useMemo(
    () => parseText(deferredInput.kind, deferredInput.text),
    [deferredInput],
  );

  const lookupInput = useDebouncedValue(input, LOOKUP_DELAY_MS);
  const { data: lookup } = useContentQuery(
    ['textContent', lookupInput],
    async (database) => ({
      ...lookupInput,
      result: await createTextContent(database, lookupInput.kind, lookupInput.text),
    }),
    { keepsPreviousData: true, cacheTimeMs: 0 },
  );
  const completeResult = lookup?.kind === kind && lookup.text === text ? lookup.result : undefined;
  // Only the lookup finds characters in no typeface. They stay listed while the next one runs.
  const removedCharacters = completeResult
    ? listRemovedCharacters(completeResult)
    : union(
        listRemovedCharacters(parsedResult),
        listRemovedCharacters(lookup?.kind === kind ? lookup.result : undefined).filter(
          (character) => text.includes(character),
        ),
      );

  const submission = useMutation({
    mutationFn: async (_listedCharacters: string[]) =>
      completeResult ?? createTextContent(contentDatabase, kind, text),
    onSuccess: (result, listedCharacters) => {
      // The user stays on the screen to see a removal that the notice has not named yet.
      const isFullyListed =
        difference(listRemovedCharacters(result), listedCharacters).length === 0;
      if (result.status === 'ok' && isFullyListed) onSubmit(result.content);
    },
    onError: () => showToast({ variant: 'error', message: t('prepareFailed') }),
  });

  return {
    result: completeResult ?? parsedResult,
    isComplete: completeResult !== undefined,
    removedCharacters,
    submit: () => submission.mutate(removedCharacters),
    isSubmitting: submission.isPending,
  };
}
