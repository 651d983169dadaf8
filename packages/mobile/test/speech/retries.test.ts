import { createTestQueue, FIVE_SECOND_TEXT, neverSettle } from './support';

describe('enqueueUntilSpoken', () => {
  const WARNING = {
    text: 'Object alerts are off',
    priority: 'status',
    key: 'alerts',
  };

  async function startDuringCall(request = WARNING, timeoutMs = undefined) {
    const queue = createTestQueue({ isInCall: true });
    const speakText = jest.spyOn(queue.devices.speaker, 'speakText');
    const outcome = queue.speech.enqueueUntilSpoken(request, timeoutMs);
    await queue.advanceTime(59_500);
    async function endCall() {
      queue.store.setState({ isInCall: false });
      await queue.advanceTime(10_000);
    }
    return { ...queue, outcome, speakText, endCall };
  }

  test('speaks a message that expired behind other speech', async () => {
    const queue = createTestQueue();
    queue.enqueue(FIVE_SECOND_TEXT, 'maneuver');
    const outcome = queue.speech.enqueueUntilSpoken(WARNING);
    await queue.advanceTime(20_000);
    expect(await outcome).toBe('spoken');
    expect(queue.getSpokenTexts()).toEqual([FIVE_SECOND_TEXT, WARNING.text]);
  });

  test('repeats a message that a cue cut off', async () => {
    const queue = createTestQueue();
    queue.speech.enqueueUntilSpoken(WARNING);
    await queue.advanceTime(100);
    queue.enqueue('Turn left', 'maneuver');
    await queue.advanceTime(20_000);
    expect(queue.getSpokenTexts()).toEqual([
      WARNING.text,
      'Turn left',
      WARNING.text,
    ]);
  });

  test('repeats only once on an engine that never reports back', async () => {
    const queue = createTestQueue();
    const speakText = jest
      .spyOn(queue.devices.speaker, 'speakText')
      .mockImplementation(neverSettle);
    const outcome = queue.speech.enqueueUntilSpoken(WARNING);
    await queue.advanceTime(60_000);
    expect(await outcome).toBe('timeout');
    expect(speakText).toHaveBeenCalledTimes(2);
  });

  test('speaks once after a phone call', async () => {
    const queue = await startDuringCall();
    await queue.endCall();
    expect(queue.getSpokenTexts()).toEqual([WARNING.text]);
  });

  test('tries only once a second during a phone call', async () => {
    const queue = await startDuringCall();
    expect(queue.speakText).toHaveBeenCalledTimes(60);
  });

  test('stops when the text no longer applies', async () => {
    let text = WARNING.text;
    const queue = await startDuringCall({ ...WARNING, text: () => text });
    text = null;
    await queue.endCall();
    expect(await queue.outcome).toBe('cancelled');
    expect(queue.getSpokenTexts()).toEqual([]);
  });

  test('stops at once when its key is cancelled between attempts', async () => {
    const queue = await startDuringCall();
    queue.speech.cancelSpeech(WARNING.key);
    expect(await queue.outcome).toBe('cancelled');
  });

  test.each(['enqueueSpeech', 'enqueueUntilSpoken'])(
    'is superseded by %s with the same key',
    async method => {
      const queue = await startDuringCall();
      queue.speech[method]({ ...WARNING, text: 'Object alerts are on' });
      await queue.endCall();
      expect(queue.getSpokenTexts()).toEqual(['Object alerts are on']);
    }
  );

  test('returns the last outcome after timeoutMs', async () => {
    const queue = await startDuringCall(WARNING, 5000);
    await queue.endCall();
    expect(await queue.outcome).toBe('refused');
    expect(queue.getSpokenTexts()).toEqual([]);
  });
});

describe('enqueueSequence', () => {
  const STEPS = ['one', 'two', 'three'].map(
    name => `${name} ${FIVE_SECOND_TEXT}`
  );

  async function startReading(phoneState = {}) {
    const queue = createTestQueue(phoneState);
    const outcome = queue.speech.enqueueSequence({
      texts: STEPS,
      key: 'steps',
    });
    await queue.advanceTime(4000);
    return { ...queue, outcome };
  }

  test('reads every item although the list takes longer than 3 s', async () => {
    const queue = await startReading();
    await queue.advanceTime(30_000);
    expect(await queue.outcome).toBe('spoken');
    expect(queue.getSpokenTexts()).toEqual(STEPS);
  });

  test('stops mid-item when its key is cancelled, also with VoiceOver on', async () => {
    const queue = await startReading({ screenReader: 'voiceOver' });
    queue.speech.cancelSpeech('steps');
    await queue.advanceTime(30_000);
    expect(await queue.outcome).toBe('cancelled');
    expect(queue.getUtterances()).toMatchObject([
      { text: STEPS[0], result: 'interrupted' },
    ]);
  });

  test('lets status speech in between items', async () => {
    const queue = await startReading();
    queue.enqueue('No connection', 'status');
    await queue.advanceTime(30_000);
    expect(queue.getSpokenTexts()).toEqual([
      STEPS[0],
      'No connection',
      STEPS[1],
      STEPS[2],
    ]);
  });

  test('resumes at the item that an alert cut off', async () => {
    const queue = await startReading();
    queue.enqueue('Object ahead', 'obstacle');
    await queue.advanceTime(30_000);
    expect(queue.getSpokenTexts()).toEqual([
      STEPS[0],
      'Object ahead',
      ...STEPS,
    ]);
  });

  test('ends when the microphone opens', async () => {
    const queue = await startReading();
    queue.speech.recognizeSpeech();
    await queue.advanceTime(30_000);
    expect(queue.getSpokenTexts()).toEqual([STEPS[0]]);
  });

  test('does not resume after a long phone call', async () => {
    const queue = await startReading();
    queue.store.setState({ isInCall: true });
    await queue.advanceTime(60_000);
    expect(await queue.outcome).toBe('refused');
  });
});
