// Returns the current account's registration of the paired wearable, if any.
import { useAppStore } from '../../hooks/useAppStore';
import type { Registration } from '../../stores/wearable';
import { findRegistration } from '../../wearable/registration/records';

export function useRegistration(): Registration | undefined {
  const uid = useAppStore('account', state => state.profile?.uid);
  return useAppStore('wearable', ({ pairing, registrations }) =>
    uid && pairing
      ? findRegistration(registrations, {
          uid,
          serial: pairing.identity.serial,
        })
      : undefined
  );
}
