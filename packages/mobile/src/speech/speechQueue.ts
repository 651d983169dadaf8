// The one speech queue: the scheduler, plus retries and sequences on top of it.
import { createDeferred, type Deferred } from './deferred';
import { createSpeechScheduler, type SpeechDependencies } from './scheduler';
import type { SpeechOutcome, SpeechQueue, SpeechRequest } from './types';

// The speaker refuses at once during a phone call, so retries need a delay.
const RETRY_DELAY_MS = 1000;
// An engine that never reports back may still be audible, so repeats are limited.
const MAX_ENGINE_TIMEOUT_COUNT = 2;
// A list outlasts a cue or two, but does not resume after a phone call.
const SEQUENCE_ITEM_TIMEOUT_MS = 20_000;

/** Speech that spans several requests, and so can be cancelled between them. */
interface Job {
  isCancelled: boolean;
  retryDelay: Deferred<void> | null;
}

export function createSpeechQueue(
  dependencies: SpeechDependencies
): SpeechQueue {
  const { clock } = dependencies.devices;
  const scheduler = createSpeechScheduler(dependencies);
  const jobsByKey = new Map<string, Job>();

  function cancelJob(key: string | undefined): void {
    const job = key === undefined ? undefined : jobsByKey.get(key);
    if (!job) return;
    job.isCancelled = true;
    job.retryDelay?.resolve();
  }

  async function runJob(
    key: string | undefined,
    speak: (job: Job) => Promise<SpeechOutcome>
  ): Promise<SpeechOutcome> {
    const job: Job = { isCancelled: false, retryDelay: null };
    if (key === undefined) return speak(job);
    cancelJob(key);
    jobsByKey.set(key, job);
    const outcome = await speak(job);
    if (jobsByKey.get(key) === job) jobsByKey.delete(key);
    return outcome;
  }

  async function retryRequest(
    job: Job,
    request: SpeechRequest,
    timeoutMs: number
  ): Promise<SpeechOutcome> {
    const deadlineMs = clock.getTimeMs() + timeoutMs;
    let engineTimeoutCount = 0;
    while (!job.isCancelled) {
      const outcome = await scheduler.enqueueSpeech(request);
      if (outcome === 'spoken' || outcome === 'cancelled') return outcome;
      if (outcome === 'timeout') engineTimeoutCount += 1;
      if (engineTimeoutCount === MAX_ENGINE_TIMEOUT_COUNT) return outcome;
      if (clock.getTimeMs() >= deadlineMs) return outcome;
      if (outcome === 'expired' || job.isCancelled) continue;
      job.retryDelay = createDeferred(clock);
      job.retryDelay.resolveAfter(RETRY_DELAY_MS);
      await job.retryDelay.promise;
    }
    return 'cancelled';
  }

  async function speakTexts(
    job: Job,
    texts: string[],
    key: string
  ): Promise<SpeechOutcome> {
    for (const text of texts) {
      const outcome = await retryRequest(
        job,
        { text, key, priority: 'requested', isInterruptible: true },
        SEQUENCE_ITEM_TIMEOUT_MS
      );
      if (outcome !== 'spoken') return outcome;
    }
    return 'spoken';
  }

  return {
    ...scheduler,
    enqueueSpeech: request => {
      cancelJob(request.key);
      return scheduler.enqueueSpeech(request);
    },
    cancelSpeech: key => {
      cancelJob(key);
      scheduler.cancelSpeech(key);
    },
    enqueueUntilSpoken: (request, timeoutMs = Infinity) =>
      runJob(request.key, job => retryRequest(job, request, timeoutMs)),
    enqueueSequence: ({ texts, key }) =>
      runJob(key, job => speakTexts(job, texts, key)),
  };
}
