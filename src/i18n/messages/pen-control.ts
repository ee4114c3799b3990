import { defineMessages } from '../define-messages';

export const penControl = defineMessages({
  en: {
    title: 'Pen control',
  },
  'zh-Hans': {
    title: '控笔训练',
  },
});
