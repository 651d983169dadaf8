// Reconciles the signed-in account's wearables on the server with this phone's
// pairing. Work for any other account waits until that account signs in again.
import type { Devices } from '../devices';
import type { CancelTimer } from '../devices/clock';
import type { ApiClient } from '../services/apiClient';
import { ApiError } from '../services/apiError';
import { createWearablesService } from '../services/wearables';
import type { SpeechQueue } from '../speech/types';
import type { Stores } from '../stores';
import type { Pairing, Registration } from '../stores/wearable';
import { watchDerivedValue } from './watchDerivedValue';
import { REGISTRATION_REFUSALS, SPEECH_TIMEOUT_MS } from './wording';

const RETRY_DELAY_MS = 30_000;

const REFUSALS_BY_CODE: Partial<
  Record<string, keyof typeof REGISTRATION_REFUSALS>
> = {
  wearable_linked: 'otherAccount',
  invalid_proof: 'rejected',
};

type RegistrationKey = Pick<Registration, 'uid' | 'serial'>;

export interface RegistrationDependencies {
  devices: Pick<Devices, 'clock'>;
  stores: Pick<Stores, 'account' | 'system' | 'wearable'>;
  api: ApiClient;
  speech: SpeechQueue;
  getToken: () => string | undefined;
  /** A registration can change the account's access period. */
  onRegistered: () => unknown;
}

export function findRegistration(
  registrations: Registration[],
  { uid, serial }: RegistrationKey
): Registration | undefined {
  return registrations.find(
    entry => entry.uid === uid && entry.serial === serial
  );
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

function getErrorCode(error: unknown): string {
  return (error instanceof ApiError && error.code) || '';
}

export function startRegistrationSync({
  devices,
  stores,
  api,
  speech,
  getToken,
  onRegistered,
}: RegistrationDependencies): void {
  const service = createWearablesService(api);
  let syncQueue = Promise.resolve();
  let cancelRetry: CancelTimer | undefined;
  let syncedPairing: Pairing | null = null;

  function getStatusOf(
    key: RegistrationKey
  ): Registration['status'] | undefined {
    return findRegistration(stores.wearable.getState().registrations, key)
      ?.status;
  }

  function replaceRegistration(
    key: RegistrationKey,
    replacements: Registration[]
  ): void {
    const { registrations } = stores.wearable.getState();
    const previous = findRegistration(registrations, key);
    stores.wearable.setState({
      registrations: [
        ...registrations.filter(entry => entry !== previous),
        ...replacements,
      ],
    });
  }

  function speakResult(text: string): void {
    void speech.enqueueUntilSpoken(
      { text, priority: 'place', key: 'wearableRegistration' },
      SPEECH_TIMEOUT_MS
    );
  }

  async function registerPairing(
    token: string,
    key: RegistrationKey,
    { identity }: Pairing
  ): Promise<void> {
    const previousStatus = getStatusOf(key);
    // Recorded first, so that Unpair also unlinks if the response is lost.
    if (!previousStatus)
      replaceRegistration(key, [
        { ...key, status: 'pending', warrantyEndsAt: null },
      ]);
    try {
      const { warrantyEndsAt } = await service.registerWearable(
        token,
        identity
      );
      replaceRegistration(key, [
        { ...key, status: 'registered', warrantyEndsAt },
      ]);
      speakResult('Wearable registered.');
      onRegistered();
    } catch (error) {
      const status = REFUSALS_BY_CODE[getErrorCode(error)];
      if (!status) throw error;
      replaceRegistration(key, [{ ...key, status, warrantyEndsAt: null }]);
      if (status !== previousStatus) speakResult(REGISTRATION_REFUSALS[status]);
    }
  }

  async function reportPairing(
    token: string,
    key: RegistrationKey,
    pairing: Pairing
  ): Promise<void> {
    const { connection, batteryPercent } = stores.wearable.getState();
    // A phone that no longer holds the wearable must not register it again.
    if (connection !== 'connected') return;
    try {
      await service.updateWearable(token, key.serial, {
        ...pairing.settings,
        firmware: pairing.identity.firmware,
        battery: batteryPercent ?? undefined,
      });
    } catch (error) {
      if (getErrorCode(error) !== 'wearable_not_found') throw error;
      await registerPairing(token, key, pairing);
    }
  }

  async function unlinkUnpaired(token: string, uid: string): Promise<void> {
    const { pairing, registrations } = stores.wearable.getState();
    for (const entry of registrations) {
      if (entry.uid !== uid || entry.serial === pairing?.identity.serial)
        continue;
      await service.unlinkWearable(token, entry.serial);
      replaceRegistration(entry, []);
    }
  }

  async function syncAccount(): Promise<void> {
    cancelRetry?.();
    const uid = getReachableUid(stores);
    const token = getToken();
    if (!uid || !token) return;
    await unlinkUnpaired(token, uid);

    const { pairing } = stores.wearable.getState();
    if (!pairing || pairing === syncedPairing) return;
    const key = { uid, serial: pairing.identity.serial };
    if (getStatusOf(key) !== 'registered')
      await registerPairing(token, key, pairing);
    if (getStatusOf(key) === 'registered')
      await reportPairing(token, key, pairing);
    if (uid === getReachableUid(stores)) syncedPairing = pairing;
  }

  function requestSync(): void {
    syncQueue = syncQueue.then(syncAccount).catch(() => {
      cancelRetry = devices.clock.startTimeout(requestSync, RETRY_DELAY_MS);
    });
  }

  watchDerivedValue(
    [stores.account, stores.system],
    () => getReachableUid(stores),
    () => {
      syncedPairing = null;
      requestSync();
    }
  );
  // Every connection and every change of settings replaces the pairing.
  watchDerivedValue(
    [stores.wearable],
    () => stores.wearable.getState().pairing,
    requestSync
  );
}
