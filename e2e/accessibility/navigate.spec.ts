// The accessibility audit of Navigate, Results, Route Preview and Guidance.
import { auditWhenShown, expectAccessibleScreen } from '../support/audit';
import { expect, test } from '../support/fixtures';

test('Navigate, Results and Route Preview are accessible', async ({ app }) => {
  await expectAccessibleScreen(app, 'navigate-first-run');
  await app.pressButton('Dismiss');
  await app.searchFor('library');
  await auditWhenShown(app, /places for/, 'results');
  await app.pressButton(/^Central Library/);
  await auditWhenShown(app, 'route steps', 'route-preview');
  await app.openTab('Navigate');
  await app.pressButton('My Location');
  await auditWhenShown(app, /Nearest cross street/, 'navigate');
});

test('loading, empty, offline and permission states are accessible', async ({
  app,
}) => {
  await app.page.route('**/maps/geocode', () => {}, { times: 1 });
  await app.searchFor('library');
  await auditWhenShown(app, 'Searching', 'results-loading');
  await app.pressButton('Back');
  await app.searchFor('qqqzzz');
  await auditWhenShown(
    app,
    'No places found, try another name',
    'results-empty'
  );
  await app.pressButton('Back');
  await app.simulator.getByLabel('Offline').check();
  await app.searchFor('library');
  await auditWhenShown(app, 'No connection', 'results-offline');
  await app.simulator.getByLabel('Location permission').selectOption('denied');
  await app.simulator.getByLabel('Offline').uncheck();
  await app.pressButton(/^Central Library/);
  await auditWhenShown(app, /Guidance needs location/, 'route-preview-denied');
  await app.openTab('Navigate');
  await auditWhenShown(app, 'Where to?', 'navigate-denied');
});

test('both Guidance views and their fault states are accessible', async ({
  app,
}) => {
  await app.startGuidance();
  await auditWhenShown(app, 'Repeat', 'guidance-arrow');
  await app.openTab('Simplified Map');
  await expectAccessibleScreen(app, 'guidance-map');
  await app.openTab('Arrow');
  await app.simulator.getByLabel('Offline').check();
  await app.pressSimulatorButton('Stray 40 m');
  await auditWhenShown(app, 'Off route', 'guidance-off-route');
  await app.simulator.getByLabel('GPS').selectOption('Lost');
  await auditWhenShown(app, 'Location uncertain', 'guidance-uncertain');
});

test("Navigate's offers to return, resume and find the door are accessible", async ({
  app,
}) => {
  await app.startGuidance();
  await expect(app.phone.getByRole('button', { name: 'Repeat' })).toBeFocused();
  await app.pressButton('Back');
  await auditWhenShown(app, 'Return to guidance', 'navigate-walking');
  await app.page.reload();
  await auditWhenShown(app, 'Unfinished walk', 'navigate-resume');
  await app.pressButton(/^Resume/);
  await app.walkFast();
  await app.waitForSpeech('You have arrived');
  await auditWhenShown(app, 'Find the door', 'navigate-arrived');
});

test('a server fault is accessible', async ({ app }) => {
  await app.page.route('**/maps/route', route => route.abort());
  await app.previewRoute();
  await auditWhenShown(app, 'not responding', 'route-preview-unavailable');
});

test('the wrong-way warning is accessible', async ({ app }) => {
  await app.startGuidance();
  await app.walkFast();
  await app.waitForSpeech('In 15 metres');
  await app.pressSimulatorButton('Walk backwards');
  await auditWhenShown(app, 'Wrong way', 'guidance-wrong-way');
});
