// Checks for new firmware, downloads it, and reports the install's progress.
import {
  compareFirmwareVersions,
  type FirmwareRelease,
} from '@noonward/shared';
import type { Devices } from '../../devices';
import type { ApiClient } from '../../services/apiClient';
import { ApiError } from '../../services/apiError';
import { createFirmwareService } from '../../services/firmware';
import { speakResult } from '../../speech/speakResult';
import type { SpeechQueue } from '../../speech/types';
import type { Stores } from '../../stores';
import type { FirmwareUpdate } from '../../stores/wearable';
import { watchConnected } from '../link/connectionState';
import type { LinkSupervisor } from '../link/supervisor';
import { getUpdateBlocker } from './blockers';
import { verifyImage } from './image';
import { confirmRunningImage } from './imageCommands';
import { installImage } from './installer';
import {
  describeUpdateChange,
  UPDATE_FAILURES,
  UPDATE_REFUSALS,
} from './updateWording';

export interface FirmwareUpdater {
  /** Does nothing while a check or an install is running. */
  checkForUpdate: () => void;
  /** Installs the release that the last check found. */
  installUpdate: () => void;
  /** Does nothing unless the update `isCancellable`. */
  cancelUpdate: () => void;
}

interface UpdaterDependencies {
  devices: Pick<Devices, 'clock'>;
  stores: Pick<Stores, 'guidance' | 'wearable'>;
  api: ApiClient;
  speech: SpeechQueue;
  supervisor: Pick<LinkSupervisor, 'getSession'>;
}

/** Resolves the state that the task ends in. */
type UpdateTask = (isCancelled: () => boolean) => Promise<FirmwareUpdate>;

export function isInstalling({ status }: FirmwareUpdate): boolean {
  return ['downloading', 'uploading', 'paused', 'restarting'].includes(status);
}

/** A fully uploaded image may be marked for the next boot, which cannot be undone. */
export function isCancellable(update: FirmwareUpdate): boolean {
  return 'percent' in update
    ? update.percent < 100
    : update.status === 'downloading';
}

export function createFirmwareUpdater({
  devices,
  stores,
  api,
  speech,
  supervisor,
}: UpdaterDependencies): FirmwareUpdater {
  const service = createFirmwareService(api);
  let runningTask: UpdateTask | null = null;

  function publishUpdate(firmwareUpdate: FirmwareUpdate): void {
    const text = describeUpdateChange(
      firmwareUpdate,
      stores.wearable.getState().firmwareUpdate
    );
    stores.wearable.setState({ firmwareUpdate });
    if (text) speakResult(speech, 'firmwareUpdate', text);
  }

  function endTask(result: FirmwareUpdate): void {
    runningTask = null;
    publishUpdate(result);
  }

  async function runTask(task: UpdateTask): Promise<void> {
    if (runningTask) return;
    const blocker = getUpdateBlocker(stores);
    if (blocker)
      return publishUpdate({
        status: 'failed',
        message: UPDATE_REFUSALS[blocker],
      });

    runningTask = task;
    const result = await task(() => runningTask !== task).catch(
      (error: unknown): FirmwareUpdate => ({
        status: 'failed',
        message:
          error instanceof ApiError
            ? error.message
            : UPDATE_FAILURES.interrupted,
      })
    );
    if (runningTask === task) endTask(result);
  }

  async function findUpdate(): Promise<FirmwareUpdate> {
    publishUpdate({ status: 'checking' });
    const release = await service.fetchLatestRelease();
    const { pairing } = stores.wearable.getState();
    return release &&
      pairing &&
      compareFirmwareVersions(release.version, pairing.identity.firmware) > 0
      ? { status: 'available', release }
      : { status: 'upToDate' };
  }

  async function installRelease(
    release: FirmwareRelease,
    isCancelled: () => boolean
  ): Promise<FirmwareUpdate> {
    publishUpdate({ status: 'downloading' });
    const bytes = await service.downloadImage(release.version);
    const image = await verifyImage(bytes, release, devices.clock);
    if (!image) return { status: 'failed', message: UPDATE_FAILURES.damaged };

    const outcome = await installImage({
      devices,
      stores,
      image,
      isCancelled,
      getSession: supervisor.getSession,
      onProgress: update => {
        if (!isCancelled()) publishUpdate(update);
      },
    });
    if (outcome === 'installed')
      return { status: 'installed', version: image.version };
    if (outcome === 'cancelled') return { status: 'cancelled' };
    return { status: 'failed', message: UPDATE_FAILURES[outcome] };
  }

  stores.wearable.subscribe(({ pairing }, previous) => {
    if (previous.pairing && !pairing) endTask({ status: 'idle' });
  });

  // A new image also boots unconfirmed after a kill, or a power cycle in a pause.
  watchConnected(stores.wearable, () => {
    const session = supervisor.getSession();
    // On failure the next connection tries again, or the bootloader reverts.
    if (session) confirmRunningImage(session.smp).catch(() => {});
  });

  return {
    checkForUpdate: () => void runTask(() => findUpdate()),
    installUpdate: () => {
      const update = stores.wearable.getState().firmwareUpdate;
      if (update.status !== 'available') return;
      void runTask(isCancelled => installRelease(update.release, isCancelled));
    },
    cancelUpdate: () => {
      if (isCancellable(stores.wearable.getState().firmwareUpdate))
        endTask({ status: 'cancelled' });
    },
  };
}
