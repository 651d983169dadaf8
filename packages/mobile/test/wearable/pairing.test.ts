// Scanning, pairing, the wearable's settings and Unpair.
import { setPermission } from '../../dev/devices/phoneState';
import { CHARACTERISTICS } from '../../src/wearable/protocol/characteristics';
import { startTestRuntime } from '../support/testRuntime';
import {
  changeWearable,
  cycleWearablePower,
  getWearableState,
  interceptConnections,
  pairWearable,
  scanForWearable,
  SERIAL,
  SETTLE_MS,
  startPairedRuntime,
} from './support';

describe('scanning', () => {
  test('does not touch Bluetooth before a scan, since that prompts on iOS', async () => {
    const app = await startTestRuntime();
    await app.clock.advanceTime(1000);
    expect(getWearableState(app).radioState).toBeNull();
  });

  test('lists and speaks a wearable once, however often it advertises', async () => {
    const app = await startTestRuntime();
    app.wearable.store.setState({ isPoweredOn: true });
    await scanForWearable(app);
    await app.clock.advanceTime(SETTLE_MS);
    expect(getWearableState(app).discovery.advertisements).toHaveLength(1);
    expect(app.getSpokenTexts()).toEqual(['Found Noonward NW000001.']);
  });

  test('says what to do when nothing is found', async () => {
    const app = await startTestRuntime();
    await scanForWearable(app);
    await app.clock.advanceTime(SETTLE_MS);
    expect(app.getSpokenTexts()).toEqual([
      expect.stringMatching(/^No wearable found\. Switch it on/),
    ]);
  });

  test('says that a scan failed', async () => {
    const app = await startTestRuntime();
    app.wearable.link.scanForDevices = (_uuid, _onFound, onError) =>
      app.clock.startTimeout(onError, 10);
    await scanForWearable(app);
    await app.clock.advanceTime(SETTLE_MS);
    expect(app.getSpokenTexts()).toEqual([
      expect.stringMatching(/^The scan did not work/),
    ]);
  });

  test.each([
    ['off', /^Bluetooth is off/],
    ['unauthorized', /^Noonward needs Bluetooth/],
    ['unsupported', /does not have Bluetooth Low Energy/],
  ])('explains a radio that is %s', async (radioState, expected) => {
    const app = await startTestRuntime();
    app.wearable.store.setState({ radioState });
    await scanForWearable(app);
    expect(app.getSpokenTexts()).toEqual([expect.stringMatching(expected)]);
  });

  test('explains why it needs Bluetooth when the prompt is refused', async () => {
    const app = await startTestRuntime({
      phoneState: { promptAnswer: 'denied' },
    });
    setPermission(app.phone.store, 'bluetooth', 'undetermined');
    await scanForWearable(app);
    expect(app.getSpokenTexts()).toEqual([
      expect.stringMatching(/^Noonward needs Bluetooth/),
    ]);
  });
});

describe('pairing', () => {
  test('reads the serial, firmware version and battery', async () => {
    const app = await startPairedRuntime();
    expect(getWearableState(app)).toMatchObject({
      connection: 'connected',
      batteryPercent: 68,
      pairing: { identity: { serial: SERIAL, firmware: '1.2.0' } },
    });
  });

  test('turns object alerts on by default, and says so', async () => {
    const app = await startTestRuntime();
    await pairWearable(app);
    expect(app.getSpokenTexts()).toContain(
      'Wearable paired. Object alerts are on.'
    );
  });

  test('fails when the bond is refused', async () => {
    const app = await startTestRuntime();
    app.wearable.store.setState({ acceptsBonding: false });
    await pairWearable(app);
    expect(getWearableState(app).pairing).toBeNull();
    expect(app.getSpokenTexts().at(-1)).toMatch(/^Pairing did not finish/);
  });

  test('fails for a device whose identity is malformed', async () => {
    const app = await startTestRuntime();
    interceptConnections(app, () => ({
      readValue: async () => Uint8Array.of(1),
    }));
    await pairWearable(app);
    expect(getWearableState(app).discovery.status).toBe('pairingFailed');
  });

  test('times out when the wearable has been switched off, and does not pair later', async () => {
    const app = await startTestRuntime();
    app.runtime.wearable.pairDevice(`simulated-${SERIAL}`);
    await app.clock.advanceTime(15_000);
    await changeWearable(app, { isPoweredOn: true });
    expect(getWearableState(app)).toMatchObject({
      pairing: null,
      discovery: { status: 'pairingFailed' },
    });
  });

  test('cannot read the proof without a bond', async () => {
    const { wearable } = await startTestRuntime();
    wearable.store.setState({ isPoweredOn: true, acceptsBonding: false });
    const connection = await wearable.link.connectToDevice(
      `simulated-${SERIAL}`,
      'fast'
    );
    await expect(connection.readValue(CHARACTERISTICS.proof)).rejects.toThrow(
      'Insufficient authentication'
    );
  });
});

describe('settings', () => {
  const CHANGED_SETTINGS = {
    hapticLevel: 5,
    objectAlerts: false,
    objectAlertDistanceM: 4,
  };

  test('plays each haptic level as it is chosen', async () => {
    const app = await startPairedRuntime();
    app.runtime.wearable.updateSettings({ hapticLevel: 4 });
    app.runtime.wearable.updateSettings({ hapticLevel: 5 });
    await app.clock.advanceTime(0);
    expect(app.wearable.store.getState().vibrations).toMatchObject([
      { pattern: 'preview', level: 4 },
      { pattern: 'preview', level: 5 },
    ]);
  });

  test('sends them again after the wearable restarts', async () => {
    const app = await startPairedRuntime();
    app.runtime.wearable.updateSettings(CHANGED_SETTINGS);
    await cycleWearablePower(app);
    expect(app.wearable.store.getState().settings).toEqual(CHANGED_SETTINGS);
  });

  test('sends them again after the app restarts', async () => {
    const first = await startPairedRuntime();
    first.runtime.wearable.updateSettings(CHANGED_SETTINGS);
    const app = await startTestRuntime({ storedItems: first.storedItems });
    await changeWearable(app, { isPoweredOn: true });
    expect(app.wearable.store.getState().settings).toEqual(CHANGED_SETTINGS);
  });

  test('sends them again after a failed write', async () => {
    const app = await startPairedRuntime();
    app.runtime.wearable.updateSettings(CHANGED_SETTINGS);
    await changeWearable(app, { isInRange: false }, 100);
    await changeWearable(app, { isInRange: true });
    expect(app.wearable.store.getState().settings).toEqual(CHANGED_SETTINGS);
  });

  test('says when they cannot be stored', async () => {
    const app = await startPairedRuntime();
    jest
      .spyOn(app.phone.devices.storage, 'setItem')
      .mockRejectedValue(new Error('ENOSPC'));
    app.runtime.wearable.updateSettings({ hapticLevel: 4 });
    await app.clock.advanceTime(0);
    expect(app.getSpokenTexts()).toEqual([
      expect.stringContaining('could not be saved'),
    ]);
  });
});

describe('Unpair', () => {
  async function startUnpairedRuntime() {
    const app = await startPairedRuntime();
    app.runtime.wearable.unpairDevice();
    await app.clock.advanceTime(SETTLE_MS);
    return app;
  }

  test('disconnects and does not reconnect', async () => {
    const app = await startUnpairedRuntime();
    expect(app.wearable.store.getState().isConnected).toBe(false);
  });

  test('says that object alerts are off', async () => {
    const app = await startUnpairedRuntime();
    expect(app.getSpokenTexts()).toEqual([
      'Wearable unpaired. Object alerts are off.',
    ]);
  });

  test('removes the wearable from storage', async () => {
    const app = await startUnpairedRuntime();
    expect(app.storedItems.get('wearable')).not.toContain(SERIAL);
  });

  test('stops the foreground service', async () => {
    const app = await startUnpairedRuntime();
    expect(app.phone.store.getState().notification).toBeNull();
  });

  test('cancels a pending reconnection', async () => {
    const app = await startPairedRuntime();
    await changeWearable(app, { isPoweredOn: false });
    app.runtime.wearable.unpairDevice();
    await changeWearable(app, { isPoweredOn: true });
    expect(getWearableState(app)).toMatchObject({
      pairing: null,
      connection: 'disconnected',
    });
  });
});
