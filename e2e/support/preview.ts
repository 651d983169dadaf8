// Drives the preview page through its accessible names.
import { expect } from '@playwright/test';

const WALK_TIMEOUT_MS = 200_000;

export async function openPreview(page, previewUrl) {
  await page.goto(previewUrl);
  const phone = page.getByRole('region', { name: 'Phone' });
  const simulator = page.getByRole('region', { name: 'Simulator' });
  const speech = simulator.getByRole('log', { name: 'Speech' });
  await expect(phone.getByRole('tablist')).toBeVisible();

  const pressButton = name =>
    phone.getByRole('button', { name }).first().click();

  async function searchFor(text) {
    const searchField = phone.getByLabel('Search for a place');
    await searchField.fill(text);
    await searchField.press('Enter');
  }

  async function previewRoute(
    text = 'central library',
    resultName = /^Central Library/
  ) {
    await searchFor(text);
    await pressButton(resultName);
  }

  return {
    page,
    phone,
    simulator,
    speech,
    haptics: simulator.getByRole('log', { name: 'Haptics' }),
    pressButton,
    searchFor,
    previewRoute,
    openTab: name => phone.getByRole('tab', { name }).click(),
    pressSimulatorButton: name =>
      simulator.getByRole('button', { name }).click(),
    getTranscript: () => speech.getByRole('listitem').allTextContents(),
    /** Allows time for a whole walk at the fast pace. */
    waitForSpeech: text =>
      expect(speech).toContainText(text, { timeout: WALK_TIMEOUT_MS }),
    startGuidance: async (text, resultName) => {
      await previewRoute(text, resultName);
      await pressButton(/^Start/);
    },
    walkFast: async () => {
      await simulator.getByLabel('Pace').selectOption('Fast');
      await simulator.getByRole('button', { name: 'Walk the route' }).click();
    },
  };
}
