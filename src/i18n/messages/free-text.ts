import { defineMessages } from '../define-messages';

export const freeText = defineMessages({
  en: {
    title: 'Free text',
    fieldLabel: 'Text to practise',
    placeholder: 'Type or paste Chinese text: a name, this week’s words, a poem or a paragraph.',
    removeDuplicates: 'Remove duplicates',
    duplicatesRemoved: 'Duplicates removed',
    exercise: { label: 'Exercise', drill: 'Drill', passage: 'Passage', dictation: 'Dictation' },
    exerciseHint: {
      drill: 'One character a row, traced and then copied.',
      passage: 'The text runs across the row, to trace and copy below.',
      dictation: 'Pinyin above empty cells. Separate the words with spaces.',
    },
    usePassage: 'Use passage',
  },
  'zh-Hans': {
    title: '自由输入',
    fieldLabel: '要练的文字',
    placeholder: '输入或粘贴想练的字：姓名、词语、古诗、课文段落都可以。',
    removeDuplicates: '去掉重复的字',
    duplicatesRemoved: '已去掉重复的字',
    exercise: {
      label: '练习方式',
      drill: '逐字练习',
      passage: '整篇抄写',
      dictation: '看拼音写词语',
    },
    exerciseHint: {
      drill: '每字一行，先描后写。',
      passage: '按原文排列，一行范字，下面描红、临写。',
      dictation: '只印拼音和空格子，词语之间请用空格隔开。',
    },
    usePassage: '改为整篇抄写',
  },
});
