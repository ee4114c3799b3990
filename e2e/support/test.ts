import { test as baseTest, expect } from '@playwright/test';

/** Fails a test whose page throws or logs an error, such as a React warning. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
