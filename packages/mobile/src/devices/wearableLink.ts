// The Bluetooth Low Energy link to the wearable. It carries bytes; the protocol
// is in wearable/.
import type { Subscribe, Unsubscribe } from './emitter';

export type RadioState = 'on' | 'off' | 'unauthorized' | 'unsupported';

/** 'lowPower' connects more slowly, and can stay pending for days. */
export type ConnectionMode = 'fast' | 'lowPower';

export interface Advertisement {
  /** Assigned by this phone; another phone sees a different id. */
  deviceId: string;
  name: string | null;
}

export interface Characteristic {
  serviceUuid: string;
  uuid: string;
}

type WriteCharacteristic = (
  characteristic: Characteristic,
  value: Uint8Array
) => Promise<void>;

export interface WearableConnection {
  maxWriteByteCount: number;
  /** Reading an encrypted characteristic makes the OS bond first. */
  readValue: (characteristic: Characteristic) => Promise<Uint8Array>;
  writeValue: WriteCharacteristic;
  writeWithoutResponse: WriteCharacteristic;
  watchValue: (
    characteristic: Characteristic,
    listener: (value: Uint8Array) => void
  ) => Unsubscribe;
  /** Emits when the link drops or a `watchValue` subscription fails. */
  watchFailure: Subscribe<void>;
}

export interface WearableLink {
  /** Emits the current state first. The first call prompts for permission on iOS. */
  watchRadioState: Subscribe<RadioState>;
  scanForDevices: (
    serviceUuid: string,
    onFound: (advertisement: Advertisement) => void,
    onError: () => void
  ) => Unsubscribe;
  /** Can stay pending for as long as the device is out of range. */
  connectToDevice: (
    deviceId: string,
    mode: ConnectionMode
  ) => Promise<WearableConnection>;
  /** Closes the connection, or cancels a pending `connectToDevice`. */
  disconnectFromDevice: (deviceId: string) => void;
}
