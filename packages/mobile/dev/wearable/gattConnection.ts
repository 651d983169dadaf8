// One simulated GATT connection. It enforces the MTU, each characteristic's
// properties, and the bond that the private services require.
import type { Clock } from '../../src/devices/clock';
import { createEmitter } from '../../src/devices/emitter';
import type {
  Characteristic,
  WearableConnection,
} from '../../src/devices/wearableLink';
import {
  CHARACTERISTICS,
  NOONWARD_SERVICE_UUID,
} from '../../src/wearable/protocol/characteristics';
import type { WearableStore } from './wearableState';

const ATT_HEADER_SIZE = 3;
const BONDED_SERVICE_UUIDS = [
  NOONWARD_SERVICE_UUID,
  CHARACTERISTICS.smp.serviceUuid,
];

type WriteHandler = (packet: Uint8Array) => void;

/** The peripheral's handlers for each GATT operation, by characteristic UUID. */
export interface GattTable {
  read: Partial<Record<string, () => Uint8Array>>;
  write: Partial<Record<string, WriteHandler>>;
  writeWithoutResponse: Partial<Record<string, WriteHandler>>;
}

export interface GattConnection {
  central: WearableConnection;
  sendNotification: (
    characteristic: Characteristic,
    packet: Uint8Array
  ) => void;
  closeConnection: () => void;
}

export function createGattConnection(
  store: WearableStore,
  clock: Clock,
  table: GattTable
): GattConnection {
  const notifications = createEmitter<{ uuid: string; packet: Uint8Array }>();
  const failures = createEmitter<void>();
  const maxWriteByteCount = store.getState().mtu - ATT_HEADER_SIZE;
  let isOpen = true;

  function isAuthorized({ serviceUuid }: Characteristic): boolean {
    return (
      store.getState().isBonded || !BONDED_SERVICE_UUIDS.includes(serviceUuid)
    );
  }

  async function findHandler<Handler>(
    handlers: Partial<Record<string, Handler>>,
    characteristic: Characteristic
  ): Promise<Handler> {
    // A request never completes in the turn that made it.
    await Promise.resolve();
    const { isInRange, acceptsBonding } = store.getState();
    if (!isOpen || !isInRange) throw new Error('The device is not connected.');
    if (!isAuthorized(characteristic)) {
      if (!acceptsBonding) throw new Error('Insufficient authentication.');
      store.setState({ isBonded: true });
    }
    const handler = handlers[characteristic.uuid];
    if (!handler)
      throw new Error(
        `Characteristic ${characteristic.uuid} does not permit this operation.`
      );
    return handler;
  }

  function createWriter(
    handlers: GattTable['write']
  ): WearableConnection['writeValue'] {
    return async (characteristic, packet) => {
      if (packet.length > maxWriteByteCount) {
        throw new Error(
          `A write of ${packet.length} bytes exceeds the limit of ${maxWriteByteCount}.`
        );
      }
      const handleWrite = await findHandler(handlers, characteristic);
      handleWrite(packet);
    };
  }

  return {
    central: {
      maxWriteByteCount,
      readValue: async characteristic => {
        const handleRead = await findHandler(table.read, characteristic);
        return handleRead();
      },
      writeValue: createWriter(table.write),
      writeWithoutResponse: createWriter(table.writeWithoutResponse),
      watchValue: (characteristic, listener) =>
        notifications.subscribe(({ uuid, packet }) => {
          if (isOpen && uuid === characteristic.uuid) listener(packet);
        }),
      watchFailure: failures.subscribe,
    },
    sendNotification: (characteristic, packet) => {
      const { isInRange, notificationDelayMs } = store.getState();
      if (!isInRange || !isAuthorized(characteristic)) return;
      const notification = { uuid: characteristic.uuid, packet };
      if (notificationDelayMs === 0) notifications.emit(notification);
      else
        clock.startTimeout(
          () => notifications.emit(notification),
          notificationDelayMs
        );
    },
    closeConnection: () => {
      isOpen = false;
      failures.emit();
    },
  };
}
