// This phone's records of which account a wearable is registered to.
import type { Stores } from '../../stores';
import type { Registration } from '../../stores/wearable';

type RegistrationKey = Pick<Registration, 'uid' | 'serial'>;

export function findRegistration(
  registrations: Registration[],
  { uid, serial }: RegistrationKey
): Registration | undefined {
  return registrations.find(
    entry => entry.uid === uid && entry.serial === serial
  );
}

function omitRegistration(
  registrations: Registration[],
  key: RegistrationKey
): Registration[] {
  const omitted = findRegistration(registrations, key);
  return registrations.filter(entry => entry !== omitted);
}

export function saveRegistration(
  store: Stores['wearable'],
  registration: Registration
): void {
  store.setState(({ registrations }) => ({
    registrations: [
      ...omitRegistration(registrations, registration),
      registration,
    ],
  }));
}

export function deleteRegistration(
  store: Stores['wearable'],
  key: RegistrationKey
): void {
  store.setState(({ registrations }) => ({
    registrations: omitRegistration(registrations, key),
  }));
}

export function deleteAccountRegistrations(
  store: Stores['wearable'],
  uid: string
): void {
  store.setState(({ registrations }) => ({
    registrations: registrations.filter(entry => entry.uid !== uid),
  }));
}
