// The conditions and outputs of a simulated wearable. Tests and the simulator
// panel set the conditions; the simulated firmware writes the outputs.
import {
  DEFAULT_WEARABLE_SETTINGS,
  type WearableSettings,
} from '@noonward/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../src/devices/emitter';
import type { RadioState } from '../../src/devices/wearableLink';
import type { HeadsetState } from '../../src/stores/wearable';
import type { WearablePattern } from '../../src/wearable/protocol/packetFormat';
import { watchDerivedValue } from '../../src/wearable/watchDerivedValue';

const FACTORY_FIRMWARE_VERSION = '1.2.0';

export interface Vibration {
  /** The wearable plays 'obstacle' by itself. */
  pattern: WearablePattern | 'obstacle';
  level: number;
  timeMs: number;
}

export interface SimulatedWearableState {
  isPoweredOn: boolean;
  /** Out of range, the link goes silent some seconds before the OS reports it. */
  isInRange: boolean;
  /** The phone's Bluetooth. */
  radioState: RadioState;
  /** The user's answer to the system's pairing prompt. */
  acceptsBonding: boolean;
  batteryPercent: number;
  /** The body's magnetic heading; null while the compass is uncalibrated. */
  headingDeg: number | null;
  isObjectSensorWorking: boolean;
  /** A newly installed image crashes at start, so the bootloader reverts it. */
  isNextImageFaulty: boolean;
  /** Applies to the next connection. */
  mtu: number;
  notificationDelayMs: number;

  isBonded: boolean;
  isConnected: boolean;
  firmwareVersion: string;
  settings: WearableSettings;
  headsetState: HeadsetState;
  vibrations: Vibration[];
}

export type WearableStore = StoreApi<SimulatedWearableState>;

export function createWearableStore(
  overrides: Partial<SimulatedWearableState>
): WearableStore {
  return createStore<SimulatedWearableState>(() => ({
    isPoweredOn: false,
    isInRange: true,
    radioState: 'on',
    acceptsBonding: true,
    batteryPercent: 68,
    headingDeg: 0,
    isObjectSensorWorking: true,
    isNextImageFaulty: false,
    mtu: 185,
    notificationDelayMs: 0,
    isBonded: false,
    isConnected: false,
    firmwareVersion: FACTORY_FIRMWARE_VERSION,
    settings: DEFAULT_WEARABLE_SETTINGS,
    headsetState: 'unpaired',
    vibrations: [],
    ...overrides,
  }));
}

export function watchField<Field extends keyof SimulatedWearableState>(
  store: WearableStore,
  field: Field,
  listener: (value: SimulatedWearableState[Field]) => void
): Unsubscribe {
  return watchDerivedValue([store], () => store.getState()[field], listener);
}
