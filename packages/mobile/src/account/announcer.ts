// Speaks the results of account and list actions.
import { speakResult } from '../speech/speakResult';
import type { SpeechQueue } from '../speech/types';

const PROBLEM_TIMEOUT_MS = 60_000;

export interface AccountAnnouncer {
  /** The answer to what the user just did. It replaces the previous answer. */
  announceResult: (text: string) => void;
  /** A failure found in the background. `isCurrent` is checked before it is spoken. */
  announceProblem: (text: string, isCurrent: () => boolean) => void;
}

// Both use the 'requested' priority, so they never delay a guidance status.
export function createAccountAnnouncer(speech: SpeechQueue): AccountAnnouncer {
  return {
    announceResult: text => speakResult(speech, 'account', text),
    announceProblem: (text, isCurrent) =>
      void speech.enqueueUntilSpoken(
        { text: () => (isCurrent() ? text : null), priority: 'requested' },
        PROBLEM_TIMEOUT_MS
      ),
  };
}
