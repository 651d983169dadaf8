import { createTestQueue, FIVE_SECOND_TEXT, neverSettle } from './support';

describe('with VoiceOver', () => {
  const createVoiceOverQueue = (phoneState = {}) =>
    createTestQueue({ screenReader: 'voiceOver', ...phoneState });

  test('announces a cue once, through the screen reader', async () => {
    const queue = createVoiceOverQueue();
    const outcome = queue.enqueue('Turn left', 'maneuver');
    await queue.advanceTime(20_000);
    expect(await outcome).toBe('spoken');
    expect(queue.getChannels()).toEqual(['screenReader']);
  });

  test('uses its own voice while the screen is locked', async () => {
    const queue = createVoiceOverQueue({ isInPocket: true });
    queue.enqueue('Turn left', 'maneuver');
    await queue.advanceTime(0);
    expect(queue.getChannels()).toEqual(['voice']);
  });

  test.each([
    ['interruptible', 'Step one', 'requested', { isInterruptible: true }],
    ['place', 'Corner Café', 'place', {}],
    ['long', FIVE_SECOND_TEXT.repeat(2), 'status', {}],
  ])(
    'uses its own voice for %s speech',
    async (_kind, text, priority, options) => {
      const queue = createVoiceOverQueue();
      queue.enqueue(text, priority, options);
      await queue.advanceTime(0);
      expect(queue.getChannels()).toEqual(['voice']);
    }
  );

  test('lets an announcement finish before an obstacle alert', async () => {
    const queue = createVoiceOverQueue();
    const outcome = queue.enqueue('Location is uncertain', 'status');
    await queue.advanceTime(100);
    queue.enqueue('Object ahead', 'obstacle');
    await queue.advanceTime(800);
    expect(queue.getSpokenTexts()).toEqual(['Location is uncertain']);
    await queue.advanceTime(200);
    expect(await outcome).toBe('spoken');
    expect(queue.getSpokenTexts()).toContain('Object ahead');
  });

  test('says a cue in its own voice when the announcement fails', async () => {
    const queue = createVoiceOverQueue();
    jest
      .spyOn(queue.devices.screenReader, 'announceText')
      .mockResolvedValue(false);
    const outcome = queue.enqueue('Turn left', 'maneuver');
    await queue.advanceTime(1000);
    expect(await outcome).toBe('spoken');
    expect(queue.getChannels()).toEqual(['voice']);
  });

  test('does not repeat requested speech that the user skipped', async () => {
    const queue = createVoiceOverQueue();
    jest
      .spyOn(queue.devices.screenReader, 'announceText')
      .mockResolvedValue(false);
    expect(await queue.enqueue('12 Mill Lane', 'requested')).toBe(
      'interrupted'
    );
    expect(queue.getSpokenTexts()).toEqual([]);
  });

  describe('when an announcement is discarded without an event', () => {
    function createDiscardingQueue() {
      const queue = createVoiceOverQueue();
      queue.devices.screenReader.announceText = neverSettle;
      return queue;
    }

    test('words the cue afresh for its own voice', async () => {
      const queue = createDiscardingQueue();
      const getText = jest
        .fn()
        .mockReturnValueOnce('In 15 metres')
        .mockReturnValue('In 10 metres');
      queue.enqueue(getText, 'maneuver');
      await queue.advanceTime(10_000);
      expect(queue.getSpokenTexts()).toEqual(['In 10 metres']);
    });

    test('does not say fixed text that is older than 3 s', async () => {
      const queue = createDiscardingQueue();
      const outcome = queue.enqueue('In 15 metres', 'maneuver');
      await queue.advanceTime(10_000);
      expect(await outcome).toBe('interrupted');
      expect(queue.getSpokenTexts()).toEqual([]);
    });

    test('does not say a cue that was cancelled meanwhile', async () => {
      const queue = createDiscardingQueue();
      const outcome = queue.enqueue(() => 'Turn left', 'maneuver', {
        key: 'cue',
      });
      await queue.advanceTime(100);
      queue.speech.cancelSpeech('cue');
      await queue.advanceTime(10_000);
      expect(await outcome).toBe('cancelled');
      expect(queue.getSpokenTexts()).toEqual([]);
    });
  });
});

describe('with TalkBack', () => {
  function createBusyQueue() {
    const queue = createTestQueue({
      screenReader: 'talkBack',
      isScreenReaderSpeaking: true,
    });
    async function holdSpeaking(isScreenReaderSpeaking, durationMs) {
      queue.store.setState({ isScreenReaderSpeaking });
      await queue.advanceTime(durationMs);
    }
    return { ...queue, holdSpeaking };
  }

  test('uses its own voice once TalkBack has been silent for 250 ms', async () => {
    const queue = createBusyQueue();
    queue.enqueue('Turn left', 'maneuver');
    await queue.holdSpeaking(true, 1000);
    await queue.holdSpeaking(false, 249);
    expect(queue.getChannels()).toEqual([]);
    await queue.holdSpeaking(false, 150);
    expect(queue.getChannels()).toEqual(['voice']);
  });

  test('does not speak in a short pause between phrases', async () => {
    const queue = createBusyQueue();
    queue.enqueue('Turn left', 'maneuver');
    await queue.holdSpeaking(true, 500);
    await queue.holdSpeaking(false, 200);
    await queue.holdSpeaking(true, 500);
    expect(queue.getSpokenTexts()).toEqual([]);
  });

  test('drops a cue that has waited 3 s for TalkBack', async () => {
    const queue = createBusyQueue();
    const outcome = queue.enqueue('Turn left', 'maneuver');
    await queue.holdSpeaking(true, 3000);
    expect(await outcome).toBe('expired');
  });

  test('ignores a busy signal that has been stuck for 30 s', async () => {
    const queue = createBusyQueue();
    queue.enqueue('Turn left', 'maneuver');
    await queue.holdSpeaking(true, 31_000);
    queue.enqueue('Turn right', 'maneuver');
    await queue.holdSpeaking(true, 500);
    expect(queue.getSpokenTexts()).toEqual(['Turn right']);
  });

  test('does not mistake two separate busy periods for a stuck signal', async () => {
    const queue = createBusyQueue();
    queue.enqueue('Turn left', 'maneuver');
    await queue.holdSpeaking(true, 5000);
    await queue.holdSpeaking(false, 60_000);
    queue.enqueue('Turn right', 'maneuver');
    await queue.holdSpeaking(true, 2000);
    expect(queue.getSpokenTexts()).toEqual([]);
  });

  test('speaks when the busy signal cannot be read', async () => {
    const queue = createBusyQueue();
    jest
      .spyOn(queue.devices.screenReader, 'isSpeaking')
      .mockRejectedValue(new Error('Unavailable'));
    queue.enqueue('Turn left', 'maneuver');
    await queue.advanceTime(500);
    expect(queue.getSpokenTexts()).toEqual(['Turn left']);
  });
});
