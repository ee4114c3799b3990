import { defineMessages } from '../define-messages';

export const classics = defineMessages({
  en: {
    title: 'Classics',
  },
  'zh-Hans': {
    title: '古诗国学',
  },
});
