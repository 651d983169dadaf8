// Wearable steps on a phone that `openPreview` returned.
import { expect } from '@playwright/test';

export async function scanForWearable(app) {
  await app.simulator.getByLabel('Wearable on').check();
  await app.openTab('Device');
  await app.pressButton('Scan');
}

/** It ends on the Device tab. */
export async function pairWearable(app) {
  await scanForWearable(app);
  await app.pressButton(/^Pair Noonward/);
  await expect(app.phone.getByText('Connected', { exact: true })).toBeVisible();
}
