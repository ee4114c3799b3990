import { createInstance } from 'i18next';

import { I18N_OPTIONS } from '@/i18n/i18n-options';

/** Returns the app's `t` for `language`, so that one scene runs in both languages. */
export async function createTranslator(language) {
  return createInstance().init({ ...I18N_OPTIONS, lng: language });
}
