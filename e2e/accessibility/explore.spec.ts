// The accessibility audit of Explore and Place Detail.
import { EXPIRED_LOGIN } from '../../packages/server/dev/testLogins';
import { authenticate, createLogin } from '../support/accountFlows';
import { auditWhenShown } from '../support/audit';
import { expect, test } from '../support/fixtures';

test("Explore's gate is accessible to a guest and to an expired account", async ({
  app,
}) => {
  await app.openTab('Explore');
  await auditWhenShown(app, 'Hear what is around you', 'explore-guest');
  await authenticate(app, 'Sign In', EXPIRED_LOGIN);
  await app.openTab('Explore');
  await auditWhenShown(app, /access expired/, 'explore-expired');
});

test('Around Me, Place Detail, Ahead of Me and Points of Interest are accessible', async ({
  app,
}) => {
  await authenticate(app, 'Create Account', createLogin());
  await app.openTab('Explore');
  await auditWhenShown(app, 'Transport', 'explore-around');
  await app.pressButton('Food');
  await auditWhenShown(app, /places within/, 'explore-food');
  await app.pressButton(/o'clock/);
  await auditWhenShown(app, 'Category', 'place-detail');
  await app.openTab('Explore');
  await app.openTab('Ahead of Me');
  await auditWhenShown(app, /places within.*facing/, 'explore-ahead');
  await app.openTab('Points of Interest');
  await auditWhenShown(app, 'Auto-announce', 'explore-passing');
});

test("Explore's empty and offline states are accessible", async ({ app }) => {
  await authenticate(app, 'Create Account', createLogin());
  await app.page.route('**/maps/nearby', route => route.fulfill({ json: [] }));
  await app.openTab('Explore');
  await app.pressButton('Health');
  await auditWhenShown(app, /Nothing found/, 'explore-empty');
  await app.simulator.getByLabel('Offline').check();
  await app.pressButton('Refresh');
  await auditWhenShown(app, 'No connection', 'explore-offline');
});

test('Ahead of Me without a heading is accessible', async ({ app }) => {
  await authenticate(app, 'Create Account', createLogin());
  await app.simulator.getByLabel('Compass calibrated').uncheck();
  await app.openTab('Explore');
  await app.openTab('Ahead of Me');
  await auditWhenShown(app, 'No heading yet', 'explore-no-heading');
});

test('a list made from a poor fix is accessible', async ({ app }) => {
  await authenticate(app, 'Create Account', createLogin());
  await app.openTab('Explore');
  await app.pressButton('Food');
  await app.simulator.getByLabel('GPS').selectOption('Canyon');
  await app.simulator.getByLabel('Pace').selectOption('Fast');
  // About one Canyon fix in eight is poor, and a list keeps the fix it was made from.
  await expect(async () => {
    await app.pressButton('Refresh');
    await expect(app.phone.getByText('Location uncertain')).toBeVisible({
      timeout: 500,
    });
  }).toPass({ intervals: [0] });
  await auditWhenShown(app, 'Location uncertain', 'explore-uncertain');
});
