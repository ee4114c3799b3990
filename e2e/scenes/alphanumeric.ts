import { selectOption } from '../support/app';

export default {
  empty: async (page, t) => {
    await page.goto('/alphanumeric');
    await page.getByRole('img', { name: t('alphanumeric:example') }).waitFor();
  },
  invalid: async (page) => {
    await page.goto('/alphanumeric');
    await page.getByRole('textbox').fill('ni3 hao3 zhogn');
    await page.getByRole('alert').waitFor();
  },
  english: async (page, t) => {
    await page.goto('/alphanumeric');
    await selectOption(page, t('sheet:sourceType.english'));
    await page.getByRole('textbox').fill('panda\nWe are going to the zoo today.');
    await page.getByRole('img', { name: 'panda' }).waitFor();
  },
  'numbers-preset': async (page, t) => {
    await page.goto('/alphanumeric');
    await selectOption(page, t('sheet:sourceType.numbers'));
    await page.getByRole('textbox').fill('3+4');
    await selectOption(page, t('alphanumeric:preset.timesTables'));
    await page.getByRole('img', { name: '×' }).waitFor();
  },
};
