// Speaks the result of something that the user did.
import type { SpeechQueue } from './types';

// The result also stays on the screen, so it need not outlast a phone call.
const SPEECH_TIMEOUT_MS = 10_000;

export function speakResult(
  speech: SpeechQueue,
  key: string,
  text: string
): void {
  void speech.enqueueUntilSpoken(
    { text, key, priority: 'requested' },
    SPEECH_TIMEOUT_MS
  );
}
