import { getButton, selectOption } from '../support/app';
import { openLesson } from '../support/textbook';

async function addText(page, t, text) {
  await openLesson(page);
  await getButton(page, t('textbook:add.title')).click();
  await page.getByRole('textbox').fill(text);
  await getButton(page, t('textbook:add.submit')).click();
}

export default {
  lessons: async (page) => {
    await page.goto('/textbook');
    await getButton(page, /天地人/).waitFor();
  },
  'earlier-edition': async (page, t) => {
    await page.goto('/textbook');
    await page
      .getByRole('radio', { name: t('textbook:grade.name', { grade: 6, numeral: '六' }) })
      .click();
    await page.getByRole('radio', { name: t('textbook:semester.second') }).click();
    await getButton(page, /北京的春节/).waitFor();
  },
  lesson: (page) => openLesson(page),
  'no-write-characters': (page) => openLesson(page, '2024-g1-s1-u1-literacy-1'),
  'pinyin-lesson': (page) => openLesson(page, '2024-g1-s1-u2-pinyin-4'),
  'no-characters': async (page, t) => {
    await page.goto('/textbook/2019-g6-s2-u2-reading-7');
    await page.getByText(t('textbook:lesson.empty.title')).waitFor();
  },
  'add-refused': async (page, t) => {
    await addText(page, t, 'chun');
    await page.getByText(t('textbook:add.noCharacters')).waitFor();
  },
  added: async (page, t) => {
    await addText(page, t, '装两a');
    await page.getByRole('checkbox', { name: /装/ }).waitFor();
  },
  unit: async (page) => {
    await page.goto('/textbook/unit?grade=3&semester=2&unit=8');
    await page.getByRole('radiogroup').waitFor();
  },
  'unit-dictation': async (page, t) => {
    await page.goto('/textbook/unit?grade=2&semester=1&unit=1');
    await selectOption(page, t('textbook:unit.exercise.dictation'));
    await page.getByRole('switch').click();
  },
};
