import { DEFAULT_SETTINGS } from '@noonward/shared';
import { INITIAL_PLACES_STATE } from '../../src/stores/places';
import { CAFE, createFixedRoute, LIBRARY } from '../support/fixedMaps';
import {
  getLabels,
  startAppProcess,
  startSignedInProcess,
  SYNC_DURATION_MS,
} from './appProcess';

async function signInAsAnotherUser(app) {
  const record = app.backend.seedAccount({ email: 'other@example.com' });
  await app.account.signIn(record);
  await app.clock.advanceTime(SYNC_DURATION_MS);
  return record;
}

test('a guest makes no account calls', async () => {
  const app = await startAppProcess();

  app.places.recordDestination(LIBRARY, true);
  app.settings.updateSettings({ speechRate: 1.5 });
  app.setOnline(false);
  app.setOnline(true);
  await app.account.refreshProfile();
  await app.clock.advanceTime(SYNC_DURATION_MS);

  expect(app.backend.requests).toEqual([]);
});

test('the token is stored only in the keychain', async () => {
  const app = await startSignedInProcess();

  const entries = [...app.storedItems].filter(([, value]) =>
    value.includes(app.account.getToken())
  );

  expect(entries.map(([key]) => key)).toEqual(['keychain.token']);
});

test('a slow sign-in does not replace a later one', async () => {
  const app = await startAppProcess();
  app.backend.setDelay(5000);
  app.account.signIn(app.backend.seedAccount()).catch(() => {});
  await app.clock.advanceTime(0);
  app.backend.setDelay(0);

  const { uid } = await signInAsAnotherUser(app);

  expect(app.stores.account.getState().profile.uid).toBe(uid);
});

describe('after a 401', () => {
  async function saveWithRevokedToken(app) {
    app.record.tokens.clear();
    app.places.savePlace(LIBRARY);
    await app.clock.advanceTime(30_000);
    return app;
  }

  test('the app asks once for a sign-in', async () => {
    const app = await startSignedInProcess();
    app.record.tokens.clear();

    await app.account.refreshProfile();
    await app.clock.advanceTime(SYNC_DURATION_MS);

    expect(app.getStatus()).toBe('signInRequired');
    expect(app.getSpokenTexts()).toEqual([
      'Signed in.',
      'Please sign in again to sync your places.',
    ]);
  });

  test('the queue is sent once the same account signs in, even after a restart', async () => {
    const app = await saveWithRevokedToken(await startSignedInProcess());
    const restarted = await app.restart();
    expect(restarted.getStatus()).toBe('signInRequired');

    await restarted.account.signIn(app.record);
    await app.clock.advanceTime(0);

    expect(getLabels(app.record)).toEqual([LIBRARY.name]);
  });

  test('another account neither sees nor receives the queue', async () => {
    const app = await saveWithRevokedToken(await startSignedInProcess());

    const otherRecord = await signInAsAnotherUser(app);

    expect(app.getLabels()).toEqual([]);
    expect(otherRecord.savedPlaces).toEqual([]);
  });

  test("the queue outlasts another account's session", async () => {
    const app = await saveWithRevokedToken(await startSignedInProcess());
    await signInAsAnotherUser(app);
    await app.account.signOut();

    await app.account.signIn(app.record);
    await app.clock.advanceTime(0);

    expect(getLabels(app.record)).toEqual([LIBRARY.name]);
  });

  test('guidance continues', async () => {
    const app = await startSignedInProcess();
    app.guidance.startGuidance(LIBRARY, createFixedRoute());

    await saveWithRevokedToken(app);

    expect(app.getStatus()).toBe('signInRequired');
    expect(app.stores.guidance.getState().state).toBe('guiding');
  });
});

describe('signing out', () => {
  test('revokes the token', async () => {
    const app = await startSignedInProcess();

    await app.account.signOut();
    await app.clock.advanceTime(0);

    expect(app.record.tokens.size).toBe(0);
  });

  test('while offline revokes the token once the connection returns', async () => {
    const app = await startSignedInProcess();
    app.setOnline(false);
    await app.account.signOut();
    await app.clock.advanceTime(SYNC_DURATION_MS);

    app.setOnline(true);
    await app.clock.advanceTime(SYNC_DURATION_MS);

    expect(app.record.tokens.size).toBe(0);
  });

  test('does not retry revoking a token that the server rejects', async () => {
    const app = await startSignedInProcess();
    app.record.tokens.clear();
    app.backend.requests.length = 0;

    await app.account.signOut();
    await app.clock.advanceTime(SYNC_DURATION_MS);

    expect(app.backend.requests).toHaveLength(1);
  });

  test('discards an interrupted walk, which can name a saved place', async () => {
    const app = await startSignedInProcess();
    app.guidance.startGuidance(LIBRARY, createFixedRoute());
    const restarted = await app.restart();
    expect(restarted.stores.guidance.getState().resumablePlace).toEqual(
      LIBRARY
    );

    await restarted.account.signOut();

    expect(restarted.stores.guidance.getState().resumablePlace).toBeNull();
  });

  test('leaves nothing of the account on the phone, even offline', async () => {
    const app = await startSignedInProcess();
    app.places.savePlace(LIBRARY);
    app.settings.updateSettings({ speechRate: 2 });
    await app.clock.advanceTime(0);
    app.setOnline(false);
    app.places.recordDestination(CAFE, false);

    await app.account.signOut();

    expect(app.stores.account.getState()).toEqual({
      status: 'guest',
      profile: null,
    });
    expect(app.getPlacesState()).toEqual(INITIAL_PLACES_STATE);
    expect(app.getSettings()).toEqual(DEFAULT_SETTINGS);
    expect([...app.storedItems.keys()]).toEqual(['settings']);
  });
});

describe.each([
  ['write', app => app.places.savePlace(CAFE)],
  ['refresh', app => void app.account.refreshProfile()],
  ['deletion of the account', app => void app.account.deleteAccount()],
  [
    'request that gets a 401',
    app => {
      app.record.tokens.clear();
      void app.account.refreshProfile();
    },
  ],
])('the late response to a %s', (_name, sendRequest) => {
  async function signOutDuringRequest() {
    const app = await startSignedInProcess();
    app.places.savePlace(LIBRARY);
    await app.clock.advanceTime(0);
    app.record.savedPlaces[0].label = 'Renamed elsewhere';
    app.backend.setDelay(5000);
    sendRequest(app);
    await app.clock.advanceTime(0);
    app.backend.setDelay(0);
    await app.account.signOut();
    return app;
  }

  test('does not bring the account back after sign-out', async () => {
    const app = await signOutDuringRequest();

    await app.clock.advanceTime(SYNC_DURATION_MS);

    expect(app.getPlacesState()).toEqual(INITIAL_PLACES_STATE);
    expect(app.storedItems.has('account')).toBe(false);
  });

  test('does not affect the next account', async () => {
    const app = await signOutDuringRequest();

    const { uid } = await signInAsAnotherUser(app);

    expect(app.getLabels()).toEqual([]);
    expect(app.stores.account.getState()).toMatchObject({
      status: 'signedIn',
      profile: { uid },
    });
  });
});

describe('deleting the account', () => {
  test('removes it from the server and the phone', async () => {
    const app = await startSignedInProcess();

    await app.account.deleteAccount();

    expect(app.backend.getAccount(app.record.email)).toBeUndefined();
    expect([...app.storedItems.values()].join()).not.toContain(app.record.uid);
  });

  test('fails while offline, and keeps the user signed in', async () => {
    const app = await startSignedInProcess();
    app.setOnline(false);

    await expect(app.account.deleteAccount()).rejects.toThrow('No connection.');

    expect(app.getStatus()).toBe('signedIn');
  });

  test('succeeds on the retry after a lost response', async () => {
    const app = await startSignedInProcess();
    app.backend.setFailureMode('lostResponse');
    await expect(app.account.deleteAccount()).rejects.toThrow('not responding');
    app.backend.setFailureMode('none');

    await app.account.deleteAccount();
    await app.clock.advanceTime(SYNC_DURATION_MS);

    expect(app.getSpokenTexts()).toEqual([
      'Signed in.',
      'Your account was deleted.',
    ]);
  });

  test('is not reported as done when the token had expired', async () => {
    const app = await startSignedInProcess();
    app.record.tokens.clear();
    app.setOnline(false);
    await expect(app.account.deleteAccount()).rejects.toThrow('No connection.');
    app.setOnline(true);

    await expect(app.account.deleteAccount()).rejects.toThrow('sign in');

    expect(app.getStatus()).toBe('signInRequired');
  });
});
