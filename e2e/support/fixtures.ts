// Playwright fixtures: one stack per worker, and one fresh phone per test.
import { randomInt } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { openPreview } from './preview';
import { startStack } from './stack';

// Each phone claims its own documentation-range address, so that tests do not
// share a rate limit.
function createClientHeaders() {
  const prefix = randomInt(0x10000).toString(16);
  return { 'X-Forwarded-For': `2001:db8:${prefix}::1` };
}

export const test = base.extend({
  mapPath: [null, { scope: 'worker', option: true }],

  stack: [
    async ({ mapPath }, use) => {
      const stack = await startStack(mapPath);
      try {
        await stack.waitUntilReady();
        await use(stack);
      } finally {
        await stack.stop();
      }
    },
    { scope: 'worker', timeout: 240_000 },
  ],

  /** Opens a phone in a new browser context. An uncaught page error fails the test. */
  openPhone: async ({ browser, stack }, use) => {
    const contexts = [];
    const pageErrors = [];
    await use(async () => {
      const context = await browser.newContext({
        extraHTTPHeaders: createClientHeaders(),
      });
      contexts.push(context);
      context.on('weberror', webError => pageErrors.push(webError.error()));
      return openPreview(await context.newPage(), stack.previewUrl);
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },

  app: async ({ openPhone }, use) => {
    await use(await openPhone());
  },
});

export { expect };
