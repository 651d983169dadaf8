// The wearable, as the Device tab shows it.
import type {
  FirmwareRelease,
  WearableRegistration,
  WearableSettings,
} from '@noonward/shared';
import type { Advertisement, RadioState } from '../devices/wearableLink';

/** The wearable that this phone uses, whoever is signed in. */
export interface Pairing {
  deviceId: string;
  identity: WearableRegistration;
  settings: WearableSettings;
}

export const REGISTRATION_STATUSES = [
  'pending',
  'registered',
  'otherAccount',
  'rejected',
] as const;

/** A link between an account and a serial that exists, or may exist, on the server. */
export interface Registration {
  uid: string;
  serial: string;
  status: (typeof REGISTRATION_STATUSES)[number];
  warrantyEndsAt: string | null;
}

export type HeadsetState =
  'unpaired' | 'discoverable' | 'disconnected' | 'connected';

export interface Discovery {
  status:
    | 'idle'
    | 'scanning'
    | 'nothingFound'
    | 'scanFailed'
    | 'pairing'
    | 'pairingFailed';
  advertisements: Advertisement[];
}

export type UpdateBlocker = 'guidance' | 'disconnected' | 'battery';

export type FirmwareUpdate =
  | { status: 'idle' | 'checking' | 'upToDate' | 'cancelled' }
  | { status: 'downloading' | 'restarting' }
  | { status: 'available'; release: FirmwareRelease }
  | { status: 'uploading'; percent: number }
  | { status: 'paused'; percent: number; blocker: UpdateBlocker }
  | { status: 'installed'; version: string }
  | { status: 'failed'; message: string };

export interface WearableState {
  /** Null until Bluetooth is first needed. */
  radioState: RadioState | null;
  discovery: Discovery;
  pairing: Pairing | null;
  registrations: Registration[];
  connection: 'disconnected' | 'connecting' | 'connected';
  /** The wearable's reports. Each is null while unknown. */
  batteryPercent: number | null;
  headsetState: HeadsetState | null;
  isObjectSensorWorking: boolean | null;
  firmwareUpdate: FirmwareUpdate;
}

export const DISCONNECTED_STATE = {
  connection: 'disconnected',
  batteryPercent: null,
  headsetState: null,
  isObjectSensorWorking: null,
} as const;

export const INITIAL_WEARABLE_STATE: WearableState = {
  ...DISCONNECTED_STATE,
  radioState: null,
  discovery: { status: 'idle', advertisements: [] },
  pairing: null,
  registrations: [],
  firmwareUpdate: { status: 'idle' },
};
