import { createTestQueue, FIVE_SECOND_TEXT, neverSettle } from './support';

async function startListening(queue) {
  const result = queue.speech.recognizeSpeech();
  await queue.advanceTime(100);
  return { result };
}

test('returns the recognized text', async () => {
  const queue = createTestQueue();
  const { result } = await startListening(queue);
  await queue.advanceTime(1000);
  expect(await result).toEqual({
    status: 'recognized',
    text: 'central library',
  });
});

test('opens the microphone only after a cue has finished', async () => {
  const queue = createTestQueue();
  queue.enqueue(FIVE_SECOND_TEXT, 'maneuver');
  await startListening(queue);
  await queue.advanceTime(4800);
  expect(queue.store.getState().isListening).toBe(false);
  await queue.advanceTime(200);
  expect(queue.store.getState().isListening).toBe(true);
});

test('stops optional speech to open the microphone', async () => {
  const queue = createTestQueue();
  const outcome = queue.enqueue(FIVE_SECOND_TEXT, 'place');
  await queue.advanceTime(100);
  await startListening(queue);
  expect(await outcome).toBe('cancelled');
  expect(queue.store.getState().isListening).toBe(true);
});

test('holds status speech until the microphone has closed', async () => {
  const queue = createTestQueue();
  await startListening(queue);
  queue.enqueue('Back online', 'status');
  await queue.advanceTime(800);
  expect(queue.getSpokenTexts()).toEqual([]);
  await queue.advanceTime(200);
  expect(queue.getSpokenTexts()).toEqual(['Back online']);
});

test.each(['obstacle', 'maneuver'])(
  '%s speech cancels listening',
  async priority => {
    const queue = createTestQueue();
    const { result } = await startListening(queue);
    queue.enqueue('urgent', priority);
    await queue.advanceTime(0);
    expect(await result).toEqual({ status: 'cancelled' });
    expect(queue.getSpokenTexts()).toEqual(['urgent']);
  }
);

test('never opens the microphone for a request that was cancelled while waiting', async () => {
  const queue = createTestQueue();
  const recognizeSpeech = jest.spyOn(queue.devices.listener, 'recognizeSpeech');
  queue.enqueue(FIVE_SECOND_TEXT, 'maneuver');
  const { result } = await startListening(queue);
  queue.speech.cancelRecognition();
  await queue.advanceTime(10_000);
  expect(await result).toEqual({ status: 'cancelled' });
  expect(recognizeSpeech).not.toHaveBeenCalled();
});

test('shares one recording between overlapping requests', async () => {
  const queue = createTestQueue();
  const recognizeSpeech = jest.spyOn(queue.devices.listener, 'recognizeSpeech');
  const first = await startListening(queue);
  const second = await startListening(queue);
  await queue.advanceTime(5000);
  expect(await second.result).toEqual(await first.result);
  expect(recognizeSpeech).toHaveBeenCalledTimes(1);
});

test('records again when asked as soon as a result arrives', async () => {
  const queue = createTestQueue();
  const recognizeSpeech = jest.spyOn(queue.devices.listener, 'recognizeSpeech');
  queue.speech.recognizeSpeech().then(queue.speech.recognizeSpeech);
  await queue.advanceTime(5000);
  expect(recognizeSpeech).toHaveBeenCalledTimes(2);
});

describe('a recognizer that never reports back', () => {
  test('delays a cue by half a second at most', async () => {
    const queue = createTestQueue();
    queue.devices.listener.recognizeSpeech = neverSettle;
    await startListening(queue);
    queue.enqueue('Turn left', 'maneuver');
    await queue.advanceTime(500);
    expect(queue.getSpokenTexts()).toEqual(['Turn left']);
  });

  test('fails after a timeout', async () => {
    const queue = createTestQueue();
    queue.devices.listener.recognizeSpeech = neverSettle;
    const { result } = await startListening(queue);
    await queue.advanceTime(21_000);
    expect(await result).toEqual({ status: 'failed' });
  });
});
