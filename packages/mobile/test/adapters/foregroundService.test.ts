import { setUpNativePhone, silenceWarnings } from './nativePhone';

const GUIDANCE = {
  title: 'Walking to Central Library',
  actions: ['repeat', 'stop'],
};
const LOCATION_TYPE = 8;
const CONNECTED_DEVICE_TYPE = 16;
const ACTION_PRESS_EVENT = {
  type: 2,
  detail: { pressAction: { id: 'repeat' } },
};

function createService(platform, permissionStatuses = {}) {
  const phone = setUpNativePhone(platform, { permissionStatuses });
  const registerHeadlessTask = jest.spyOn(
    phone.ReactNative.AppRegistry,
    'registerHeadlessTask'
  );
  const {
    createPhoneForegroundService,
  } = require('../../src/devices/phone/foregroundService');
  const service = createPhoneForegroundService({
    lifecycle: require('../../src/devices/phone/system').createPhoneLifecycle(),
    permissions:
      require('../../src/devices/phone/permissions').createPhonePermissions(),
  });
  const notifee = phone.native.NotifeeApiModule;
  return {
    ...phone,
    notifee,
    service,
    headlessTasks: Object.fromEntries(registerHeadlessTask.mock.calls),
    getNotifications: () => notifee.displayNotification.mock.calls.flat(),
    startAndSettle: (notification = GUIDANCE) => {
      service.startService(notification);
      return phone.advanceTime(0);
    },
  };
}

test('starts a service whose notification has Repeat and Stop', async () => {
  const phone = createService('android');
  await phone.startAndSettle();
  expect(phone.getNotifications()).toMatchObject([
    {
      title: GUIDANCE.title,
      android: {
        asForegroundService: true,
        foregroundServiceTypes: [LOCATION_TYPE, CONNECTED_DEVICE_TYPE],
        actions: [{ title: 'Repeat' }, { title: 'Stop' }],
      },
    },
  ]);
});

test('escapes a place name that looks like HTML', async () => {
  const phone = createService('android');
  await phone.startAndSettle({ ...GUIDANCE, title: 'B&Q <East>' });
  expect(phone.getNotifications()[0].title).toBe('B&amp;Q &lt;East>');
});

test('claims only the service types that are permitted', async () => {
  const phone = createService('android', { ACCESS_FINE_LOCATION: 'denied' });
  await phone.startAndSettle();
  expect(phone.getNotifications()[0].android.foregroundServiceTypes).toEqual([
    CONNECTED_DEVICE_TYPE,
  ]);
});

test('does not start without any permitted type', async () => {
  const phone = createService('android', {
    ACCESS_FINE_LOCATION: 'denied',
    BLUETOOTH_SCAN: 'denied',
  });
  await phone.startAndSettle();
  expect(phone.getNotifications()).toEqual([]);
});

test('defers a start from the background until the app is active', async () => {
  const phone = createService('android');
  phone.setAppState('background');
  await phone.startAndSettle();
  expect(phone.getNotifications()).toHaveLength(0);
  phone.setAppState('active');
  await phone.advanceTime(0);
  expect(phone.getNotifications()).toHaveLength(1);
});

test('keeps the running types when updated from the background', async () => {
  const phone = createService('android', { BLUETOOTH_SCAN: 'denied' });
  await phone.startAndSettle();
  phone.setAppState('background');
  phone.permissionStatuses.BLUETOOTH_SCAN = 'granted';
  await phone.startAndSettle();
  expect(phone.getNotifications()[1].android.foregroundServiceTypes).toEqual([
    LOCATION_TYPE,
  ]);
});

test('keeps running when a stop is followed at once by a start', async () => {
  const phone = createService('android');
  await phone.startAndSettle();
  phone.service.stopService();
  await phone.startAndSettle();
  expect(phone.notifee.stopForegroundService).not.toHaveBeenCalled();
});

test('stops a running service once', async () => {
  const phone = createService('android');
  await phone.startAndSettle();
  phone.service.stopService();
  phone.service.stopService();
  await phone.advanceTime(0);
  expect(phone.notifee.stopForegroundService).toHaveBeenCalledTimes(1);
});

test('retries a refused start when the app is next active', async () => {
  silenceWarnings();
  const phone = createService('android');
  phone.notifee.displayNotification.mockRejectedValueOnce(
    new Error('Start not allowed')
  );
  await phone.startAndSettle();
  phone.setAppState('background');
  phone.setAppState('active');
  await phone.advanceTime(0);
  expect(phone.getNotifications()).toHaveLength(2);
});

test('reports an action pressed while the app is visible', () => {
  const phone = createService('android');
  const listener = jest.fn();
  phone.service.watchActions(listener);
  phone.emit('app.notifee.notification-event', ACTION_PRESS_EVENT);
  expect(listener.mock.calls).toEqual([['repeat']]);
});

test('reports an action pressed on the lock screen', async () => {
  const phone = createService('android');
  const listener = jest.fn();
  phone.service.watchActions(listener);
  const runTask = phone.headlessTasks['app.notifee.notification-event']();
  await runTask(ACTION_PRESS_EVENT);
  expect(listener.mock.calls).toEqual([['repeat']]);
});

test('posts no notification on iOS', async () => {
  const phone = createService('ios');
  await phone.startAndSettle();
  expect(phone.getNotifications()).toEqual([]);
});
