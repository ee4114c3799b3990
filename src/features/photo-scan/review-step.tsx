import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Keyboard, View } from 'react-native';

import { countTextLength } from '@/sheet/parse/count-text-length';
import { MAX_TEXT_LENGTH } from '@/sheet/sheet';
import { useFreeTextStore } from '@/stores/free-text-store';
import { BottomBar } from '@/ui/bottom-bar';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

import type { Scan } from './scan-photo';
import { useBackAction } from './use-back-action';

export function ReviewStep({ scan, onBack }: { scan: Scan; onBack: () => void }): ReactElement {
  const { t } = useTranslation(['photoScan', 'common', 'textInput']);
  const [text, setText] = useState(scan.text);
  const [submittedText, setSubmittedText] = useState<string | null>(null);
  const [dialog, setDialog] = useState<'discard' | 'merge' | null>(null);
  const existingText = useFreeTextStore((state) => state.text);
  const isTooLong = countTextLength(text) > MAX_TEXT_LENGTH;
  const closeDialog = (): void => setDialog(null);

  useBackAction(() => {
    if (text === scan.text || text === submittedText) onBack();
    else setDialog('discard');
  });

  function openFreeText(freeText: string): void {
    closeDialog();
    setSubmittedText(text);
    useFreeTextStore.setState({ text: freeText, sourceType: 'photo' });
    router.navigate('/free-text');
  }

  function submitText(): void {
    Keyboard.dismiss();
    const isReplaceable =
      existingText.trim() === '' || [text, submittedText].includes(existingText);
    if (isReplaceable) openFreeText(text);
    else setDialog('merge');
  }

  const footer = (
    <BottomBar summary={t('review.summary')} detail={t('review.detail')}>
      <Button
        label={t('common:next')}
        isDisabled={isTooLong || text.trim() === ''}
        onPress={submitText}
        className="flex-1"
      />
    </BottomBar>
  );
  return (
    <Screen header={<ScreenHeader title={t('title')} />} footer={footer}>
      <View className="flex-1 gap-3 px-4 pb-3">
        <View className="flex-1 overflow-hidden rounded-2xl bg-surfaceMuted">
          <Image
            accessible
            aria-label={t('photo')}
            source={{ uri: scan.imageUri }}
            resizeMode="contain"
            resizeMethod="resize"
            style={{ flex: 1 }}
          />
        </View>
        <TextField
          multiline
          label={t('review.label')}
          value={text}
          onChangeText={setText}
          error={isTooLong ? t('textInput:tooLong', { maxLength: MAX_TEXT_LENGTH }) : undefined}
          className="min-h-28 flex-1"
        />
      </View>
      {dialog === 'discard' && (
        <Dialog
          title={t('discard.title')}
          onClose={closeDialog}
          actions={
            <>
              <Button label={t('discard.keep')} onPress={closeDialog} />
              <Button variant="secondary" label={t('discard.confirm')} onPress={onBack} />
            </>
          }
        />
      )}
      {dialog === 'merge' && (
        <Dialog
          title={t('merge.title')}
          onClose={closeDialog}
          actions={
            <>
              <Button
                label={t('merge.append')}
                onPress={() => openFreeText(`${existingText.trimEnd()}\n${text}`)}
              />
              <Button
                variant="secondary"
                label={t('merge.replace')}
                onPress={() => openFreeText(text)}
              />
              <Button variant="secondary" label={t('common:cancel')} onPress={closeDialog} />
            </>
          }
        >
          <Text tone="textMuted" numberOfLines={3}>
            {existingText.trim()}
          </Text>
        </Dialog>
      )}
    </Screen>
  );
}
