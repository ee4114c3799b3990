import { getButton, startClock } from '../support/app';

async function openLog(page, t) {
  await startClock(page);
  await page.goto('/practice-log?seed=small');
  await getButton(page, t('practiceLog:history.makeSheet')).waitFor();
}

async function openCheckIn(page, t) {
  await openLog(page, t);
  await getButton(page, t('practiceLog:checkIn.start')).click();
  await page.getByRole('textbox').fill('今天写得很认真，横画比昨天平多了。');
}

export default {
  empty: async (page, t) => {
    await page.goto('/practice-log');
    await page.getByText(t('practiceLog:history.emptyTitle')).waitFor();
  },
  streak: openLog,
  'check-in': openCheckIn,
  'choose-sheet': async (page, t) => {
    await openCheckIn(page, t);
    await getButton(page, t('practiceLog:sheet.change', { title: '小蝌蚪找妈妈' })).click();
    await page.getByRole('radio', { checked: true }).waitFor();
  },
  'checked-in': async (page, t) => {
    await openCheckIn(page, t);
    await getButton(page, t('practiceLog:checkIn.submit')).click();
    await getButton(page, t('practiceLog:checkIn.edit')).waitFor();
  },
  attempts: async (page, t) => {
    await openLog(page, t);
    await getButton(page, /^两, /).click();
    await page.getByText(t('practiceLog:history.missCount', { count: 0 })).waitFor();
  },
};
