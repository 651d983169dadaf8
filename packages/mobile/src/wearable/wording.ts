// The wearable's sentences that are both spoken and shown.
import type { Advertisement } from '../devices/wearableLink';

/** How long an answer keeps trying to be spoken. It also stays on the screen. */
export const SPEECH_TIMEOUT_MS = 10_000;

export const DISCOVERY_FAILURES = {
  nothingFound:
    'No wearable found. Switch it on, hold it near the phone and scan again.',
  scanFailed:
    'The scan did not work. Turn Bluetooth off and on, then scan again.',
  pairingFailed:
    'Pairing did not finish. Keep the wearable on and near the phone, try again, and accept the pairing request.',
};

export const REGISTRATION_REFUSALS = {
  otherAccount:
    'This wearable is registered to another account. It still guides you. To register it here, unpair it from that account first.',
  rejected:
    'This wearable could not be verified, so it is not registered. It still guides you. Ask the seller for help.',
};

export function getAdvertisedName({ name }: Advertisement): string {
  return name ?? 'Noonward wearable';
}
