import { getButton, openTab } from './support/app';
import { exportPdf, readModelText, readPreviewMarks } from './support/editor';
import { expect, test } from './support/test';
import { openLesson, selectVolume } from './support/textbook';
import { listTexts, readPdf } from '../test/read-pdf';

const LONG_PRESS_MS = 900;

async function openGradeTwo(page) {
  await page.goto('/');
  await getButton(page, 'Choose a textbook').click();
  await selectVolume(page, 2, 1);
}

test('acceptance 1: a lesson previews its write characters in the field grid', async ({ page }) => {
  await openGradeTwo(page);

  await getButton(page, /^Lesson 1, 小蝌蚪找妈妈/).click();
  await getButton(page, 'Next').click();

  expect(await readModelText(page)).toBe('两条哪宽那短孩成');
  const guides = (await readPreviewMarks(page)).filter(({ role }) => role === 'guide');
  expect(new Set(guides.map(({ text }) => text))).toEqual(new Set(['field']));
});

test('two taps from Home print the lesson, and Home then offers the next', async ({ page }) => {
  await openGradeTwo(page);
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Lesson 1, 小蝌蚪找妈妈/)).toBeVisible();

  await getButton(page, 'Make this lesson’s sheet').click();
  await Promise.all([page.waitForEvent('popup'), getButton(page, 'Print').click()]);

  await page.goto('/');
  await expect(getButton(page, /^Lesson 2, 我是什么/)).toBeVisible();
  await expect(getButton(page, '小蝌蚪找妈妈')).toBeVisible();
});

test('a whole unit is saved, and exported as one PDF in book order', async ({ page }) => {
  await openGradeTwo(page);
  await expect(getButton(page, /^Lesson 1, 小蝌蚪找妈妈/)).toBeVisible();
  await getButton(page, 'Whole unit: Unit 1').click();
  await expect(page.getByText('4 sheets · 4 pages')).toBeVisible();

  const { fileName, bytes } = await exportPdf(page);

  const { pages } = await readPdf(bytes);
  expect(fileName).toBe('Grade 2, Semester 1 Unit 1 Writing practice.pdf');
  expect(pages.map((pdfPage) => listTexts(pdfPage, 'model').join(''))).toEqual([
    '两条哪宽那短孩成',
    '升连起海洋许作法',
    '如果已经别轻发胆肚识',
    '转夹',
  ]);
  await page.goto('/');
  await openTab(page, 'Library');
  await expect(getButton(page, /^(小蝌蚪找妈妈|我是什么|植物妈妈有办法|语文园地一)/)).toHaveCount(
    4,
  );
});

test('a whole-unit dictation prints pinyin and no answers', async ({ page }) => {
  await page.goto('/textbook/unit?grade=2&semester=1&unit=1');
  await page.getByRole('radio', { name: 'Dictation' }).click();

  const { pages } = await readPdf((await exportPdf(page)).bytes);

  expect(pages.flatMap((pdfPage) => listTexts(pdfPage, 'model'))).toEqual([]);
  expect(listTexts(pages[3], 'pinyin')).toEqual(['zhuǎn', 'jiā']);
});

test('the picker reopens at the chosen volume, scrolled to the next lesson', async ({ page }) => {
  await page.goto('/textbook/unit?grade=2&semester=1&unit=6');
  await exportPdf(page);
  await page.goto('/textbook');
  await selectVolume(page, 2, 1);
  await getButton(page, 'Back').click();

  await getButton(page, 'Lessons').click();

  await expect(page.getByRole('radio', { name: 'Grade 2' })).toBeChecked();
  await expect(getButton(page, /^Lesson 18, 古诗二首, .*Up next$/)).toBeInViewport({ ratio: 1 });
});

test('a long press opens the stroke order and leaves the character ticked', async ({ page }) => {
  await openLesson(page);
  const checkbox = page.getByRole('checkbox', { name: '条 tiáo' });

  await checkbox.click({ delay: LONG_PRESS_MS });

  await expect(page).toHaveURL(/\/stroke-order\?character=/);
  await getButton(page, 'Back').click();
  await expect(checkbox).toBeChecked();
});
