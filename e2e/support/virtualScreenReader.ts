// Operates the phone as a screen reader does: by stepping through the
// accessibility tree and activating what it announces.
import { fileURLToPath } from 'node:url';
import { expect } from '@playwright/test';

const MODULE_URL = '/virtual-screen-reader.js';
const MODULE_PATH = fileURLToPath(
  import.meta.resolve('@guidepup/virtual-screen-reader/browser.js')
);
const MAX_STEP_COUNT = 120;

async function stepUntilAnnounced({ pattern, maxStepCount }) {
  const phrases = [];
  while (phrases.length < maxStepCount) {
    await globalThis.reader.next();
    const phrase = await globalThis.reader.lastSpokenPhrase();
    if (pattern.test(phrase)) return phrase;
    phrases.push(phrase);
  }
  throw new Error(
    `${pattern} matches none of:\n${[...new Set(phrases)].join('\n')}`
  );
}

export async function startScreenReader({ page, phone }) {
  await page.route(`**${MODULE_URL}`, route =>
    route.fulfill({ path: MODULE_PATH })
  );
  await phone.evaluate(async (container, moduleUrl) => {
    globalThis.reader = (await import(moduleUrl)).virtual;
    await globalThis.reader.start({ container });
  }, MODULE_URL);

  /** Returns the first announcement that matches, retrying while the screen loads. */
  async function moveToItem(pattern) {
    let phrase;
    await expect(async () => {
      phrase = await page.evaluate(stepUntilAnnounced, {
        pattern,
        maxStepCount: MAX_STEP_COUNT,
      });
    }).toPass({ timeout: 60_000 });
    return phrase;
  }

  return {
    moveToItem,
    /** Waits for the app to move the focus to a matching item. */
    waitForFocus: pattern =>
      expect
        .poll(() => page.evaluate(() => globalThis.reader.lastSpokenPhrase()))
        .toMatch(pattern),
    activateItem: async pattern => {
      await moveToItem(pattern);
      await page.evaluate(() => globalThis.reader.act());
    },
    typeText: async (pattern, text) => {
      await moveToItem(pattern);
      await page.evaluate(keys => globalThis.reader.type(keys), text);
    },
  };
}
