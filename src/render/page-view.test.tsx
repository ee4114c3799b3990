import { render, screen } from '@testing-library/react-native';
import { round, zip } from 'es-toolkit';
import { Path } from 'react-native-svg';

import { loadThumbnail } from '@/content/sheet-pages';

import { PageView } from './page-view';
import { createPdfWriter } from './pdf/pdf-writer';
import { ThumbnailView } from './thumbnail-view';
import { readPdf } from '../../test/read-pdf';
import { buildText, defineSheet, getContentDatabase, loadFirstPage } from '../../test/sheet-pages';

const LESSON = buildText('两 条', 'liǎng tiáo');

function listPathProps() {
  return screen.UNSAFE_getAllByType(Path).map((path) => path.props);
}

/** Returns the end point of each segment of a `Path`, in millimetres. */
function listSvgPoints({ d, transform: [scaleX, , , scaleY, xMm, yMm] }) {
  let start = [0, 0];
  let current = [0, 0];
  return d.match(/[Mmlqcz][^Mmlqcz]*/g).flatMap(([command, ...operands]) => {
    if (command === 'z') {
      current = start;
      return [];
    }
    const [x, y] = operands.join('').split(' ').slice(-2).map(Number);
    current = command === 'M' ? [x, y] : [current[0] + x, current[1] + y];
    if (command.toLowerCase() === 'm') start = current;
    return { x: xMm + current[0] * scaleX, y: yMm + current[1] * scaleY };
  });
}

function getSvgPaint({ fill, stroke, strokeWidth, strokeDasharray, transform }) {
  return {
    color: stroke ?? fill,
    lineWidthMm: stroke ? round(strokeWidth * transform[0], 3) : null,
    isDashed: strokeDasharray !== undefined,
  };
}

test.each([
  { name: 'a drill', content: LESSON, layout: {} },
  {
    name: 'an outline passage',
    content: LESSON,
    layout: { exercise: 'passage', traceMode: 'outline', fontFamily: 'song', paper: 'Letter' },
  },
  { name: 'English', content: { kind: 'english', lines: ['Hello, world!'] }, layout: {} },
  {
    name: 'numbers',
    content: { kind: 'numbers', lines: ['8', '6 ÷ 2 ='], preset: null },
    layout: {},
  },
  {
    name: 'pen control',
    content: { kind: 'penControl', patternIds: ['spiral'], rowsPerPattern: 1 },
    layout: {},
  },
])('the SVG and the PDF of $name agree to 0.01 mm', async ({ content, layout }) => {
  const page = await loadFirstPage(content, layout);
  const writer = await createPdfWriter('');
  writer.addPage(page);
  const [{ marks }] = (await readPdf(await writer.save())).pages;

  render(<PageView page={page} width={350} />);

  const pointPairs = zip(
    listPathProps().flatMap(listSvgPoints),
    marks.flatMap((mark) => mark.subpaths.flat()),
  );
  expect(
    pointPairs.filter(([svg, pdf]) => Math.hypot(svg.x - pdf.x, svg.y - pdf.y) > 0.01),
  ).toEqual([]);
  expect(marks).toMatchObject(listPathProps().map(getSvgPaint));
});

test('test ids name the characters, the typeface and the grid', async () => {
  const page = await loadFirstPage(LESSON, { gridType: 'rice', fontFamily: 'song', fadeCount: 2 });

  render(<PageView page={page} width={350} />);

  expect(screen.getAllByTestId('model:两:song')).toHaveLength(1);
  expect(screen.getAllByTestId('trace:两:song')).toHaveLength(2);
  expect(screen.getAllByTestId('guide:rice')).toHaveLength(10);
});

test('a page is an image labelled with its characters', async () => {
  render(<PageView page={await loadFirstPage(LESSON)} width={350} />);

  expect(screen.getByRole('img', { name: '两 条' })).toBeOnTheScreen();
});

test('a full default page of 24-stroke characters has fewer than 200 paths', async () => {
  const page = await loadFirstPage(buildText('矗'.repeat(10), 'chù '.repeat(10)));

  render(<PageView page={page} width={350} />);

  expect(listPathProps().length).toBeLessThan(200);
});

test('a thumbnail joins its characters into one path', async () => {
  const thumbnail = await loadThumbnail(await getContentDatabase(), defineSheet(LESSON));

  render(<ThumbnailView thumbnail={thumbnail} width={120} />);

  expect(listPathProps().map((props) => props.testID)).toContain('model:两条:kai');
});
