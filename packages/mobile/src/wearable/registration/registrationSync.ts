// Decides when to reconcile with the server. Work for an account waits until
// that account is signed in and online.
import type { Devices } from '../../devices';
import type { CancelTimer } from '../../devices/clock';
import type { ApiClient } from '../../services/apiClient';
import { createWearablesService } from '../../services/wearables';
import { speakResult } from '../../speech/speakResult';
import type { SpeechQueue } from '../../speech/types';
import type { Stores } from '../../stores';
import { watchDerivedValue } from '../watchDerivedValue';
import { REGISTRATION_RESULTS } from '../wording';
import { reconcileAccount, type RegistrationResult } from './reconcile';

const RETRY_DELAY_MS = 30_000;

export interface RegistrationDependencies {
  devices: Pick<Devices, 'clock'>;
  stores: Pick<Stores, 'account' | 'guidance' | 'system' | 'wearable'>;
  api: ApiClient;
  speech: SpeechQueue;
  getToken: () => string | undefined;
  /** A registration can change the account's access period. */
  onRegistered: () => unknown;
}

/** Null for a guest, an expired session, or a phone that is offline. */
export function getReachableUid(
  stores: Pick<Stores, 'account' | 'system'>
): string | null {
  const { status, profile } = stores.account.getState();
  const isReachable =
    status === 'signedIn' && stores.system.getState().isOnline;
  return isReachable && profile ? profile.uid : null;
}

/** Returns a function that requests a sync. */
export function startRegistrationSync({
  devices,
  stores,
  api,
  speech,
  getToken,
  onRegistered,
}: RegistrationDependencies): () => void {
  let syncQueue = Promise.resolve();
  let isSyncQueued = false;
  let cancelRetry: CancelTimer | undefined;

  function handleResult(result: RegistrationResult): void {
    if (result === 'registered') onRegistered();
    // On a walk the user may be at a kerb, so `result` is only shown.
    if (stores.guidance.getState().session) return;
    speakResult(speech, 'wearableRegistration', REGISTRATION_RESULTS[result]);
  }

  async function runSync(): Promise<void> {
    isSyncQueued = false;
    cancelRetry?.();
    const uid = getReachableUid(stores);
    const token = getToken();
    if (!uid || !token) return;
    try {
      await reconcileAccount({
        uid,
        service: createWearablesService(api, token),
        store: stores.wearable,
        onResult: handleResult,
      });
    } catch {
      cancelRetry = devices.clock.startTimeout(requestSync, RETRY_DELAY_MS);
    }
  }

  function requestSync(): void {
    if (isSyncQueued) return;
    isSyncQueued = true;
    syncQueue = syncQueue.then(runSync);
  }

  watchDerivedValue(
    [stores.account, stores.system],
    () => getReachableUid(stores),
    requestSync
  );
  // Every connection and every change of settings replaces the pairing.
  watchDerivedValue(
    [stores.wearable],
    () => stores.wearable.getState().pairing,
    requestSync
  );
  return requestSync;
}
