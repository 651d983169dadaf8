// The Device, firmware and calls screens.
import { screen } from '@testing-library/react-native';
import { buildSampleFirmware } from '../../../server/dev/sampleFirmware';
import { changePermissionInSettings } from '../../dev/devices/phoneState';
import { renderDeviceTab, renderPairedDeviceTab } from './screenSupport';

async function renderRegisteredDeviceTab() {
  const app = await renderPairedDeviceTab();
  await app.signIn();
  return app;
}

describe('before pairing', () => {
  test('explains why it needs Bluetooth when that is denied, and opens the settings', async () => {
    const app = await renderDeviceTab();
    await app.applyChange(() =>
      changePermissionInSettings(app.phone.store, 'bluetooth', 'denied')
    );
    expect(
      screen.getByText(/needs Bluetooth to find your wearable/)
    ).toBeOnTheScreen();
    await app.pressButton('Open Settings');
    expect(app.phone.store.getState().openedSettings).toBe('app');
  });

  test.each([
    [{ radioState: 'off' }, /Bluetooth is off/],
    [{ isPoweredOn: false }, /No wearable found/],
  ])('explains a scan with %j', async (wearableState, expected) => {
    const app = await renderDeviceTab(wearableState);
    await app.pressButton('Scan');
    await app.advanceTime(8000);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('does not blame the wearable when Bluetooth goes off during a scan', async () => {
    const app = await renderDeviceTab({ isPoweredOn: false });
    await app.pressButton('Scan');
    await app.applyChange(() =>
      app.wearable.store.setState({ radioState: 'off' })
    );
    await app.advanceTime(8000);
    expect(screen.queryByText(/No wearable found/)).toBeNull();
    expect(app.getSpokenTexts().at(-1)).toMatch(/^Bluetooth is off/);
  });
});

describe('a paired wearable', () => {
  test('shows its battery as it changes', async () => {
    const app = await renderPairedDeviceTab();
    await app.applyChange(() =>
      app.wearable.store.setState({ batteryPercent: 41 })
    );
    expect(screen.getByLabelText('Battery, 41%')).toBeOnTheScreen();
  });

  test('shows that there are no object alerts while it is disconnected', async () => {
    const app = await renderPairedDeviceTab();
    await app.applyChange(() =>
      app.wearable.store.setState({ isPoweredOn: false })
    );
    expect(
      screen.getByLabelText(/^Disconnected.*No object alerts/)
    ).toBeOnTheScreen();
  });

  test('receives each setting', async () => {
    const app = await renderPairedDeviceTab();
    await app.pressButton(/^Increase Haptic intensity/);
    await app.pressButton(/^Decrease Alert distance/);
    await app.pressControl('switch', /^Object alerts/);
    expect(app.wearable.store.getState().settings).toEqual({
      hapticLevel: 4,
      objectAlerts: false,
      objectAlertDistanceM: 1,
    });
  });

  test('hides the warranty and offers Sign In after a sign-out', async () => {
    const app = await renderRegisteredDeviceTab();
    await app.applyChange(() => app.runtime.account.signOut());
    expect(screen.queryByText(/Warranty until/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Sign In' })).toBeOnTheScreen();
  });
});

describe('Unpair', () => {
  test.each([
    [true, 'Scan'],
    [false, 'Unpair'],
  ])('answered %s leaves the %s button', async (isConfirmed, expectedName) => {
    const app = await renderPairedDeviceTab();
    await app.pressButton('Unpair');
    await app.answerDialog(isConfirmed);
    expect(
      screen.getByRole('button', { name: expectedName })
    ).toBeOnTheScreen();
  });

  test('warns offline that unlinking comes later', async () => {
    const app = await renderRegisteredDeviceTab();
    await app.setPhoneState({ isOnline: false });
    await app.pressButton('Unpair');
    expect(app.phone.store.getState().dialog.message).toMatch(
      'next signed in and online'
    );
  });
});

describe('the firmware screen', () => {
  async function renderInstallingUpdate() {
    const app = await renderPairedDeviceTab();
    app.backend.seedFirmware(buildSampleFirmware('1.3.0'));
    await app.pressButton('Check for Update, Firmware 1.2.0');
    await app.pressButton('Install Update');
    return app;
  }

  test('shows the progress of the upload', async () => {
    const app = await renderInstallingUpdate();
    await app.advanceTime(2000);
    expect(
      screen.getByRole('progressbar').props.accessibilityValue.now
    ).toBeGreaterThan(20);
  });

  test('ends with the new version on the Device screen', async () => {
    const app = await renderInstallingUpdate();
    await app.advanceTime(20_000);
    await app.pressButton('Close');
    expect(
      screen.getByRole('button', { name: 'Check for Update, Firmware 1.3.0' })
    ).toBeOnTheScreen();
  });

  test('stops the update with Cancel Update', async () => {
    const app = await renderInstallingUpdate();
    await app.pressButton('Cancel Update');
    expect(screen.getByText('Update cancelled')).toBeOnTheScreen();
  });

  test('shows why a low battery refuses the update', async () => {
    const app = await renderPairedDeviceTab({ batteryPercent: 25 });
    await app.pressButton(/^Check for Update/);
    expect(screen.getByText(/battery must be at least 30%/)).toBeOnTheScreen();
  });
});

describe('Calls and messages', () => {
  async function renderDiscoverableHeadset() {
    const app = await renderPairedDeviceTab();
    await app.pressButton('Calls and messages');
    await app.pressButton(/^Start Headset Pairing/);
    return app;
  }

  test('puts the wearable into headset pairing mode', async () => {
    await renderDiscoverableHeadset();
    expect(screen.getByLabelText(/^Headset ready to pair/)).toBeOnTheScreen();
  });

  test("leads to the system's Bluetooth settings", async () => {
    const app = await renderDiscoverableHeadset();
    await app.pressButton(/^Open Bluetooth Settings/);
    expect(app.phone.store.getState().openedSettings).toBe('bluetooth');
  });

  test('shows and speaks that the headset has connected', async () => {
    const app = await renderDiscoverableHeadset();
    await app.applyChange(app.wearable.connectHeadset);
    await app.advanceTime(8000);
    expect(screen.getByLabelText(/^Headset connected/)).toBeOnTheScreen();
    expect(app.getSpokenTexts().at(-1)).toMatch(/^Headset connected/);
  });
});
