// Drops, reconnection, and what the user is told about them.
import fc from 'fast-check';
import { CHARACTERISTICS } from '../../src/wearable/protocol/characteristics';
import { startTestRuntime } from '../support/testRuntime';
import {
  changePhone,
  changeWearable,
  clearSpeech,
  getWearableState,
  SETTLE_MS,
  startPairedRuntime,
  startWalk,
} from './support';

const DROP_TEXT = 'Wearable disconnected. Object alerts are off.';
const RECOVERY_TEXT = 'Wearable reconnected. Object alerts are on.';

describe('a drop', () => {
  test.each([
    ['the wearable is switched off', { isPoweredOn: false }],
    ['Bluetooth is switched off', { radioState: 'off' }],
  ])('is spoken at once when %s', async (_cause, changes) => {
    const app = await startPairedRuntime();
    await changeWearable(app, changes, 0);
    expect(app.getSpokenTexts()).toEqual([DROP_TEXT]);
  });

  test.each([
    ['goes silent, before the OS reports it', { isInRange: false }],
    ['is too slow to carry fresh alerts', { notificationDelayMs: 1500 }],
  ])('is spoken within 2 s when the link %s', async (_cause, changes) => {
    const app = await startPairedRuntime();
    await changeWearable(app, changes, 2000);
    expect(app.getSpokenTexts()).toEqual([DROP_TEXT]);
  });

  test('is spoken after the phone call that it happened in', async () => {
    const app = await startPairedRuntime();
    await changePhone(app, { isInCall: true });
    await changeWearable(app, { isPoweredOn: false }, 120_000);
    await changePhone(app, { isInCall: false });
    expect(app.getSpokenTexts()).toEqual([DROP_TEXT]);
  });

  test('is not reported for a gap of one second', async () => {
    const app = await startPairedRuntime();
    await changeWearable(app, { isInRange: false }, 1000);
    await changeWearable(app, { isInRange: true });
    expect(app.getSpokenTexts()).toEqual([]);
  });

  test('is not reported at launch when the wearable is off', async () => {
    const { storedItems } = await startPairedRuntime();
    const app = await startTestRuntime({ storedItems });
    await app.clock.advanceTime(SETTLE_MS);
    expect(app.getSpokenTexts()).toEqual([]);
  });

  test('that happened before launch is spoken when a walk starts', async () => {
    const { storedItems } = await startPairedRuntime();
    const app = await startTestRuntime({ storedItems });
    await startWalk(app);
    expect(app.getSpokenTexts()).toContainEqual(
      expect.stringContaining('Object alerts are off')
    );
  });
});

describe('recovery', () => {
  test('is spoken only once the link has held for 5 s', async () => {
    const app = await startPairedRuntime();
    await changeWearable(app, { isPoweredOn: false });
    await changeWearable(app, { isPoweredOn: true }, 5000);
    expect(app.getSpokenTexts()).toEqual([DROP_TEXT]);
    await app.clock.advanceTime(1000);
    expect(app.getSpokenTexts()).toEqual([DROP_TEXT, RECOVERY_TEXT]);
  });

  test('follows a single drop notice when the link is unsteady', async () => {
    const app = await startPairedRuntime();
    for (let dropCount = 0; dropCount < 10; dropCount++) {
      app.wearable.dropConnection();
      await app.clock.advanceTime(3000);
    }
    await app.clock.advanceTime(SETTLE_MS);
    expect(app.getSpokenTexts()).toEqual([DROP_TEXT, RECOVERY_TEXT]);
  });

  test('happens when Bluetooth is switched on again', async () => {
    const app = await startPairedRuntime();
    await changeWearable(app, { radioState: 'off' });
    await changeWearable(app, { radioState: 'on' });
    expect(app.getSpokenTexts()).toEqual([DROP_TEXT, RECOVERY_TEXT]);
  });

  test('backs off to low-power attempts while connecting keeps failing', async () => {
    const app = await startPairedRuntime();
    const connectToDevice = jest
      .spyOn(app.wearable.link, 'connectToDevice')
      .mockRejectedValue(new Error('GATT 133'));
    await changeWearable(app, { isPoweredOn: false }, 31_000);
    expect(connectToDevice.mock.calls.map(([, mode]) => mode)).toEqual([
      'fast',
      'fast',
      'fast',
      'lowPower',
      'lowPower',
    ]);
  });
});

test('ends on a true statement about object alerts after any sequence of faults', async () => {
  const change = fc.oneof(
    fc.record({ isPoweredOn: fc.boolean() }),
    fc.record({ isInRange: fc.boolean() }),
    fc.record({ isObjectSensorWorking: fc.boolean() }),
    fc.record({ radioState: fc.constantFrom('on', 'off') })
  );
  const steps = fc.array(
    fc.tuple(change, fc.constantFrom(0, 100, 1000, 2500, 7000)),
    { maxLength: 12 }
  );
  await fc.assert(
    fc.asyncProperty(steps, async sequence => {
      const app = await startPairedRuntime();
      for (const [changes, durationMs] of sequence)
        await changeWearable(app, changes, durationMs);
      await app.clock.advanceTime(2 * SETTLE_MS);
      const isAnnouncedOff = /Object alerts are off/.test(
        app.getSpokenTexts().at(-1) ?? ''
      );

      clearSpeech(app);
      app.wearable.reportObstacle({ bearingDeg: 0, distanceM: 1 });
      await app.clock.advanceTime(0);
      expect(app.getSpokenTexts()).toHaveLength(isAnnouncedOff ? 0 : 1);
    }),
    { seed: 7, numRuns: 40 }
  );
});

test('stays connected and silent through random packets on every characteristic', async () => {
  const app = await startPairedRuntime();
  // A format byte of 1, or a lone byte, could make a valid packet.
  const packets = fc.sample(
    fc
      .uint8Array({ maxLength: 20 })
      .filter(bytes => bytes[0] !== 1 && bytes.length !== 1),
    { seed: 7, numRuns: 200 }
  );
  for (const packet of packets) {
    Object.values(CHARACTERISTICS).forEach(characteristic =>
      app.wearable.sendNotification(characteristic, packet)
    );
    await app.clock.advanceTime(20);
  }
  expect(getWearableState(app)).toMatchObject({
    connection: 'connected',
    batteryPercent: 68,
  });
  expect(app.getSpokenTexts()).toEqual([]);
});

describe('the foreground service', () => {
  test('keeps running after a drop, so that the drop and the recovery are heard', async () => {
    const app = await startPairedRuntime();
    await changePhone(app, { isInPocket: true });
    await changeWearable(app, { isPoweredOn: false }, 60_000);
    expect(app.phone.store.getState().notification).toMatchObject({
      title: 'Listening for your wearable',
    });
  });

  test('stops after an hour in the background without the wearable', async () => {
    const app = await startPairedRuntime();
    await changePhone(app, { isInPocket: true });
    await changeWearable(app, { isPoweredOn: false }, 3_600_000);
    expect(app.phone.store.getState().notification).toBeNull();
  });
});

describe('low battery', () => {
  async function getWarnings(percents) {
    const app = await startPairedRuntime();
    for (const batteryPercent of percents)
      await changeWearable(app, { batteryPercent }, 3000);
    return app.getSpokenTexts();
  }

  test('is spoken at 20, 10 and 5 percent', async () => {
    expect(await getWarnings([21, 20, 19, 11, 10, 6, 5, 4])).toEqual([
      'Wearable battery low, 20 percent.',
      'Wearable battery low, 10 percent.',
      'Wearable battery low, 5 percent.',
    ]);
  });

  test('is not repeated when the reading oscillates', async () => {
    expect(await getWarnings([20, 21, 20, 22, 19])).toHaveLength(1);
  });

  test('is spoken again after a charge', async () => {
    expect(await getWarnings([20, 80, 20])).toHaveLength(2);
  });

  test('is spoken when the wearable connects already low', async () => {
    const app = await startPairedRuntime();
    await changeWearable(app, { isPoweredOn: false });
    await changeWearable(app, { isPoweredOn: true, batteryPercent: 8 });
    expect(app.getSpokenTexts()).toContain('Wearable battery low, 8 percent.');
  });
});
