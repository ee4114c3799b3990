import { defineMessages } from '../define-messages';

/** Messages about typed text, for Free text and Pinyin / English / Numbers. */
export const textInput = defineMessages({
  en: {
    clear: 'Clear',
    cleared: 'Text cleared',
    undo: 'Undo',
    counter: '{{length, number}} / {{maxLength, number}}',
    tooLong: 'Over {{maxLength, number}} characters. Split the text into several sheets.',
    removed: 'Left off the sheet: {{characters}}',
    removedMore: 'Left off the sheet: {{characters}} and {{count}} more',
    prepareFailed: 'Could not prepare the sheet. Your text is still here. Please try again.',
    summary: {
      blank: 'Enter some text',
      tooLong: 'Text is too long',
      invalid: 'Check the text',
    },
    itemCount: {
      han_one: '{{count, number}} character',
      han_other: '{{count, number}} characters',
      pinyin_one: '{{count}} syllable',
      pinyin_other: '{{count}} syllables',
      english_one: '{{count}} line',
      english_other: '{{count}} lines',
      numbers_one: '{{count}} item',
      numbers_other: '{{count}} items',
    },
    empty: {
      han: 'No Chinese characters yet',
      pinyin: 'No pinyin yet',
      english: 'No letters yet',
      numbers: 'No numbers yet',
    },
    invalid: {
      invalidSyllable: '“{{token}}” is not a pinyin syllable. Check its spelling and tone.',
      ambiguousSyllable: '“{{token}}” can be read in two ways. Put a space between its syllables.',
      malformedExpression: '“{{token}}” is not a number or a sum. Write it like 3+4=.',
      ambiguousNumber:
        '“{{token}}” could be one number or several. Remove the comma, or put a space after it.',
      negativeResult: '“{{token}}” has an answer below zero.',
      divisionByZero: '“{{token}}” divides by zero.',
      wrongAnswer: '“{{token}}” has the wrong answer. Correct it, or leave the answer out.',
    },
  },
  'zh-Hans': {
    clear: '清空',
    cleared: '已清空',
    undo: '撤销',
    counter: '{{length}} / {{maxLength}}',
    tooLong: '最多 {{maxLength}} 字，请分成几份字帖。',
    removed: '这些不会印在字帖上：{{characters}}',
    removedMore: '这些不会印在字帖上：{{characters}}，另有 {{count}} 个',
    prepareFailed: '没能生成字帖，输入的内容还在，请再试一次。',
    summary: { blank: '请先输入内容', tooLong: '字数太多了', invalid: '请检查输入' },
    itemCount: {
      han_other: '{{count}} 字',
      pinyin_other: '{{count}} 个拼音',
      english_other: '{{count}} 行',
      numbers_other: '{{count}} 题',
    },
    empty: {
      han: '还没有汉字',
      pinyin: '还没有拼音',
      english: '还没有字母',
      numbers: '还没有数字',
    },
    invalid: {
      invalidSyllable: '“{{token}}”不是拼音音节，请检查拼写和声调。',
      ambiguousSyllable: '“{{token}}”有两种读法，请用空格隔开音节。',
      malformedExpression: '“{{token}}”不是数字或算式，请照 3+4= 这样写。',
      ambiguousNumber: '分不清“{{token}}”是一个数还是几个数，请去掉逗号，或在逗号后加空格。',
      negativeResult: '“{{token}}”不够减，得数是负数。',
      divisionByZero: '“{{token}}”的除数不能是 0。',
      wrongAnswer: '“{{token}}”的得数不对，请改正，或者不写得数。',
    },
  },
});
