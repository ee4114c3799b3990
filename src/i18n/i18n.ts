// i18next selects plural forms with Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { I18N_OPTIONS } from './i18n-options';
import { resolveLanguage } from './resolve-language';

export const i18n = createInstance();

void i18n
  .use(initReactI18next)
  .init({ ...I18N_OPTIONS, lng: resolveLanguage('system', getLocales()) });
