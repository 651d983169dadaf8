import { PLATFORMS, setUpNativePhone, silenceWarnings } from './nativePhone';

function createSpeaker(platform, options = {}) {
  const phone = setUpNativePhone(platform, options);
  const { createPhoneSpeaker } = require('../../src/devices/phone/speaker');
  return {
    ...phone,
    engine: phone.native.TextToSpeech,
    speaker: createPhoneSpeaker(phone.clock),
  };
}

async function startSpeaking(platform, { rate = 1, ...options } = {}) {
  const phone = createSpeaker(platform, options);
  const result = phone.speaker.speakText('Turn left', rate);
  await phone.advanceTime(0);
  return { ...phone, result };
}

describe.each(PLATFORMS)('on %s', platform => {
  test('ducks other audio', async () => {
    const { engine } = await startSpeaking(platform);
    expect(engine.setDucking).toHaveBeenCalledWith(true);
  });

  test.each([
    ['tts-finish', 'finished'],
    ['tts-cancel', 'interrupted'],
  ])('reports %s as %s', async (eventName, expected) => {
    const { emit, result } = await startSpeaking(platform);
    emit(eventName, { utteranceId: 'Turn left' });
    expect(await result).toBe(expected);
  });

  test('ignores the end of another utterance', async () => {
    const { emit, result } = await startSpeaking(platform);
    emit('tts-finish', { utteranceId: 'An earlier cue' });
    emit('tts-cancel', { utteranceId: 'Turn left' });
    expect(await result).toBe('interrupted');
  });

  test('reports denied audio focus as refused', async () => {
    const { engine, speaker } = createSpeaker(platform);
    engine.speak.mockRejectedValue(new Error('failed to request audio focus'));
    expect(await speaker.speakText('Turn left', 1)).toBe('refused');
  });

  test('reports a stopped utterance as interrupted although the engine says finished', async () => {
    const { emit, result, speaker } = await startSpeaking(platform);
    speaker.stopSpeaking();
    emit('tts-finish', { utteranceId: 'Turn left' });
    expect(await result).toBe('interrupted');
  });

  test('does not attribute a late cancel event to a repeat of the same text', async () => {
    const { advanceTime, emit, speaker } = await startSpeaking(platform);
    speaker.stopSpeaking();
    const repeatResult = speaker.speakText('Turn left', 1);
    await advanceTime(50);
    emit('tts-cancel', { utteranceId: 'Turn left' });
    await advanceTime(1000);
    emit('tts-finish', { utteranceId: 'Turn left' });
    expect(await repeatResult).toBe('finished');
  });

  test('speaks the next text when a stop produces no event', async () => {
    const { advanceTime, engine, speaker } = await startSpeaking(platform);
    speaker.stopSpeaking();
    speaker.speakText('Object ahead', 1);
    await advanceTime(200);
    expect(engine.speak).toHaveBeenLastCalledWith(
      'Object ahead',
      expect.anything()
    );
  });

  test('says nothing when stopped before the engine is ready', async () => {
    const { engine, speaker } = createSpeaker(platform);
    const result = speaker.speakText('Turn left', 1);
    speaker.stopSpeaking();
    expect(await result).toBe('interrupted');
    expect(engine.speak).not.toHaveBeenCalled();
  });

  test('removes its listeners after an utterance', async () => {
    const { emit, result, ReactNative } = await startSpeaking(platform);
    emit('tts-finish', { utteranceId: 'Turn left' });
    await result;
    expect(ReactNative.DeviceEventEmitter.listenerCount('tts-finish')).toBe(0);
  });
});

test.each([
  ['android', 0.5, 0.5],
  ['android', 2, 2],
  ['ios', 0.5, 0.25],
  ['ios', 1, 0.5],
  ['ios', 2, 0.667],
])(
  'on %s, rate %d becomes engine rate %d',
  async (platform, rate, expected) => {
    const { engine } = await startSpeaking(platform, { rate });
    expect(engine.setDefaultRate).toHaveBeenCalledWith(
      expect.closeTo(expected),
      true
    );
  }
);

test('ignores the silent switch on iOS', async () => {
  const { engine } = await startSpeaking('ios');
  expect(engine.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
});

test('does not subscribe to the error event that iOS lacks', async () => {
  const { engine } = await startSpeaking('ios');
  expect(engine.addListener).not.toHaveBeenCalledWith('tts-error');
});

describe('when a call suspends an iOS utterance', () => {
  test('reports it as interrupted', async () => {
    const { advanceTime, emit, result } = await startSpeaking('ios');
    emit('tts-pause', {});
    await advanceTime(200);
    expect(await result).toBe('interrupted');
  });

  test('stops it, so that it does not resume after the call', async () => {
    const { emit, engine } = await startSpeaking('ios');
    emit('tts-pause', {});
    expect(engine.stop).toHaveBeenCalled();
  });
});

test('reports an Android engine error as refused', async () => {
  const { emit, result } = await startSpeaking('android');
  emit('tts-error', { utteranceId: 'Turn left' });
  expect(await result).toBe('refused');
});

test('uses the Android stream that does not silence TalkBack', async () => {
  const { engine } = await startSpeaking('android');
  expect(engine.speak).toHaveBeenCalledWith('Turn left', {
    KEY_PARAM_STREAM: 'STREAM_MUSIC',
  });
});

test.each([
  ['ios', 'en-CA', 'en-CA'],
  ['android', 'fi-FI', 'en-GB'],
])('on %s with locale %s, speaks in %s', async (platform, locale, expected) => {
  const { engine } = await startSpeaking(platform, { locale });
  expect(engine.setDefaultLanguage).toHaveBeenCalledWith(expected);
});

test('still speaks when no English voice is installed', async () => {
  silenceWarnings();
  const { advanceTime, engine, speaker } = createSpeaker('android', {
    locale: 'fi-FI',
  });
  engine.setDefaultLanguage.mockRejectedValue(new Error('lang_missing_data'));
  speaker.speakText('Turn left', 1);
  await advanceTime(0);
  expect(engine.speak).toHaveBeenCalled();
});
