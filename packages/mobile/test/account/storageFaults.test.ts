import { CAFE, LIBRARY } from '../support/fixedMaps';
import {
  getLabels,
  startAppProcess,
  startSignedInProcess,
  SYNC_DURATION_MS,
} from './appProcess';
import STORED_ACCOUNT_V1 from './storedAccountV1.json';

async function saveWhileOffline() {
  const app = await startSignedInProcess();
  app.setOnline(false);
  app.places.savePlace(LIBRARY);
  await app.clock.advanceTime(5000);
  return app;
}

test('a cache and queue in format version 1 open whole', async () => {
  const app = await startAppProcess({
    phoneState: { isOnline: false },
    storedItems: new Map([
      ['account', JSON.stringify(STORED_ACCOUNT_V1)],
      ['keychain.token', 'user-1:token-1'],
    ]),
  });

  expect(app.account.getToken()).toBe('token-1');
  expect(app.getLabels()).toEqual(['Work']);
  expect(app.getHistoryNames()).toEqual(['Library']);
  expect(app.getSettings().speechRate).toBe(1.5);
  expect(app.getPlacesState().pendingWriteCount).toBe(7);
});

describe.each([0, 1, 2, 3])('a kill after %i storage writes', writeCount => {
  test('while the queue is being sent loses and doubles nothing', async () => {
    const app = await saveWhileOffline();
    app.places.renamePlace(app.getPlacesState().savedPlaces[0].id, 'Work');
    app.places.savePlace(CAFE);
    await app.clock.advanceTime(0);
    app.killAfterWrites(writeCount);
    app.setOnline(true);
    await app.clock.advanceTime(0);

    const restarted = await app.restart();
    await app.clock.advanceTime(0);

    expect(getLabels(app.record)).toEqual(['Work', CAFE.name]);
    expect(restarted.getLabels()).toEqual(['Work', CAFE.name]);
  });

  test('while another account signs in sends each write to its own account', async () => {
    const app = await saveWhileOffline();
    app.record.tokens.clear();
    app.setOnline(true);
    await app.clock.advanceTime(0);
    const otherRecord = app.backend.seedAccount({ email: 'other@example.com' });
    app.killAfterWrites(writeCount);
    void app.account.signIn(otherRecord);
    await app.clock.advanceTime(0);

    const restarted = await app.restart();
    await app.clock.advanceTime(0);
    await restarted.account.signIn(app.record);
    await app.clock.advanceTime(0);

    expect(getLabels(otherRecord)).toEqual([]);
    expect(getLabels(app.record)).toEqual([LIBRARY.name]);
  });

  test('during sign-out leaves the account either whole or gone', async () => {
    const app = await saveWhileOffline();
    app.settings.updateSettings({ speechRate: 2 });
    await app.clock.advanceTime(0);
    app.killAfterWrites(writeCount);
    void app.account.signOut();
    await app.clock.advanceTime(0);

    const restarted = await app.restart();

    expect([
      {
        status: 'signedIn',
        labels: [LIBRARY.name],
        speechRate: 2,
        hasToken: true,
      },
      { status: 'guest', labels: [], speechRate: 1, hasToken: false },
    ]).toContainEqual({
      status: restarted.getStatus(),
      labels: restarted.getLabels(),
      speechRate: restarted.getSettings().speechRate,
      hasToken: app.storedItems.has('keychain.token'),
    });
  });
});

test('a token that survived a reinstall is deleted unused', async () => {
  const app = await startSignedInProcess();
  app.storedItems.delete('account');
  app.backend.requests.length = 0;

  const reinstalled = await app.restart();
  await app.clock.advanceTime(SYNC_DURATION_MS);

  expect(reinstalled.getStatus()).toBe('guest');
  expect(app.storedItems.has('keychain.token')).toBe(false);
  expect(app.backend.requests).toEqual([]);
});

test('a token that could not be deleted is not used for the next account', async () => {
  const app = await saveWhileOffline();
  app.failingMethods.add('deleteToken').add('writeToken');
  await app.account.signOut();
  app.setOnline(true);
  await app.account.signIn(
    app.backend.seedAccount({ email: 'other@example.com' })
  );

  const restarted = await app.restart();

  expect(restarted.account.getToken()).toBeUndefined();
});

test('a failed keychain read keeps the cache, and the token for the next launch', async () => {
  const app = await saveWhileOffline();

  const faulty = await app.restart({ failingMethods: new Set(['readToken']) });
  expect(faulty.getLabels()).toEqual([LIBRARY.name]);
  const recovered = await faulty.restart();

  expect(recovered.getStatus()).toBe('signedIn');
});

describe('when the storage cannot be read at launch', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => jest.restoreAllMocks());

  async function restartWithFailingReads() {
    const app = await saveWhileOffline();
    const restarted = await app.restart({
      failingMethods: new Set(['getItem']),
      phoneState: {},
    });
    return { ...restarted, record: app.record };
  }

  test('the stored queue and token are not overwritten', async () => {
    const app = await restartWithFailingReads();
    const expectedItems = new Map(app.storedItems);

    app.places.recordDestination(CAFE, false);
    await app.clock.advanceTime(SYNC_DURATION_MS);

    expect(app.storedItems).toEqual(expectedItems);
  });

  test('a sign-in is refused with the cause', async () => {
    const app = await restartWithFailingReads();

    await expect(app.account.signIn(app.record)).rejects.toThrow(
      'could not read its data'
    );
  });

  test('the account returns and syncs once it can be read', async () => {
    const app = await restartWithFailingReads();

    app.failingMethods.clear();
    await app.clock.advanceTime(SYNC_DURATION_MS);

    expect(getLabels(app.record)).toEqual([LIBRARY.name]);
  });
});

describe('when the storage cannot be written', () => {
  async function saveWithFailingWrites() {
    const app = await saveWhileOffline();
    app.failingMethods.add('setItem');
    app.places.savePlace(CAFE);
    await app.clock.advanceTime(1000);
    return app;
  }

  test('a save is not confirmed as stored', async () => {
    const app = await saveWithFailingWrites();

    expect(app.getSpokenTexts().at(-1)).toMatch('could not store that change');
  });

  test('the write still reaches the server', async () => {
    const app = await saveWithFailingWrites();

    app.setOnline(true);
    await app.clock.advanceTime(0);

    expect(getLabels(app.record)).toEqual([LIBRARY.name, CAFE.name]);
  });

  test('the write is stored once the storage recovers', async () => {
    const app = await saveWithFailingWrites();
    app.failingMethods.clear();
    await app.clock.advanceTime(SYNC_DURATION_MS);

    const restarted = await app.restart();

    expect(restarted.getLabels()).toEqual([LIBRARY.name, CAFE.name]);
  });

  test('sign-out still removes the account', async () => {
    const app = await saveWithFailingWrites();

    await app.account.signOut();

    expect(app.storedItems.size).toBe(0);
  });
});
