import { setUpNativePhone } from './nativePhone';

function loadAdapter(platform, moduleName) {
  const phone = setUpNativePhone(platform);
  return { ...phone, ...require(`../../src/devices/phone/${moduleName}`) };
}

describe('clock', () => {
  test.each([
    ['startTimeout', 1],
    ['startInterval', 3],
  ])('%s runs on the native timer', async (method, callCount) => {
    const { advanceTime, createPhoneClock } = loadAdapter('android', 'clock');
    const callback = jest.fn();
    createPhoneClock()[method](callback, 1000);
    await advanceTime(3000);
    expect(callback).toHaveBeenCalledTimes(callCount);
  });

  test('a cancelled timeout never fires', async () => {
    const { advanceTime, createPhoneClock } = loadAdapter('android', 'clock');
    const callback = jest.fn();
    const cancelTimeout = createPhoneClock().startTimeout(callback, 1000);
    cancelTimeout();
    await advanceTime(3000);
    expect(callback).not.toHaveBeenCalled();
  });

  test('an interval can be cancelled from its own callback', async () => {
    const { advanceTime, createPhoneClock } = loadAdapter('android', 'clock');
    const callback = jest.fn(() => cancelInterval());
    const cancelInterval = createPhoneClock().startInterval(callback, 1000);
    await advanceTime(3000);
    expect(callback).toHaveBeenCalledTimes(1);
  });
});

describe('haptics', () => {
  const PATTERNS = [
    'left',
    'right',
    'ahead',
    'crossing',
    'offRoute',
    'arrival',
    'aligned',
    'listening',
  ];

  function playAllPatterns() {
    const { createPhoneHaptics, native } = loadAdapter('android', 'haptics');
    PATTERNS.forEach(createPhoneHaptics().playPattern);
    return native.RNHapticFeedback.triggerPattern.mock.calls;
  }

  test('every pattern has its own rhythm', () => {
    const rhythms = playAllPatterns().map(([events]) => JSON.stringify(events));
    expect(new Set(rhythms).size).toBe(PATTERNS.length);
  });

  test('plays while the Android ringer is silent', () => {
    const [[, options]] = playAllPatterns();
    expect(options.ignoreAndroidSystemSettings).toBe(true);
  });
});

test('the lifecycle emits once when iOS passes through inactive to background', () => {
  const { createPhoneLifecycle, setAppState } = loadAdapter('ios', 'system');
  const listener = jest.fn();
  createPhoneLifecycle().watchActive(listener);
  ['inactive', 'background', 'active'].forEach(setAppState);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('the display follows the system text size', () => {
  const { createPhoneDisplay, ReactNative } = loadAdapter('ios', 'system');
  const { Dimensions } = ReactNative;
  const display = createPhoneDisplay();
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.75 } });
  expect(display.getFontScale()).toBe(1.75);
});

describe('dialogs', () => {
  function showDialog() {
    const { createPhoneDialogs, ReactNative } = loadAdapter(
      'android',
      'system'
    );
    const alert = jest
      .spyOn(ReactNative.Alert, 'alert')
      .mockImplementation(() => {});
    const answer = createPhoneDialogs().confirmAction({
      title: 'Delete Home?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    const [, , buttons, options] = alert.mock.calls[0];
    return { answer, buttons, options };
  }

  test.each([
    ['Delete', true],
    ['Keep', false],
  ])('pressing %s resolves %s', async (label, expected) => {
    const { answer, buttons } = showDialog();
    buttons.find(({ text }) => text === label).onPress();
    expect(await answer).toBe(expected);
  });

  test('dismissing with the back button resolves false', async () => {
    const { answer, options } = showDialog();
    options.onDismiss();
    expect(await answer).toBe(false);
  });
});
