// The requests that wait for their turn, in priority order, each for 3 s at most.
import type { CancelTimer, Clock } from '../devices/clock';
import { isHigherPriority } from './priorities';
import { MAX_WAIT_MS } from './timing';
import type { SpeechOutcome, SpeechRequest } from './types';

export interface PendingRequest {
  request: SpeechRequest;
  expiresAtMs: number;
  resolve: (outcome: SpeechOutcome) => void;
}

interface Entry extends PendingRequest {
  cancelExpiry: CancelTimer;
}

export interface PendingRequests {
  addRequest: (request: SpeechRequest) => Promise<SpeechOutcome>;
  cancelRequest: (key: string) => void;
  peekRequest: () => SpeechRequest | undefined;
  takeRequest: () => PendingRequest | undefined;
}

export function createPendingRequests(clock: Clock): PendingRequests {
  const entries: Entry[] = [];

  function dropEntry(entry: Entry, outcome: SpeechOutcome): void {
    entries.splice(entries.indexOf(entry), 1);
    entry.cancelExpiry();
    entry.resolve(outcome);
  }

  function cancelRequest(key: string): void {
    const entry = entries.find(({ request }) => request.key === key);
    if (entry) dropEntry(entry, 'cancelled');
  }

  function insertEntry(entry: Entry): void {
    const index = entries.findIndex(({ request }) =>
      isHigherPriority(entry.request.priority, request.priority)
    );
    entries.splice(index === -1 ? entries.length : index, 0, entry);
  }

  return {
    cancelRequest,
    addRequest: request =>
      new Promise(resolve => {
        if (request.key !== undefined) cancelRequest(request.key);
        const entry: Entry = {
          request,
          resolve,
          expiresAtMs: clock.getTimeMs() + MAX_WAIT_MS,
          cancelExpiry: clock.startTimeout(
            () => dropEntry(entry, 'expired'),
            MAX_WAIT_MS
          ),
        };
        insertEntry(entry);
      }),
    peekRequest: () => entries.at(0)?.request,
    takeRequest: () => {
      // Timers fire late after the OS has suspended the process.
      entries
        .filter(entry => entry.expiresAtMs < clock.getTimeMs())
        .forEach(entry => dropEntry(entry, 'expired'));
      const entry = entries.shift();
      entry?.cancelExpiry();
      return entry;
    },
  };
}
