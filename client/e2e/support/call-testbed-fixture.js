import { test as baseTest } from '@playwright/test';

import { CallTestbed } from '../../../dev/testing/calls/call-testbed';

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  testbed: async ({}, provide) => {
    const testbed = new CallTestbed();
    try {
      await testbed.start();
      await provide(testbed);
    } finally {
      await testbed.stop();
    }
  },
});
