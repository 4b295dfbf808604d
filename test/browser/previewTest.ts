import { test as baseTest, expect } from '@playwright/test';

import { createPreviewDriver, type PreviewDriver } from '@/dev/preview/automation/previewDriver';

/** Provides the driver, and fails any test that logs an error or a warning other than a simulated fault. */
export const test = baseTest.extend<{ preview: PreviewDriver }>({
  preview: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !message.text().includes('Simulated')) problems.push(message.text());
    });

    await runTest(createPreviewDriver(page));

    expect(problems).toEqual([]);
  },
});

export { expect };
