// A guest finds a place and is guided there, on the sample town.
import { expect, test } from './support/fixtures';

test('My Location speaks the street address to a guest', async ({ app }) => {
  await app.pressButton('My Location');
  await expect(app.speech).toContainText(
    /14 Mill Street\. Nearest cross street: /
  );
});

test('voice search lists matches with clock directions, and focuses the first', async ({
  app,
}) => {
  await app.simulator.getByLabel('Screen reader').selectOption('VoiceOver');
  await app.pressButton('Voice search');
  const matches = app.phone.getByRole('button', { name: /Library/ });
  await expect(matches.first()).toBeFocused();
  await expect(matches.first()).toHaveAccessibleName(
    /^Central Library, 2 Market Square/
  );
  for (const match of await matches.all())
    await expect(match).toHaveAccessibleName(/\d+ metres, \d+ o'clock$/);
});

test('cues are heard at 50 m, at 15 m and at a turn, and the walk ends on Navigate', async ({
  app,
}) => {
  await app.startGuidance();
  await app.walkFast();
  await app.waitForSpeech('You have arrived');
  const transcript = (await app.getTranscript()).join('\n');
  expect(transcript).toMatch(
    /In 50 metres, (turn \w+).*\n.*In 15 metres, \1.*\n.*Now \1/
  );
  await expect(
    app.phone.getByRole('button', { name: 'Find the door' })
  ).toBeFocused();
});

test('straying 40 m announces "Off route" and loads a new route', async ({
  app,
}) => {
  await app.startGuidance();
  const reroute = app.page.waitForResponse('**/maps/route');
  await app.pressSimulatorButton('Stray 40 m');
  await app.waitForSpeech('Off route');
  expect((await reroute).ok()).toBe(true);
  await app.waitForSpeech('New route');
});

test('Simplified Map shows only the route, position and destination, and guidance continues', async ({
  app,
}) => {
  await app.startGuidance();
  await app.openTab('Simplified Map');
  const map = app.phone.getByRole('img', { name: /^Map of the route/ });
  for (const testId of ['route-line', 'position-dot', 'destination-marker'])
    await expect(map.getByTestId(testId)).toBeVisible();
  await expect(map).toHaveText('');
  await app.walkFast();
  await app.waitForSpeech('In 50 metres');
});

test('with location and microphone denied, typed search still works', async ({
  app,
}) => {
  await app.simulator.getByLabel('Location permission').selectOption('denied');
  await app.simulator
    .getByLabel('Microphone permission')
    .selectOption('denied');
  await expect(app.phone.getByText('Guidance needs location')).toBeVisible();
  await expect(
    app.phone.getByRole('button', { name: 'Voice search' })
  ).toHaveCount(0);
  await app.searchFor('central library');
  await expect(
    app.phone.getByRole('button', { name: 'Central Library, 2 Market Square' })
  ).toBeVisible();
});

test('offline, search reports "No connection"', async ({ app }) => {
  await app.simulator.getByLabel('Offline').check();
  await app.searchFor('central library');
  await expect(app.phone.getByText('No connection')).toBeVisible();
  await expect(app.speech).toContainText('No connection');
});

test('units and direction style are kept, and reword the results', async ({
  app,
}) => {
  await app.openTab('Settings');
  await app.pressButton(/^Units/);
  await app.phone.getByRole('radio', { name: 'Imperial' }).click();
  await app.pressButton(/^Direction style/);
  await app.phone.getByRole('radio', { name: 'Cardinal' }).click();
  await app.page.reload();
  await app.searchFor('central library');
  await expect(
    app.phone.getByRole('button', { name: /^Central Library, / })
  ).toHaveAccessibleName(/(feet|miles), north-east$/);
});
