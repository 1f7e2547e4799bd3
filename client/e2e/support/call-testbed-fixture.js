import { test as baseTest } from '@playwright/test';

import { CallTestbed } from '../../../dev/testing/calls/call-testbed';

export { expect } from '@playwright/test';

export const test = baseTest.extend({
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
