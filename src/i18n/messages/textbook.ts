import { defineMessages } from '../define-messages';

export const textbook = defineMessages({
  en: {
    title: 'Textbook',
  },
  'zh-Hans': {
    title: '课本同步',
  },
});
