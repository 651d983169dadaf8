import { setUpNativePhone } from './nativePhone';

async function createScreenReader(platform) {
  const phone = setUpNativePhone(platform);
  const { AccessibilityInfo } = phone.ReactNative;
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  const screenReader =
    require('../../src/devices/phone/screenReader').createPhoneScreenReader(
      phone.clock
    );
  await phone.advanceTime(0);
  return { ...phone, ...screenReader, AccessibilityInfo };
}

test.each([
  ['android', 'talkBack'],
  ['ios', 'voiceOver'],
])('on %s, detects %s at start', async (platform, expected) => {
  expect((await createScreenReader(platform)).getKind()).toBe(expected);
});

test('notices the screen reader being switched off', async () => {
  const { emit, getKind } = await createScreenReader('ios');
  emit('screenReaderChanged', false);
  expect(getKind()).toBe('none');
});

test('asks the native module whether TalkBack is speaking', async () => {
  const { isSpeaking, native } = await createScreenReader('android');
  native.TalkBack.isSpeaking.mockResolvedValue(true);
  expect(await isSpeaking()).toBe(true);
});

test('reports VoiceOver as silent, since iOS has no such module', async () => {
  expect(await (await createScreenReader('ios')).isSpeaking()).toBe(false);
});

test('queues an announcement behind VoiceOver', async () => {
  const { AccessibilityInfo, announceText } = await createScreenReader('ios');
  announceText('Turn left');
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions
  ).toHaveBeenCalledWith('Turn left', { queue: true });
});

test.each([true, false])(
  'matches the finish event by text and reports success=%s',
  async success => {
    const { announceText, emit } = await createScreenReader('ios');
    const wasSpoken = announceText('Turn left');
    emit('announcementFinished', {
      announcement: 'Something else',
      success: !success,
    });
    emit('announcementFinished', { announcement: 'Turn left', success });
    expect(await wasSpoken).toBe(success);
  }
);

test('reports an announcement that its own focus move discarded without an event', async () => {
  const { advanceTime, announceText, moveFocus } =
    await createScreenReader('ios');
  const wasSpoken = announceText('Turn left');
  moveFocus({});
  await advanceTime(500);
  expect(await wasSpoken).toBe(false);
});

test('a focus move does not affect a later announcement', async () => {
  const { advanceTime, announceText, emit, moveFocus } =
    await createScreenReader('ios');
  announceText('Turn left');
  moveFocus({});
  emit('announcementFinished', { announcement: 'Turn left', success: false });
  const wasRetrySpoken = announceText('Turn left');
  await advanceTime(1000);
  emit('announcementFinished', { announcement: 'Turn left', success: true });
  expect(await wasRetrySpoken).toBe(true);
});

test('moves focus with an accessibility event', async () => {
  const { AccessibilityInfo, moveFocus } = await createScreenReader('android');
  const view = {};
  moveFocus(view);
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
    view,
    'focus'
  );
});
