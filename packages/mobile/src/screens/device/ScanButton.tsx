// Starts a scan for nearby wearables.
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useAppStore } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';

export function ScanButton(): ReactElement {
  const { wearable } = useRuntime();
  const { status, advertisements } = useAppStore(
    'wearable',
    state => state.discovery
  );
  return (
    <Button
      label="Scan"
      hint="Looks for wearables near this phone"
      icon={BluetoothSearching}
      variant={advertisements.length > 0 ? 'secondary' : 'primary'}
      isLarge
      isBusy={status === 'scanning'}
      isDisabled={status === 'pairing'}
      onPress={() => void wearable.startScan()}
    />
  );
}
