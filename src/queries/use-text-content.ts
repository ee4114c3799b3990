import { useMutation } from '@tanstack/react-query';
import { isSubset, union } from 'es-toolkit';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { ContentDatabase } from '@/content/content-database';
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

interface TypedText {
  kind: TextKind;
  text: string;
}

interface Lookup extends TypedText {
  result: ParseResult<TextContent>;
}

async function lookUpText(database: ContentDatabase, input: TypedText): Promise<Lookup> {
  return { ...input, result: await createTextContent(database, input.kind, input.text) };
}

function listRemovedCharacters(result: ParseResult): string[] {
  return 'removedCharacters' in result ? result.removedCharacters : [];
}

/** Only a lookup finds characters in no typeface. They stay listed while the next one runs. */
function listRemainingRemovals(lookup: Lookup | undefined, { kind, text }: TypedText): string[] {
  if (lookup?.kind !== kind) return [];
  return listRemovedCharacters(lookup.result).filter((character) => text.includes(character));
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

  const debouncedInput = useDebouncedValue(input, LOOKUP_DELAY_MS);
  const query = useContentQuery(
    ['textContent', debouncedInput],
    (database) => lookUpText(database, debouncedInput),
    { keepsPreviousData: true, cacheTimeMs: 0 },
  );
  // Serves a submission before the query has finished, or after it has failed.
  const submitMutation = useMutation({
    mutationFn: () => lookUpText(contentDatabase, input),
    onError: () => showToast({ variant: 'error', message: t('prepareFailed') }),
  });
  const completeResult = [query.data, submitMutation.data].find(
    (lookup) => lookup?.kind === kind && lookup.text === text,
  )?.result;
  const removedCharacters = completeResult
    ? listRemovedCharacters(completeResult)
    : union(listRemovedCharacters(parsedResult), listRemainingRemovals(query.data, input));

  /** The user stays on the screen to see a removal that `removedCharacters` has not named yet. */
  function submitResult(result: ParseResult<TextContent>): void {
    if (result.status === 'ok' && isSubset(removedCharacters, result.removedCharacters)) {
      onSubmit(result.content);
    }
  }

  function submit(): void {
    Keyboard.dismiss();
    if (completeResult) submitResult(completeResult);
    else submitMutation.mutate(undefined, { onSuccess: ({ result }) => submitResult(result) });
  }

  return {
    result: completeResult ?? parsedResult,
    isComplete: completeResult !== undefined,
    removedCharacters,
    submit,
    isSubmitting: submitMutation.isPending,
  };
}
