export default {
  selected: async (page, t) => {
    await page.goto('/pen-control');
    await page.getByRole('checkbox', { name: t('penControl:pattern.wave') }).click();
    await page.getByRole('checkbox', { name: t('penControl:pattern.spiral') }).click();
    await page.getByText(t('pageCount', { count: 1 })).waitFor();
  },
};
