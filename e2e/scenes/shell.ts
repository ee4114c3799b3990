export default {
  'first-launch': async (page, t) => {
    // The request stays pending, like a slow copy of the content database.
    await page.route(/content\.db/, () => undefined);
    await page.goto('/');
    await page.getByText(t('launch.preparing')).waitFor();
  },
  'open-failed': async (page, t) => {
    await page.goto('/?faults=userOpen');
    await page.getByText(t('launch.failedTitle')).waitFor();
  },
  'not-found': async (page, t) => {
    await page.goto('/no-such-route');
    await page.getByText(t('notFound')).waitFor();
  },
};
