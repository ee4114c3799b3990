import { defineMessages } from '../define-messages';

export const alphanumeric = defineMessages({
  en: {
    title: 'Pinyin · English · Numbers',
  },
  'zh-Hans': {
    title: '拼音 · 英文 · 数字',
  },
});
