import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PaginationResult } from '@/sheet/page/paginate-sheet';
import { BottomBar } from '@/ui/bottom-bar';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

interface NextBarProps {
  /** What is selected, or why "Next" is disabled. */
  summary: string;
  /** Follows the page count. */
  hint?: string;
  /** From `usePagination`; undefined while there is nothing to print. */
  pagination: PaginationResult | undefined;
  /** A `TextButton` that makes a sheet past the page limit fit. */
  overflowAction?: ReactNode;
  isBusy?: boolean;
  onNext: () => void;
}

/** The footer of every picker: a summary, the page count or its limit, and "Next". */
export function NextBar({
  summary,
  hint,
  pagination,
  overflowAction,
  isBusy,
  onNext,
}: NextBarProps): ReactElement {
  const { t } = useTranslation();
  const isValid = pagination?.status === 'ok';
  const pageCountText = isValid && t('pageCount', { count: pagination.pagination.pageCount });
  const detail = [pageCountText, hint].filter(Boolean).join(' · ');
  return (
    <>
      {pagination?.status === 'tooManyPages' && (
        <View className="w-full max-w-content self-center px-4 py-2">
          <Notice variant="error" message={t('tooManyPages')} action={overflowAction} />
        </View>
      )}
      <BottomBar summary={summary} detail={detail || undefined}>
        <Button
          label={t('next')}
          isDisabled={!isValid}
          isBusy={isBusy}
          onPress={onNext}
          className="w-[46%]"
        />
      </BottomBar>
    </>
  );
}
