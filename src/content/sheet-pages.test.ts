import fc from 'fast-check';

import { loadFallbackCharacters, loadThumbnail } from './sheet-pages';
import { sheetArbitrary } from '../../test/sheet-arbitraries';
import {
  buildText,
  defineSheet,
  getContentDatabase,
  getMarkBounds,
  listMarks,
  listMarkTexts,
  loadAllPages,
  loadFirstPage,
} from '../../test/sheet-pages';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 150 };

/** Returns what the sheet must print as models or prompts, in order and without spaces. */
function getExpectedText({ content, layout }) {
  if (content.kind === 'penControl') {
    return content.patternIds.map((id) => id.repeat(content.rowsPerPattern)).join('');
  }
  if (content.kind !== 'han')
    return (content.syllables ?? content.lines).join('').replace(/ /g, '');
  if (layout.exercise === 'dictation') return content.readings.join('');
  const hasPunctuation = layout.exercise === 'passage' && layout.showPunctuation;
  return content.text.replace(hasPunctuation ? /\s/g : /\P{Script=Han}/gu, '');
}

describe('any sheet', () => {
  test('prints all of its text in order', async () => {
    const property = fc.asyncProperty(sheetArbitrary, async (sheet) => {
      const isDictation = sheet.content.kind === 'han' && sheet.layout.exercise === 'dictation';

      const pages = await loadAllPages(sheet);

      const texts = pages.flatMap((page) => listMarkTexts(page, isDictation ? 'pinyin' : 'model'));
      expect(texts.join('').replace(/ /g, '')).toBe(getExpectedText(sheet));
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('stays inside the margins', async () => {
    const property = fc.asyncProperty(sheetArbitrary, async (sheet) => {
      const pages = await loadAllPages(sheet);

      const outsideMarks = pages.flatMap(({ marks, widthMm, heightMm }) =>
        marks
          .map((mark) => ({ role: mark.role, text: mark.text, ...getMarkBounds(mark) }))
          .filter(({ role, left, top, right, bottom }) => {
            const maxBottom = heightMm - (role === 'pageNumber' ? 8 : 15);
            return !(left >= 15 && right <= widthMm - 15 && top >= 10 && bottom <= maxBottom);
          }),
      );
      expect(outsideMarks).toEqual([]);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('has a 4:3 thumbnail of at most 38 marks', async () => {
    const property = fc.asyncProperty(sheetArbitrary, async (sheet) => {
      const { crop, marks } = await loadThumbnail(await getContentDatabase(), sheet);

      expect(crop.widthMm / crop.heightMm).toBeCloseTo(4 / 3);
      expect(marks.length).toBeLessThanOrEqual(38);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('loadThumbnail', () => {
  test('draws only the first characters, also of a sheet past the page limit', async () => {
    const sheet = defineSheet(buildText('春夏秋冬'.repeat(200)));

    const thumbnail = await loadThumbnail(await getContentDatabase(), sheet);

    expect(listMarkTexts(thumbnail, 'model')).toEqual(['春夏']);
  });

  test('crops around the first line of a centred poem', async () => {
    const sheet = defineSheet(buildText('床前明月光', '', { isVerse: true }), {
      exercise: 'passage',
    });

    const thumbnail = await loadThumbnail(await getContentDatabase(), sheet);

    expect(listMarkTexts(thumbnail, 'model')).toEqual(['床前明月光']);
    expect(thumbnail.crop.xMm + thumbnail.crop.widthMm / 2).toBeCloseTo(105);
  });
});

describe('a character that the typeface lacks', () => {
  const content = buildText('永學', 'yǒng xué');

  test('is drawn in regular script', async () => {
    const page = await loadFirstPage(content, { fontFamily: 'hand' });

    expect(listMarks(page, 'model').map((mark) => mark.fontFamily)).toEqual(['hand', 'kai']);
  });

  test.each([
    { exercise: 'drill', expected: ['學'] },
    { exercise: 'dictation', expected: [] },
  ])('is reported as $expected for a $exercise', async ({ exercise, expected }) => {
    const sheet = defineSheet(content, { fontFamily: 'hand', exercise });

    expect(await loadFallbackCharacters(await getContentDatabase(), sheet)).toEqual(expected);
  });
});
