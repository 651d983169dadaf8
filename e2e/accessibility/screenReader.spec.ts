// Whole tasks, completed from the accessibility tree alone.
import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures';
import { startScreenReader } from '../support/virtualScreenReader';

async function launchWithScreenReader(app) {
  await expect(app.phone.locator(':focus')).toBeVisible();
  return startScreenReader(app);
}

async function openLibraryPreview(reader) {
  await reader.typeText(
    /^(search|text)box, Search for a place/,
    'central library{Enter}'
  );
  await reader.waitForFocus(/^button, Central Library.*o'clock/);
  await reader.activateItem(/^button, Central Library.*2 Market Square/);
  await reader.waitForFocus(/minutes/);
}

test('My Location takes one activation from launch', async ({ app }) => {
  const reader = await launchWithScreenReader(app);

  await reader.activateItem(/^button, My Location/);

  await expect(app.speech).toContainText('14 Mill Street');
});

test('a screen reader completes search to arrival', async ({ app }) => {
  const reader = await launchWithScreenReader(app);
  await openLibraryPreview(reader);

  await reader.activateItem(/^button, Start/);
  await app.walkFast();
  await app.waitForSpeech('You have arrived');

  expect(await reader.moveToItem(/^button, Find the door/)).toMatch(
    /distance/i
  );
});

test('a recent destination starts in two activations from launch', async ({
  app,
}) => {
  await app.previewRoute();
  await expect(app.phone.getByRole('button', { name: /^Start/ })).toBeVisible();
  await app.page.reload();
  const reader = await launchWithScreenReader(app);

  await reader.activateItem(/^button, Central Library/);
  await reader.waitForFocus(/minutes/);
  await reader.activateItem(/^button, Start/);

  await expect(app.speech).toContainText('Walk along Mill Street');
});

test('a screen reader completes sign-up to a saved place', async ({ app }) => {
  const reader = await launchWithScreenReader(app);
  await openLibraryPreview(reader);

  await reader.activateItem(/^button, Save/);
  await reader.waitForFocus(/^heading, Sign In/);
  await reader.activateItem(/^button, Create Account/);
  await reader.waitForFocus(/^heading, Create Account/);
  await reader.typeText(/^textbox, Email/, `${randomUUID()}@example.com`);
  await reader.typeText(/^(textbox, )?Password/, 'a long enough password');
  await reader.activateItem(/^button, Create Account/);
  await expect(app.speech).toContainText(/saved/i);
  await reader.waitForFocus(/minutes|Central Library/);
  await reader.activateItem(/^tab, My Places/);

  await reader.waitForFocus(/^heading, My Places/);
  expect(await reader.moveToItem(/^button, Central Library/)).toContain(
    '2 Market Square'
  );
});

test('a screen reader completes pairing', async ({ app }) => {
  const reader = await launchWithScreenReader(app);
  await app.simulator.getByLabel('Wearable on').check();

  await reader.activateItem(/^tab, Device/);
  await reader.waitForFocus(/^heading, Device/);
  await reader.activateItem(/^button, Scan/);
  await reader.activateItem(/^button, .*Noonward/);

  expect(await reader.moveToItem(/Battery/)).toContain('68');
});
