import { getButton, receiveDownload } from '../support/app';
import { createTouchscreen, getMedians } from '../support/strokes';

async function enterQuery(page, text) {
  await page.goto('/stroke-order');
  await page.getByRole('searchbox').fill(text);
}

export default {
  suggestions: async (page) => {
    await page.goto('/stroke-order');
    await getButton(page, '永 yǒng').waitFor();
  },
  'lesson-suggestions': async (page, t) => {
    await page.goto('/textbook/unit?grade=2&semester=1&unit=1');
    await receiveDownload(page, () => getButton(page, t('textbook:unit.exportPdf')).click());
    await getButton(page, t('back')).click();
    await getButton(page, t('home:tiles.strokeOrder')).click();
    await page.getByText(t('strokeOrder:search.nextLesson', { title: '' })).waitFor();
  },
  'pinyin-results': async (page) => {
    await enterQuery(page, 'zhuang');
    await getButton(page, '装 zhuāng').waitFor();
  },
  'no-results': async (page, t) => {
    await enterQuery(page, '123');
    await page.getByText(t('strokeOrder:search.none')).waitFor();
  },
  demonstration: async (page, t) => {
    await page.goto('/stroke-order?character=永');
    const name = t('strokeOrder:strokeName.横撇');
    await getButton(page, t('strokeOrder:namedStep', { number: 3, name })).click();
  },
  'many-strokes': async (page, t) => {
    await page.goto('/stroke-order?character=矗');
    await getButton(page, t('strokeOrder:playback.next')).click();
  },
  unavailable: async (page, t) => {
    await page.goto('/stroke-order?character=〇');
    await page.getByText(t('strokeOrder:unavailable')).waitFor();
  },
  'trace-hint': async (page, t) => {
    const [first, second, third] = await getMedians('永');
    const reversed = [...third].reverse();
    await page.goto('/trace?character=永');
    await (await createTouchscreen(page)).drawStrokes(first, second, reversed, reversed, reversed);
    await page.getByText(t('strokeOrder:trace.hint')).waitFor();
  },
  'trace-result': async (page, t) => {
    const medians = await getMedians('永');
    await page.goto('/trace?character=永&characters=永远');
    await (await createTouchscreen(page)).drawStrokes(medians[0], medians[2], ...medians.slice(1));
    await page.getByText(t('strokeOrder:result.good')).waitFor();
  },
  'trace-save-failed': async (page, t) => {
    await page.goto('/trace?character=一&faults=userWrite');
    await (await createTouchscreen(page)).drawStrokes(...(await getMedians('一')));
    await page.getByText(t('strokeOrder:result.saveFailed')).waitFor();
  },
};
