import { defineMessages } from '../define-messages';

export const strokeOrder = defineMessages({
  en: {
    title: 'Stroke order',
  },
  'zh-Hans': {
    title: '笔顺',
  },
});
