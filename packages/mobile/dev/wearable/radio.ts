// The simulated Bluetooth radio between one phone and one wearable: advertising,
// pending connections and link loss.
import type { CancelTimer, Clock } from '../../src/devices/clock';
import type {
  WearableConnection,
  WearableLink,
} from '../../src/devices/wearableLink';
import { NOONWARD_SERVICE_UUID } from '../../src/wearable/protocol/characteristics';
import {
  createGattConnection,
  type GattConnection,
  type GattTable,
} from './gattConnection';
import { watchField, type WearableStore } from './wearableState';

const ADVERTISING_INTERVAL_MS = 250;
const SUPERVISION_TIMEOUT_MS = 5000;

interface SimulatedRadio {
  link: WearableLink;
  getConnection: () => GattConnection | null;
  /** `createTable` runs for each connection. Null disconnects and stops advertising. */
  setPeripheral: (createTable: (() => GattTable) | null) => void;
  dropConnection: () => void;
}

interface PendingConnection {
  deviceId: string;
  resolve: (connection: WearableConnection) => void;
  reject: (error: Error) => void;
}

export function createSimulatedRadio(
  store: WearableStore,
  clock: Clock,
  serial: string
): SimulatedRadio {
  const advertisement = {
    deviceId: `simulated-${serial}`,
    name: `Noonward ${serial}`,
  };
  let createTable: (() => GattTable) | null = null;
  let connection: GattConnection | null = null;
  let pending: PendingConnection | null = null;
  let cancelSupervisionTimeout: CancelTimer | undefined;

  function isReachable(): boolean {
    const { isInRange, radioState } = store.getState();
    return isInRange && radioState === 'on';
  }

  function dropConnection(): void {
    const dropped = connection;
    connection = null;
    store.setState({ isConnected: false });
    dropped?.closeConnection();
  }

  function acceptPendingConnection(): void {
    if (
      pending?.deviceId !== advertisement.deviceId ||
      !createTable ||
      !isReachable()
    )
      return;
    connection = createGattConnection(store, clock, createTable());
    pending.resolve(connection.central);
    pending = null;
    store.setState({ isConnected: true });
  }

  watchField(store, 'radioState', radioState => {
    if (radioState === 'on') acceptPendingConnection();
    else dropConnection();
  });
  watchField(store, 'isInRange', isInRange => {
    cancelSupervisionTimeout?.();
    if (isInRange) acceptPendingConnection();
    else
      cancelSupervisionTimeout = clock.startTimeout(
        dropConnection,
        SUPERVISION_TIMEOUT_MS
      );
  });

  const link: WearableLink = {
    watchRadioState: listener => {
      void Promise.resolve().then(() => listener(store.getState().radioState));
      return watchField(store, 'radioState', listener);
    },
    scanForDevices: (serviceUuid, onFound) =>
      clock.startInterval(() => {
        const isAdvertising = createTable && !connection && isReachable();
        if (isAdvertising && serviceUuid === NOONWARD_SERVICE_UUID)
          onFound(advertisement);
      }, ADVERTISING_INTERVAL_MS),
    connectToDevice: deviceId =>
      new Promise((resolve, reject) => {
        dropConnection();
        pending = { deviceId, resolve, reject };
        acceptPendingConnection();
      }),
    disconnectFromDevice: () => {
      pending?.reject(new Error('The connection attempt was cancelled.'));
      pending = null;
      dropConnection();
    },
  };

  return {
    link,
    dropConnection,
    getConnection: () => connection,
    setPeripheral: factory => {
      createTable = factory;
      if (factory) acceptPendingConnection();
      else dropConnection();
    },
  };
}
