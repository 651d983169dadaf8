import { SPEECH_PRIORITIES } from '../../src/speech/types';
import { createTestQueue, FIVE_SECOND_TEXT, neverSettle } from './support';

async function startSpeaking(priority, options = {}) {
  const queue = createTestQueue();
  const firstOutcome = queue.enqueue(FIVE_SECOND_TEXT, priority, options);
  await queue.advanceTime(100);
  return { ...queue, firstOutcome };
}

describe('order', () => {
  test('speaks obstacle, maneuver, status, requested, then place', async () => {
    const queue = createTestQueue();
    [...SPEECH_PRIORITIES]
      .reverse()
      .forEach(priority => queue.enqueue(priority, priority));
    await queue.advanceTime(3000);
    expect(queue.getSpokenTexts()).toEqual([
      'obstacle',
      'maneuver',
      'status',
      'requested',
      'place',
    ]);
  });

  test('keeps the order of arrival within a priority', async () => {
    const queue = createTestQueue();
    ['one', 'two', 'three'].forEach(text => queue.enqueue(text, 'status'));
    await queue.advanceTime(3000);
    expect(queue.getSpokenTexts()).toEqual(['one', 'two', 'three']);
  });

  test.each([
    ['obstacle', 'maneuver'],
    ['obstacle', 'place'],
    ['maneuver', 'status'],
    ['maneuver', 'requested'],
  ])('%s speech cuts off %s speech', async (priority, playingPriority) => {
    const queue = await startSpeaking(playingPriority);
    queue.enqueue('urgent', priority);
    await queue.advanceTime(0);
    expect(await queue.firstOutcome).toBe('interrupted');
    expect(queue.getSpokenTexts()).toEqual([FIVE_SECOND_TEXT, 'urgent']);
  });

  test.each([
    ['obstacle', 'obstacle'],
    ['maneuver', 'obstacle'],
    ['maneuver', 'maneuver'],
    ['status', 'place'],
    ['requested', 'place'],
  ])('%s speech lets %s speech finish', async (priority, playingPriority) => {
    const queue = await startSpeaking(playingPriority);
    queue.enqueue('later', priority);
    await queue.advanceTime(5000);
    expect(await queue.firstOutcome).toBe('spoken');
  });
});

describe('expiry', () => {
  test('drops a request that has waited 3 s', async () => {
    const queue = await startSpeaking('status');
    const outcome = queue.enqueue('stale', 'status');
    await queue.advanceTime(10_000);
    expect(await outcome).toBe('expired');
    expect(queue.getSpokenTexts()).toEqual([FIVE_SECOND_TEXT]);
  });

  test('speaks a request that has waited just under 3 s', async () => {
    const queue = await startSpeaking('status');
    await queue.advanceTime(1900);
    const outcome = queue.enqueue('fresh', 'status');
    await queue.advanceTime(10_000);
    expect(await outcome).toBe('spoken');
  });

  test('drops a request that expired while the process was suspended', async () => {
    const queue = createTestQueue();
    const outcome = queue.enqueue('stale', 'status');
    const resumeTimeMs = queue.clock.getTimeMs() + 60_000;
    queue.clock.getTimeMs = () => resumeTimeMs;
    expect(await outcome).toBe('expired');
  });
});

describe('keys', () => {
  test('replaces a waiting request with the same key', async () => {
    const queue = createTestQueue();
    const outcome = queue.enqueue('old', 'status', { key: 'gps' });
    queue.enqueue('new', 'status', { key: 'gps' });
    await queue.advanceTime(1000);
    expect(await outcome).toBe('cancelled');
    expect(queue.getSpokenTexts()).toEqual(['new']);
  });

  test('cancelling a key stops its speech mid-utterance', async () => {
    const queue = await startSpeaking('requested', { key: 'steps' });
    queue.speech.cancelSpeech('steps');
    expect(await queue.firstOutcome).toBe('cancelled');
    expect(queue.getUtterances()[0].result).toBe('interrupted');
  });

  test('cancelling a key leaves other speech playing', async () => {
    const queue = await startSpeaking('requested');
    queue.speech.cancelSpeech('steps');
    await queue.advanceTime(5000);
    expect(await queue.firstOutcome).toBe('spoken');
  });
});

describe('text functions', () => {
  test('evaluates the text when its turn comes', async () => {
    const queue = createTestQueue();
    let distanceM = 50;
    queue.enqueue('first', 'maneuver');
    queue.enqueue(() => `In ${distanceM} metres`, 'maneuver');
    await queue.advanceTime(100);
    distanceM = 45;
    await queue.advanceTime(2000);
    expect(queue.getSpokenTexts()).toEqual(['first', 'In 45 metres']);
  });

  test('cancels a request whose text is null', async () => {
    const queue = createTestQueue();
    expect(await queue.enqueue(() => null, 'maneuver')).toBe('cancelled');
    expect(queue.getSpokenTexts()).toEqual([]);
  });

  test('continues after a text function throws', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const queue = createTestQueue();
    queue.enqueue(() => {
      throw new Error('Wording failed');
    }, 'maneuver');
    queue.enqueue('next', 'status');
    await queue.advanceTime(1000);
    expect(queue.getSpokenTexts()).toEqual(['next']);
  });
});

describe('the speech engine', () => {
  test('speaks at the rate in the settings', async () => {
    const queue = createTestQueue();
    queue.stores.settings.setState(({ settings }) => ({
      settings: { ...settings, speechRate: 1.5 },
    }));
    queue.enqueue('faster', 'status');
    await queue.advanceTime(0);
    expect(queue.getUtterances()[0].rate).toBe(1.5);
  });

  test('does not time out speech at the slowest rate', async () => {
    const queue = createTestQueue();
    queue.stores.settings.setState(({ settings }) => ({
      settings: { ...settings, speechRate: 0.5 },
    }));
    const outcome = queue.enqueue(FIVE_SECOND_TEXT.repeat(4), 'requested');
    await queue.advanceTime(60_000);
    expect(await outcome).toBe('spoken');
  });

  test('continues when the engine never reports back', async () => {
    const queue = createTestQueue();
    jest
      .spyOn(queue.devices.speaker, 'speakText')
      .mockImplementationOnce(neverSettle);
    const outcome = queue.enqueue('lost', 'maneuver');
    await queue.advanceTime(1000);
    queue.enqueue('next', 'maneuver');
    await queue.advanceTime(3000);
    expect(await outcome).toBe('timeout');
    expect(queue.getSpokenTexts()).toEqual(['next']);
  });

  test('reports an engine error as refused', async () => {
    const queue = createTestQueue();
    jest
      .spyOn(queue.devices.speaker, 'speakText')
      .mockRejectedValue(new Error('no_engine'));
    expect(await queue.enqueue('lost', 'maneuver')).toBe('refused');
  });

  test('reports speech during a phone call as refused', async () => {
    const queue = createTestQueue({ isInCall: true });
    expect(await queue.enqueue('Turn left', 'maneuver')).toBe('refused');
  });

  test('reports speech that a phone call cuts off as interrupted', async () => {
    const queue = await startSpeaking('maneuver');
    queue.store.setState({ isInCall: true });
    expect(await queue.firstOutcome).toBe('interrupted');
  });
});

describe('silence duration', () => {
  test('is zero while speech plays', async () => {
    const queue = await startSpeaking('status');
    expect(queue.speech.getSilenceDurationMs()).toBe(0);
  });

  test('counts from the end of the last utterance', async () => {
    const queue = await startSpeaking('status');
    await queue.advanceTime(14_900);
    expect(queue.speech.getSilenceDurationMs()).toBeCloseTo(10_000, -2);
  });

  test('is not reset by refused speech', async () => {
    const queue = createTestQueue({ isInCall: true });
    await queue.advanceTime(10_000);
    await queue.enqueue('Turn left', 'maneuver');
    expect(queue.speech.getSilenceDurationMs()).toBe(10_000);
  });
});
