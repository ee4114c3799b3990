import { defineMessages } from '../define-messages';

/** Names of a sheet's source and layout options, and the messages of export and print. */
export const sheet = defineMessages({
  en: {
    sourceType: {
      textbook: 'Textbook',
      penControl: 'Pen control',
      classic: 'Classics',
      pinyin: 'Pinyin',
      english: 'English',
      numbers: 'Numbers',
      freeText: 'Free text',
      photo: 'Photo',
    },
    gridType: {
      label: 'Grid',
      field: 'Field',
      rice: 'Rice',
      nine: 'Nine',
      cross: 'Cross',
      square: 'Square',
      blank: 'Blank',
    },
    fontFamily: { label: 'Typeface', kai: 'Regular', song: 'Song', hei: 'Sans', hand: 'Hand' },
    paper: { label: 'Paper' },
    untitled: 'Untitled sheet',
    export: {
      print: 'Print',
      preparing: 'Preparing pages…',
      progress: '{{completedPageCount}} / {{pageCount}} pages',
      writeFailed: 'Could not save file.',
      sheetTooLong: '“{{title}}” has too much text — split it into several sheets.',
      printFailed: 'Could not open the print dialog. Try again, or export a PDF.',
    },
  },
  'zh-Hans': {
    sourceType: {
      textbook: '课本',
      penControl: '控笔',
      classic: '古诗国学',
      pinyin: '拼音',
      english: '英文',
      numbers: '数字',
      freeText: '自由输入',
      photo: '拍照',
    },
    gridType: {
      label: '格子',
      field: '田字格',
      rice: '米字格',
      nine: '九宫格',
      cross: '交叉格',
      square: '方格',
      blank: '空白',
    },
    fontFamily: { label: '字体', kai: '楷体', song: '宋体', hei: '黑体', hand: '手写体' },
    paper: { label: '纸张' },
    untitled: '未命名字帖',
    export: {
      print: '打印',
      preparing: '正在生成…',
      progress: '{{completedPageCount}} / {{pageCount}} 页',
      writeFailed: '文件保存失败。',
      sheetTooLong: '“{{title}}”内容太多了，请分成几份字帖。',
      printFailed: '没能打开打印窗口，请重试，或改为导出 PDF。',
    },
  },
});
