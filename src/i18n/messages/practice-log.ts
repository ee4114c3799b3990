import { defineMessages } from '../define-messages';

export const practiceLog = defineMessages({
  en: {
    title: 'Practice log',
  },
  'zh-Hans': {
    title: '练习记录',
  },
});
