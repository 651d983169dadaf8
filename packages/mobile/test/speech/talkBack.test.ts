import { createTestQueue } from './support';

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
