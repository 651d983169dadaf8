// Unpairs the wearable, after a confirmation.
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useRuntime } from '../../hooks/useRuntime';
import type { Stores } from '../../stores';
import { getReachableUid } from '../../wearable/registration/registrationSync';

function describeConsequences(stores: Stores): string {
  const lossSentence = 'Its directions and object alerts stop.';
  const { pairing, registrations } = stores.wearable.getState();
  const links = registrations.filter(
    ({ serial, status }) =>
      serial === pairing?.identity.serial && status === 'registered'
  );
  if (links.length === 0) return lossSentence;
  const unlinkSentence = links.some(
    ({ uid }) => uid === getReachableUid(stores)
  )
    ? 'It is unlinked from your account.'
    : 'It is unlinked from its account when that account is next signed in and online on this phone.';
  return `${lossSentence} ${unlinkSentence} Its warranty continues.`;
}

export function UnpairButton(): ReactElement {
  const { devices, stores, wearable } = useRuntime();

  async function confirmUnpair(): Promise<void> {
    const isConfirmed = await devices.dialogs.confirmAction({
      title: 'Unpair this wearable?',
      message: describeConsequences(stores),
      confirmLabel: 'Unpair',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) wearable.unpairDevice();
  }

  return (
    <Button
      label="Unpair"
      hint="Removes the wearable from this phone and your account, after you confirm"
      variant="danger"
      onPress={() => void confirmUnpair()}
    />
  );
}
