// Decides when to sync, keeps one worker for the current token, and reports the results.
import type { DiagnosticEvent } from '@noonward/shared';
import type { Devices } from '../devices';
import type { ApiClient } from '../services/apiClient';
import type { ApiError } from '../services/apiError';
import type { Stores } from '../stores';
import type { AccountAnnouncer } from './announcer';
import type { LocalStore } from './localStore';
import { createRemoteAccount } from './remoteAccount';
import type { QueuedWrite } from './storedState';
import { createSyncWorker, type SyncWorker } from './syncWorker';
import { appendWrite, describeWrite } from './writeQueue';

// The Date header has whole seconds, and a response can take eight to arrive.
const CLOCK_OFFSET_TOLERANCE_MS = 10_000;
const STORAGE_FAILURE_MESSAGE =
  'The phone could not store that change, and may be out of space. Keep Noonward open until it has synced.';

interface SyncController {
  /** Replaces the worker when `token` differs from the current one. */
  setToken: (token: string | null) => void;
  /** `confirmation` is spoken once `write` is stored. Does nothing for a guest. */
  enqueueWrite: (write: QueuedWrite, confirmation?: string) => void;
  refreshSnapshot: () => Promise<void>;
}

export interface SyncDependencies {
  devices: Pick<Devices, 'clock' | 'connectivity' | 'lifecycle'>;
  stores: Pick<Stores, 'account' | 'places'>;
  api: ApiClient;
  recordEvent: (event: DiagnosticEvent) => void;
}

export function createSyncController(
  {
    devices: { clock, connectivity, lifecycle },
    stores,
    api,
    recordEvent,
  }: SyncDependencies,
  local: LocalStore,
  { announceResult, announceProblem }: AccountAnnouncer
): SyncController {
  let currentToken: string | null = null;
  let worker: SyncWorker | null = null;

  async function refreshSnapshot(): Promise<void> {
    await worker?.refreshSnapshot();
  }

  function reportRefusal(write: QueuedWrite, error: ApiError): void {
    // The write succeeded earlier, and its row has been deleted since.
    if (error.code === 'already_deleted') return;
    const message = `Could not ${describeWrite(write)}. ${error.message}`;
    stores.places.setState(({ refusalMessages }) => ({
      refusalMessages: [...new Set([...refusalMessages, message])],
    }));
    announceProblem(message, () =>
      stores.places.getState().refusalMessages.includes(message)
    );
    recordEvent('write_refused');
  }

  function createWorker(token: string): SyncWorker {
    return createSyncWorker({
      clock,
      local,
      remote: createRemoteAccount(api, token),
      onWriteRefused: reportRefusal,
      onAttemptEnd: isSuccessful =>
        stores.places.setState({
          isSyncDelayed: !isSuccessful && connectivity.isOnline(),
        }),
    });
  }

  function qualifyConfirmation(confirmation: string): string {
    const canSync = worker !== null && connectivity.isOnline();
    return canSync ? confirmation : `${confirmation} This will sync later.`;
  }

  async function commitWrite(
    write: QueuedWrite,
    confirmation?: string
  ): Promise<void> {
    const isStored = await local.updateCache(({ queue }) => ({
      queue: appendWrite(queue, write),
    }));
    if (confirmation)
      announceResult(
        isStored ? qualifyConfirmation(confirmation) : STORAGE_FAILURE_MESSAGE
      );
    await worker?.flushQueue();
  }

  api.watchServerTimeMs(serverTimeMs => {
    const clockOffsetMs = serverTimeMs - clock.getTimeMs();
    const { cache } = local.getState();
    if (
      cache &&
      Math.abs(clockOffsetMs - cache.clockOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS
    ) {
      void local.updateCache(() => ({ clockOffsetMs }));
    }
  });
  connectivity.watchOnline(isOnline => {
    if (isOnline) void refreshSnapshot();
  });
  lifecycle.watchActive(isActive => {
    if (isActive) void refreshSnapshot();
  });

  return {
    refreshSnapshot,
    setToken: token => {
      if (token === currentToken) return;
      currentToken = token;
      worker?.stopSync();
      worker = token ? createWorker(token) : null;
      stores.places.setState({ isSyncDelayed: false, refusalMessages: [] });
      void refreshSnapshot();
    },
    enqueueWrite: (write, confirmation) => {
      if (local.getState().cache) void commitWrite(write, confirmation);
    },
  };
}
