// The wearable, driven from the simulator panel against the real server.
import { addUtcMonths } from '@noonward/shared';
import {
  answerDialog,
  authenticate,
  createLogin,
} from './support/accountFlows';
import { expect, test } from './support/fixtures';
import { pairWearable } from './support/wearableFlows';

async function fetchAccountRecords(request, { apiUrl }, login) {
  const session = await request.post(`${apiUrl}/auth/signin`, { data: login });
  const { token, profile } = await session.json();
  const list = await request.get(`${apiUrl}/wearables`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  return { profile, wearables: await list.json() };
}

async function pairWithNewAccount(app) {
  const login = createLogin();
  await authenticate(app, 'Create Account', login);
  await pairWearable(app);
  await expect(app.phone.getByText(/^Warranty until/)).toBeVisible();
  return login;
}

test('pairing registers the wearable, with a warranty and three months of access', async ({
  app,
  request,
  stack,
}) => {
  const login = await pairWithNewAccount(app);

  const { profile, wearables } = await fetchAccountRecords(
    request,
    stack,
    login
  );
  const registeredAt = new Date(wearables[0].registeredAt);
  expect(wearables[0].warrantyEndsAt).toBe(
    addUtcMonths(registeredAt, 24).toISOString()
  );
  expect(profile.deviceAccessEndsAt).toBe(
    addUtcMonths(registeredAt, 3).toISOString()
  );
});

test('an Unpair made offline unlinks the wearable once the phone is online', async ({
  app,
  request,
  stack,
}) => {
  const login = await pairWithNewAccount(app);
  await app.simulator.getByLabel('Offline').check();
  await app.pressButton('Unpair');
  await answerDialog(app, 'Unpair');

  const unlinkResponse = app.page.waitForResponse(
    response => response.request().method() === 'DELETE'
  );
  await app.simulator.getByLabel('Offline').uncheck();
  await unlinkResponse;

  const { wearables } = await fetchAccountRecords(request, stack, login);
  expect(wearables).toEqual([]);
});

test('switching the wearable off during guidance announces the fallback to phone heading', async ({
  app,
}) => {
  await pairWearable(app);
  await app.openTab('Navigate');
  await app.startGuidance();
  await app.waitForSpeech('Head towards');

  await app.simulator.getByLabel('Wearable on').uncheck();

  await app.waitForSpeech(
    'Wearable disconnected. Guidance is using phone heading. Object alerts are off.'
  );
});

test('an obstacle is felt and spoken with the phone in a pocket', async ({
  app,
}) => {
  await pairWearable(app);
  await app.simulator.getByLabel('In pocket').check();
  await app.simulator.getByLabel('Obstacle bearing').fill('-30');
  await app.simulator.getByLabel('Obstacle distance').fill('1');

  await app.pressSimulatorButton('Send obstacle');

  await app.waitForSpeech("Object at 11 o'clock, 1 metre.");
  await expect(app.haptics).toContainText('obstacle');
});

test("the server's firmware installs across a dropped link", async ({
  app,
}) => {
  await pairWearable(app);
  await app.pressButton('Check for Update, Firmware 1.2.0');
  await app.pressButton('Install Update');
  await expect(
    app.phone.getByRole('progressbar', { name: 'Update progress' })
  ).toBeVisible();

  await app.simulator.getByLabel('In range').uncheck();
  await expect(app.phone).toContainText('paused until the wearable reconnects');
  await app.simulator.getByLabel('In range').check();
  await app.simulator.getByLabel('Pace').selectOption('Fast');

  await app.waitForSpeech('Firmware updated to 1.3.0.');
});
