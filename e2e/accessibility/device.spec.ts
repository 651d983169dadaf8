// The accessibility audit of the Device tab's screens and states.
import {
  authenticate,
  confirmAccountAction,
  createLogin,
} from '../support/accountFlows';
import { auditWhenShown } from '../support/audit';
import { test } from '../support/fixtures';
import { pairWearable, scanForWearable } from '../support/wearableFlows';

/** Holds the restarting state. It runs in the page, because a restart takes 3 s. */
async function leaveRangeAtRestart({ page, simulator }) {
  await page.waitForFunction(
    checkbox => {
      const isRestarting = document.body.textContent.includes('is restarting');
      if (isRestarting) checkbox.click();
      return isRestarting;
    },
    await simulator.getByLabel('In range').elementHandle()
  );
}

test('finding a wearable is accessible', async ({ app }) => {
  await app.openTab('Device');
  await auditWhenShown(app, 'Add a shoulder wearable', 'device-unpaired');
  await app.pressButton('Scan');
  await auditWhenShown(app, 'Looking for your wearable', 'device-scanning');
  await auditWhenShown(app, 'No wearable found', 'device-nothing-found');
  await app.simulator.getByLabel('Bluetooth on').uncheck();
  await auditWhenShown(app, 'Bluetooth is off', 'device-bluetooth-off');
  await app.simulator.getByLabel('Bluetooth permission').selectOption('denied');
  await auditWhenShown(app, 'needs Bluetooth', 'device-bluetooth-denied');
});

test('pairing is accessible', async ({ app }) => {
  await scanForWearable(app);
  await auditWhenShown(app, 'Pair Noonward', 'device-found');
  await app.simulator.getByLabel('In range').uncheck();
  await app.pressButton(/^Pair Noonward/);
  await auditWhenShown(app, 'Accept the request', 'device-pairing');
  await auditWhenShown(app, 'Pairing did not finish', 'device-pairing-failed');
});

test('a paired wearable is accessible', async ({ app }) => {
  await pairWearable(app);
  await auditWhenShown(app, 'Sign in to register', 'device-guest');
  await authenticate(app, 'Create Account', createLogin());
  await app.openTab('Device');
  await auditWhenShown(app, 'Warranty until', 'device-registered');
  await app.simulator.getByLabel('Object sensor works').uncheck();
  await auditWhenShown(app, 'sensor is covered', 'device-sensor-fault');
  await app.simulator.getByLabel('Wearable on').uncheck();
  await auditWhenShown(app, 'Disconnected', 'device-disconnected');
  await app.pressButton('Unpair');
  await auditWhenShown(app, 'Unpair this wearable?', 'device-unpair');
});

test("another account's wearable is accessible", async ({ app }) => {
  await authenticate(app, 'Create Account', createLogin());
  await pairWearable(app);
  await app.phone.getByText(/^Warranty until/).waitFor();
  await confirmAccountAction(app, 'Sign Out');
  await authenticate(app, 'Create Account', createLogin());
  await app.openTab('Device');
  await auditWhenShown(app, 'another account', 'device-other-account');
});

test('the firmware update is accessible', async ({ app }) => {
  await pairWearable(app);
  await app.simulator.getByLabel('Wearable battery').fill('25');
  await app.pressButton(/^Check for Update/);
  await auditWhenShown(app, 'at least 30%', 'firmware-refused');
  await app.simulator.getByLabel('Wearable battery').fill('80');
  await app.pressButton('Try Again');
  await auditWhenShown(app, 'is available', 'firmware-available');
  await app.pressButton('Install Update');
  await app.simulator.getByLabel('Wearable battery').fill('25');
  await auditWhenShown(app, 'Update paused', 'firmware-paused');
  await app.pressButton('Cancel Update');
  await auditWhenShown(app, 'Update cancelled', 'firmware-cancelled');
  await app.simulator.getByLabel('Wearable battery').fill('80');
  await app.pressButton('Try Again');
  await app.pressButton('Install Update');
  await auditWhenShown(app, 'Updating', 'firmware-uploading');
});

test('the end of a firmware update is accessible', async ({ app }) => {
  await pairWearable(app);
  await app.pressButton(/^Check for Update/);
  await app.pressButton('Install Update');
  await leaveRangeAtRestart(app);
  await auditWhenShown(app, 'is restarting', 'firmware-restarting');
  await app.simulator.getByLabel('In range').check();
  await auditWhenShown(app, 'Updated to 1.3.0', 'firmware-installed');
  await app.pressButton('Close');
  await app.pressButton(/^Check for Update/);
  await auditWhenShown(app, 'is up to date', 'firmware-up-to-date');
});

test('Calls and messages is accessible', async ({ app }) => {
  await pairWearable(app);
  await app.pressButton('Calls and messages');
  await app.pressButton(/^Start Headset Pairing/);
  await auditWhenShown(app, 'Headset ready to pair', 'calls-discoverable');
  await app.pressSimulatorButton('Connect as headset');
  await auditWhenShown(app, 'Headset connected', 'calls-connected');
  await app.simulator.getByLabel('Wearable on').uncheck();
  await auditWhenShown(app, 'Wearable disconnected', 'calls-disconnected');
});
