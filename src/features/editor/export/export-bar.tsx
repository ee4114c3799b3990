import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportAction, ExportJob } from '@/export/use-export-job';
import { useSendPdf } from '@/export/use-send-pdf';
import type { Pagination } from '@/sheet/page/paginate-sheet';
import { BottomBar } from '@/ui/bottom-bar';
import { Button } from '@/ui/button';
import { showToast } from '@/ui/toast-store';

import { ExportButton } from './export-button';
import { OffscreenPage } from './offscreen-page';
import { PngScopeDialog } from './png-scope-dialog';
import { useSendPng, type PngScope } from './use-send-png';

interface ExportBarProps {
  job: ExportJob;
  /** Null disables every action. */
  pagination: Pagination | null;
  /** The page in the preview. */
  pageIndex: number;
  /** Runs before each export, and resolves to whether the sheet is stored. */
  onSave: () => Promise<boolean>;
}

export function ExportBar({ job, pagination, pageIndex, onSave }: ExportBarProps): ReactElement {
  const { t } = useTranslation(['editor', 'sheet']);
  const sendPdf = useSendPdf();
  const { sendPng, captureRequest } = useSendPng();
  const [isScopeDialogOpen, setIsScopeDialogOpen] = useState(false);

  function startExport(action: ExportAction, pngScope: PngScope = pageIndex): void {
    setIsScopeDialogOpen(false);
    if (!pagination) return;
    const { sheet } = pagination;
    job.start(action, async (onProgress) => {
      if (!(await onSave())) showToast({ variant: 'error', message: t('export.sheetNotSaved') });
      if (action === 'png') await sendPng(pagination, pngScope, onProgress);
      else await sendPdf(action, [sheet], { title: sheet.title, onProgress });
    });
  }

  function requestPng(): void {
    if (pagination?.pageCount === 1) startExport('png');
    else setIsScopeDialogOpen(true);
  }

  function getButtonState(action: ExportAction): { isBusy: boolean; isDisabled: boolean } {
    const isBusy = job.runningAction === action;
    return { isBusy, isDisabled: !pagination || (job.runningAction !== null && !isBusy) };
  }

  return (
    <>
      <BottomBar>
        <ExportButton
          icon={ImageIcon}
          label={t('export.png')}
          onPress={requestPng}
          {...getButtonState('png')}
        />
        <ExportButton
          icon={FileText}
          label={t('export.pdf')}
          onPress={() => startExport('pdf')}
          {...getButtonState('pdf')}
        />
        <Button
          icon={Printer}
          label={t('sheet:export.print')}
          onPress={() => startExport('print')}
          className="flex-1"
          {...getButtonState('print')}
        />
      </BottomBar>
      {isScopeDialogOpen && (
        <PngScopeDialog
          onSelectPage={() => startExport('png')}
          onSelectAll={() => startExport('png', 'all')}
          onClose={() => setIsScopeDialogOpen(false)}
        />
      )}
      {captureRequest && <OffscreenPage key={captureRequest.pageIndex} {...captureRequest} />}
    </>
  );
}
