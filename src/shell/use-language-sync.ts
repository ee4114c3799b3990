import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';

import { i18n } from '@/i18n/i18n';
import { resolveLanguage } from '@/i18n/resolve-language';
import { useSettingsStore } from '@/stores/settings-store';

/** Keeps the language of the messages equal to the setting, or to the device language. */
export function useLanguageSync(): void {
  const setting = useSettingsStore((settings) => settings.language);
  const language = resolveLanguage(setting, useLocales());
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}
