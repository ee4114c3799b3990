import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardTypeOptions } from 'react-native';

import { TextInputPanel } from '@/components/text-input-panel';
import { TextNextBar } from '@/components/text-next-bar';
import { useUndoToast } from '@/components/use-undo-toast';
import { usePagination } from '@/queries/use-pagination';
import { useTextContent } from '@/queries/use-text-content';
import { createLayout } from '@/sheet/controls/layout-changes';
import { getDefaultTitle } from '@/sheet/parse/get-default-title';
import type { TextContent } from '@/sheet/parse/parse-text';
import { NUMBER_PRESETS } from '@/sheet/sheet-content';
import {
  ALPHANUMERIC_MODES,
  useAlphanumericStore,
  type AlphanumericInput,
  type AlphanumericMode,
} from '@/stores/alphanumeric-store';
import { useDefaultLayout } from '@/stores/use-default-layout';
import { useOpenEditor } from '@/stores/use-open-editor';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { SegmentedControl } from '@/ui/segmented-control';
import { TextButton } from '@/ui/text-button';

import { PresetPicker } from './preset-picker';
import { RowsPreview } from './rows-preview';

/**
 * Pinyin accepts Han characters, so it keeps the user's keyboard. The other two types are iOS only;
 * Android's numeric keypads lack the operators and the line break.
 */
const KEYBOARD_TYPES: Record<AlphanumericMode, KeyboardTypeOptions> = {
  pinyin: 'default',
  english: 'ascii-capable',
  numbers: 'numbers-and-punctuation',
};

export function AlphanumericScreen(): ReactElement {
  const { t } = useTranslation(['alphanumeric', 'sheet', 'textInput']);
  const mode = useAlphanumericStore((store) => store.mode);
  const input = useAlphanumericStore((store) => store[mode]);
  const defaultLayout = useDefaultLayout();
  const openEditor = useOpenEditor();
  const showUndoToast = useUndoToast();
  const text = input.preset?.text ?? input.typedText;

  function setInput(newInput: AlphanumericInput): void {
    useAlphanumericStore.setState({ [mode]: newInput });
  }

  function clearInput(): void {
    setInput({ typedText: '', preset: null });
    showUndoToast(t('textInput:cleared'), () => setInput(input));
  }

  function openSheet(content: TextContent): void {
    const presetId = input.preset?.id;
    const preset = NUMBER_PRESETS.find((id) => id === presetId) ?? null;
    openEditor({
      title: presetId ? t(`preset.${presetId}`) : getDefaultTitle(content),
      sourceType: mode,
      sourceRef: null,
      content: content.kind === 'numbers' ? { ...content, preset } : content,
      layout: createLayout(content, defaultLayout),
    });
  }

  const state = useTextContent(mode, text, openSheet);
  const content = state.result.status === 'ok' ? state.result.content : null;
  const pagination = usePagination(
    useMemo(
      () => content && { title: '', content, layout: createLayout(content, defaultLayout) },
      [content, defaultLayout],
    ),
  );
  const clearButton = text !== '' && (
    <TextButton text={t('textInput:clear')} onPress={clearInput} />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('title')} action={clearButton} />}
      footer={<TextNextBar kind={mode} text={text} state={state} pagination={pagination} />}
    >
      <SegmentedControl
        label={t('mode')}
        values={ALPHANUMERIC_MODES}
        value={mode}
        getValueLabel={(value) => t(`sheet:sourceType.${value}`)}
        onChange={(value) => useAlphanumericStore.setState({ mode: value })}
        className="mx-4 mb-3"
      />
      <TextInputPanel
        // A focused field does not change its keyboard, so each mode has its own.
        key={mode}
        label={t(`fieldLabel.${mode}`)}
        placeholder={t(`placeholder.${mode}`)}
        value={text}
        onChangeText={(typedText) => setInput({ typedText, preset: null })}
        keyboardType={KEYBOARD_TYPES[mode]}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        state={state}
      >
        <PresetPicker mode={mode} input={input} onChange={setInput} />
        <RowsPreview mode={mode} state={state} />
      </TextInputPanel>
    </Screen>
  );
}
