import { useDeferredValue, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type TextInputProps } from 'react-native';

import type { TextContentState } from '@/queries/use-text-content';
import { countTextLength } from '@/sheet/parse/count-text-length';
import { MAX_TEXT_LENGTH } from '@/sheet/sheet';
import { Notice } from '@/ui/notice';
import { TextField } from '@/ui/text-field';
import { showToast } from '@/ui/toast-store';
import { useDebouncedValue } from '@/ui/use-debounced-value';

/** A syllable or a sum is invalid until its last key, so its error waits for a pause. */
const ERROR_DELAY_MS = 700;
const MAX_TOKEN_LENGTH = 24;
const MAX_LISTED_CHARACTER_COUNT = 40;
/** In UTF-16 units. A longer paste is refused whole, because a field takes seconds to lay out 1 MB. */
const MAX_KEPT_LENGTH = 10 * MAX_TEXT_LENGTH;
/** The platform truncates a paste to this length before layout, and the result is still refused. */
const NATIVE_MAX_LENGTH = MAX_KEPT_LENGTH + MAX_TEXT_LENGTH;

interface TextInputPanelProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  state: TextContentState;
  /** Whether the field takes the height that `children` leave. */
  isExpanded?: boolean;
  children: ReactNode;
}

function useErrorMessage({ result }: TextContentState): string | undefined {
  const { t } = useTranslation('textInput');
  const isInvalidAfterPause = useDebouncedValue(result.status === 'invalid', ERROR_DELAY_MS);
  if (result.status === 'tooLong') return t('tooLong', { maxLength: MAX_TEXT_LENGTH });
  if (result.status !== 'invalid' || !isInvalidAfterPause) return undefined;
  const { token, reason } = result;
  const isLong = token.length > MAX_TOKEN_LENGTH;
  return t(`invalid.${reason}`, { token: isLong ? `${token.slice(0, MAX_TOKEN_LENGTH)}…` : token });
}

function RemovalNotice({ removedCharacters }: { removedCharacters: string[] }): ReactElement {
  const { t } = useTranslation('textInput');
  const characters = removedCharacters.slice(0, MAX_LISTED_CHARACTER_COUNT).join(' ');
  const count = removedCharacters.length - MAX_LISTED_CHARACTER_COUNT;
  return (
    <Notice
      message={count > 0 ? t('removedMore', { characters, count }) : t('removed', { characters })}
    />
  );
}

/**
 * A multiline field with its counter, error and removal notice, above scrolling `children`. The
 * keyboard takes its space from `children` first, so the field stays visible.
 */
export function TextInputPanel({
  state,
  isExpanded = false,
  children,
  onChangeText,
  ...fieldProps
}: TextInputPanelProps): ReactElement {
  const { t } = useTranslation('textInput');
  const error = useErrorMessage(state);
  const deferredText = useDeferredValue(fieldProps.value);
  const length = useMemo(() => countTextLength(deferredText), [deferredText]);

  function changeText(text: string): void {
    if (text.length <= MAX_KEPT_LENGTH) onChangeText(text);
    else showToast({ variant: 'error', message: t('tooLong', { maxLength: MAX_TEXT_LENGTH }) });
  }

  return (
    <View className="flex-1">
      <TextField
        multiline
        maxLength={NATIVE_MAX_LENGTH}
        onChangeText={changeText}
        error={error}
        counter={t('counter', { length, maxLength: MAX_TEXT_LENGTH })}
        className={`mx-4 shrink ${isExpanded ? 'grow basis-[156px]' : 'basis-[132px]'}`}
        {...fieldProps}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ flexGrow: isExpanded ? 0 : 1, flexShrink: 1000 }}
        contentContainerClassName="gap-2 px-4 pb-4 pt-2"
      >
        {state.removedCharacters.length > 0 && (
          <RemovalNotice removedCharacters={state.removedCharacters} />
        )}
        {children}
      </ScrollView>
    </View>
  );
}
