// Keeps the paired wearable connected whenever Bluetooth allows it.
import { DEFAULT_WEARABLE_SETTINGS } from '@noonward/shared';
import type { Devices } from '../../devices';
import type { CancelTimer } from '../../devices/clock';
import type { Stores } from '../../stores';
import { DISCONNECTED_STATE } from '../../stores/wearable';
import { CHARACTERISTICS } from '../protocol/characteristics';
import { encodeSettings } from '../protocol/codec';
import { watchDerivedValue } from '../watchDerivedValue';
import { getBluetoothState } from './bluetooth';
import type { NotificationListeners } from './notifications';
import { startSession, type OpenSession } from './session';

const PAIRING_CONNECT_TIMEOUT_MS = 15_000;
const FIRST_RETRY_DELAY_MS = 1000;
// Shorter than the 30 s that iOS lets a timer run in the background.
const MAX_RETRY_DELAY_MS = 16_000;
const FAST_ATTEMPT_COUNT = 4;

export interface LinkSupervisor {
  getSession: () => OpenSession | null;
  /** The first session that opens makes `deviceId` the paired wearable. */
  connectToDevice: (deviceId: string) => void;
}

interface SupervisorDependencies {
  devices: Pick<Devices, 'clock' | 'wearableLink'>;
  stores: Pick<Stores, 'system' | 'wearable'>;
  listeners: NotificationListeners;
}

export function createLinkSupervisor({
  devices,
  stores,
  listeners,
}: SupervisorDependencies): LinkSupervisor {
  let session: OpenSession | null = null;
  let closeSession: (() => void) | undefined;
  let cancelRetry: CancelTimer | undefined;
  let failureCount = 0;

  /** Null when there is no pairing or Bluetooth cannot be used. */
  function getTargetDeviceId(): string | null {
    const { pairing } = stores.wearable.getState();
    return pairing && getBluetoothState(stores) === 'on'
      ? pairing.deviceId
      : null;
  }

  function handleOpen(deviceId: string, opened: OpenSession): void {
    const settings =
      stores.wearable.getState().pairing?.settings ?? DEFAULT_WEARABLE_SETTINGS;
    opened.sendPacket(CHARACTERISTICS.settings, encodeSettings(settings));
    session = opened;
    failureCount = 0;
    stores.wearable.setState({
      connection: 'connected',
      pairing: { deviceId, identity: opened.identity, settings },
    });
  }

  function handleClose(): void {
    session = null;
    stores.wearable.setState(DISCONNECTED_STATE);
    const deviceId = getTargetDeviceId();
    if (deviceId === null) return;
    const delayMs = Math.min(
      FIRST_RETRY_DELAY_MS * 2 ** failureCount,
      MAX_RETRY_DELAY_MS
    );
    failureCount += 1;
    cancelRetry = devices.clock.startTimeout(
      () => connectToDevice(deviceId),
      delayMs
    );
  }

  function connectToDevice(deviceId: string): void {
    const isPaired = stores.wearable.getState().pairing !== null;
    closeSession = startSession({
      devices,
      deviceId,
      listeners,
      mode: failureCount < FAST_ATTEMPT_COUNT ? 'fast' : 'lowPower',
      connectTimeoutMs: isPaired ? null : PAIRING_CONNECT_TIMEOUT_MS,
      onOpen: opened => handleOpen(deviceId, opened),
      onClose: handleClose,
    });
    stores.wearable.setState({ connection: 'connecting' });
  }

  watchDerivedValue(
    [stores.system, stores.wearable],
    getTargetDeviceId,
    deviceId => {
      cancelRetry?.();
      failureCount = 0;
      if (deviceId === null) closeSession?.();
      else if (!session) connectToDevice(deviceId);
    }
  );

  return {
    connectToDevice,
    getSession: () => session,
  };
}
