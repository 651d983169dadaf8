// Registering the paired wearable to an account, and unlinking it.
import { encodeProof } from '../../dev/wearable/codec';
import { CHARACTERISTICS } from '../../src/wearable/protocol/characteristics';
import { startTestRuntime } from '../support/testRuntime';
import {
  changePhone,
  changeWearable,
  cycleWearablePower,
  getWearableState,
  interceptConnections,
  pairWearable,
  SERIAL,
  SETTLE_MS,
  startPairedRuntime,
  startWalk,
} from './support';

const RETRY_DELAY_MS = 30_000;

function isWearableRequest({ path }) {
  return path.startsWith('/wearables');
}

function getSerials(account) {
  return account.wearables.map(({ serial }) => serial);
}

async function signIn({ runtime, clock }, account) {
  await runtime.account.signIn(account);
  await clock.advanceTime(SETTLE_MS);
}

async function signOut({ runtime, clock }) {
  await runtime.account.signOut();
  await clock.advanceTime(SETTLE_MS);
}

async function unpair({ runtime, clock }) {
  runtime.wearable.unpairDevice();
  await clock.advanceTime(SETTLE_MS);
}

async function startSignedInRuntime() {
  const app = await startTestRuntime();
  const owner = app.backend.seedAccount();
  const other = app.backend.seedAccount({ email: 'other@example.com' });
  await signIn(app, owner);
  return { ...app, owner, other };
}

async function startRegisteredRuntime() {
  const app = await startSignedInRuntime();
  await pairWearable(app);
  return app;
}

describe('registering', () => {
  test('makes no call for a guest', async () => {
    const app = await startPairedRuntime();
    await unpair(app);
    expect(app.backend.requests).toEqual([]);
  });

  test('happens when the guest signs in, even with the wearable off', async () => {
    const app = await startPairedRuntime();
    await changeWearable(app, { isPoweredOn: false });
    const account = app.backend.seedAccount();
    await signIn(app, account);
    expect(getSerials(account)).toEqual([SERIAL]);
  });

  test('happens when the phone is back online', async () => {
    const app = await startSignedInRuntime();
    await changePhone(app, { isOnline: false });
    await pairWearable(app);
    await changePhone(app, { isOnline: true });
    expect(getSerials(app.owner)).toEqual([SERIAL]);
  });

  test('is not spoken during a walk', async () => {
    const app = await startPairedRuntime();
    await startWalk(app);
    await signIn(app, app.backend.seedAccount());
    expect(app.getSpokenTexts()).not.toContain('Wearable registered.');
  });

  test('is retried while the server is unavailable', async () => {
    const app = await startSignedInRuntime();
    app.backend.setFailureMode('unavailable');
    await pairWearable(app);
    app.backend.setFailureMode('none');
    await app.clock.advanceTime(RETRY_DELAY_MS);
    expect(getSerials(app.owner)).toEqual([SERIAL]);
  });

  test('waits for a new sign-in when the token is rejected', async () => {
    const app = await startSignedInRuntime();
    app.backend.setFailureMode('not_signed_in', isWearableRequest);
    await pairWearable(app);
    app.backend.setFailureMode('none');
    await signIn(app, app.owner);
    expect(getSerials(app.owner)).toEqual([SERIAL]);
  });

  test('restores access to an account whose trial has ended', async () => {
    const app = await startPairedRuntime();
    await signIn(app, app.backend.seedAccount({ isExpired: true }));
    expect(app.runtime.stores.account.getState().profile.entitled).toBe(true);
  });

  test('explains a wrong proof and does not retry it', async () => {
    const app = await startSignedInRuntime();
    interceptConnections(app, ({ readValue }) => ({
      readValue: async characteristic => {
        const value = await readValue(characteristic);
        return characteristic === CHARACTERISTICS.proof
          ? encodeProof(new Uint8Array(32))
          : value;
      },
    }));
    await pairWearable(app);
    await app.clock.advanceTime(2 * RETRY_DELAY_MS);
    expect(app.getSpokenTexts().at(-1)).toMatch(/could not be verified/);
    expect(app.backend.requests.filter(isWearableRequest)).toHaveLength(1);
  });

  test("keeps the server's record of the settings and battery current", async () => {
    const app = await startRegisteredRuntime();
    app.runtime.wearable.updateSettings({ hapticLevel: 5 });
    await app.clock.advanceTime(1000);
    expect(app.owner.wearables).toMatchObject([
      { hapticLevel: 5, battery: 68, firmware: '1.2.0' },
    ]);
  });
});

describe('another account', () => {
  test('finds the wearable still working and still linked after a sign-out', async () => {
    const app = await startRegisteredRuntime();
    await signOut(app);
    await signIn(app, app.other);
    expect(getWearableState(app).connection).toBe('connected');
    expect([app.owner, app.other].map(getSerials)).toEqual([[SERIAL], []]);
  });

  test("is told once that the wearable is someone else's", async () => {
    const app = await startRegisteredRuntime();
    await signOut(app);
    await signIn(app, app.other);
    await cycleWearablePower(app);
    expect(
      app
        .getSpokenTexts()
        .filter(text => text.includes('registered to another account'))
    ).toHaveLength(1);
  });

  test('registers at the next connection after the owner has unlinked', async () => {
    const app = await startRegisteredRuntime();
    await signOut(app);
    await signIn(app, app.other);
    app.owner.wearables = [];
    await cycleWearablePower(app);
    expect(getSerials(app.other)).toEqual([SERIAL]);
  });

  test("registers after the owner's account is deleted", async () => {
    const app = await startRegisteredRuntime();
    await app.runtime.account.deleteAccount();
    await signIn(app, app.other);
    expect(getSerials(app.other)).toEqual([SERIAL]);
  });
});

test("removes a deleted account's registration from the phone", async () => {
  const app = await startRegisteredRuntime();
  await app.runtime.account.deleteAccount();
  expect(app.storedItems.get('wearable')).not.toContain(app.owner.uid);
});

describe('unlinking', () => {
  test('follows Unpair', async () => {
    const app = await startRegisteredRuntime();
    await unpair(app);
    expect(getSerials(app.owner)).toEqual([]);
  });

  test('follows an offline Unpair, even after the app restarts', async () => {
    const app = await startRegisteredRuntime();
    await changePhone(app, { isOnline: false });
    await unpair(app);
    const restarted = await startTestRuntime({
      storedItems: app.storedItems,
      backend: app.backend,
    });
    await restarted.clock.advanceTime(1000);
    expect(getSerials(app.owner)).toEqual([]);
  });

  test('is dropped when the same wearable is paired again first', async () => {
    const app = await startRegisteredRuntime();
    await changePhone(app, { isOnline: false });
    await unpair(app);
    await pairWearable(app);
    await changePhone(app, { isOnline: true });
    expect(app.backend.requests.map(({ method }) => method)).not.toContain(
      'DELETE'
    );
  });

  test('waits for the owner to sign in when Unpair was made signed out', async () => {
    const app = await startRegisteredRuntime();
    await signOut(app);
    await unpair(app);
    expect(getSerials(app.owner)).toEqual([SERIAL]);
    await signIn(app, app.owner);
    expect(getSerials(app.owner)).toEqual([]);
  });

  test('covers a registration whose response was lost', async () => {
    const app = await startSignedInRuntime();
    app.backend.setFailureMode(
      'lostResponse',
      ({ method }) => method === 'POST'
    );
    await pairWearable(app);
    expect(getSerials(app.owner)).toEqual([SERIAL]);
    await unpair(app);
    expect(getSerials(app.owner)).toEqual([]);
  });

  test('made on another phone is undone while this phone holds the wearable', async () => {
    const app = await startRegisteredRuntime();
    await changePhone(app, { isOnline: false });
    app.owner.wearables = [];
    await changePhone(app, { isOnline: true });
    expect(getSerials(app.owner)).toEqual([SERIAL]);
  });

  test('made on another phone stands while this phone does not hold the wearable', async () => {
    const app = await startRegisteredRuntime();
    await changeWearable(app, { isPoweredOn: false });
    await changePhone(app, { isOnline: false });
    app.owner.wearables = [];
    await changePhone(app, { isOnline: true });
    expect(getSerials(app.owner)).toEqual([]);
  });
});
