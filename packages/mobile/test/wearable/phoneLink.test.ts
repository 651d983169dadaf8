// The Bluetooth adapter, with react-native-ble-plx's own JavaScript on a fake native module.
import { CHARACTERISTICS } from '../../src/wearable/protocol/characteristics';
import { setUpNativePhone } from '../adapters/nativePhone';

const DEVICE = {
  id: 'AA:BB',
  name: 'Cached name',
  localName: 'Noonward NW000001',
  mtu: 23,
};
const { heading } = CHARACTERISTICS;
const NATIVE_ERROR = JSON.stringify({ errorCode: 2 });
const EVENT_NAMES = [
  'ScanEvent',
  'ReadEvent',
  'StateChangeEvent',
  'DisconnectionEvent',
];

const mockResolved = (value = undefined) => jest.fn().mockResolvedValue(value);

function createNativeModule() {
  let rejectMonitor;
  return {
    ...Object.fromEntries(EVENT_NAMES.map(name => [name, name])),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    state: mockResolved('Unknown'),
    startDeviceScan: mockResolved(),
    stopDeviceScan: mockResolved(),
    isDeviceConnected: mockResolved(false),
    connectToDevice: mockResolved(DEVICE),
    cancelDeviceConnection: mockResolved(DEVICE),
    discoverAllServicesAndCharacteristicsForDevice: mockResolved(DEVICE),
    servicesForDevice: mockResolved([]),
    requestMTUForDevice: mockResolved({ ...DEVICE, mtu: 247 }),
    readCharacteristicForDevice: mockResolved({ value: 'AQL/' }),
    writeCharacteristicForDevice: mockResolved({}),
    monitorCharacteristicForDevice: jest.fn(
      () => new Promise((_resolve, reject) => (rejectMonitor = reject))
    ),
    cancelTransaction: () => rejectMonitor(new Error(NATIVE_ERROR)),
  };
}

function createLink() {
  const { ReactNative, emit, advanceTime } = setUpNativePhone('android');
  const native = createNativeModule();
  ReactNative.NativeModules.BlePlx = native;
  const {
    createPhoneWearableLink,
  } = require('../../src/devices/phone/wearableLink');
  return { link: createPhoneWearableLink(), native, emit, advanceTime };
}

async function createConnection() {
  const setup = createLink();
  const connection = await setup.link.connectToDevice(DEVICE.id, 'fast');
  const onFailure = jest.fn();
  connection.watchFailure(onFailure);

  function emitNotification(error, value) {
    const transactionId =
      setup.native.monitorCharacteristicForDevice.mock.calls[0][3];
    setup.emit('ReadEvent', [error, { value }, transactionId]);
  }
  return { ...setup, connection, onFailure, emitNotification };
}

describe('the radio', () => {
  test('is not opened until it is used, since that prompts on iOS', () => {
    expect(createLink().native.createClient).not.toHaveBeenCalled();
  });

  test('reports each state but the initial Unknown', async () => {
    const { link, emit, advanceTime } = createLink();
    const states = [];
    link.watchRadioState(state => states.push(state));
    await advanceTime(0);
    [
      'PoweredOn',
      'Resetting',
      'PoweredOff',
      'Unauthorized',
      'Unsupported',
    ].forEach(state => emit('StateChangeEvent', state));
    expect(states).toEqual(['on', 'off', 'off', 'unauthorized', 'unsupported']);
  });
});

describe('a scan', () => {
  test('filters by service and reports the advertised name', () => {
    const { link, native, emit } = createLink();
    const onFound = jest.fn();
    link.scanForDevices('service', onFound, jest.fn());
    emit('ScanEvent', [null, DEVICE]);
    expect(native.startDeviceScan).toHaveBeenCalledWith(
      ['service'],
      expect.anything()
    );
    expect(onFound).toHaveBeenCalledWith({
      deviceId: DEVICE.id,
      name: DEVICE.localName,
    });
  });

  test('reports an error event', () => {
    const { link, emit } = createLink();
    const onError = jest.fn();
    link.scanForDevices('service', jest.fn(), onError);
    emit('ScanEvent', [NATIVE_ERROR, null]);
    expect(onError).toHaveBeenCalled();
  });

  test('reports a rejected start', async () => {
    const { link, native, advanceTime } = createLink();
    native.startDeviceScan.mockRejectedValue(new Error(NATIVE_ERROR));
    const onError = jest.fn();
    link.scanForDevices('service', jest.fn(), onError);
    await advanceTime(0);
    expect(onError).toHaveBeenCalled();
  });
});

describe('connecting', () => {
  test.each([
    ['fast', false],
    ['lowPower', true],
  ])(
    'in %s mode sets autoConnect to %s, with no timeout',
    async (mode, autoConnect) => {
      const { link, native } = createLink();
      await link.connectToDevice(DEVICE.id, mode);
      expect(native.connectToDevice).toHaveBeenCalledWith(DEVICE.id, {
        autoConnect,
      });
    }
  );

  test.each([
    [23, 20],
    [185, 182],
    [527, 512],
  ])('with an MTU of %d allows writes of %d bytes', async (mtu, expected) => {
    const { link, native } = createLink();
    native.requestMTUForDevice.mockResolvedValue({ ...DEVICE, mtu });
    const connection = await link.connectToDevice(DEVICE.id, 'fast');
    expect(connection.maxWriteByteCount).toBe(expected);
  });
});

describe('a connection', () => {
  test('reads base64 as bytes', async () => {
    const { connection } = await createConnection();
    expect(await connection.readValue(heading)).toEqual(
      Uint8Array.of(1, 2, 255)
    );
  });

  test.each([
    ['writeValue', true],
    ['writeWithoutResponse', false],
  ])('sends %s as base64, with response %s', async (method, hasResponse) => {
    const { connection, native } = await createConnection();
    await connection[method](heading, Uint8Array.of(0, 1, 2, 255).subarray(1));
    expect(native.writeCharacteristicForDevice).toHaveBeenCalledWith(
      DEVICE.id,
      heading.serviceUuid,
      heading.uuid,
      'AQL/',
      hasResponse,
      expect.any(String)
    );
  });

  test('delivers a notification as bytes', async () => {
    const { connection, emitNotification } = await createConnection();
    const listener = jest.fn();
    connection.watchValue(heading, listener);
    emitNotification(null, 'AQL/');
    expect(listener).toHaveBeenCalledWith(Uint8Array.of(1, 2, 255));
  });

  test('fails when a subscription fails, so that alerts are not lost silently', async () => {
    const { connection, emitNotification, onFailure } =
      await createConnection();
    connection.watchValue(heading, jest.fn());
    emitNotification(NATIVE_ERROR, null);
    expect(onFailure).toHaveBeenCalled();
  });

  test('does not fail when a subscription is removed', async () => {
    const { connection, advanceTime, onFailure } = await createConnection();
    const unsubscribe = connection.watchValue(heading, jest.fn());
    unsubscribe();
    await advanceTime(0);
    expect(onFailure).not.toHaveBeenCalled();
  });

  test('fails when the device disconnects', async () => {
    const { emit, onFailure } = await createConnection();
    emit('DisconnectionEvent', [null, DEVICE]);
    expect(onFailure).toHaveBeenCalled();
  });
});
