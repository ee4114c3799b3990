import {
  decodePDFRawStream,
  PDFDict,
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFRawStream,
  type PDFObject,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { chunk, round, uniq } from 'es-toolkit';

const MM_PER_POINT = 25.4 / 72;
const TOKEN_PATTERN = /<<.*?>>|\[.*?\]|\S+/g;
const OPERATOR_PATTERN = /^[a-z]+$/i;

/** In millimetres from the top left corner of the page. */
interface Point {
  x: number;
  y: number;
}

/** What one marked-content sequence paints. */
interface PdfMark {
  role: string;
  text: string;
  /** `#RRGGBB` */
  color: string;
  /** Null for a fill. */
  lineWidthMm: number | null;
  isDashed: boolean;
  /** The end points of the segments of each subpath. Control points are left out. */
  subpaths: Point[][];
}

interface PdfPage {
  widthPt: number;
  heightPt: number;
  marks: PdfMark[];
}

interface Pdf {
  title: string | undefined;
  printScaling: string | undefined;
  pages: PdfPage[];
}

/** The graphics state. The app's transforms only scale and translate. */
interface State {
  scaleX: number;
  scaleY: number;
  x: number;
  y: number;
  fillColor: string;
  strokeColor: string;
  lineWidth: number;
  isDashed: boolean;
}

function readTokens(stream: PDFObject | undefined): string[] {
  if (!(stream instanceof PDFRawStream)) throw new Error('Expected a content stream');
  const content = Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1');
  return content.match(TOKEN_PATTERN) ?? [];
}

function formatColor(channels: number[]): string {
  const bytes = Buffer.from(channels.map((channel) => Math.round(channel * 255)));
  return `#${bytes.toString('hex').toUpperCase()}`;
}

function startMark([tag = '', properties = '']: string[]): PdfMark {
  const text = PDFHexString.of(/<(\w*)>/.exec(properties)?.[1] ?? '').decodeText();
  return { role: tag.slice(1), text, color: '', lineWidthMm: null, isDashed: false, subpaths: [] };
}

function updateState(state: State, operator: string, operands: string[]): State {
  const numbers = operands.map(Number);
  const [a = 0, , , d = 0, e = 0, f = 0] = numbers;
  switch (operator) {
    case 'cm':
      return {
        ...state,
        scaleX: state.scaleX * a,
        scaleY: state.scaleY * d,
        x: state.x + e * state.scaleX,
        y: state.y + f * state.scaleY,
      };
    case 'rg':
      return { ...state, fillColor: formatColor(numbers) };
    case 'RG':
      return { ...state, strokeColor: formatColor(numbers) };
    case 'w':
      return { ...state, lineWidth: a };
    case 'd':
      return { ...state, isDashed: operands[0] !== '[]' };
    case 'h':
    case 'j':
    case 'J':
    case 'EMC':
      return state;
    default:
      throw new Error(`Unexpected PDF operator "${operator}"`);
  }
}

function readMarks(page: PDFPage): PdfMark[] {
  const forms = page.node.Resources()?.lookup(PDFName.XObject, PDFDict);
  const marks: PdfMark[] = [];
  const savedStates: State[] = [];
  let state: State = {
    scaleX: MM_PER_POINT,
    scaleY: -MM_PER_POINT,
    x: 0,
    y: page.getHeight() * MM_PER_POINT,
    fillColor: '#000000',
    strokeColor: '#000000',
    lineWidth: 1,
    isDashed: false,
  };

  function runOperator(operator: string, operands: string[]): void {
    const mark = marks.at(-1);
    if (operator === 'BDC') marks.push(startMark(operands));
    else if (operator === 'q') savedStates.push(state);
    else if (operator === 'Q') state = savedStates.pop() ?? state;
    else if (operator === 'Do') runStream(forms?.lookup(PDFName.of(operands.join('').slice(1))));
    else if (mark && ['m', 'l', 'c'].includes(operator)) {
      const [x = 0, y = 0] = operands.slice(-2).map(Number);
      if (operator === 'm') mark.subpaths.push([]);
      mark.subpaths.at(-1)?.push({ x: state.x + x * state.scaleX, y: state.y + y * state.scaleY });
    } else if (mark && operator === 'f') mark.color = state.fillColor;
    else if (mark && operator === 'S') {
      mark.color = state.strokeColor;
      mark.lineWidthMm = round(state.lineWidth * state.scaleX, 3);
      mark.isDashed = state.isDashed;
    } else state = updateState(state, operator, operands);
  }

  function runStream(stream: PDFObject | undefined): void {
    let operands: string[] = [];
    for (const token of readTokens(stream)) {
      if (OPERATOR_PATTERN.test(token)) {
        runOperator(token, operands);
        operands = [];
      } else {
        operands.push(token);
      }
    }
  }

  runStream(page.node.Contents());
  return marks;
}

/** Interprets a PDF of the app. Throws on any other operator, such as one for transparency. */
export async function readPdf(bytes: Uint8Array): Promise<Pdf> {
  const document = await PDFDocument.load(bytes, { throwOnInvalidObject: true });
  return {
    title: document.getTitle(),
    printScaling: document.catalog.getViewerPreferences()?.getPrintScaling(),
    pages: document.getPages().map((page) => ({
      widthPt: page.getWidth(),
      heightPt: page.getHeight(),
      marks: readMarks(page),
    })),
  };
}

/** Returns the text of each mark with `role`, in painting order. */
export function listTexts(page: PdfPage, role: string): string[] {
  return page.marks.filter((mark) => mark.role === role).map((mark) => mark.text);
}

/** Returns the distinct widths and heights of the cells, measured between their drawn borders. */
export function listCellSizesMm(page: PdfPage): number[] {
  const borders = page.marks.filter((mark) => mark.role === 'border' && mark.text !== '');
  const sizes = borders.flatMap((mark) => {
    const verticals = chunk(mark.subpaths.flat(), 2).flatMap(([start, end]) =>
      start && end && start.x === end.x ? [{ x: start.x, height: end.y - start.y }] : [],
    );
    const widths = verticals.slice(1).map(({ x }, index) => x - (verticals[index]?.x ?? 0));
    return [...widths, ...verticals.map(({ height }) => height)];
  });
  return uniq(sizes.map((size) => round(size, 2)));
}
