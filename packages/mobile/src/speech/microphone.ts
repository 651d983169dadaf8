// One recognition at a time: requested by the user, then opened by the scheduler.
import type { Devices } from '../devices';
import type { RecognitionResult } from '../devices/audio';
import { createDeferred, type Deferred } from './deferred';

// A recognizer that never reports back must not mute the app.
const RECOGNITION_TIMEOUT_MS = 20_000;
const RELEASE_TIMEOUT_MS = 500;

export interface Microphone {
  isRequested: () => boolean;
  isOpen: () => boolean;
  /** A second request joins the first. */
  requestRecognition: () => Promise<RecognitionResult>;
  startRecognition: () => void;
  cancelRecognition: () => void;
}

export function createMicrophone(
  { clock, listener }: Pick<Devices, 'clock' | 'listener'>,
  onClose: () => void
): Microphone {
  let requested: Deferred<RecognitionResult> | null = null;
  let running: Deferred<RecognitionResult> | null = null;

  function createRequest(): Deferred<RecognitionResult> {
    const request = createDeferred<RecognitionResult>(clock);
    // Attached first, so that the microphone is closed when a caller gets the result.
    void request.promise.then(() => {
      if (running !== request) return;
      running = null;
      onClose();
    });
    return request;
  }

  function abortRunning(status: 'cancelled' | 'failed'): void {
    if (!running) return;
    running.resolveAfter(RELEASE_TIMEOUT_MS, { status });
    listener.cancelRecognition();
  }

  return {
    isRequested: () => requested !== null,
    isOpen: () => running !== null,
    requestRecognition: () => {
      if (running) return running.promise;
      requested ??= createRequest();
      return requested.promise;
    },
    startRecognition: () => {
      if (!requested) return;
      const { promise, resolve } = requested;
      running = requested;
      requested = null;
      const cancelTimeout = clock.startTimeout(
        () => abortRunning('failed'),
        RECOGNITION_TIMEOUT_MS
      );
      listener
        .recognizeSpeech()
        .then(resolve, () => resolve({ status: 'failed' }));
      void promise.then(cancelTimeout);
    },
    cancelRecognition: () => {
      requested?.resolve({ status: 'cancelled' });
      requested = null;
      abortRunning('cancelled');
    },
  };
}
