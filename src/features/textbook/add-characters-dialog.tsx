import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDatabases } from '@/queries/databases-context';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { TextField } from '@/ui/text-field';

import { addTypedCharacters } from './add-typed-characters';
import { MAX_ADDED_CHARACTER_COUNT, type CharacterSelection } from './character-selection';

const NOTICE_LINES = ['added', 'existing', 'removed'] as const;

interface AddCharactersDialogProps {
  /** The dialog stays mounted while closed, so that a tap outside it keeps the typed text. */
  isOpen: boolean;
  selection: CharacterSelection;
  onAdd: (selection: CharacterSelection, notice: string) => void;
  onClose: () => void;
}

export function AddCharactersDialog({
  isOpen,
  selection,
  onAdd,
  onClose,
}: AddCharactersDialogProps): ReactElement | null {
  const { t } = useTranslation(['textbook', 'common']);
  const { contentDatabase } = useDatabases();
  const [text, setText] = useState('');
  // The text is checked on submission, because during IME composition it holds Latin letters.
  const addMutation = useMutation({
    mutationFn: () => addTypedCharacters(contentDatabase, selection, text),
    onSuccess: (result) => {
      if (result.status !== 'ok') return;
      const lines = NOTICE_LINES.filter((name) => result[name].length > 0).map((name) =>
        t(`add.${name}`, { characters: result[name].join(' ') }),
      );
      onAdd(result.selection, lines.join('\n'));
      setText('');
      onClose();
    },
  });
  if (!isOpen) return null;

  const status = addMutation.isError ? 'failed' : (addMutation.data?.status ?? 'ok');
  return (
    <Dialog
      title={t('add.title')}
      message={t('add.message')}
      onClose={onClose}
      actions={
        <View className="flex-row gap-2">
          <Button
            label={t('common:cancel')}
            variant="secondary"
            onPress={onClose}
            className="flex-auto"
          />
          <Button
            label={t('add.submit')}
            isDisabled={text.trim() === ''}
            isBusy={addMutation.isPending}
            onPress={() => addMutation.mutate()}
            className="flex-auto"
          />
        </View>
      }
    >
      <TextField
        label={t('add.label')}
        placeholder={t('add.placeholder')}
        value={text}
        error={
          status === 'ok' ? undefined : t(`add.${status}`, { limit: MAX_ADDED_CHARACTER_COUNT })
        }
        autoFocus
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={(newText) => {
          setText(newText);
          addMutation.reset();
        }}
        onSubmitEditing={() => addMutation.mutate()}
      />
    </Dialog>
  );
}
