import { DOWNLOAD_TIMEOUT_MS, getButton, setFaults } from '../support/app';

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
  'export-progress': async (page, t) => {
    await page.goto('/library?seed=small&faults=fileWritePending');
    await getButton(page, t('library:selection.start')).click();
    for (const index of [0, 1]) await page.getByRole('checkbox').nth(index).click();
    await getButton(page, t('library:selection.export')).click();
    const progress = t('sheet:export.progress', { completedPageCount: 2, pageCount: 2 });
    await page.getByText(progress, { exact: true }).waitFor({ timeout: DOWNLOAD_TIMEOUT_MS });
  },
  'read-failed': async (page, t) => {
    await openLibrary(page);
    await setFaults(page, ['userRead']);
    await page.getByRole('searchbox').fill('风');
    await page.getByText(t('readFailed.title')).waitFor();
  },
  selection: async (page, t) => {
    await openLibrary(page);
    await getButton(page, t('library:selection.start')).click();
    for (const index of [0, 1, 3]) await page.getByRole('checkbox').nth(index).click();
  },
};
