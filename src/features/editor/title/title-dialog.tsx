import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { TextField } from '@/ui/text-field';

import { MAX_TITLE_LENGTH, parseTitle } from './parse-title';

interface TitleDialogProps {
  initialTitle: string;
  /** Replaces a blank title. */
  defaultTitle: string;
  onSubmit: (title: string) => void;
  onClose: () => void;
}

export function TitleDialog({
  initialTitle,
  defaultTitle,
  onSubmit,
  onClose,
}: TitleDialogProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const [text, setText] = useState(initialTitle);
  const result = parseTitle(text, defaultTitle);
  const isTooLong = result.status === 'tooLong';

  function submitTitle(): void {
    if (isTooLong) return;
    onSubmit(result.title);
    onClose();
  }

  return (
    <Dialog
      title={t('rename.label')}
      // A tap outside the dialog keeps the typed text; only "Cancel" discards it.
      onClose={submitTitle}
      actions={
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            label={t('common:cancel')}
            onPress={onClose}
            className="flex-1"
          />
          <Button
            label={t('common:done')}
            isDisabled={isTooLong}
            onPress={submitTitle}
            className="flex-1"
          />
        </View>
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('rename.label')}
        placeholder={defaultTitle}
        defaultValue={initialTitle}
        onChangeText={setText}
        returnKeyType="done"
        onSubmitEditing={submitTitle}
        error={isTooLong ? t('rename.tooLong', { maxLength: MAX_TITLE_LENGTH }) : undefined}
        counter={`${result.length} / ${MAX_TITLE_LENGTH}`}
      />
    </Dialog>
  );
}
