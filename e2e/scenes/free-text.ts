const POEM = '春眠不觉晓，处处闻啼鸟。夜来风雨声，花落知多少。';

async function openFreeText(page, text) {
  await page.goto('/free-text');
  await page.getByRole('textbox').fill(text);
}

export default {
  empty: async (page) => {
    await page.goto('/free-text');
    await page.getByRole('textbox').waitFor();
  },
  'removed-symbols': async (page, t) => {
    await openFreeText(page, `${POEM}★ OK`);
    await page.getByText(t('textInput:removed', { characters: '★ O K' })).waitFor();
  },
  'too-many-pages': async (page, t) => {
    await openFreeText(page, POEM.repeat(60));
    await page.getByText(t('freeText:usePassage')).waitFor();
  },
  'too-long': async (page, t) => {
    await openFreeText(page, POEM.repeat(90));
    await page.getByText(t('textInput:summary.tooLong')).waitFor();
  },
};
