import { test as baseTest, expect } from '@playwright/test';

import { createAppDriver } from '@/test/e2e/support/app-driver';

/** Provides `app`: a fresh install on 2027-01-07. An uncaught error in the page fails the test. */
export const test = baseTest.extend({
  app: async ({ page, locale }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    const app = createAppDriver(page, locale.slice(0, 2));
    await app.setToday('2027-01-07');
    await runTest(app);
    expect(pageErrors).toEqual([]);
  },
});
