import { defineMessages } from '../define-messages';

export const penControl = defineMessages({
  en: {
    title: 'Pen control',
    hint: 'From basic to advanced',
    pattern: {
      horizontal: 'Horizontal lines',
      vertical: 'Vertical lines',
      wave: 'Waves',
      zigzag: 'Zigzags',
      spiral: 'Spirals',
      nestedSquare: 'Nested squares',
      crossDiagonal: 'Crossing diagonals',
    },
    patternLabel: '{{name}}, difficulty {{level}} of {{maxLevel}}',
    rowsPerPattern: 'Rows per pattern',
    noSelection: 'Pick a pattern',
    patternCount_one: '{{count}} pattern',
    patternCount_other: '{{count}} patterns',
    rowCount_one: '{{count}} row',
    rowCount_other: '{{count}} rows',
    sheetTitle: 'Pen control: {{name}}',
  },
  'zh-Hans': {
    title: '控笔训练',
    hint: '由易到难，可以多选',
    pattern: {
      horizontal: '横线',
      vertical: '竖线',
      wave: '波浪线',
      zigzag: '折线',
      spiral: '螺旋线',
      nestedSquare: '回字纹',
      crossDiagonal: '交叉斜线',
    },
    patternLabel: '{{name}}，难度 {{level}} 级，共 {{maxLevel}} 级',
    rowsPerPattern: '每种图案的行数',
    noSelection: '请选择图案',
    patternCount_other: '已选 {{count}} 种',
    rowCount_other: '{{count}} 行',
    sheetTitle: '控笔训练·{{name}}',
  },
});
