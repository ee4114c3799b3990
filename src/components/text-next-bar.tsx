import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TextContentState } from '@/queries/use-text-content';
import type { PaginationResult } from '@/sheet/page/paginate-sheet';
import type { TextContent, TextKind } from '@/sheet/parse/parse-text';

import { NextBar } from './next-bar';

interface TextNextBarProps {
  kind: TextKind;
  text: string;
  state: TextContentState;
  pagination: PaginationResult | undefined;
  overflowAction?: ReactNode;
}

function countItems(content: TextContent): number {
  if (content.kind === 'han') return content.readings.length;
  return content.kind === 'pinyin' ? content.syllables.length : content.lines.length;
}

/** The footer of a screen of typed text. It counts the text, or says why "Next" is disabled. */
export function TextNextBar({ kind, text, state, ...props }: TextNextBarProps): ReactElement {
  const { t } = useTranslation('textInput');
  const { result, submit, isSubmitting } = state;

  function getSummary(): string {
    if (result.status === 'ok')
      return t(`itemCount.${kind}`, { count: countItems(result.content) });
    if (result.status !== 'empty') return t(`summary.${result.status}`);
    return text === '' ? t('summary.blank') : t(`empty.${kind}`);
  }

  return <NextBar summary={getSummary()} isBusy={isSubmitting} onNext={submit} {...props} />;
}
