import { delay } from 'es-toolkit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/ui/toast-store';

import type { PdfProgress } from './create-pdf';

/** A job can finish between the two taps of a double tap, so it holds its lock this long. */
const MIN_JOB_DURATION_MS = 600;

export type ExportAction = 'pdf' | 'png' | 'print';

/** A failure whose `message` is written for the user. */
export class ExportError extends Error {}

export interface ExportJob {
  runningAction: ExportAction | null;
  progress: PdfProgress | null;
  /** Runs `task` unless one is running, and reports its failure in a toast. */
  start(
    action: ExportAction,
    task: (onProgress: (progress: PdfProgress) => void) => Promise<void>,
  ): void;
}

/** Runs one export or print at a time. */
export function useExportJob(): ExportJob {
  const { t } = useTranslation('sheet');
  const [runningAction, setRunningAction] = useState<ExportAction | null>(null);
  const [progress, setProgress] = useState<PdfProgress | null>(null);
  const isLocked = useRef(false);

  function showErrorToast(error: unknown): void {
    const message = error instanceof ExportError ? error.message : t('export.writeFailed');
    showToast({ variant: 'error', message });
  }

  return {
    runningAction,
    progress,
    start(action, task) {
      if (isLocked.current) return;
      isLocked.current = true;
      setRunningAction(action);
      const completion = task(setProgress).catch(showErrorToast);
      void Promise.all([completion, delay(MIN_JOB_DURATION_MS)]).then(() => {
        isLocked.current = false;
        setRunningAction(null);
        setProgress(null);
      });
    },
  };
}
