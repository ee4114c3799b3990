import { defineMessages } from '../define-messages';

export const library = defineMessages({
  en: {
    title: 'Library',
  },
  'zh-Hans': {
    title: '字帖库',
  },
});
