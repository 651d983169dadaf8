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
    ['long status', FIVE_SECOND_TEXT, 'status', {}],
    ['very long maneuver', FIVE_SECOND_TEXT.repeat(2), 'maneuver', {}],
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

  test('announces a cue again after a screen change has discarded it twice', async () => {
    const queue = createVoiceOverQueue();
    jest
      .spyOn(queue.devices.screenReader, 'announceText')
      .mockResolvedValueOnce(false)
      .mockResolvedValueOnce(false);
    const outcome = queue.enqueue('Turn left', 'maneuver');
    await queue.advanceTime(1000);
    expect(await outcome).toBe('spoken');
    expect(queue.getChannels()).toEqual(['screenReader']);
  });

  test('says a cue in its own voice when every announcement fails', async () => {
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

    test('says the cue in its own voice as soon as the phone is locked', async () => {
      const queue = createDiscardingQueue();
      queue.enqueue(() => FIVE_SECOND_TEXT, 'maneuver');
      await queue.advanceTime(500);
      queue.store.setState({ isInPocket: true });
      await queue.advanceTime(0);
      expect(queue.getChannels()).toEqual(['voice']);
    });

    test.each(['obstacle', 'maneuver', 'status'])(
      'an obstacle alert does not expire behind %s speech',
      async priority => {
        const queue = createVoiceOverQueue();
        jest
          .spyOn(queue.devices.screenReader, 'announceText')
          .mockImplementationOnce(neverSettle);
        queue.enqueue(
          () => 'A sentence that lasts about three seconds',
          priority
        );
        await queue.advanceTime(1000);
        queue.enqueue('Object ahead', 'obstacle');
        await queue.advanceTime(3000);
        expect(queue.getSpokenTexts()).toEqual(['Object ahead']);
      }
    );

    test('a cue that gave way to an obstacle alert does not count as spoken', async () => {
      const queue = createDiscardingQueue();
      const outcome = queue.enqueue(() => 'Turn left', 'maneuver');
      await queue.advanceTime(100);
      queue.enqueue('Object ahead', 'obstacle');
      await queue.advanceTime(2000);
      expect(await outcome).toBe('interrupted');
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
