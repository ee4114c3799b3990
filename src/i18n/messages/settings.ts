import { defineMessages } from '../define-messages';

export const settings = defineMessages({
  en: {
    title: 'Settings',
  },
  'zh-Hans': {
    title: '设置',
  },
});
