// The conditions and outputs of a simulated phone. Tests and the simulator panel
// set the conditions; the simulated devices read them and append the outputs.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  ScreenReaderKind,
  UtteranceResult,
} from '../../src/devices/audio';
import type { Subscribe } from '../../src/devices/emitter';
import type { HapticPattern } from '../../src/devices/haptics';
import type {
  Confirmation,
  PermissionName,
  PermissionStatus,
  ServiceNotification,
} from '../../src/devices/system';

export interface Utterance {
  text: string;
  channel: 'voice' | 'screenReader';
  rate: number;
  startMs: number;
  /** Null while it is playing. */
  result: UtteranceResult | null;
}

export interface PhoneState {
  isOnline: boolean;
  /** The screen is locked and the app is inactive. */
  isInPocket: boolean;
  isInCall: boolean;
  fontScale: number;
  /** 320 pt wide instead of 390. */
  isSmallScreen: boolean;
  screenReader: ScreenReaderKind;
  isScreenReaderSpeaking: boolean;
  /** What the microphone hears; empty for silence. */
  microphoneText: string;
  isCompassCalibrated: boolean;
  /** Magnetic; null for a phone without a compass. */
  compassDeg: number | null;
  permissions: Record<PermissionName, PermissionStatus>;
  /** The user's answer to a permission prompt. */
  promptAnswer: PermissionStatus;

  utterances: Utterance[];
  haptics: { pattern: HapticPattern; timeMs: number }[];
  isListening: boolean;
  notification: ServiceNotification | null;
  dialog: (Confirmation & { answer: (isConfirmed: boolean) => void }) | null;
  openedSettings: 'app' | 'bluetooth' | null;
}

export type PhoneStore = StoreApi<PhoneState>;

export function createPhoneStore(overrides: Partial<PhoneState>): PhoneStore {
  return createStore<PhoneState>(() => ({
    isOnline: true,
    isInPocket: false,
    isInCall: false,
    fontScale: 1,
    isSmallScreen: false,
    screenReader: 'none',
    isScreenReaderSpeaking: false,
    microphoneText: 'central library',
    isCompassCalibrated: true,
    compassDeg: null,
    permissions: {
      location: 'granted',
      microphone: 'granted',
      bluetooth: 'granted',
      notifications: 'granted',
    },
    promptAnswer: 'granted',
    utterances: [],
    haptics: [],
    isListening: false,
    notification: null,
    dialog: null,
    openedSettings: null,
    ...overrides,
  }));
}

/** Creates a subscription to the changes of one selected value. */
export function createWatcher<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value
): Subscribe<Value> {
  return listener =>
    store.subscribe((state, previous) => {
      if (select(state) !== select(previous)) listener(select(state));
    });
}

export function setPermission(
  store: PhoneStore,
  name: PermissionName,
  status: PermissionStatus
): void {
  store.setState(({ permissions }) => ({
    permissions: { ...permissions, [name]: status },
  }));
}

/** The user leaves the app, changes a permission and returns. */
export function changePermissionInSettings(
  store: PhoneStore,
  name: PermissionName,
  status: PermissionStatus
): void {
  store.setState({ isInPocket: true });
  setPermission(store, name, status);
  store.setState({ isInPocket: false, openedSettings: null });
}
