import type { Language } from './define-messages';

/** For `system`, returns the first of `deviceLocales` that the app supports, or English. */
export function resolveLanguage(
  setting: Language | 'system',
  deviceLocales: readonly { languageCode: string | null }[],
): Language {
  if (setting !== 'system') return setting;
  const locale = deviceLocales.find(
    ({ languageCode }) => languageCode === 'zh' || languageCode === 'en',
  );
  return locale?.languageCode === 'zh' ? 'zh-Hans' : 'en';
}
