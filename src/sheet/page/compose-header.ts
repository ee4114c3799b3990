import { getPrintedTitle } from './get-printed-title';
import type { Box, Mark } from './page';
import type { LabelElement, PageElement } from './page-element';
import type { Pagination } from './paginate-sheet';
import { createLineOutline, createShape } from '../geometry/outline';
import { ANNOTATION_COLOR, BLANK_LINE_COLOR, LABEL_COLOR, MODEL_COLOR } from '../marks/palette';

const TITLE_EM_MM = 8.4;
const LABEL_EM_MM = 4.4;
const PAGE_NUMBER_EM_MM = 3.6;
const BLANK_LABELS = ['姓名', '班级', '日期'];
const BLANK_LABEL_WIDTH_MM = 10.5;
const BLANK_LABEL_HEIGHT_MM = 5;
const BLANK_GAP_MM = 12;
const BLANK_LINE_PEN = { widthMm: 0.18 };
const BLANK_LINE_MM_PER_UNIT = 0.01;

function createLabel(box: Box, text: string, style: Partial<LabelElement>): LabelElement {
  return {
    kind: 'label',
    role: 'label',
    color: LABEL_COLOR,
    maxEmMm: LABEL_EM_MM,
    align: 'center',
    box,
    text: text.normalize(),
    ...style,
  };
}

function createBlankLine(xMm: number, yMm: number, widthMm: number): Mark {
  return {
    role: 'label',
    text: '',
    shapes: [createShape(createLineOutline([[0, 0, widthMm / BLANK_LINE_MM_PER_UNIT, 0]]))],
    xMm,
    yMm,
    scaleX: BLANK_LINE_MM_PER_UNIT,
    scaleY: BLANK_LINE_MM_PER_UNIT,
    color: BLANK_LINE_COLOR,
    pen: BLANK_LINE_PEN,
  };
}

function composeBlanks(box: Box): PageElement[] {
  const pitchMm = (box.widthMm + BLANK_GAP_MM) / BLANK_LABELS.length;
  const lineWidthMm = pitchMm - BLANK_GAP_MM - BLANK_LABEL_WIDTH_MM;
  const bottomMm = box.yMm + box.heightMm;
  return BLANK_LABELS.flatMap((text, index) => {
    const labelBox = {
      xMm: box.xMm + index * pitchMm,
      yMm: bottomMm - BLANK_LABEL_HEIGHT_MM,
      widthMm: BLANK_LABEL_WIDTH_MM,
      heightMm: BLANK_LABEL_HEIGHT_MM,
    };
    return [
      createLabel(labelBox, text, { align: 'left' }),
      createBlankLine(labelBox.xMm + labelBox.widthMm, bottomMm, lineWidthMm),
    ];
  });
}

export function composeHeader({ sheet, sheetRows, frame }: Pagination): PageElement[] {
  const titleStyle = { role: 'title', color: MODEL_COLOR, maxEmMm: TITLE_EM_MM } as const;
  return [
    createLabel(frame.title, getPrintedTitle(sheet), titleStyle),
    ...(sheet.layout.showDate ? composeBlanks(frame.blanks) : []),
    createLabel(frame.subtitle, sheetRows.subtitle ?? '', { color: ANNOTATION_COLOR }),
  ];
}

export function composeFooter({ frame, pageCount }: Pagination, pageIndex: number): PageElement {
  const text = `${pageIndex + 1} / ${pageCount}`;
  return createLabel(frame.footer, text, { role: 'pageNumber', maxEmMm: PAGE_NUMBER_EM_MM });
}
