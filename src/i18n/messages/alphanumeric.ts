import { defineMessages } from '../define-messages';

export const alphanumeric = defineMessages({
  en: {
    title: 'Pinyin, English, Numbers',
    mode: 'Kind of sheet',
    fieldLabel: {
      pinyin: 'Pinyin to practise',
      english: 'English to practise',
      numbers: 'Numbers or sums to practise',
    },
    placeholder: {
      pinyin: 'Type pinyin (nǐ hǎo or ni3 hao3, with v for ü) or Chinese characters.',
      english: 'Type a letter, a word or a sentence on each line.',
      numbers: 'Type numbers or sums with spaces between them: 8 3+4 6×7',
    },
    presets: 'Ready-made sets',
    preset: {
      initials: 'Initials',
      finals: 'Finals',
      wholeSyllables: 'Whole syllables',
      alphabet: 'Alphabet',
      digits: 'Digits 0–9',
      addition: 'Addition',
      subtraction: 'Subtraction',
      timesTables: 'Times tables',
    },
    typedText: 'My text',
    preview: 'Preview',
    example: 'Example',
  },
  'zh-Hans': {
    title: '拼音 · 英文 · 数字',
    mode: '字帖类型',
    fieldLabel: { pinyin: '要练的拼音', english: '要练的英文', numbers: '要练的数字或算式' },
    placeholder: {
      pinyin: '输入汉字或拼音，如 你好、ni3 hao3。\nü 可以用 v 代替。',
      english: '每行输入一个字母、单词或句子。',
      numbers: '输入数字或算式，用空格隔开，如 8 3+4 6×7',
    },
    presets: '常用内容',
    preset: {
      initials: '声母',
      finals: '韵母',
      wholeSyllables: '整体认读音节',
      alphabet: '26 个字母',
      digits: '数字 0–9',
      addition: '一位数加法',
      subtraction: '一位数减法',
      timesTables: '表内乘法',
    },
    typedText: '我输入的内容',
    preview: '预览',
    example: '示例',
  },
});
