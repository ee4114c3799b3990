import { mapValues } from 'es-toolkit';
import type { InitOptions } from 'i18next';

import type { Language } from './define-messages';
import { alphanumeric } from './messages/alphanumeric';
import { classics } from './messages/classics';
import { common } from './messages/common';
import { editor } from './messages/editor';
import { freeText } from './messages/free-text';
import { home } from './messages/home';
import { library } from './messages/library';
import { penControl } from './messages/pen-control';
import { photoScan } from './messages/photo-scan';
import { practiceLog } from './messages/practice-log';
import { settings } from './messages/settings';
import { sheet } from './messages/sheet';
import { strokeOrder } from './messages/stroke-order';
import { textInput } from './messages/text-input';
import { textbook } from './messages/textbook';

const NAMESPACES = {
  alphanumeric,
  classics,
  common,
  editor,
  freeText,
  home,
  library,
  penControl,
  photoScan,
  practiceLog,
  settings,
  sheet,
  strokeOrder,
  textbook,
  textInput,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Name]['en'] };
  }
}

function selectMessages(language: Language): Record<string, object> {
  return mapValues(NAMESPACES, (messages) => messages[language]);
}

export const I18N_OPTIONS: InitOptions = {
  resources: { en: selectMessages('en'), 'zh-Hans': selectMessages('zh-Hans') },
  defaultNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  // React Native renders strings as text, so HTML escaping would corrupt a user's title.
  interpolation: { escapeValue: false },
};
