// The accessibility audit of one screen state.
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { findControlProblems, findTextProblems } from './layoutProblems';

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .include('[aria-label="Phone"]')
    .setLegacyMode()
    .options({ rules: { 'color-contrast-enhanced': { enabled: true } } })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`)
  );
}

/** Set SCREENSHOT_DIRECTORY to keep a picture of every audited state. */
async function saveScreenshot(phone, fileName) {
  const { SCREENSHOT_DIRECTORY } = process.env;
  if (!SCREENSHOT_DIRECTORY) return;
  await phone.screenshot({
    path: path.join(SCREENSHOT_DIRECTORY, `${fileName}.png`),
  });
}

/**
 * Checks the current screen with axe at 7:1 contrast in light and dark, then its
 * controls and text at the default size and at 200% on a 320 pt screen.
 */
export async function expectAccessibleScreen(
  { page, phone, simulator },
  stateName
) {
  async function expectValidLayout(description) {
    expect
      .soft(await phone.evaluate(findControlProblems), description)
      .toEqual([]);
    expect
      .soft(await phone.evaluate(findTextProblems), description)
      .toEqual([]);
  }

  async function setDisplay(textSize, isSmallScreen) {
    // Forced events reach the simulator behind a modal dialog, and keep the focus.
    await simulator
      .getByLabel('Text size')
      .selectOption(textSize, { force: true });
    await simulator.getByLabel('Small screen').dispatchEvent('click');
    await expect(phone).toHaveAttribute('data-small', String(isSmallScreen));
    await page.evaluate(
      () =>
        new Promise(resolve => requestIdleCallback(resolve, { timeout: 500 }))
    );
  }

  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    expect
      .soft(await findAxeViolations(page), `${stateName}, ${colorScheme}`)
      .toEqual([]);
    await saveScreenshot(phone, `${stateName}-${colorScheme}`);
  }
  await expectValidLayout(stateName);

  await setDisplay('200%', true);
  await expectValidLayout(`${stateName}, 200% text at 320 pt`);
  await saveScreenshot(phone, `${stateName}-large`);
  await setDisplay('100%', false);
}

/** Audits the screen once `text` is visible on it. */
export async function auditWhenShown(app, text, stateName) {
  await expect(
    app.phone.getByText(text).filter({ visible: true }).first()
  ).toBeVisible();
  await expectAccessibleScreen(app, stateName);
}
