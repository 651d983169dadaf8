// The Bluetooth Low Energy link to the wearable. It carries bytes; the protocol
// is in wearable/.
import type { Subscribe, Unsubscribe } from './emitter';

export type RadioState = 'on' | 'off' | 'unauthorized' | 'unsupported';

export interface Advertisement {
  /** Assigned by this phone; another phone sees a different id. */
  deviceId: string;
  name: string | null;
  rssiDbm: number | null;
}

export interface Characteristic {
  serviceUuid: string;
  uuid: string;
}

export interface WearableConnection {
  maxWriteByteCount: number;
  readValue: (characteristic: Characteristic) => Promise<Uint8Array>;
  writeValue: (
    characteristic: Characteristic,
    value: Uint8Array
  ) => Promise<void>;
  watchValue: (
    characteristic: Characteristic,
    listener: (value: Uint8Array) => void
  ) => Unsubscribe;
  watchDisconnect: Subscribe<void>;
  disconnect: () => Promise<void>;
}

export interface WearableLink {
  /** Emits the current state first. The first call prompts for permission on iOS. */
  watchRadioState: Subscribe<RadioState>;
  scanForDevices: (
    serviceUuid: string,
    onFound: (advertisement: Advertisement) => void,
    onError: (error: Error) => void
  ) => Unsubscribe;
  connectToDevice: (deviceId: string) => Promise<WearableConnection>;
}
