// The Device, firmware and calls screens.
import { screen } from '@testing-library/react-native';
import { buildSampleFirmware } from '../../../server/dev/sampleFirmware';
import { changePermissionInSettings } from '../../dev/devices/phoneState';
import {
  pressControl,
  renderDeviceTab,
  renderPairedDeviceTab,
} from './screenSupport';

async function renderRegisteredDeviceTab() {
  const app = await renderPairedDeviceTab();
  await app.applyChange(() =>
    app.runtime.account.signIn(app.backend.seedAccount())
  );
  return app;
}

describe('before pairing', () => {
  it('explains why it needs Bluetooth when that is denied, and opens the settings', async () => {
    const app = await renderDeviceTab();
    await app.applyChange(() =>
      changePermissionInSettings(app.phone.store, 'bluetooth', 'denied')
    );
    expect(
      screen.getByText(/needs Bluetooth to find your wearable/)
    ).toBeOnTheScreen();
    await pressControl(app, 'Open Settings');
    expect(app.phone.store.getState().openedSettings).toBe('app');
  });

  it.each([
    [{ radioState: 'off' }, /Bluetooth is off/],
    [{ isPoweredOn: false }, /No wearable found/],
  ])('explains a scan with %j', async (wearableState, expected) => {
    const app = await renderDeviceTab(wearableState);
    await pressControl(app, 'Scan');
    await app.advanceTime(8000);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('does not blame the wearable when Bluetooth goes off during a scan', async () => {
    const app = await renderDeviceTab({ isPoweredOn: false });
    await pressControl(app, 'Scan');
    await app.applyChange(() =>
      app.wearable.store.setState({ radioState: 'off' })
    );
    await app.advanceTime(8000);
    expect(screen.queryByText(/No wearable found/)).toBeNull();
    expect(app.getSpokenTexts().at(-1)).toMatch(/^Bluetooth is off/);
  });
});

describe('a paired wearable', () => {
  it('shows its battery as it changes', async () => {
    const app = await renderPairedDeviceTab();
    await app.applyChange(() =>
      app.wearable.store.setState({ batteryPercent: 41 })
    );
    expect(screen.getByLabelText('Battery, 41%')).toBeOnTheScreen();
  });

  it('shows that there are no object alerts while it is disconnected', async () => {
    const app = await renderPairedDeviceTab();
    await app.applyChange(() =>
      app.wearable.store.setState({ isPoweredOn: false })
    );
    expect(
      screen.getByLabelText(/^Disconnected.*No object alerts/)
    ).toBeOnTheScreen();
  });

  it('receives each setting', async () => {
    const app = await renderPairedDeviceTab();
    await pressControl(app, /^Increase Haptic intensity/);
    await pressControl(app, /^Decrease Alert distance/);
    await pressControl(app, /^Object alerts/, 'switch');
    expect(app.wearable.store.getState().settings).toEqual({
      hapticLevel: 4,
      objectAlerts: false,
      objectAlertDistanceM: 1,
    });
  });

  it('hides the warranty and offers Sign In after a sign-out', async () => {
    const app = await renderRegisteredDeviceTab();
    await app.applyChange(() => app.runtime.account.signOut());
    expect(screen.queryByText(/Warranty until/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Sign In' })).toBeOnTheScreen();
  });
});

describe('Unpair', () => {
  it.each([
    [true, 'Scan'],
    [false, 'Unpair'],
  ])('answered %s leaves the %s button', async (isConfirmed, expectedName) => {
    const app = await renderPairedDeviceTab();
    await pressControl(app, 'Unpair');
    await app.answerDialog(isConfirmed);
    expect(
      screen.getByRole('button', { name: expectedName })
    ).toBeOnTheScreen();
  });

  it('warns offline that unlinking comes later', async () => {
    const app = await renderRegisteredDeviceTab();
    await app.applyChange(() => app.phone.store.setState({ isOnline: false }));
    await pressControl(app, 'Unpair');
    expect(app.phone.store.getState().dialog.message).toMatch(
      'next signed in and online'
    );
  });
});

describe('the firmware screen', () => {
  async function renderInstallingUpdate() {
    const app = await renderPairedDeviceTab();
    app.backend.seedFirmware(buildSampleFirmware('1.3.0'));
    await pressControl(app, 'Check for Update, Firmware 1.2.0');
    await pressControl(app, 'Install Update');
    return app;
  }

  it('shows the progress of the upload', async () => {
    const app = await renderInstallingUpdate();
    await app.advanceTime(2000);
    expect(
      screen.getByRole('progressbar').props.accessibilityValue.now
    ).toBeGreaterThan(20);
  });

  it('ends with the new version on the Device screen', async () => {
    const app = await renderInstallingUpdate();
    await app.advanceTime(20_000);
    await pressControl(app, 'Close');
    expect(
      screen.getByRole('button', { name: 'Check for Update, Firmware 1.3.0' })
    ).toBeOnTheScreen();
  });

  it('shows why a low battery refuses the update', async () => {
    const app = await renderPairedDeviceTab({ batteryPercent: 25 });
    await pressControl(app, /^Check for Update/);
    expect(screen.getByText(/battery must be at least 30%/)).toBeOnTheScreen();
  });
});

describe('Calls and messages', () => {
  async function renderDiscoverableHeadset() {
    const app = await renderPairedDeviceTab();
    await pressControl(app, 'Calls and messages');
    await pressControl(app, /^Start Headset Pairing/);
    return app;
  }

  it('puts the wearable into headset pairing mode', async () => {
    await renderDiscoverableHeadset();
    expect(screen.getByLabelText(/^Headset ready to pair/)).toBeOnTheScreen();
  });

  it("leads to the system's Bluetooth settings", async () => {
    const app = await renderDiscoverableHeadset();
    await pressControl(app, /^Open Bluetooth Settings/);
    expect(app.phone.store.getState().openedSettings).toBe('bluetooth');
  });

  it('shows and speaks that the headset has connected', async () => {
    const app = await renderDiscoverableHeadset();
    await app.applyChange(app.wearable.connectHeadset);
    await app.advanceTime(8000);
    expect(screen.getByLabelText(/^Headset connected/)).toBeOnTheScreen();
    expect(app.getSpokenTexts().at(-1)).toMatch(/^Headset connected/);
  });
});
