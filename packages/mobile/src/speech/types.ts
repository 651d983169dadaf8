// The one speech queue, as the other features see it.
import type { RecognitionResult } from '../devices/audio';

/** Highest first. The first two cut off lesser speech and cancel listening. */
export const SPEECH_PRIORITIES = [
  'obstacle',
  'maneuver',
  'status',
  'requested',
  'place',
] as const;
export type SpeechPriority = (typeof SPEECH_PRIORITIES)[number];

export interface SpeechRequest {
  /** A function is evaluated when the request's turn comes; null cancels it. */
  text: string | (() => string | null);
  priority: SpeechPriority;
  /** A new request replaces a waiting one with the same key. */
  key?: string;
  /** Long or optional speech. It never goes through the screen reader. */
  isInterruptible?: boolean;
}

/**
 * Only 'spoken' means that the user heard all of it. After 'timeout' that is
 * unknown: the engine accepted the text and never reported its end.
 */
export type SpeechOutcome =
  'spoken' | 'expired' | 'interrupted' | 'refused' | 'cancelled' | 'timeout';

export interface SpeechScheduler {
  /** Always settles, and never rejects. */
  enqueueSpeech: (request: SpeechRequest) => Promise<SpeechOutcome>;
  /** Removes or stops the speech with this key. */
  cancelSpeech: (key: string) => void;
  /** Opens the microphone once the app's own voice is silent. */
  recognizeSpeech: () => Promise<RecognitionResult>;
  cancelRecognition: () => void;
  /** Zero while speech is playing or waiting, or the microphone is open. */
  getSilenceDurationMs: () => number;
}

export interface SpeechSequence {
  texts: string[];
  /** `cancelSpeech(key)` stops the whole sequence. */
  key: string;
}

export interface SpeechQueue extends SpeechScheduler {
  /**
   * Enqueues again after each miss, until the request is spoken, its `text`
   * returns null, its `key` is cancelled or reused, or `timeoutMs` has passed.
   */
  enqueueUntilSpoken: (
    request: SpeechRequest,
    timeoutMs?: number
  ) => Promise<SpeechOutcome>;
  /** Speaks one item at a time. Resolves 'spoken' after the last item. */
  enqueueSequence: (sequence: SpeechSequence) => Promise<SpeechOutcome>;
}
