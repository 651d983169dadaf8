import { setUpNativePhone } from './nativePhone';

describe('location', () => {
  const COORDS = {
    latitude: 60.17,
    longitude: 24.94,
    accuracy: 6,
    speed: 1.2,
    heading: 90,
  };

  function startWatch(platform) {
    const phone = setUpNativePhone(platform);
    const { createPhoneLocation } = require('../../src/devices/phone/location');
    const location = createPhoneLocation(phone.clock);
    const fixes = [];
    return {
      ...phone,
      fixes,
      location,
      receiver: phone.native.RNFusedLocation,
      stopWatch: location.watchFixes(fix => fixes.push(fix)),
      emitPosition: (coords = {}) =>
        phone.emit('geolocationDidChange', {
          coords: { ...COORDS, ...coords },
          timestamp: 5000,
        }),
    };
  }

  test('asks for a precise fix every second, also when standing still', () => {
    expect(
      startWatch('android').receiver.startObserving.mock.calls[0][0]
    ).toMatchObject({
      accuracy: { android: 'high', ios: 'bestForNavigation' },
      distanceFilter: 0,
      interval: 1000,
      fastestInterval: 1000,
    });
  });

  test('converts a position to a fix', () => {
    const { emitPosition, fixes } = startWatch('ios');
    emitPosition();
    expect(fixes).toEqual([
      {
        lat: 60.17,
        lon: 24.94,
        accuracyM: 6,
        speedMps: 1.2,
        courseDeg: 90,
        timeMs: 5000,
      },
    ]);
  });

  test('treats negative values as unknown', () => {
    const { emitPosition, fixes } = startWatch('ios');
    emitPosition({ accuracy: -1, speed: -1, heading: -1 });
    expect(fixes).toMatchObject([
      { accuracyM: null, speedMps: null, courseDeg: null },
    ]);
  });

  test('treats a zero accuracy as unknown', () => {
    const { emitPosition, fixes } = startWatch('android');
    emitPosition({ accuracy: 0 });
    expect(fixes[0].accuracyM).toBeNull();
  });

  test('keeps a zero speed and a course of due north', () => {
    const { emitPosition, fixes } = startWatch('android');
    emitPosition({ speed: 0, heading: 0 });
    expect(fixes).toMatchObject([{ speedMps: 0, courseDeg: 0 }]);
  });

  test('stops the receiver when unsubscribed', () => {
    const { receiver, stopWatch } = startWatch('ios');
    stopWatch();
    expect(receiver.stopObserving).toHaveBeenCalled();
  });

  test('holds a wake lock on Android for as long as it watches', () => {
    const { native, stopWatch } = startWatch('android');
    expect(native.RNBackgroundTimer.start).toHaveBeenCalled();
    stopWatch();
    expect(native.RNBackgroundTimer.stop).toHaveBeenCalled();
  });

  test.each([
    ['android', 2],
    ['ios', 1],
  ])(
    'on %s, has started the receiver %d times after an error',
    async (platform, startCount) => {
      const { advanceTime, emit, receiver } = startWatch(platform);
      emit('geolocationError', { code: 2 });
      await advanceTime(10_000);
      expect(receiver.startObserving).toHaveBeenCalledTimes(startCount);
    }
  );

  test.each(['emitPosition', 'stopWatch'])(
    'cancels a pending restart at %s',
    async action => {
      const watch = startWatch('android');
      watch.emit('geolocationError', { code: 2 });
      watch[action]();
      await watch.advanceTime(10_000);
      expect(watch.receiver.startObserving).toHaveBeenCalledTimes(1);
    }
  );

  test('offers the location settings dialog only once', () => {
    const { location, receiver, stopWatch } = startWatch('android');
    stopWatch();
    location.watchFixes(() => {});
    expect(receiver.startObserving.mock.calls.flat()).toMatchObject([
      { showLocationDialog: true },
      { showLocationDialog: false },
    ]);
  });
});

describe('compass', () => {
  function startWatch(platform) {
    const phone = setUpNativePhone(platform);
    const { createPhoneHeading } = require('../../src/devices/phone/heading');
    const readings = [];
    const stopWatch = createPhoneHeading().watchCompass(reading =>
      readings.push(reading)
    );
    return { ...phone, readings, stopWatch };
  }

  test('normalizes the negative heading of an iPad in landscape', () => {
    const { emit, readings } = startWatch('ios');
    emit('HeadingUpdated', { heading: -30, accuracy: 12 });
    expect(readings).toEqual([{ magneticDeg: 330, accuracyDeg: 12 }]);
  });

  test('drops a reading that iOS marks invalid', () => {
    const { emit, readings } = startWatch('ios');
    emit('HeadingUpdated', { heading: 10, accuracy: -1 });
    expect(readings).toEqual([]);
  });

  test('reports an unknown accuracy on Android as null', () => {
    const { emit, readings } = startWatch('android');
    emit('HeadingUpdated', { heading: 10, accuracy: 0 });
    expect(readings).toEqual([{ magneticDeg: 10, accuracyDeg: null }]);
  });

  test('stops the sensor when unsubscribed', () => {
    const { native, stopWatch } = startWatch('android');
    stopWatch();
    expect(native.CompassHeading.stop).toHaveBeenCalled();
  });
});
