// The wearable's Bluetooth link, over react-native-ble-plx.
import { fromByteArray, toByteArray } from 'base64-js';
import { BleManager, ScanMode, State, type Device } from 'react-native-ble-plx';
import { createEmitter } from '../emitter';
import type {
  RadioState,
  WearableConnection,
  WearableLink,
} from '../wearableLink';

// Android starts at 23. iOS ignores the request and negotiates by itself.
const REQUESTED_MTU = 247;
const ATT_HEADER_SIZE = 3;
const MAX_ATTRIBUTE_SIZE = 512;
// Android's default mode listens only a tenth of the time.
const SCAN_OPTIONS = { scanMode: ScanMode.LowLatency };

// Unknown is transient: another state always follows it.
const RADIO_STATES: Record<State, RadioState | null> = {
  [State.Unknown]: null,
  [State.Resetting]: 'off',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'unauthorized',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'on',
};

function createConnection(device: Device): WearableConnection {
  const subscriptionFailures = createEmitter<void>();
  return {
    maxWriteByteCount: Math.min(
      device.mtu - ATT_HEADER_SIZE,
      MAX_ATTRIBUTE_SIZE
    ),
    readValue: async ({ serviceUuid, uuid }) => {
      const { value } = await device.readCharacteristicForService(
        serviceUuid,
        uuid
      );
      return toByteArray(value ?? '');
    },
    writeValue: async ({ serviceUuid, uuid }, value) => {
      await device.writeCharacteristicWithResponseForService(
        serviceUuid,
        uuid,
        fromByteArray(value)
      );
    },
    writeWithoutResponse: async ({ serviceUuid, uuid }, value) => {
      await device.writeCharacteristicWithoutResponseForService(
        serviceUuid,
        uuid,
        fromByteArray(value)
      );
    },
    watchValue: ({ serviceUuid, uuid }, listener) => {
      let isSubscribed = true;
      const subscription = device.monitorCharacteristicForService(
        serviceUuid,
        uuid,
        (error, characteristic) => {
          // `remove` is asynchronous, and reports its own cancellation as an error.
          if (!isSubscribed) return;
          if (error) subscriptionFailures.emit();
          else listener(toByteArray(characteristic?.value ?? ''));
        }
      );
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
    watchFailure: listener => {
      const disconnection = device.onDisconnected(() => listener());
      const unsubscribe = subscriptionFailures.subscribe(listener);
      return () => {
        disconnection.remove();
        unsubscribe();
      };
    },
  };
}

export function createPhoneWearableLink(): WearableLink {
  let manager: BleManager | undefined;

  // Creating the manager prompts for permission on iOS.
  function getManager(): BleManager {
    manager ??= new BleManager();
    return manager;
  }

  return {
    watchRadioState: listener => {
      const subscription = getManager().onStateChange(state => {
        const radioState = RADIO_STATES[state];
        if (radioState) listener(radioState);
      }, true);
      return () => subscription.remove();
    },
    scanForDevices: (serviceUuid, onFound, onError) => {
      getManager()
        .startDeviceScan([serviceUuid], SCAN_OPTIONS, (error, device) => {
          if (error || !device) onError();
          else
            onFound({
              deviceId: device.id,
              name: device.localName ?? device.name,
            });
        })
        .catch(onError);
      return () => {
        // Rejects if the radio was switched off, which also ends the scan.
        getManager()
          .stopDeviceScan()
          .catch(() => {});
      };
    },
    connectToDevice: async (deviceId, mode) => {
      const device = await getManager().connectToDevice(deviceId, {
        autoConnect: mode === 'lowPower',
      });
      await device.discoverAllServicesAndCharacteristics();
      return createConnection(await device.requestMTU(REQUESTED_MTU));
    },
    disconnectFromDevice: deviceId => {
      // Rejects if the device is already disconnected.
      getManager()
        .cancelDeviceConnection(deviceId)
        .catch(() => {});
    },
  };
}
