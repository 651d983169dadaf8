// Whether the phone's Bluetooth can be used.
import type { PermissionStatus } from '../../devices/system';
import type { RadioState, WearableLink } from '../../devices/wearableLink';
import type { Stores } from '../../stores';

export function combineBluetoothState(
  permission: PermissionStatus,
  radioState: RadioState | null
): RadioState | null {
  return permission === 'denied' ? 'unauthorized' : radioState;
}

export function getBluetoothState(
  stores: Pick<Stores, 'system' | 'wearable'>
): RadioState | null {
  return combineBluetoothState(
    stores.system.getState().permissions.bluetooth,
    stores.wearable.getState().radioState
  );
}

/**
 * Returns a function that starts watching the radio and resolves once its state
 * is known. Watching prompts on iOS, so it waits for a scan or a stored pairing.
 */
export function createRadioMonitor(
  wearableLink: WearableLink,
  store: Stores['wearable']
): () => Promise<void> {
  let firstState: Promise<void> | undefined;
  return () => {
    firstState ??= new Promise(resolve => {
      wearableLink.watchRadioState(radioState => {
        store.setState({ radioState });
        resolve();
      });
    });
    return firstState;
  };
}
