import { useTranslation } from 'react-i18next';

import { showToast } from '@/ui/toast-store';

const UNDO_TIMEOUT_MS = 8000;

/** Returns a function that reports a change to typed text, and offers to undo it. */
export function useUndoToast(): (message: string, undo: () => void) => void {
  const { t } = useTranslation('textInput');
  return (message, undo) =>
    showToast({
      variant: 'success',
      message,
      action: { label: t('undo'), onPress: undo },
      timeoutMs: UNDO_TIMEOUT_MS,
    });
}
