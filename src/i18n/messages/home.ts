import { defineMessages } from '../define-messages';

export const home = defineMessages({
  en: {
    title: 'Home',
  },
  'zh-Hans': {
    title: '首页',
  },
});
