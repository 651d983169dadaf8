// The wearable's sentences that are both spoken and shown.
import type { Advertisement } from '../devices/wearableLink';

export const PAIRING_INSTRUCTION =
  'Pairing. Accept the request if the phone asks.';

export const BLUETOOTH_PROBLEMS = {
  unauthorized:
    'Noonward needs Bluetooth to find your wearable and to receive its heading and object alerts. Allow it in the system settings.',
  off: 'Bluetooth is off. Turn it on to use your wearable.',
  unsupported:
    'This phone does not have Bluetooth Low Energy, so it cannot use the wearable. Guidance still works without it.',
};

export const DISCOVERY_FAILURES = {
  nothingFound:
    'No wearable found. Switch it on, hold it near the phone and scan again.',
  scanFailed:
    'The scan did not work. Turn Bluetooth off and on, then scan again.',
  pairingFailed:
    'Pairing did not finish. Keep the wearable on and near the phone, try again, and accept the pairing request.',
};

export const REGISTRATION_RESULTS = {
  registered: 'Wearable registered.',
  otherAccount:
    'This wearable is registered to another account. It still guides you. To register it here, unpair it from that account first.',
  rejected:
    'This wearable could not be verified, so it is not registered. It still guides you. Ask the seller for help.',
};

export const HEADSET_DESCRIPTIONS = {
  unknown: {
    title: 'Wearable disconnected',
    detail: 'Switch it on to set up calls',
  },
  unpaired: {
    title: 'Headset not paired',
    detail: 'Pair it to take calls and dictate replies',
  },
  discoverable: {
    title: 'Headset ready to pair',
    detail: 'Choose Noonward Headset in the Bluetooth settings',
  },
  disconnected: {
    title: 'Headset not connected',
    detail: 'Choose Noonward Headset in the Bluetooth settings',
  },
  connected: {
    title: 'Headset connected',
    detail: 'Calls and dictation use the wearable',
  },
};

export function getAdvertisedName({ name }: Advertisement): string {
  return name ?? 'Noonward wearable';
}
