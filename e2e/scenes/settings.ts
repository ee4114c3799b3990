import { getButton } from '../support/app';

export default {
  tab: async (page, t) => {
    await page.goto('/settings');
    await page.getByText(t('settings:sheetDefaults')).waitFor();
  },
  'clear-data': async (page, t) => {
    await page.goto('/settings');
    await getButton(page, t('settings:clear.action')).click();
    await getButton(page, t('settings:clear.confirm')).waitFor();
  },
  about: async (page, t) => {
    await page.goto('/about');
    await page
      .getByText(t('settings:about.textbooks.edition', { edition: 2019 }))
      .first()
      .waitFor();
  },
  licences: async (page) => {
    await page.goto('/about/licences');
    await getButton(page, /^Make Me a Hanzi/).waitFor();
  },
  licence: async (page) => {
    await page.goto('/about/licences/0');
    await page.getByText('ARPHIC PUBLIC LICENSE', { exact: true }).waitFor();
  },
};
