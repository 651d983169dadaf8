// Boots index.js with the real adapters and libraries, on fake native modules.
import { PLATFORMS, setUpNativePhone } from './nativePhone';

const SETTINGS = {
  API_URL: 'https://api.noonward.test',
  MAPBOX_TOKEN: 'pk.token',
};
const GLOBALS_MISSING_IN_HERMES = ['crypto', 'structuredClone', 'TextDecoder'];

function loadEntry(platform, settings) {
  const phone = setUpNativePhone(platform, { settings });
  require('@rnmapbox/maps/setup-jest');
  // react-native.config.js does not link this library on iOS.
  if (platform === 'ios')
    delete phone.ReactNative.NativeModules.NotifeeApiModule;
  const sendRequest = jest.fn().mockResolvedValue({
    status: 200,
    data: { address: '12 Mill Lane', street: 'Mill Lane', crossStreet: null },
  });
  require('axios').defaults.adapter = sendRequest;
  // Without it, react-native-get-random-values assumes a remote debugger.
  globalThis.nativeCallSyncHook = jest.fn();
  GLOBALS_MISSING_IN_HERMES.forEach(name => delete globalThis[name]);

  const registerComponent = jest.spyOn(
    phone.ReactNative.AppRegistry,
    'registerComponent'
  );
  require('../../index');
  const { Noonward: getRootComponent } = Object.fromEntries(
    registerComponent.mock.calls
  );
  return { ...phone, getRootComponent, sendRequest };
}

async function launchApp(platform) {
  const phone = loadEntry(platform, SETTINGS);
  const {
    act,
    fireEvent,
    render,
  } = require('@testing-library/react-native/pure');
  const view = render(require('react').createElement(phone.getRootComponent()));
  const advanceTime = durationMs => act(() => phone.advanceTime(durationMs));
  await advanceTime(1000);
  return { ...phone, act, advanceTime, fireEvent, view };
}

describe.each(PLATFORMS)('on %s', platform => {
  afterEach(() => require('@testing-library/react-native/pure').cleanup());

  test('launches to Navigate without a warning', async () => {
    const warn = jest.spyOn(console, 'warn').mockClear();
    const { view } = await launchApp(platform);
    expect(view.getByRole('button', { name: /^My Location/ })).toBeTruthy();
    expect(warn).not.toHaveBeenCalled();
  });

  test('My Location goes from a native fix, through API_URL, to the speech engine', async () => {
    const app = await launchApp(platform);
    app.fireEvent.press(app.view.getByRole('button', { name: /^My Location/ }));
    await app.advanceTime(100);
    const coords = {
      latitude: 60.17,
      longitude: 24.94,
      accuracy: 5,
      speed: 0,
      heading: 0,
    };
    app.act(() =>
      app.emit('geolocationDidChange', { coords, timestamp: Date.now() })
    );
    await app.advanceTime(500);
    expect(app.sendRequest.mock.calls[0][0]).toMatchObject({
      baseURL: SETTINGS.API_URL,
      url: '/maps/reverse',
    });
    expect(app.native.TextToSpeech.speak.mock.calls[0][0]).toContain(
      '12 Mill Lane'
    );
  });
});

test('supplies the globals that cborg and uuid need', () => {
  loadEntry('ios', SETTINGS);
  expect(new TextDecoder().decode(Uint8Array.of(0xc3, 0xa9))).toBe('é');
  expect(typeof crypto.getRandomValues).toBe('function');
});

test('a release build refuses to start with an address that is not HTTPS', () => {
  setUpNativePhone('android', {
    settings: { API_URL: 'http://api.noonward.test' },
  });
  const { readPhoneConfig } = require('../../src/devices/phone/config');
  const devFlag = jest.replaceProperty(globalThis, '__DEV__', false);
  expect(readPhoneConfig).toThrow('API_URL must start with https://');
  devFlag.restore();
});
