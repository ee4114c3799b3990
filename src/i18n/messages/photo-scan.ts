import { defineMessages } from '../define-messages';

export const photoScan = defineMessages({
  en: {
    title: 'Photo scan',
  },
  'zh-Hans': {
    title: '拍照识字',
  },
});
