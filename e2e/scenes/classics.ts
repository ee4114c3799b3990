export default {
  collections: async (page, t) => {
    await page.goto('/classics');
    await page.getByRole('button', { name: t('classics:collection.tang') }).waitFor();
  },
  pieces: async (page) => {
    await page.goto('/classics/song');
    await page.getByRole('button', { name: '清平乐·村居' }).waitFor();
  },
  'no-results': async (page, t) => {
    await page.goto('/classics');
    await page.getByRole('searchbox').fill('再别康桥');
    await page.getByText(t('classics:noResults.title')).waitFor();
  },
  lines: async (page) => {
    await page.goto('/classics/piece/thousand-character-classic-tian-di-xuan-huang');
    await page.getByRole('checkbox', { name: '日月盈昃' }).click();
  },
};
