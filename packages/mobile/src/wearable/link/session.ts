// One connection to the wearable, from the connect request to the drop.
import type { WearableRegistration } from '@noonward/shared';
import type { Devices } from '../../devices';
import type { CancelTimer } from '../../devices/clock';
import type { Unsubscribe } from '../../devices/emitter';
import type {
  Characteristic,
  ConnectionMode,
  WearableConnection,
} from '../../devices/wearableLink';
import { createDeferred } from '../../speech/deferred';
import { createSmpClient, type SmpClient } from '../firmware/smpClient';
import { CHARACTERISTICS } from '../protocol/characteristics';
import { decodeIdentity } from '../protocol/codec';
import {
  readInitialValues,
  watchNotifications,
  type NotificationListeners,
} from './notifications';

// Long enough to answer the system's pairing prompt with a screen reader.
const HANDSHAKE_TIMEOUT_MS = 45_000;
// Headings arrive at 5 Hz. The OS takes several seconds to report a lost link.
const HEARTBEAT_TIMEOUT_MS = 2000;

export interface OpenSession {
  identity: WearableRegistration;
  smp: SmpClient;
  /** A failed write closes the session; the next one resends the settings. */
  sendPacket: (characteristic: Characteristic, packet: Uint8Array) => void;
}

interface SessionOptions {
  devices: Pick<Devices, 'clock' | 'wearableLink'>;
  deviceId: string;
  mode: ConnectionMode;
  /** Null waits for as long as the wearable is out of range. */
  connectTimeoutMs: number | null;
  listeners: NotificationListeners;
  onOpen: (session: OpenSession) => void;
  /** Called once, whether or not the session opened. */
  onClose: () => void;
}

async function readIdentity({
  readValue,
}: WearableConnection): Promise<WearableRegistration> {
  const identity = decodeIdentity({
    // The proof needs a bond, so this read raises the system's pairing prompt.
    proof: await readValue(CHARACTERISTICS.proof),
    serial: await readValue(CHARACTERISTICS.serialNumber),
    firmware: await readValue(CHARACTERISTICS.firmwareRevision),
  });
  if (!identity)
    throw new Error('The proof, serial or firmware revision is malformed.');
  return identity;
}

/** Returns a function that closes the session, at any stage. */
export function startSession(options: SessionOptions): () => void {
  const { deviceId, connectTimeoutMs, listeners } = options;
  const { clock, wearableLink } = options.devices;
  const subscriptions: Unsubscribe[] = [];
  const firstHeartbeat = createDeferred<void>(clock);
  let cancelWatchdog: CancelTimer | undefined;
  let isClosed = false;

  function closeSession(): void {
    if (isClosed) return;
    isClosed = true;
    cancelWatchdog?.();
    subscriptions.forEach(unsubscribe => unsubscribe());
    wearableLink.disconnectFromDevice(deviceId);
    options.onClose();
  }

  function restartWatchdog(timeoutMs: number): void {
    cancelWatchdog?.();
    cancelWatchdog = clock.startTimeout(closeSession, timeoutMs);
  }

  async function performHandshake(
    connection: WearableConnection
  ): Promise<void> {
    // The close can come too early to cancel the native connect request.
    if (isClosed) return wearableLink.disconnectFromDevice(deviceId);
    subscriptions.push(connection.watchFailure(closeSession));
    restartWatchdog(HANDSHAKE_TIMEOUT_MS);
    const identity = await readIdentity(connection);
    if (isClosed) return;

    const smp = createSmpClient(connection, clock);
    subscriptions.push(
      smp.closeClient,
      ...watchNotifications(connection, clock, {
        ...listeners,
        onHeading: heading => {
          restartWatchdog(HEARTBEAT_TIMEOUT_MS);
          firstHeartbeat.resolve();
          listeners.onHeading(heading);
        },
      })
    );
    await readInitialValues(connection, listeners);
    await firstHeartbeat.promise;
    if (isClosed) return;

    options.onOpen({
      identity,
      smp,
      sendPacket: (characteristic, packet) => {
        connection.writeValue(characteristic, packet).catch(closeSession);
      },
    });
  }

  if (connectTimeoutMs !== null) restartWatchdog(connectTimeoutMs);
  wearableLink
    .connectToDevice(deviceId, options.mode)
    .then(performHandshake)
    .catch(closeSession);
  return closeSession;
}
