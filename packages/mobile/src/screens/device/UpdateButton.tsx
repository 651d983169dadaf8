// The firmware screen's one action. It stays mounted, so it keeps screen-reader focus.
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useRuntime } from '../../hooks/useRuntime';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import type { FirmwareUpdate } from '../../stores/wearable';
import { isCancellable } from '../../wearable/firmware/updater';

interface UpdateButtonProps {
  update: FirmwareUpdate;
}

export function UpdateButton({ update }: UpdateButtonProps): ReactElement {
  const { wearable } = useRuntime();
  const navigation = useScreenNavigation();

  if (update.status === 'available') {
    return (
      <Button
        label="Install Update"
        hint="Sends the new firmware to the wearable"
        onPress={wearable.installUpdate}
      />
    );
  }
  if (isCancellable(update)) {
    return (
      <Button
        label="Cancel Update"
        hint="Stops the update and keeps the current firmware"
        variant="secondary"
        isLarge
        onPress={wearable.cancelUpdate}
      />
    );
  }
  if (update.status === 'cancelled' || update.status === 'failed') {
    return (
      <Button
        label="Try Again"
        hint="Checks for an update again"
        onPress={wearable.checkForUpdate}
      />
    );
  }
  return (
    <Button
      label="Close"
      hint="Returns to the Device screen"
      variant="secondary"
      isLarge
      onPress={() => navigation.goBack()}
    />
  );
}
