import { getButton } from '../support/app';

async function openLibrary(page) {
  await page.goto('/library?seed=small');
  await page
    .getByTestId(/^model:/)
    .first()
    .waitFor();
}

async function openMenu(page, t) {
  await openLibrary(page);
  await getButton(page, t('library:menu.open', { title: '我是什么' })).click();
}

export default {
  empty: async (page, t) => {
    await page.goto('/library');
    await page.getByText(t('library:empty')).waitFor();
  },
  list: openLibrary,
  'no-results': async (page, t) => {
    await openLibrary(page);
    await page.getByRole('searchbox').fill('zzz');
    await page.getByText(t('library:noResults.title')).waitFor();
  },
  menu: openMenu,
  undo: async (page, t) => {
    await openMenu(page, t);
    await getButton(page, t('library:menu.delete')).click();
    await getButton(page, t('library:undo')).click({ trial: true });
  },
  selection: async (page, t) => {
    await openLibrary(page);
    await getButton(page, t('library:selection.start')).click();
    for (const index of [0, 1, 3]) await page.getByRole('checkbox').nth(index).click();
  },
};
