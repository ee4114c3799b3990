import { getButton, openTab, selectOption } from '../support/app';

/** Indexes into the sample sheets of `dev/sample-sheets.ts`. */
const LESSON_INDEX = 0;
const LONG_PASSAGE_INDEX = 4;
const PEN_CONTROL_INDEX = 6;

async function openSampleSheet(page, index) {
  await page.goto(`/editor?sheetId=seed-sheet-${index}&seed=small`);
  await page
    .getByTestId(/^model:/)
    .first()
    .waitFor({ state: 'attached' });
}

export default {
  lesson: (page) => openSampleSheet(page, LESSON_INDEX),
  tracing: async (page, t) => {
    await openSampleSheet(page, LESSON_INDEX);
    await openTab(page, t('editor:section.tracing'));
    await selectOption(page, t('editor:traceMode.outline'));
  },
  'pen-control': (page) => openSampleSheet(page, PEN_CONTROL_INDEX),
  'typeface-fallback': async (page, t) => {
    await page.goto('/free-text');
    await page.getByRole('textbox').fill('學而時習之 溫故知新 讀書寫字 風雲');
    await getButton(page, t('next')).click();
    await openTab(page, t('editor:section.typeface'));
    await selectOption(page, t('sheet:fontFamily.hand'));
    await page.getByRole('status').getByText('學').waitFor();
  },
  'too-many-pages': async (page, t) => {
    await openSampleSheet(page, LONG_PASSAGE_INDEX);
    await openTab(page, t('editor:section.exercise'));
    await selectOption(page, t('editor:exercise.drill'));
    await page.getByText(t('tooManyPages')).waitFor();
  },
  readings: async (page, t) => {
    await openSampleSheet(page, LONG_PASSAGE_INDEX);
    await openTab(page, t('editor:section.exercise'));
    await getButton(page, t('editor:readings.title')).click();
    await page.getByRole('dialog').getByRole('radio').first().waitFor();
  },
  'full-screen': async (page, t) => {
    await openSampleSheet(page, LONG_PASSAGE_INDEX);
    await getButton(page, t('editor:preview.fullScreen')).click();
    await page.getByRole('dialog').getByRole('img').first().waitFor();
  },
  title: async (page, t) => {
    await openSampleSheet(page, LESSON_INDEX);
    await getButton(page, /小蝌蚪找妈妈/).click();
    await page.getByRole('textbox', { name: t('editor:rename.label') }).fill('字'.repeat(201));
  },
  'png-scope': async (page, t) => {
    await openSampleSheet(page, LONG_PASSAGE_INDEX);
    await getButton(page, t('editor:export.png')).click();
    await getButton(page, t('editor:export.allPages')).waitFor();
  },
  'missing-sheet': async (page, t) => {
    await page.goto('/editor?sheetId=deleted-sheet');
    await page.getByText(t('editor:unavailable.missing.title')).waitFor();
  },
};
