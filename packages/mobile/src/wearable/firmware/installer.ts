// Installs a verified image: upload, test boot, confirm. Each pass starts from
// the wearable's own image state, so it can be cut off anywhere and run again.
import type { Devices } from '../../devices';
import { createDeferred } from '../../speech/deferred';
import type { Stores } from '../../stores';
import type { FirmwareUpdate } from '../../stores/wearable';
import type { OpenSession } from '../link/session';
import { watchDerivedValue } from '../watchDerivedValue';
import { getUpdateBlocker } from './blockers';
import type { FirmwareImage } from './image';
import {
  confirmRunningImage,
  findImageSlot,
  markImageForTest,
  readChunkSize,
  resetWearable,
  uploadChunk,
} from './imageCommands';
import type { SmpClient } from './smpClient';

const RESET_TIMEOUT_MS = 10_000;
// The bootloader swaps the two slots before the new image starts.
const RESTART_TIMEOUT_MS = 120_000;
const MAX_STALL_COUNT = 3;

/** 'reverted': the old image booted. 'unreachable': no reconnection after the reset. */
type InstallOutcome = 'installed' | 'reverted' | 'unreachable' | 'cancelled';

interface InstallOptions {
  devices: Pick<Devices, 'clock'>;
  stores: Pick<Stores, 'guidance' | 'wearable'>;
  image: FirmwareImage;
  getSession: () => OpenSession | null;
  /** Checked at every update of `stores`, and between chunks. */
  isCancelled: () => boolean;
  onProgress: (update: FirmwareUpdate) => void;
}

/** Rejects if the wearable, while connected, refuses a command or stops answering. */
export async function installImage({
  devices,
  stores,
  image,
  getSession,
  isCancelled,
  onProgress,
}: InstallOptions): Promise<InstallOutcome> {
  let percent = 0;
  let isResetRequested = false;

  function isConnected(): boolean {
    return getSession() !== null;
  }

  function canProceed(): boolean {
    return !isCancelled() && !getUpdateBlocker(stores);
  }

  /** Resolves false on timeout. A cancellation also ends the wait. */
  async function waitUntil(
    condition: () => boolean,
    timeoutMs?: number
  ): Promise<boolean> {
    const isDone = (): boolean => condition() || isCancelled();
    if (isDone()) return true;
    const result = createDeferred<boolean>(devices.clock);
    if (timeoutMs !== undefined) result.resolveAfter(timeoutMs, false);
    const unsubscribe = watchDerivedValue(
      [stores.guidance, stores.wearable],
      isDone,
      result.resolve
    );
    return result.promise.finally(unsubscribe);
  }

  async function uploadImage(smp: SmpClient): Promise<void> {
    const chunkSize = await readChunkSize(smp);
    let offset = 0;
    let stallCount = 0;
    while (offset < image.bytes.length && canProceed()) {
      const nextOffset = await uploadChunk(smp, image, offset, chunkSize);
      if (nextOffset <= offset) stallCount += 1;
      if (stallCount > MAX_STALL_COUNT)
        throw new Error(`The upload stalled at offset ${offset}.`);
      offset = nextOffset;
      percent = Math.floor((100 * offset) / image.bytes.length);
      onProgress({ status: 'uploading', percent });
    }
  }

  async function restartWearable(session: OpenSession): Promise<void> {
    isResetRequested = true;
    onProgress({ status: 'restarting' });
    await resetWearable(session.smp);
    if (!(await waitUntil(() => getSession() !== session, RESET_TIMEOUT_MS))) {
      throw new Error(
        `The wearable did not reset within ${RESET_TIMEOUT_MS} ms.`
      );
    }
  }

  /** Resolves null when another pass is needed. */
  async function runPass(session: OpenSession): Promise<InstallOutcome | null> {
    const { smp } = session;
    const slot = await findImageSlot(smp, image);
    if (slot?.active) {
      await confirmRunningImage(smp);
      return 'installed';
    }
    if (isResetRequested && !slot?.pending) return 'reverted';
    isResetRequested = false;

    if (!slot?.pending) {
      if (!slot || percent < 100) await uploadImage(smp);
      if (percent < 100 || !canProceed()) return null;
      await markImageForTest(smp, image);
    }
    if (canProceed()) await restartWearable(session);
    return null;
  }

  async function waitWhileBlocked(): Promise<void> {
    while (!isCancelled()) {
      const blocker = getUpdateBlocker(stores);
      if (!blocker) return onProgress({ status: 'uploading', percent });
      onProgress({ status: 'paused', percent, blocker });
      await waitUntil(() => getUpdateBlocker(stores) !== blocker);
    }
  }

  while (true) {
    // Confirming does not wait for a walk to end: an unconfirmed image reverts.
    if (!isResetRequested) await waitWhileBlocked();
    else if (!(await waitUntil(isConnected, RESTART_TIMEOUT_MS)))
      return 'unreachable';
    if (isCancelled()) return 'cancelled';
    const session = getSession();
    if (!session) continue;
    try {
      const outcome = await runPass(session);
      if (outcome) return outcome;
    } catch (error) {
      if (getSession() === session) throw error;
    }
  }
}
