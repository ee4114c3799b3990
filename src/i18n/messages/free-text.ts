import { defineMessages } from '../define-messages';

export const freeText = defineMessages({
  en: {
    title: 'Free text',
  },
  'zh-Hans': {
    title: '自由输入',
  },
});
