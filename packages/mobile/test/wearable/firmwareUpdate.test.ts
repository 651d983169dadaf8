// Checking for firmware, installing it, and the conditions that refuse or pause it.
import { buildSampleFirmware } from '../../../server/dev/sampleFirmware';
import {
  checkForUpdate,
  expectConfirmedImage,
  getUpdate,
  startUpdate,
  waitForStatus,
  waitForUpdate,
} from './firmwareSupport';
import {
  changePhone,
  changeWearable,
  cycleWearablePower,
  getWearableState,
  SETTLE_MS,
  startPairedRuntime,
  startWalk,
} from './support';

const IMAGE = buildSampleFirmware('1.3.0');

async function startHalfUploadedRuntime() {
  const app = await startPairedRuntime();
  await startUpdate(app, IMAGE);
  await waitForUpdate(app, ({ percent }) => percent >= 50);
  return app;
}

describe('Check for Update', () => {
  test.each([
    ['1.10.0', 'Firmware 1.10.0 is available.'],
    ['1.2.0', 'The firmware is up to date.'],
    ['1.1.9', 'The firmware is up to date.'],
  ])(
    'compares the offered %s with the installed 1.2.0',
    async (version, expected) => {
      const app = await startPairedRuntime();
      app.backend.seedFirmware(buildSampleFirmware(version));
      await checkForUpdate(app);
      expect(app.getSpokenTexts()).toEqual([expected]);
    }
  );

  test('is up to date when nothing has been published', async () => {
    const app = await startPairedRuntime();
    await checkForUpdate(app);
    expect(getUpdate(app).status).toBe('upToDate');
  });

  test('says "No connection" offline', async () => {
    const app = await startPairedRuntime();
    await changePhone(app, { isOnline: false });
    await checkForUpdate(app);
    expect(app.getSpokenTexts()).toEqual(['No connection.']);
  });
});

describe('an install', () => {
  test('leaves the exact image running and confirmed', async () => {
    const app = await startPairedRuntime();
    await startUpdate(app, IMAGE);
    await waitForStatus(app, 'installed');
    expectConfirmedImage(app, IMAGE);
    expect(getWearableState(app).pairing.identity.firmware).toBe('1.3.0');
  });

  test('speaks its progress, the restart and the new version', async () => {
    const app = await startPairedRuntime();
    await startUpdate(app, buildSampleFirmware('1.3.0', 64 * 1024));
    await waitForStatus(app, 'installed');
    await app.clock.advanceTime(SETTLE_MS);
    expect(app.getSpokenTexts()).toEqual([
      'Firmware 1.3.0 is available.',
      'Updating the wearable. Keep it near the phone.',
      'Update 25 percent.',
      'Update 50 percent.',
      'Update 75 percent.',
      'The wearable is restarting. Object alerts are off.',
      'Firmware updated to 1.3.0.',
      'Wearable reconnected. Object alerts are on.',
    ]);
  });

  test('reports the new version to the server', async () => {
    const app = await startPairedRuntime();
    const account = app.backend.seedAccount();
    await app.runtime.account.signIn(account);
    await startUpdate(app, IMAGE);
    await waitForStatus(app, 'installed');
    expect(account.wearables).toMatchObject([{ firmware: '1.3.0' }]);
  });

  test('is not restarted by another check', async () => {
    const app = await startHalfUploadedRuntime();
    app.runtime.wearable.checkForUpdate();
    expect(getUpdate(app).status).toBe('uploading');
  });
});

describe('refusals', () => {
  test('refuses at 29% battery, saying why', async () => {
    const app = await startPairedRuntime();
    await changeWearable(app, { batteryPercent: 29 });
    await startUpdate(app, IMAGE);
    await app.clock.advanceTime(SETTLE_MS);
    expect(app.getSpokenTexts()).toEqual([
      expect.stringContaining('battery must be at least 30%'),
    ]);
  });

  test('installs at 30% battery', async () => {
    const app = await startPairedRuntime();
    await changeWearable(app, { batteryPercent: 30 });
    await startUpdate(app, IMAGE);
    await waitForStatus(app, 'installed');
    expectConfirmedImage(app, IMAGE);
  });

  test('refuses during guidance that began after the check, saying why', async () => {
    const app = await startPairedRuntime();
    app.backend.seedFirmware(IMAGE);
    await checkForUpdate(app);
    await startWalk(app);
    app.runtime.wearable.installUpdate();
    await app.clock.advanceTime(SETTLE_MS);
    expect(app.getSpokenTexts().at(-1)).toMatch(
      'cannot be updated during guidance'
    );
  });
});

describe('pauses', () => {
  test('holds the upload while a walk is in progress', async () => {
    const app = await startHalfUploadedRuntime();
    await startWalk(app);
    expect(getUpdate(app)).toEqual({
      status: 'paused',
      blocker: 'guidance',
      percent: expect.closeTo(50, -1),
    });
  });

  test('resumes from the same offset when the walk stops', async () => {
    const app = await startHalfUploadedRuntime();
    await startWalk(app);
    app.runtime.guidance.stopGuidance();
    await app.clock.advanceTime(1000);
    expect(getUpdate(app).percent).toBeGreaterThan(55);
  });

  test('says that it is paused when the battery falls below 30%', async () => {
    const app = await startHalfUploadedRuntime();
    await changeWearable(app, { batteryPercent: 29 });
    expect(app.getSpokenTexts().at(-1)).toBe(
      'Update paused until the wearable is charged to 30%.'
    );
  });

  test('does not restart the wearable in a walk that began at the last chunk', async () => {
    const app = await startHalfUploadedRuntime();
    await waitForUpdate(app, ({ percent }) => percent === 100);
    await startWalk(app);
    expect(app.wearable.store.getState().firmwareVersion).toBe('1.2.0');
  });

  test('confirms an image that a power cycle boots during the pause', async () => {
    const app = await startHalfUploadedRuntime();
    await waitForUpdate(app, ({ percent }) => percent === 100);
    await startWalk(app);
    await cycleWearablePower(app);
    expectConfirmedImage(app, IMAGE);
  });

  test('confirms the new image in a walk that began during the restart', async () => {
    const app = await startHalfUploadedRuntime();
    await waitForStatus(app, 'restarting');
    await startWalk(app);
    expectConfirmedImage(app, IMAGE);
  });
});

describe('cancelling', () => {
  test('keeps the old firmware, also after a power cycle', async () => {
    const app = await startHalfUploadedRuntime();
    app.runtime.wearable.cancelUpdate();
    await app.clock.advanceTime(SETTLE_MS);
    await cycleWearablePower(app);
    expect(app.wearable.store.getState().firmwareVersion).toBe('1.2.0');
  });

  test('a paused update stops it from resuming', async () => {
    const app = await startHalfUploadedRuntime();
    await changeWearable(app, { batteryPercent: 29 });
    app.runtime.wearable.cancelUpdate();
    await changeWearable(app, { batteryPercent: 90 });
    expect(app.wearable.store.getState().firmwareVersion).toBe('1.2.0');
  });

  test('is not reported once the image is marked for the next boot', async () => {
    const app = await startHalfUploadedRuntime();
    await waitForUpdate(
      app,
      () => app.wearable.flash.getState().swapType === 'test'
    );
    app.runtime.wearable.cancelUpdate();
    await app.clock.advanceTime(SETTLE_MS);
    expect(getUpdate(app).status).toBe('installed');
  });

  test('follows Unpair', async () => {
    const app = await startHalfUploadedRuntime();
    app.runtime.wearable.unpairDevice();
    await app.clock.advanceTime(SETTLE_MS);
    expect(getUpdate(app).status).toBe('idle');
  });
});
