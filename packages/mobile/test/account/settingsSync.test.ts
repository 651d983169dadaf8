import { DEFAULT_SETTINGS } from '@noonward/shared';
import {
  startAppProcess,
  startSecondPhone,
  startSignedInProcess,
  SYNC_DURATION_MS,
} from './appProcess';

const CREDENTIALS = { email: 'new@example.com', password: 'long enough' };

async function createAccount(app) {
  await app.account.signUp(CREDENTIALS);
  await app.clock.advanceTime(0);
  return app.backend.getAccount(CREDENTIALS.email);
}

test('settings follow the account to a second phone', async () => {
  const app = await startSignedInProcess();
  app.settings.updateSettings({ units: 'imperial' });
  await app.clock.advanceTime(0);

  const secondApp = await startSecondPhone(app);

  expect(secondApp.getSettings().units).toBe('imperial');
});

test("a guest's settings carry into a new account", async () => {
  const app = await startAppProcess();
  app.settings.updateSettings({ speechRate: 1.8 });

  const record = await createAccount(app);

  expect(record.settings.speechRate).toBe(1.8);
  expect(app.getSettings().speechRate).toBe(1.8);
});

test('a sign-up retried after a lost response signs in and carries the settings', async () => {
  const app = await startAppProcess();
  app.settings.updateSettings({ speechRate: 1.8 });
  app.backend.setFailureMode('lostResponse');
  await expect(createAccount(app)).rejects.toThrow('not responding');
  app.backend.setFailureMode('none');

  const record = await createAccount(app);

  expect(record.settings.speechRate).toBe(1.8);
});

test("a retried sign-up keeps an older account's own settings", async () => {
  const app = await startAppProcess();
  app.backend.seedAccount(CREDENTIALS).settings = {
    ...DEFAULT_SETTINGS,
    speechRate: 2,
  };
  app.settings.updateSettings({ speechRate: 1.8 });
  app.backend.setFailureMode('unreachable');
  await expect(createAccount(app)).rejects.toThrow('not responding');
  app.backend.setFailureMode('none');

  const record = await createAccount(app);

  expect(record.settings.speechRate).toBe(2);
});

test("a guest's settings do not overwrite those of an existing account", async () => {
  const app = await startAppProcess();
  app.settings.updateSettings({ speechRate: 1.8 });
  const record = app.backend.seedAccount();

  await app.account.signIn(record);
  await app.clock.advanceTime(0);

  expect(record.settings).toEqual(DEFAULT_SETTINGS);
  expect(app.getSettings()).toEqual(DEFAULT_SETTINGS);
});

test("signing out restores the guest's settings", async () => {
  const app = await startAppProcess();
  app.settings.updateSettings({ speechRate: 1.8 });
  await app.account.signIn(app.backend.seedAccount());
  app.settings.updateSettings({ diagnostics: true });

  await app.account.signOut();

  expect(app.getSettings()).toEqual({ ...DEFAULT_SETTINGS, speechRate: 1.8 });
});

test("an account created after a 401 does not take the previous account's settings", async () => {
  const app = await startSignedInProcess();
  app.record.tokens.clear();
  app.settings.updateSettings({ diagnostics: true });
  await app.clock.advanceTime(0);

  const record = await createAccount(app);

  expect(record.settings).toEqual(DEFAULT_SETTINGS);
});

test('changes to different settings on two phones are both kept', async () => {
  const app = await startSignedInProcess();
  const secondApp = await startSecondPhone(app);
  app.setOnline(false);
  app.settings.updateSettings({ units: 'imperial' });
  secondApp.settings.updateSettings({ speechRate: 1.5 });
  await app.clock.advanceTime(0);

  app.setOnline(true);
  await app.clock.advanceTime(0);

  expect(app.getSettings()).toMatchObject({
    units: 'imperial',
    speechRate: 1.5,
  });
});

test('consecutive changes are queued as one write', async () => {
  const app = await startSignedInProcess();
  app.setOnline(false);

  app.settings.updateSettings({ speechRate: 1.1 });
  app.settings.updateSettings({ speechRate: 1.2 });

  expect(app.getPlacesState().pendingWriteCount).toBe(1);
});

test('the response to an earlier change never reverts a later one', async () => {
  const app = await startSignedInProcess();
  app.backend.setDelay(3000);
  app.settings.updateSettings({ speechRate: 1.1 });
  await app.clock.advanceTime(1000);
  const speechRates = new Set();
  app.stores.settings.subscribe(({ settings }) =>
    speechRates.add(settings.speechRate)
  );

  app.settings.updateSettings({ speechRate: 1.2 });
  await app.clock.advanceTime(SYNC_DURATION_MS);

  expect([...speechRates]).toEqual([1.2]);
  expect(app.record.settings.speechRate).toBe(1.2);
});
