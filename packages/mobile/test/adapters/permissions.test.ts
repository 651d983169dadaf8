import { setUpNativePhone } from './nativePhone';

function createPermissions(platform, permissionStatuses = {}, apiLevel = 36) {
  const phone = setUpNativePhone(platform, { permissionStatuses, apiLevel });
  const {
    createPhonePermissions,
  } = require('../../src/devices/phone/permissions');
  return { ...phone, ...createPhonePermissions() };
}

test.each([
  ['android', 'location', {}, 'granted'],
  ['android', 'location', { ACCESS_FINE_LOCATION: 'denied' }, 'approximate'],
  ['android', 'microphone', { RECORD_AUDIO: 'denied' }, 'undetermined'],
  ['android', 'bluetooth', { BLUETOOTH_CONNECT: 'denied' }, 'undetermined'],
  [
    'android',
    'notifications',
    { POST_NOTIFICATIONS: 'denied' },
    'undetermined',
  ],
  ['ios', 'location', {}, 'granted'],
  ['ios', 'location', { LOCATION_WHEN_IN_USE: 'denied' }, 'undetermined'],
  ['ios', 'location', { LOCATION_WHEN_IN_USE: 'blocked' }, 'denied'],
  ['ios', 'location', { LOCATION_WHEN_IN_USE: 'unavailable' }, 'denied'],
  ['ios', 'microphone', { SPEECH_RECOGNITION: 'blocked' }, 'denied'],
  ['ios', 'notifications', {}, 'granted'],
])(
  'on %s, checks %s with %j as %s',
  async (platform, name, statuses, expected) => {
    expect(
      await createPermissions(platform, statuses).checkPermission(name)
    ).toBe(expected);
  }
);

test('reports reduced accuracy on iOS as approximate', async () => {
  const { checkPermission, native } = createPermissions('ios');
  native.RNPermissions.checkLocationAccuracy.mockResolvedValue('reduced');
  expect(await checkPermission('location')).toBe('approximate');
});

test('reports a refused Android prompt as denied', async () => {
  const { requestPermission } = createPermissions('android', {
    RECORD_AUDIO: 'denied',
  });
  expect(await requestPermission('microphone')).toBe('denied');
});

test('requests fine and coarse location together on Android', async () => {
  const { native, requestPermission } = createPermissions('android');
  await requestPermission('location');
  expect(native.RNPermissions.requestMultiple).toHaveBeenCalledWith([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
});

test('uses the location permission for Bluetooth before Android 12', async () => {
  const statuses = {
    BLUETOOTH_SCAN: 'unavailable',
    BLUETOOTH_CONNECT: 'unavailable',
  };
  expect(
    await createPermissions('android', statuses, 30).checkPermission(
      'bluetooth'
    )
  ).toBe('granted');
});

test('shows one prompt at a time', async () => {
  const { advanceTime, native, requestPermission } =
    createPermissions('android');
  native.RNPermissions.requestMultiple.mockReturnValueOnce(
    new Promise(() => {})
  );
  requestPermission('location');
  requestPermission('microphone');
  await advanceTime(0);
  expect(native.RNPermissions.requestMultiple).toHaveBeenCalledTimes(1);
});

test('opens the Bluetooth settings on Android', () => {
  const { openBluetoothSettings, ReactNative } = createPermissions('android');
  ReactNative.Linking.sendIntent.mockResolvedValue();
  openBluetoothSettings();
  expect(ReactNative.Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.BLUETOOTH_SETTINGS'
  );
});

test("opens the app's settings for Bluetooth on iOS", () => {
  const { openBluetoothSettings, ReactNative } = createPermissions('ios');
  ReactNative.Linking.openSettings.mockResolvedValue();
  openBluetoothSettings();
  expect(ReactNative.Linking.openSettings).toHaveBeenCalled();
});
