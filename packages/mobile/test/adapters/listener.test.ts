import { PLATFORMS, setUpNativePhone } from './nativePhone';

async function startListening(platform, { elapsedMs = 200, ...options } = {}) {
  const phone = setUpNativePhone(platform, options);
  const { createPhoneListener } = require('../../src/devices/phone/listener');
  const haptics = { playPattern: jest.fn() };
  const listener = createPhoneListener({ clock: phone.clock, haptics });
  const result = listener.recognizeSpeech();
  await phone.advanceTime(elapsedMs);
  return {
    ...phone,
    haptics,
    listener,
    result,
    voice: phone.native.Voice,
    emitText: text => phone.emit('onSpeechResults', { value: [text] }),
  };
}

describe.each(PLATFORMS)('on %s', platform => {
  test('releases the microphone before reporting a cancellation', async () => {
    const { listener, result, voice } = await startListening(platform);
    listener.cancelRecognition();
    expect(await result).toEqual({ status: 'cancelled' });
    expect(voice.destroySpeech).toHaveBeenCalled();
  });

  test('never opens the microphone when cancelled at once', async () => {
    const { advanceTime, listener, voice } = await startListening(platform, {
      elapsedMs: 0,
    });
    listener.cancelRecognition();
    await advanceTime(1000);
    expect(voice.startSpeech).not.toHaveBeenCalled();
  });

  test('reports silence when the recognizer sends nothing', async () => {
    const { advanceTime, result } = await startListening(platform);
    await advanceTime(12_000);
    expect(await result).toEqual({ status: 'silence' });
  });

  test('delivers the text of a second attempt to that attempt', async () => {
    const { advanceTime, emitText, listener, result } =
      await startListening(platform);
    listener.cancelRecognition();
    await result;
    const secondResult = listener.recognizeSpeech();
    await advanceTime(200);
    emitText('station');
    await advanceTime(4000);
    expect(await secondResult).toEqual({
      status: 'recognized',
      text: 'station',
    });
  });
});

test('plays the listening haptic before recording starts', async () => {
  const { haptics, voice } = await startListening('ios', { elapsedMs: 0 });
  expect(haptics.playPattern).toHaveBeenCalledWith('listening');
  expect(voice.startSpeech).not.toHaveBeenCalled();
});

test.each([
  ['en-US', 'en-US'],
  ['en-IE-u-hc-h23', 'en-IE'],
  ['en-FI', 'en-GB'],
])('on a phone set to %s, listens in %s', async (locale, expected) => {
  const { voice } = await startListening('ios', { locale });
  expect(voice.startSpeech.mock.calls[0][0]).toBe(expected);
});

test('waits for the results that follow the end event on Android', async () => {
  const { advanceTime, emit, emitText, result } =
    await startListening('android');
  emit('onSpeechEnd');
  await advanceTime(500);
  emitText('central library');
  expect(await result).toEqual({
    status: 'recognized',
    text: 'central library',
  });
});

test('stops recording on iOS once the text has been unchanged for 1.5 s', async () => {
  const { advanceTime, emitText, voice } = await startListening('ios');
  for (const text of ['central', 'central library']) {
    emitText(text);
    await advanceTime(1400);
  }
  expect(voice.stopSpeech).not.toHaveBeenCalled();
  emitText('central library');
  await advanceTime(100);
  expect(voice.stopSpeech).toHaveBeenCalled();
});

test.each([
  ['onSpeechEnd', undefined],
  ['onSpeechError', { error: { message: '216/Cancelled' } }],
])('accepts the last partial text on iOS at %s', async (eventName, payload) => {
  const { emit, emitText, result } = await startListening('ios');
  emitText('central');
  emitText('central library');
  emit(eventName, payload);
  expect(await result).toEqual({
    status: 'recognized',
    text: 'central library',
  });
});

test.each([
  ['android', '2/Network error', 'offline'],
  ['android', '6/No speech input', 'silence'],
  ['android', '7/No match', 'silence'],
  ['android', '8/RecognitionService busy', 'failed'],
  ['android', '9/Insufficient permissions', 'denied'],
  ['ios', '1110/No speech detected', 'silence'],
  ['ios', 'User denied access to speech recognition', 'denied'],
  ['ios', undefined, 'failed'],
])('on %s, reports the error "%s" as %s', async (platform, message, status) => {
  const { emit, result } = await startListening(platform);
  emit('onSpeechError', { error: { message } });
  expect(await result).toEqual({ status });
});
