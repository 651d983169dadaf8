import { setUpNativePhone } from './nativePhone';

// NetInfo schedules its probes on JS timers.
jest.useFakeTimers();

async function createConnectivity(
  platform,
  nativeState,
  fetchProbe = jest.fn()
) {
  const phone = setUpNativePhone(platform);
  jest.spyOn(globalThis, 'fetch').mockImplementation(fetchProbe);
  phone.native.RNCNetInfo.getCurrentState.mockResolvedValue({
    type: 'wifi',
    ...nativeState,
  });
  const {
    createPhoneConnectivity,
  } = require('../../src/devices/phone/connectivity');
  const connectivity = createPhoneConnectivity('https://api.noonward.test');
  await phone.advanceTime(0);
  return { ...phone, ...connectivity };
}

test('is offline when Android finds no internet behind the network', async () => {
  const { isOnline } = await createConnectivity('android', {
    isConnected: true,
    isInternetReachable: false,
  });
  expect(isOnline()).toBe(false);
});

test('emits only when the state changes', async () => {
  const online = { isConnected: true, isInternetReachable: true };
  const { emit, watchOnline } = await createConnectivity('android', online);
  const listener = jest.fn();
  watchOnline(listener);
  emit('netInfo.networkStatusDidChange', { type: 'cellular', ...online });
  emit('netInfo.networkStatusDidChange', {
    type: 'none',
    isConnected: false,
    isInternetReachable: false,
  });
  expect(listener.mock.calls).toEqual([[false]]);
});

test('probes only our own server on iOS', async () => {
  const fetchProbe = jest.fn().mockResolvedValue({ status: 204 });
  await createConnectivity('ios', { isConnected: true }, fetchProbe);
  const urls = new Set(fetchProbe.mock.calls.map(([url]) => url));
  expect([...urls]).toEqual(['https://api.noonward.test/health']);
});

test.each([
  ['is pending', true, () => new Promise(() => {})],
  ['gets a server error', true, async () => ({ status: 503 })],
  [
    'gets no response',
    false,
    () => Promise.reject(new Error('Network request failed')),
  ],
])(
  'when the iOS probe %s, isOnline is %s',
  async (_outcome, expected, fetchProbe) => {
    const { isOnline } = await createConnectivity(
      'ios',
      { isConnected: true },
      fetchProbe
    );
    expect(isOnline()).toBe(expected);
  }
);
