// A fresh React Native with fake native modules. The libraries' own JavaScript runs
// on top of them, so adapters must be required after this set-up.
import path from 'node:path';
import { createSimulatedClock } from '../../dev/devices/clock';

export const PLATFORMS = ['android', 'ios'];
const PERMISSIONS_DIRECTORY = path.dirname(
  require.resolve('react-native-permissions')
);

const mockResolved = (value = undefined) => jest.fn().mockResolvedValue(value);
const mockCallback = () => jest.fn((...args) => args.at(-1)(false));
const createEmitterMethods = () => ({
  addListener: jest.fn(),
  removeListeners: jest.fn(),
});

function createPermissionsModule(statuses) {
  const getPermissionStatus = async permission =>
    statuses[permission.split('.').at(-1)] ?? 'granted';
  const getStatuses = async permissions =>
    Object.fromEntries(
      await Promise.all(
        permissions.map(async name => [name, await getPermissionStatus(name)])
      )
    );
  return {
    check: getPermissionStatus,
    request: jest.fn(getPermissionStatus),
    checkMultiple: getStatuses,
    requestMultiple: jest.fn(getStatuses),
    checkLocationAccuracy: mockResolved('full'),
  };
}

function createNativeModules(clock, emit, permissionStatuses, settings) {
  return {
    CompassHeading: {
      ...createEmitterMethods(),
      start: jest.fn(),
      stop: jest.fn(),
    },
    NotifeeApiModule: {
      ...createEmitterMethods(),
      getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
      createChannel: mockResolved(),
      displayNotification: mockResolved(),
      stopForegroundService: mockResolved(),
    },
    RNAsyncStorage: {
      legacy_multiGet: async keys => keys.map(key => [key, null]),
      legacy_multiSet: mockResolved(),
      legacy_multiRemove: mockResolved(),
    },
    RNBackgroundTimer: {
      ...createEmitterMethods(),
      start: jest.fn(),
      stop: jest.fn(),
      setTimeout: (id, delayMs) =>
        clock.startTimeout(() => emit('backgroundTimer.timeout', id), delayMs),
    },
    RNCConfigModule: { getConfig: () => ({ config: settings }) },
    RNCNetInfo: {
      ...createEmitterMethods(),
      configure: jest.fn(),
      getCurrentState: mockResolved({
        type: 'wifi',
        isConnected: true,
        isInternetReachable: true,
      }),
    },
    RNDeviceInfo: {
      ...createEmitterMethods(),
      appVersion: '0.1.0',
      systemName: 'iOS',
      systemVersion: '27.1',
    },
    RNFusedLocation: {
      ...createEmitterMethods(),
      startObserving: jest.fn(),
      stopObserving: jest.fn(),
    },
    RNGetRandomValues: {
      getRandomBase64: byteCount =>
        Buffer.alloc(byteCount, 7).toString('base64'),
    },
    RNHapticFeedback: { triggerPattern: jest.fn() },
    RNKeychainManager: {
      getConstants: () => ({}),
      getGenericPasswordForOptions: mockResolved(false),
      setGenericPasswordForOptions: mockResolved({}),
      resetGenericPasswordForOptions: mockResolved(true),
    },
    RNPermissions: createPermissionsModule(permissionStatuses),
    TextToSpeech: {
      ...createEmitterMethods(),
      getInitStatus: mockResolved(),
      setDucking: mockResolved(),
      setIgnoreSilentSwitch: mockResolved(),
      setDefaultLanguage: mockResolved(),
      setDefaultRate: mockResolved(),
      // As on Android, the id derives from the text, so repeats share it.
      speak: jest.fn(async text => text),
      stop: mockResolved(),
    },
    Voice: {
      ...createEmitterMethods(),
      startSpeech: mockCallback(),
      stopSpeech: mockCallback(),
      destroySpeech: mockCallback(),
    },
  };
}

export function setUpNativePhone(
  platform,
  {
    apiLevel = 36,
    locale = 'en-US',
    permissionStatuses = {},
    settings = {},
  } = {}
) {
  jest.resetModules();
  const ReactNative = require('react-native');
  const { AppState, DeviceEventEmitter, NativeModules, Platform } = ReactNative;
  Object.defineProperties(Platform, {
    OS: { value: platform },
    Version: { value: apiLevel },
  });
  // Jest resolves .ios files whatever Platform.OS says.
  jest.doMock(`${PERMISSIONS_DIRECTORY}/methods.ios`, () =>
    jest.requireActual(`${PERMISSIONS_DIRECTORY}/methods.${platform}`)
  );
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ locale });

  const clock = createSimulatedClock(0);
  const emit = (eventName, payload = undefined) =>
    DeviceEventEmitter.emit(eventName, payload);
  const addListener = (eventName, listener) =>
    DeviceEventEmitter.addListener(eventName, listener);
  const native = createNativeModules(clock, emit, permissionStatuses, settings);
  if (platform === 'android')
    native.TalkBack = { isSpeaking: mockResolved(false) };
  // Copies, because the compass library overwrites its module's methods.
  for (const [name, methods] of Object.entries(native))
    NativeModules[name] = { ...methods };
  AppState.currentState = 'active';
  AppState.addEventListener = (eventName, listener) =>
    addListener(`appState.${eventName}`, listener);
  ReactNative.AccessibilityInfo.addEventListener = addListener;

  return {
    ReactNative,
    clock,
    emit,
    native,
    permissionStatuses,
    advanceTime: clock.advanceTime,
    setAppState: state => emit('appState.change', state),
  };
}

export function silenceWarnings() {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
}
