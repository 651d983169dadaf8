// Reconciles one account's wearables on the server with this phone's pairing.
import { ApiError } from '../../services/apiError';
import type { WearablesService } from '../../services/wearables';
import type { Stores } from '../../stores';
import type { Pairing, Registration } from '../../stores/wearable';
import {
  deleteRegistration,
  findRegistration,
  saveRegistration,
} from './records';

export type RegistrationResult = Exclude<Registration['status'], 'pending'>;

const RESULTS_BY_ERROR_CODE = new Map<string | null, RegistrationResult>([
  ['wearable_linked', 'otherAccount'],
  ['invalid_proof', 'rejected'],
]);

interface AccountContext {
  uid: string;
  service: WearablesService;
  store: Stores['wearable'];
  /** Not called when a refusal only repeats. */
  onResult: (result: RegistrationResult) => void;
}

function getErrorCode(error: unknown): string | null {
  return error instanceof ApiError ? error.code : null;
}

function getRegistrationStatus(
  { uid, store }: AccountContext,
  { identity }: Pairing
): Registration['status'] {
  const key = { uid, serial: identity.serial };
  return (
    findRegistration(store.getState().registrations, key)?.status ?? 'pending'
  );
}

async function registerPairing(
  context: AccountContext,
  pairing: Pairing
): Promise<void> {
  const { uid, service, store, onResult } = context;
  const previous: Registration = {
    uid,
    serial: pairing.identity.serial,
    status: getRegistrationStatus(context, pairing),
    warrantyEndsAt: null,
  };
  // Recorded first, so that Unpair also unlinks if the response is lost.
  saveRegistration(store, previous);
  try {
    const { warrantyEndsAt } = await service.registerWearable(pairing.identity);
    saveRegistration(store, {
      ...previous,
      status: 'registered',
      warrantyEndsAt,
    });
    onResult('registered');
  } catch (error) {
    const status = RESULTS_BY_ERROR_CODE.get(getErrorCode(error));
    if (!status) throw error;
    saveRegistration(store, { ...previous, status });
    if (status !== previous.status) onResult(status);
  }
}

async function reportPairing(
  context: AccountContext,
  pairing: Pairing
): Promise<void> {
  const { service, store } = context;
  const { serial, firmware } = pairing.identity;
  const battery = store.getState().batteryPercent ?? undefined;
  try {
    await service.updateWearable(serial, {
      ...pairing.settings,
      firmware,
      battery,
    });
  } catch (error) {
    // The user's previous phone has unlinked it.
    if (getErrorCode(error) !== 'wearable_not_found') throw error;
    await registerPairing(context, pairing);
  }
}

async function unlinkUnpaired({
  uid,
  service,
  store,
}: AccountContext): Promise<void> {
  const { pairing, registrations } = store.getState();
  const unpaired = registrations.filter(
    entry => entry.uid === uid && entry.serial !== pairing?.identity.serial
  );
  for (const entry of unpaired) {
    await service.unlinkWearable(entry.serial);
    deleteRegistration(store, entry);
  }
}

/** Rejects when it should be run again later. */
export async function reconcileAccount(context: AccountContext): Promise<void> {
  await unlinkUnpaired(context);

  const { pairing, connection } = context.store.getState();
  if (!pairing) return;
  const status = getRegistrationStatus(context, pairing);
  // A phone that no longer holds the wearable must not claim it again.
  if (status !== 'pending' && connection !== 'connected') return;
  if (status !== 'registered') await registerPairing(context, pairing);
  if (getRegistrationStatus(context, pairing) === 'registered')
    await reportPairing(context, pairing);
}
