import fc from 'fast-check';
import { SPEECH_PRIORITIES } from '../../src/speech/types';
import { createTestQueue } from './support';

const keyArbitrary = fc.constantFrom('first', 'second');
const actionArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constant('enqueue'),
      priority: fc.constantFrom(...SPEECH_PRIORITIES),
      wordCount: fc.integer({ min: 0, max: 24 }),
      key: fc.option(keyArbitrary, { nil: undefined, freq: 2 }),
      isInterruptible: fc.boolean(),
    }),
  },
  fc.record({ type: fc.constant('cancelSpeech'), key: keyArbitrary }),
  fc.record({ type: fc.constantFrom('recognizeSpeech', 'cancelRecognition') }),
  fc.record({
    type: fc.constant('setState'),
    phoneState: fc.record(
      {
        isInCall: fc.boolean(),
        isInPocket: fc.boolean(),
        isScreenReaderSpeaking: fc.boolean(),
        screenReader: fc.constantFrom('none', 'voiceOver', 'talkBack'),
      },
      { requiredKeys: [] }
    ),
  })
);
const scenarioArbitrary = fc.array(
  fc.record({
    action: actionArbitrary,
    delayMs: fc.option(fc.nat(2500), { freq: 3 }),
  }),
  { minLength: 5, maxLength: 25 }
);

/** A null delay puts the next action in the same tick. */
async function runScenario(scenario) {
  const queue = createTestQueue();
  const requests = [];
  let maxAudioUserCount = 0;
  queue.store.subscribe(({ utterances, isListening }) => {
    const playingCount = utterances.filter(
      ({ result }) => result === null
    ).length;
    maxAudioUserCount = Math.max(
      maxAudioUserCount,
      playingCount + Number(isListening)
    );
  });

  function enqueueRequest({ priority, wordCount, key, isInterruptible }) {
    const text = `${requests.length}${' word'.repeat(wordCount)}`;
    const request = {
      text,
      enqueuedMs: queue.clock.getTimeMs(),
      outcome: null,
    };
    requests.push(request);
    queue.enqueue(text, priority, { key, isInterruptible }).then(outcome => {
      request.outcome = outcome;
    });
  }

  for (const { action, delayMs } of scenario) {
    if (action.type === 'enqueue') enqueueRequest(action);
    else if (action.type === 'setState')
      queue.store.setState(action.phoneState);
    else queue.speech[action.type](action.key);
    if (delayMs !== null) await queue.advanceTime(delayMs);
  }
  await queue.advanceTime(20_000);
  return {
    maxAudioUserCount,
    requests: requests.map(request => ({
      ...request,
      utterances: queue
        .getUtterances()
        .filter(({ text }) => text === request.text),
    })),
  };
}

function assertProperty(checkResult) {
  return fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario =>
      checkResult(await runScenario(scenario))
    ),
    { seed: 4, numRuns: 100 }
  );
}

test('speech never overlaps other speech or the microphone', () =>
  assertProperty(({ maxAudioUserCount }) => {
    expect(maxAudioUserCount).toBeLessThanOrEqual(1);
  }));

test('every request settles, as spoken exactly when it was played once to its end', () =>
  assertProperty(({ requests }) => {
    for (const { outcome, utterances } of requests) {
      const finished = utterances.filter(({ result }) => result === 'finished');
      expect(outcome).not.toBeNull();
      expect(finished).toHaveLength(outcome === 'spoken' ? 1 : 0);
    }
  }));

test('no speech starts more than 3 s after its request', () =>
  assertProperty(({ requests }) => {
    for (const { enqueuedMs, utterances } of requests) {
      for (const { startMs } of utterances)
        expect(startMs - enqueuedMs).toBeLessThanOrEqual(3000);
    }
  }));
