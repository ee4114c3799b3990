import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextInputPanel } from '@/components/text-input-panel';
import { TextNextBar } from '@/components/text-next-bar';
import { useUndoToast } from '@/components/use-undo-toast';
import { listHanCharacters } from '@/pinyin/han-characters';
import { usePagination } from '@/queries/use-pagination';
import { useTextContent } from '@/queries/use-text-content';
import { applyExercise, createLayout } from '@/sheet/controls/layout-changes';
import type { Exercise } from '@/sheet/layout';
import { getDefaultTitle } from '@/sheet/parse/get-default-title';
import type { TextContent } from '@/sheet/parse/parse-text';
import { removeDuplicateCharacters } from '@/sheet/parse/remove-duplicate-characters';
import type { SheetDefinition } from '@/sheet/sheet';
import { useFreeTextStore } from '@/stores/free-text-store';
import { useDefaultLayout } from '@/stores/use-default-layout';
import { useOpenEditor } from '@/stores/use-open-editor';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { SectionHeader } from '@/ui/section-header';
import { TextButton } from '@/ui/text-button';

import { ExercisePicker } from './exercise-picker';

/** An emptied field also resets `sourceType`, because the next text is not from the photo. */
function setText(text: string): void {
  useFreeTextStore.setState(text === '' ? useFreeTextStore.getInitialState() : { text });
}

function hasDuplicates(content: TextContent | null): boolean {
  const characters = content?.kind === 'han' ? listHanCharacters(content.text) : [];
  return new Set(characters).size < characters.length;
}

export function FreeTextScreen(): ReactElement {
  const { t } = useTranslation(['freeText', 'textInput']);
  const { text, sourceType } = useFreeTextStore();
  const defaultLayout = useDefaultLayout();
  const openEditor = useOpenEditor();
  const showUndoToast = useUndoToast();
  const [exercise, setExercise] = useState<Exercise>('drill');

  const createSheet = useCallback(
    (content: TextContent, sheetExercise: Exercise): SheetDefinition => ({
      title: getDefaultTitle(content),
      content,
      layout: applyExercise(createLayout(content, defaultLayout), sheetExercise),
    }),
    [defaultLayout],
  );
  const state = useTextContent('han', text, (content) =>
    openEditor({ ...createSheet(content, exercise), sourceType, sourceRef: null }),
  );
  const content = state.result.status === 'ok' ? state.result.content : null;
  const pagination = usePagination(
    useMemo(() => content && createSheet(content, exercise), [content, createSheet, exercise]),
  );
  const isOverPageLimit = pagination?.status === 'tooManyPages';
  const passagePagination = usePagination(
    useMemo(
      () => (content && isOverPageLimit ? createSheet(content, 'passage') : null),
      [content, createSheet, isOverPageLimit],
    ),
  );

  function replaceText(newText: string, message: string): void {
    setText(newText);
    showUndoToast(message, () => useFreeTextStore.setState({ text, sourceType }));
  }

  const clearButton = text !== '' && (
    <TextButton
      text={t('textInput:clear')}
      onPress={() => replaceText('', t('textInput:cleared'))}
    />
  );
  const passageButton = passagePagination?.status === 'ok' && (
    <TextButton text={t('usePassage')} onPress={() => setExercise('passage')} />
  );
  // Removing a repeated character would break the words of a dictation.
  const removeDuplicatesButton = exercise !== 'dictation' && hasDuplicates(content) && (
    <TextButton
      text={t('removeDuplicates')}
      onPress={() => replaceText(removeDuplicateCharacters(text), t('duplicatesRemoved'))}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('title')} action={clearButton} />}
      footer={
        <TextNextBar
          kind="han"
          text={text}
          state={state}
          pagination={pagination}
          overflowAction={passageButton}
        />
      }
    >
      <TextInputPanel
        isExpanded
        label={t('fieldLabel')}
        placeholder={t('placeholder')}
        value={text}
        onChangeText={setText}
        state={state}
      >
        <SectionHeader title={t('exercise.label')} action={removeDuplicatesButton} />
        <ExercisePicker value={exercise} onChange={setExercise} />
      </TextInputPanel>
    </Screen>
  );
}
