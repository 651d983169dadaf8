// Sends the queue in order, then refreshes the snapshot. It does one thing at a
// time, so a fetched list can never predate a write that has left the queue.
import type { CancelTimer, Clock } from '../devices/clock';
import { ApiError, isRefusal } from '../services/apiError';
import type { LocalStore } from './localStore';
import type { RemoteAccount } from './remoteAccount';
import type { AccountCache, QueuedWrite } from './storedState';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** A worker serves one token. Its promises resolve when an attempt ends, and never reject. */
export interface SyncWorker {
  flushQueue: () => Promise<void>;
  refreshSnapshot: () => Promise<void>;
  /** Any response that is still to come is ignored. */
  stopSync: () => void;
}

interface SyncWorkerDependencies {
  clock: Clock;
  local: LocalStore;
  remote: RemoteAccount;
  onWriteRefused: (write: QueuedWrite, error: ApiError) => void;
  onAttemptEnd: (isSuccessful: boolean) => void;
}

function catchRefusal(error: unknown): ApiError {
  if (isRefusal(error)) return error;
  throw error;
}

export function createSyncWorker({
  clock,
  local,
  remote,
  onWriteRefused,
  onAttemptEnd,
}: SyncWorkerDependencies): SyncWorker {
  let isStopped = false;
  let isRefreshDue = false;
  let currentAttempt: Promise<void> | null = null;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let cancelRetry: CancelTimer | undefined;

  async function sendFirstWrite({
    snapshot,
    queue: [write],
  }: AccountCache): Promise<void> {
    const result = await remote.sendWrite(snapshot, write).catch(catchRefusal);
    // A 401 has stopped the worker by now, so its write stays in the queue.
    if (isStopped) return;
    const isRefused = result instanceof ApiError;
    if (isRefused) {
      // The usual cause is a change on another phone.
      isRefreshDue = true;
      onWriteRefused(write, result);
    }
    await local.updateCache(({ queue }) => ({
      snapshot: isRefused ? snapshot : result,
      queue: queue.filter(queued => queued !== write),
    }));
  }

  async function fetchSnapshot(cache: AccountCache): Promise<void> {
    isRefreshDue = false;
    const snapshot = await remote.fetchSnapshot();
    // Most refreshes find no change, and then cause no render or storage write.
    const isUnchanged =
      cache.hasFetchedLists &&
      JSON.stringify(snapshot) === JSON.stringify(cache.snapshot);
    if (isStopped || isUnchanged) return;
    await local.updateCache(() => ({ snapshot, hasFetchedLists: true }));
  }

  function scheduleRetry(): void {
    isRefreshDue = true;
    cancelRetry = clock.startTimeout(() => void flushQueue(), retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function endAttempt(isSuccessful: boolean): void {
    currentAttempt = null;
    if (isStopped) return;
    if (isSuccessful) retryDelayMs = FIRST_RETRY_DELAY_MS;
    else scheduleRetry();
    onAttemptEnd(isSuccessful);
  }

  async function runAttempt(): Promise<void> {
    try {
      while (!isStopped) {
        const { cache } = local.getState();
        if (cache && cache.queue.length > 0) await sendFirstWrite(cache);
        else if (cache && isRefreshDue) await fetchSnapshot(cache);
        else break;
      }
      endAttempt(true);
    } catch {
      endAttempt(false);
    }
  }

  function flushQueue(): Promise<void> {
    cancelRetry?.();
    // Deferred, so that `currentAttempt` is assigned before the attempt can end.
    currentAttempt ??= Promise.resolve().then(runAttempt);
    return currentAttempt;
  }

  return {
    flushQueue,
    refreshSnapshot: () => {
      isRefreshDue = true;
      return flushQueue();
    },
    stopSync: () => {
      isStopped = true;
      cancelRetry?.();
    },
  };
}
