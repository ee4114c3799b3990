import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScriptText } from '@/components/script-text';
import { getNextVolume, type VolumeKey } from '@/content/volume-sequence';
import { formatVolume } from '@/i18n/format-textbook';
import { useUpdateSettings } from '@/queries/use-update-settings';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';

import { CharacterRows } from './character-rows';

const MOTTO_TONES = ['text', 'text', 'text', 'text', 'trace', 'trace', 'trace', 'trace'] as const;

interface PromptProps {
  title: string;
  message: string;
  /** Eight characters, drawn as four models and four traced cells. */
  motto: string;
  children: ReactNode;
}

function Prompt({ title, message, motto, children }: PromptProps): ReactElement {
  const { i18n } = useTranslation();
  return (
    <View className="gap-3.5">
      <View className="gap-1.5">
        {i18n.language === 'zh-Hans' ? (
          <ScriptText text={title} size={24} />
        ) : (
          <Text size="body" isBold>
            {title}
          </Text>
        )}
        <Text size="caption" tone="textMuted">
          {message}
        </Text>
      </View>
      <CharacterRows text={motto} tones={MOTTO_TONES} />
      {children}
    </View>
  );
}

function openTextbook(): void {
  router.navigate('/textbook');
}

export function ChooseVolumePrompt(): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'textbook.invitation' });
  return (
    <Prompt title={t('title')} message={t('message')} motto="好好学习天天向上">
      <Button label={t('action')} onPress={openTextbook} />
    </Prompt>
  );
}

export function VolumeFinishedPrompt({ volume }: { volume: VolumeKey }): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'textbook.finished' });
  const updateSettings = useUpdateSettings();
  const nextVolume = getNextVolume(volume);
  return (
    <Prompt
      title={t('title')}
      message={t(nextVolume ? 'message' : 'lastVolumeMessage')}
      motto="温故知新熟能生巧"
    >
      {nextVolume ? (
        <Button
          label={t('action', { volume: formatVolume(nextVolume) })}
          onPress={() => updateSettings({ textbookVolume: nextVolume })}
        />
      ) : (
        <Button label={t('lastVolumeAction')} onPress={openTextbook} />
      )}
    </Prompt>
  );
}
