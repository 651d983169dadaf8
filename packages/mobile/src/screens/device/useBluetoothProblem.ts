// Returns why Bluetooth cannot be used, or null when nothing is known to be wrong.
import type { RadioState } from '../../devices/wearableLink';
import { useAppStore } from '../../hooks/useAppStore';
import { combineBluetoothState } from '../../wearable/link/bluetooth';

export function useBluetoothProblem(): Exclude<RadioState, 'on'> | null {
  const bluetoothState = combineBluetoothState(
    useAppStore('system', state => state.permissions.bluetooth),
    useAppStore('wearable', state => state.radioState)
  );
  return bluetoothState === 'on' ? null : bluetoothState;
}
