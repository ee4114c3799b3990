import { defineMessages } from '../define-messages';

export const editor = defineMessages({
  en: {
    title: 'Layout editor',
  },
  'zh-Hans': {
    title: '排版',
  },
});
