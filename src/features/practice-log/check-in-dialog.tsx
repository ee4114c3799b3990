import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDay } from '@/calendar/calendar-day';
import { formatSheetTitle } from '@/i18n/format-sheet-title';
import { countNoteLength, MAX_NOTE_LENGTH } from '@/storage/check-ins';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Dialog } from '@/ui/dialog';
import { DialogButtonRow } from '@/ui/dialog-button-row';
import { LinkRow } from '@/ui/link-row';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

import { formatLongDay } from './format-long-day';
import { SheetChooser } from './sheet-chooser';
import { useLinkedSheet } from './use-linked-sheet';
import { useSaveCheckIn, type CheckInTarget } from './use-save-check-in';

interface CheckInDialogProps {
  target: CheckInTarget;
  today: CalendarDay;
  onSaved: () => void;
  onClose: () => void;
}

export function CheckInDialog({
  target,
  today,
  onSaved,
  onClose,
}: CheckInDialogProps): ReactElement {
  const { t } = useTranslation(['practiceLog', 'common']);
  const { checkIn } = target;
  const savedNote = checkIn?.note ?? '';
  const [note, setNote] = useState(savedNote);
  const [sheet, setSheet] = useLinkedSheet(target);
  const [step, setStep] = useState<'edit' | 'chooseSheet' | 'confirmDiscard'>('edit');
  const saveMutation = useSaveCheckIn(target, onSaved);

  const noteLength = countNoteLength(note.trim());
  const isNoteTooLong = noteLength > MAX_NOTE_LENGTH;
  const isConfirmingDiscard = step === 'confirmDiscard';
  const sheetTitle = sheet ? formatSheetTitle(sheet.title) : t('sheet.none');

  function requestClose(): void {
    if (note.trim() === savedNote) onClose();
    else setStep('confirmDiscard');
  }

  // Both steps render one `Dialog`, because iOS cannot present a modal while another one closes.
  if (step === 'chooseSheet') {
    return (
      <Dialog
        title={t('sheet.label')}
        onClose={() => setStep('edit')}
        actions={
          <Button variant="secondary" label={t('common:back')} onPress={() => setStep('edit')} />
        }
      >
        <SheetChooser
          selectedSheet={sheet}
          today={today}
          onChoose={(chosenSheet) => {
            setSheet(chosenSheet);
            setStep('edit');
          }}
        />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={t(checkIn ? 'checkIn.edit' : 'checkIn.start')}
      message={formatLongDay(checkIn?.date ?? today)}
      onClose={requestClose}
      actions={
        <>
          {saveMutation.isError && <Notice variant="error" message={t('common:writeFailed')} />}
          {isConfirmingDiscard && <Notice message={t('checkIn.unsavedNote')} />}
          <DialogButtonRow>
            <Button
              variant="secondary"
              label={t(isConfirmingDiscard ? 'checkIn.discardNote' : 'common:cancel')}
              onPress={isConfirmingDiscard ? onClose : requestClose}
              className="grow"
            />
            <Button
              label={t(checkIn ? 'common:save' : 'checkIn.submit')}
              isDisabled={isNoteTooLong}
              isBusy={saveMutation.isPending}
              onPress={() => saveMutation.mutate({ note: note.trim(), sheetId: sheet?.id ?? null })}
              className="grow"
            />
          </DialogButtonRow>
        </>
      }
    >
      <TextField
        multiline
        label={t('checkIn.note')}
        placeholder={t('checkIn.notePlaceholder')}
        value={note}
        onChangeText={(text) => {
          setNote(text);
          setStep('edit');
        }}
        error={isNoteTooLong ? t('checkIn.noteTooLong', { limit: MAX_NOTE_LENGTH }) : undefined}
        counter={`${noteLength} / ${MAX_NOTE_LENGTH}`}
        className="h-32"
      />
      <Card>
        <LinkRow
          label={t('sheet.change', { title: sheetTitle })}
          onPress={() => setStep('chooseSheet')}
        >
          <Text size="caption" tone="textMuted">
            {t('sheet.label')}
          </Text>
          <Text isBold={sheet !== null} numberOfLines={1}>
            {sheetTitle}
          </Text>
        </LinkRow>
      </Card>
    </Dialog>
  );
}
